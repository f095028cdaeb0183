import { screen, userEvent, waitFor, within } from "@testing-library/react-native";

import { logOut } from "@/api/generated/auth/auth";
import type { Session } from "@/api/generated/model";
import { confirmRequest, requestAccess } from "@/api/generated/requests/requests";
import { getSession } from "@/api/sessionStore";
import { openAppAs } from "@/tests/acceptance/openApp";
import { authorizeAs } from "@/tests/arrange/accounts";
import { runJob } from "@/tests/arrange/control";
import { publishExperience } from "@/tests/arrange/experiences";
import { createVerifiedCreator, createVerifiedPartner } from "@/tests/arrange/members";
import { setAirplaneMode } from "@/tests/support/device";
import { testServices } from "@/tests/support/testServices";

/** Open the app and wait for its socket, so that a later change can only arrive as an event. */
async function openConnectedApp(session: Session) {
  const onChange = jest.fn();
  const unsubscribe = testServices.liveUpdates.onChange(onChange);
  await openAppAs(session);
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  unsubscribe();
}

async function createExperienceWithCreator() {
  const [creator, partner] = await Promise.all([createVerifiedCreator(), createVerifiedPartner()]);
  const experience = await publishExperience(partner);
  return { creator, partner, experienceId: experience.id };
}

it("shows the creator a partner's confirmation without a refresh", async () => {
  const { creator, partner, experienceId } = await createExperienceWithCreator();
  const request = await requestAccess(experienceId, authorizeAs(creator));
  await openConnectedApp(creator);
  await userEvent.press(await screen.findByText("Winter tasting menu"));
  await screen.findByRole("button", { name: "Withdraw request" });

  await confirmRequest(request.id, authorizeAs(partner));

  const alert = await screen.findByTestId("notification-alert");
  expect(within(alert).getByText("You're confirmed")).toBeOnTheScreen();
  expect(await screen.findByText("You're in")).toBeOnTheScreen();
});

it("opens the experience from the alert of a new invitation", async () => {
  const { creator } = await createExperienceWithCreator();
  await openConnectedApp(creator);

  await runJob("send_due_invitations");
  await userEvent.press(await screen.findByText(/invites you$/));

  expect(await screen.findByText(/^Seven courses at the chef's table/)).toBeOnTheScreen();
});

it("badges a partner's Activity tab for a new request, until they open it", async () => {
  const { creator, partner, experienceId } = await createExperienceWithCreator();
  await openConnectedApp(partner);
  await screen.findByLabelText("1 Activity");

  await requestAccess(experienceId, authorizeAs(creator));
  await userEvent.press(await screen.findByLabelText("2 Activity"));

  expect(await screen.findByRole("button", { name: /^Unread · New request/ })).toBeOnTheScreen();
  expect(await screen.findByLabelText("Activity")).toBeOnTheScreen();
});

it("receives events again after a gap in the connection", async () => {
  const { creator } = await createExperienceWithCreator();
  await openConnectedApp(creator);
  const onChange = jest.fn();
  await setAirplaneMode(true);
  const unsubscribe = testServices.liveUpdates.onChange(onChange);
  await setAirplaneMode(false);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(["account"]));
  unsubscribe();

  await runJob("send_due_invitations");

  expect(await screen.findByLabelText("1 Invitations")).toBeOnTheScreen();
});

it("signs out when the session is revoked while the app is open", async () => {
  const creator = await createVerifiedCreator();
  await openConnectedApp(creator);
  await screen.findByRole("button", { name: "Activity, 1 unread notification" });

  await logOut(authorizeAs(creator));

  await waitFor(() => expect(getSession()).toBeNull());
});
