import { screen } from "@testing-library/react-native";

import { getSession } from "@/api/sessionStore";
import { navigationRef } from "@/navigation/navigationRef";
import { openAppAs } from "@/tests/acceptance/openApp";
import { TEST_PASSWORD } from "@/tests/arrange/accounts";
import {
  createPendingCreator,
  createVerifiedCreator,
  decideApplication,
} from "@/tests/arrange/members";
import { fillApplication } from "@/tests/support/application";
import { fillField, openTab, pressButton } from "@/tests/support/interactions";
import { renderApp } from "@/tests/support/renderApp";

it("acceptance check 1: a new creator's application is pending, and the Feed is not reachable", async () => {
  await renderApp();

  await pressButton("Apply as a creator");
  await fillField("Email", " Ioana@Example.com ");
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Create account");
  await fillApplication();
  await pressButton("Submit application");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText("@ana.pop")).toBeOnTheScreen();
  expect(screen.getByText("12.5K followers")).toBeOnTheScreen();
  expect(getSession()?.user.status).toBe("pending");
  expect(navigationRef.getRootState()?.routeNames).not.toContain("CreatorTabs");
});

it("acceptance check 2: after verification, reopening the app shows the empty Feed", async () => {
  const applicant = await createPendingCreator();
  await openAppAs(applicant);
  await screen.findByText("Pending");
  await screen.unmount();

  await decideApplication(applicant);
  await renderApp();

  expect(
    await screen.findByText("No invitations match your interests yet — widen your availability."),
  ).toBeOnTheScreen();
});

it("acceptance check 11: deletion signs out, and sign-in shows the account as deleted", async () => {
  const creator = await createVerifiedCreator();
  await openAppAs(creator);

  await openTab("Profile");
  await pressButton("Settings");
  await pressButton("Delete account");
  await fillField("Type DELETE to confirm", "DELETE");
  await pressButton("Delete my account");

  await pressButton("Sign in");
  expect(getSession()).toBeNull();
  await fillField("Email", creator.user.email);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Sign in");
  expect(await screen.findByText("This account has been deleted.")).toBeOnTheScreen();
});
