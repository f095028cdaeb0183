import { create } from "axios";

/** The client of the test entry's control routes. */
const controlClient = create({ baseURL: `${process.env.TEST_API_URL}/test` });

export async function resetServer() {
  await controlClient.post("/reset");
}

/** Set the server's clock. It stays set until the next reset. */
export async function setServerTime(now: Date | string) {
  await controlClient.put("/clock", { now });
}

export async function runJob(name: string) {
  await controlClient.post(`/jobs/${name}`);
}

export async function insertModerator(credentials: { email: string; password: string }) {
  await controlClient.post("/moderators", credentials);
}

export async function readMailbox() {
  const response =
    await controlClient.get<{ to: string; subject: string; text: string }[]>("/mailbox");
  return response.data;
}
