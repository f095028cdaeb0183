import { screen } from "@testing-library/react-native";

import { listBlockedMembers, unblockMember } from "@/api/generated/community/community";
import { buildCommunityMember } from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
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
