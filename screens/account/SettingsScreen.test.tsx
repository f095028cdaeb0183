import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { deleteAccount, exportAccount, updateNotifPrefs } from "@/api/generated/account/account";
import { logOut } from "@/api/generated/auth/auth";
import { getSession } from "@/api/sessionStore";
import { darkTheme } from "@/constants/theme";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { SettingsScreen } from "@/screens/account/SettingsScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";
import { testServices } from "@/tests/support/testServices";

const getSwitch = (name: string) => screen.getByRole("switch", { name });

it("moves a switch before the server answers and sends all four values", async () => {
  server.holdResponse(updateNotifPrefs);
  await renderScreen(SettingsScreen);

  await fireEvent(getSwitch("Reminders"), "valueChange", false);

  expect(getSwitch("Reminders")).not.toBeChecked();
  await waitFor(() =>
    expect(server.getRequests(updateNotifPrefs)[0]?.body).toEqual({
      invites: true,
      confirmations: true,
      reminders: false,
      community: true,
    }),
  );
});

it("returns a switch to its saved value when saving fails", async () => {
  server.setFailure(updateNotifPrefs);
  await renderScreen(SettingsScreen);

  await fireEvent(getSwitch("Invitations"), "valueChange", false);

  expect(await screen.findByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(getSwitch("Invitations")).toBeChecked();
});

it("offers a partner only the categories in which partners are notified", async () => {
  await renderScreen(SettingsScreen, { user: buildUser({ role: "partner" }) });

  expect(screen.getAllByRole("switch")).toEqual([
    getSwitch("Confirmations"),
    getSwitch("Reminders"),
  ]);
});

it("applies the dark appearance", async () => {
  await renderScreen(SettingsScreen);

  await pressButton(/Appearance/);
  await selectRadio("Dark");

  expect(screen.getByText("Settings")).toHaveStyle({ color: darkTheme.colors.text });
});

it("applies the chosen appearance to native dialogs", async () => {
  await renderScreen(SettingsScreen);
  expect(testServices.setColorScheme).toHaveBeenLastCalledWith("auto");

  await pressButton(/Appearance/);
  await selectRadio("Dark");

  expect(testServices.setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("keeps the chosen language after a restart", async () => {
  await renderScreen(SettingsScreen);
  await pressButton(/Language/);
  await selectRadio("Română");
  await screen.findByText("Setări");
  await screen.unmount();

  await renderScreen(SettingsScreen);

  expect(await screen.findByText("Setări")).toBeOnTheScreen();
});

it("shares the export as a JSON file", async () => {
  const accountExport = { exportedAt: "2027-01-11T10:00:00Z", account: buildUser(), records: {} };
  server.setResponse(exportAccount, accountExport);
  await renderScreen(SettingsScreen);

  await pressButton(/Export my data/);

  await waitFor(() =>
    expect(testServices.shareFile).toHaveBeenCalledWith({
      name: "serata-2027-01-11.json",
      mimeType: "application/json",
      content: JSON.stringify(accountExport, null, 2),
    }),
  );
});

it("signs out after a confirmation", async () => {
  server.setResponse(logOut, undefined);
  await renderScreen(SettingsScreen);

  await pressButton("Sign out");
  expect(getSession()).not.toBeNull();
  await pressButton("Yes, sign out");

  await waitFor(() => expect(getSession()).toBeNull());
});

it.each([
  ["DELET", false],
  ["DELETE", true],
  ["Delete ", true],
])("after typing %j, deletion is enabled: %s", async (text, isEnabled) => {
  await renderScreen(SettingsScreen);
  await pressButton("Delete account");

  await fillField("Type DELETE to confirm", text);

  expect(
    screen.getByRole("button", { name: "Delete my account", disabled: !isEnabled }),
  ).toBeOnTheScreen();
});

it("stays signed in when the deletion fails", async () => {
  server.setFailure(deleteAccount);
  await renderScreen(SettingsScreen);
  await pressButton("Delete account");
  await fillField("Type DELETE to confirm", "DELETE");

  await pressButton("Delete my account");

  expect(await screen.findByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});
