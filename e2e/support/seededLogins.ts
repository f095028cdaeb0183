import { logIn } from "@/api/generated/auth/auth";
import type { Session } from "@/api/generated/model";
import logins from "@/dev/logins.json";

const sessions = new Map<string, Session>();

/** Return a session of a seeded account. Scenarios share it, so they must not change its records. */
export async function logInAs(name: keyof typeof logins) {
  const session = sessions.get(name) ?? (await logIn(logins[name]));
  sessions.set(name, session);
  return session;
}
