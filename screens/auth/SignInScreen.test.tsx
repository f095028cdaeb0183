import { screen, waitFor } from "@testing-library/react-native";

import { getMe } from "@/api/generated/account/account";
import { logIn } from "@/api/generated/auth/auth";
import { getSession } from "@/api/sessionStore";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function submitCredentials(email = "ana@example.com") {
  await renderScreen(SignInScreen, { user: null });
  await fillField("Email", email);
  await fillField("Password", "correct horse battery");
  await pressButton("Sign in");
}

it("stores the session that the server returns", async () => {
  server.setResponse(logIn, { token: "token-1", user: buildUser() });
  server.setResponse(getMe, buildUser());

  await submitCredentials();

  await waitFor(() => expect(getSession()?.token).toBe("token-1"));
});

it("refuses a malformed email without a request", async () => {
  await submitCredentials("ana@example");

  expect(await screen.findByText("Enter an address like name@example.com.")).toBeOnTheScreen();
  expect(server.getRequests(logIn)).toEqual([]);
});

it("keeps the input and names the cause when the credentials are refused", async () => {
  server.setFailure(logIn, { code: "invalid_credentials" });

  await submitCredentials();

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.com");
});

it("submits again after a refusal", async () => {
  server.setFailure(logIn, { code: "invalid_credentials" });
  await submitCredentials();
  await screen.findByText("That email and password don't match.");

  await pressButton("Sign in");

  await waitFor(() => expect(server.getRequests(logIn)).toHaveLength(2));
});

it("reveals the password on request", async () => {
  await renderScreen(SignInScreen, { user: null });
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});
