import { getMe } from "@/api/generated/account/account";
import type { Me } from "@/api/generated/model";
import { saveSession } from "@/api/sessionStore";
import { server } from "@/tests/support/fakeServer";

/** Store a session of `user` on the device, and have the fake server recognize it. */
export async function storeFakeSession(user: Me) {
  server.setResponse(getMe, user);
  await saveSession({ token: `token-${user.id}`, user });
}
