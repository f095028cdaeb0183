import { screen, waitFor } from "@testing-library/react-native";

import { registerAccount } from "@/api/generated/auth/auth";
import { CreateAccountScreen } from "@/screens/auth/CreateAccountScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const PASSWORD = "correct horse battery";

async function fillForm(password = PASSWORD) {
  await renderScreen(CreateAccountScreen, { user: null, params: { role: "creator" } });
  await fillField("Email", "ana@example.com");
  await fillField("Password", password);
}

it("registers with the role that is selected last and the app's language", async () => {
  server.holdResponse(registerAccount);
  await fillForm();

  await selectRadio(/Venue or brand/);
  await pressButton("Create account");

  await waitFor(() =>
    expect(server.getRequests(registerAccount)[0]?.body).toEqual({
      role: "partner",
      email: "ana@example.com",
      password: PASSWORD,
      language: "en",
    }),
  );
});

it("refuses a password of nine characters", async () => {
  await fillForm("123456789");

  await pressButton("Create account");

  expect(await screen.findByText("Use at least 10 characters.")).toBeOnTheScreen();
});

it("says that the email already has an account", async () => {
  server.setFailure(registerAccount, {
    code: "email_taken",
    fieldErrors: [{ field: "email", code: "email_taken", params: {} }],
  });
  await fillForm();

  await pressButton("Create account");

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});
