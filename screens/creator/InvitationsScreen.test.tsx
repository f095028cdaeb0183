import { screen } from "@testing-library/react-native";

import { listFeedDetails } from "@/api/generated/discovery/discovery";
import {
  acceptInvitation,
  dismissInvitation,
  getInvitationCount,
  listInvitations,
} from "@/api/generated/invitations/invitations";
import { buildInvitationCard, buildRequestReceipt } from "@/dev/fakeApi/fixtures/discovery";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { InvitationsScreen } from "@/screens/creator/InvitationsScreen";
import { setAirplaneMode } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderInvitation(invitation = buildInvitationCard()) {
  server.setResponse(listInvitations, buildPage([invitation]));
  server.setResponse(getInvitationCount, { count: 1 });
  server.setResponse(listFeedDetails, { items: [] });
  const result = await renderScreen(InvitationsScreen);
  await screen.findByText("Casa Lumen invites you");
  await screen.findByText("1 waiting for you");
  return result;
}

it("accepts an invitation, which leaves the list", async () => {
  await renderInvitation();
  server.setResponse(acceptInvitation, buildRequestReceipt());
  server.setResponse(listInvitations, buildPage([]));

  await pressButton("Accept: Winter tasting menu");

  expect(await screen.findByText("Request sent")).toBeOnTheScreen();
  expect(await screen.findByText("No invitations right now")).toBeOnTheScreen();
});

it("offers the waitlist of a full experience and reports the position", async () => {
  await renderInvitation(buildInvitationCard({ spotsLeft: 0, isWaitlistOnly: true }));
  server.setResponse(
    acceptInvitation,
    buildRequestReceipt({ state: "waitlisted", waitlistPos: 2 }),
  );

  await pressButton(/^Join waitlist/);

  expect(await screen.findByText("You joined the waitlist as number 2")).toBeOnTheScreen();
});

it("dismisses an invitation", async () => {
  await renderInvitation();
  server.setResponse(dismissInvitation, undefined);
  server.setResponse(listInvitations, buildPage([]));

  await pressButton(/^Not this time/);

  await screen.findByText("No invitations right now");
  expect(server.getRequests(dismissInvitation)).toHaveLength(1);
});

it("explains an expired invitation", async () => {
  await renderInvitation();
  server.setFailure(acceptInvitation, { code: "invitation_expired" });

  await pressButton(/^Accept/);

  expect(await screen.findByText("This invitation has expired.")).toBeOnTheScreen();
});

it("disables answers with a message while offline", async () => {
  await renderInvitation();

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: /^Accept/ })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
});

it("opens the invitation's experience", async () => {
  const { onNavigate } = await renderInvitation();

  await pressButton(/Casa Lumen invites you/);

  expect(onNavigate).toHaveBeenCalledWith("ExperienceDetail", { experienceId: "1" });
});
