import { waitFor } from "@testing-library/react-native";

import { logOut } from "@/api/generated/auth/auth";
import { getSession } from "@/api/sessionStore";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs, createAccount } from "@/tests/arrange/accounts";

it("signs out when the server has revoked the stored token", async () => {
  const session = await createAccount("creator");

  await logOut(authorizeAs(session));

  await openAppAs(session);

  await waitFor(() => expect(getSession()).toBeNull());
});
