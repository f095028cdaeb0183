import { screen } from "@testing-library/react-native";

import {
  excludeCreator,
  getMatchingExperience,
  inviteCreator,
  listMatchingCreators,
  runMatching,
} from "@/api/generated/matching/matching";
import { buildMatchingCreator, buildMatchingExperience } from "@/dev/fakeApi/fixtures/discovery";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { MatchingOverrideScreen } from "@/screens/moderator/MatchingOverrideScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const UNMATCHED_CREATOR = buildMatchingCreator({ id: "6", displayName: "Radu", isMatch: false });

beforeEach(async () => {
  server.setResponse(getMatchingExperience, buildMatchingExperience());
  server.setResponse(listMatchingCreators, ({ query }) => ({
    items: [query.search ? UNMATCHED_CREATOR : buildMatchingCreator({ canInvite: false })],
    nextCursor: null,
  }));
  await renderScreen(MatchingOverrideScreen, {
    user: buildUser({ role: "moderator" }),
    params: { experienceId: "1" },
  });
});

it("offers no invitation that the server would refuse", async () => {
  await screen.findByText("Mara Ionescu");

  expect(screen.queryByRole("button", { name: /^Invite/ })).not.toBeOnTheScreen();
});

it("invites a creator found by search, with a reason", async () => {
  server.setResponse(inviteCreator, undefined);
  await fillField("Find any creator by name", "Ra");

  await pressButton("Invite: Radu");
  await fillField("Reason", "Asked by the venue");
  await pressButton("Send invitation");

  await screen.findByText("Radu was invited");
  expect(server.getRequests(inviteCreator)).toMatchObject([
    { body: { creatorId: "6", reason: "Asked by the venue" } },
  ]);
});

it("excludes a creator, with a reason", async () => {
  server.setResponse(excludeCreator, undefined);

  await pressButton("Exclude: Mara Ionescu");
  await fillField("Reason", "Works at the venue");
  await pressButton("Exclude creator");

  await screen.findByText("Mara Ionescu was excluded");
  expect(server.getRequests(excludeCreator)).toMatchObject([{ body: { creatorId: "5" } }]);
});

it("shows that matching is running after Run matching now", async () => {
  await screen.findByText("Mara Ionescu");
  server.setResponse(runMatching, undefined);
  server.setResponse(getMatchingExperience, buildMatchingExperience({ isMatchingPending: true }));

  await pressButton("Run matching now");

  expect(await screen.findByRole("button", { name: "Sending invitations" })).toBeDisabled();
});
