import { act, screen, waitFor } from "@testing-library/react-native";

import { createPost } from "@/api/generated/community/community";
import { uploadImage } from "@/api/generated/uploads/uploads";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { PostComposerScreen } from "@/screens/creator/PostComposerScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const TEXT = "Plătim 200 lei pe story";

async function renderFilledComposer() {
  const rendered = await renderScreen(PostComposerScreen);
  await fillField("Your post", TEXT);
  return rendered;
}

it("waits for the photo's upload before it sends the post", async () => {
  server.setResponse(uploadImage, buildImage("dinner"));
  server.setResponse(createPost, { id: "1" });
  const releaseUpload = server.holdResponse(uploadImage);
  const { hasGoneBack } = await renderFilledComposer();

  await pressButton("Add photo");
  await waitFor(() => expect(screen.getByRole("button", { name: "Post" })).toBeDisabled());
  await act(releaseUpload);
  await waitFor(() => expect(screen.getByRole("button", { name: "Post" })).toBeEnabled());
  await pressButton("Post");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(createPost)).toMatchObject([{ body: { photoId: "dinner" } }]);
});

it("names the refused phrase and keeps the text", async () => {
  const refusal = { code: "payment_offer", params: { phrase: "Plătim 200 lei" } } as const;
  server.setFailure(createPost, { ...refusal, fieldErrors: [{ field: "text", ...refusal }] });
  await renderFilledComposer();
  await pressButton("Post");
  expect(await screen.findByText(/“Plătim 200 lei” reads as an offer/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your post")).toHaveDisplayValue(TEXT);
});

it("retries a failed post with the same idempotencyKey", async () => {
  server.setFailure(createPost, { status: 500 });
  await renderFilledComposer();
  await pressButton("Post");
  await screen.findByText("Couldn't save — try again");

  server.setResponse(createPost, { id: "1" });
  await pressButton("Post");
  await screen.findByText("Posted");

  const [first, second] = server.getRequests(createPost);
  expect(second?.body).toEqual(first?.body);
});

it("asks before it discards typed text", async () => {
  const { hasGoneBack } = await renderFilledComposer();
  await pressButton("Back");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});
