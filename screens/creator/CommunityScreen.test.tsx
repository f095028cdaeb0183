import { screen, waitFor } from "@testing-library/react-native";

import { blockMember, deletePost, listPosts } from "@/api/generated/community/community";
import type { PostView } from "@/api/generated/model";
import { buildPost } from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { CommunityScreen } from "@/screens/creator/CommunityScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const OPTIONS = "Options for the post by Radu P.";
const OWN_POST = buildPost({ canReport: false, canBlock: false, canDelete: true });

function respondWithPosts(...items: PostView[]) {
  server.setResponse(listPosts, buildPage(items));
}

it("pins the guidelines above an empty community", async () => {
  respondWithPosts();
  const { onNavigate } = await renderScreen(CommunityScreen);
  await screen.findByText("Start the conversation");
  await pressButton(/Community guidelines/);
  expect(onNavigate).toHaveBeenCalledWith("Guidelines", undefined);
});

it.each([
  ["Former member", false],
  ["Serata team", true],
])(
  "names the author %s when author is null and isByModerator is %s",
  async (name, isByModerator) => {
    respondWithPosts(buildPost({ author: null, isByModerator }));
    await renderScreen(CommunityScreen);
    expect(await screen.findByText(name)).toBeOnTheScreen();
  },
);

it("opens the report form from a post's options", async () => {
  respondWithPosts(buildPost({ id: "7" }));
  const { onNavigate } = await renderScreen(CommunityScreen);
  await pressButton(OPTIONS);
  await pressButton(/Report post/);
  expect(onNavigate).toHaveBeenCalledWith("ReportPost", { postId: "7" });
});

it("offers only deletion for the viewer's own post", async () => {
  respondWithPosts(OWN_POST);
  await renderScreen(CommunityScreen);
  await pressButton(OPTIONS);
  expect(await screen.findByText("Delete post")).toBeOnTheScreen();
  expect(screen.queryByText(/Report post|Block/)).toBeNull();
});

it("deletes a post only after a confirmation", async () => {
  respondWithPosts(OWN_POST);
  server.setResponse(deletePost, undefined);
  await renderScreen(CommunityScreen);
  await pressButton(OPTIONS);
  await pressButton(/Delete post/);
  expect(server.getRequests(deletePost)).toHaveLength(0);

  respondWithPosts();
  await pressButton("Delete");
  await waitFor(() => expect(screen.queryByText(OWN_POST.text)).toBeNull());
});

it("blocks the author of a post", async () => {
  respondWithPosts(buildPost());
  server.setResponse(blockMember, undefined);
  await renderScreen(CommunityScreen);
  await pressButton(OPTIONS);
  await pressButton(/Block Radu P/);
  await pressButton("Block");
  expect(await screen.findByText("Radu P. is blocked")).toBeOnTheScreen();
  expect(server.getRequests(blockMember)).toMatchObject([{ pathParams: { member_id: "2" } }]);
});
