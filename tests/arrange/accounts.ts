import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { logIn, registerAccount } from "@/api/generated/auth/auth";
import type { RegistrationBody, Session } from "@/api/generated/model";
import { uploadImage } from "@/api/generated/uploads/uploads";
import { insertModerator } from "@/tests/arrange/control";

export const TEST_PASSWORD = "correct horse battery";

function createCredentials(prefix: string) {
  return { email: `${prefix}.${randomUUID().slice(0, 8)}@example.com`, password: TEST_PASSWORD };
}

/** Return the last argument of a generated request function that sends it as `session`. */
export function authorizeAs({ token }: Session) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export async function createAccount(role: RegistrationBody["role"]) {
  return registerAccount({ ...createCredentials(role), role });
}

export async function createModerator() {
  const credentials = createCredentials("moderator");
  await insertModerator(credentials);
  return logIn(credentials);
}

/** Upload the image at `path`, which is relative to the repository's root. */
export async function uploadPhoto(session: Session, path = "assets/welcome.jpg") {
  const file = new File([await readFile(path)], "photo.jpg");
  return uploadImage({ file }, authorizeAs(session));
}
