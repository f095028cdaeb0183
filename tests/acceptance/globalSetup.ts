import { startTestServer } from "../support/testServer";

export default async function startServer() {
  Object.assign(globalThis, { stopTestServer: await startTestServer("acceptance") });
}
