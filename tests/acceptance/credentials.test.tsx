import { screen, waitFor } from "@testing-library/react-native";

import { getMe } from "@/api/generated/account/account";
import { logIn } from "@/api/generated/auth/auth";
import { getSession } from "@/api/sessionStore";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs, TEST_PASSWORD } from "@/tests/arrange/accounts";
import { readMailbox, runJob } from "@/tests/arrange/control";
import { createPendingCreator } from "@/tests/arrange/members";
import { fillField, pressButton, selectRadio } from "@/tests/support/interactions";
import { renderApp } from "@/tests/support/renderApp";

const NEW_PASSWORD = "another long password";

async function enterEmailedCode(address: string) {
  await screen.findByLabelText("6-digit code");
  await runJob("send_queued_emails");
  const email = (await readMailbox()).findLast(({ to }) => to === address);
  await fillField("6-digit code", /\b\d{6}\b/.exec(email?.text ?? "")?.[0] ?? "");
}

it("resets a password with the emailed code and signs in", async () => {
  const { user } = await createPendingCreator();
  await renderApp();
  await pressButton("Sign in");
  await fillField("Email", user.email);
  await pressButton("Forgot your password?");
  await pressButton("Send code");

  await enterEmailedCode(user.email);
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save and sign in");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect((await logIn({ email: user.email, password: NEW_PASSWORD })).user.id).toBe(user.id);
});

it("corrects the email and confirms the new address", async () => {
  await openAppAs(await createPendingCreator());
  await pressButton(/Change email/);
  await fillField("Email", "corrected@example.com");
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Save and send code");

  await enterEmailedCode("corrected@example.com");
  await pressButton("Confirm");

  expect(
    await screen.findByRole("button", { name: /Email confirmed.*corrected@example.com/ }),
  ).toBeOnTheScreen();
});

async function submitPasswordChange(currentPassword: string) {
  await openAppAs(await createPendingCreator());
  await pressButton("Settings");
  await pressButton("Change password");
  await fillField("Current password", currentPassword);
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save password");
}

it("stays signed in after a wrong current password", async () => {
  await submitPasswordChange("not the password");

  expect(await screen.findByText("Check the highlighted fields.")).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});

it("changes the password and stays signed in", async () => {
  await submitPasswordChange(TEST_PASSWORD);

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});

it("stores the chosen language as the account's email language", async () => {
  const session = await createPendingCreator();
  await openAppAs(session);
  await pressButton("Settings");
  await pressButton(/Language/);

  await selectRadio("Română");

  await waitFor(async () => expect((await getMe(authorizeAs(session))).language).toBe("ro"));
});
