import { screen } from "@testing-library/react-native";

import { listBlockedMembers, unblockMember } from "@/api/generated/community/community";
import { buildCommunityMember } from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { BlockedMembersScreen } from "@/screens/account/BlockedMembersScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it("removes a member from the list after unblocking them", async () => {
  server.setResponse(listBlockedMembers, buildPage([buildCommunityMember()]));
  server.setResponse(unblockMember, () => {
    server.setResponse(listBlockedMembers, buildPage([]));
  });
  await renderScreen(BlockedMembersScreen);
  await pressButton("Unblock Radu P.");
  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});

it.each([
  ["creator", "CreatorTabs", { screen: "Community" }],
  ["moderator", "ModeratorCommunity", undefined],
] as const)("leads a %s from the empty list to %s", async (role, routeName, params) => {
  server.setResponse(listBlockedMembers, buildPage([]));
  const { onNavigate } = await renderScreen(BlockedMembersScreen, { user: buildUser({ role }) });

  await pressButton("Open Community");

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});
