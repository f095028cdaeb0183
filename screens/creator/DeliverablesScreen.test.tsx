import { screen, waitFor } from "@testing-library/react-native";

import {
  addStory,
  getDeliverable,
  removeStory,
  saveReviewUrl,
  submitDeliverable,
} from "@/api/generated/deliverables/deliverables";
import type { OwnDeliverable } from "@/api/generated/model";
import { uploadImage } from "@/api/generated/uploads/uploads";
import {
  buildAttendeeReceipt,
  buildOwnDeliverable,
  buildStories,
} from "@/dev/fakeApi/fixtures/attendees";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { DeliverablesScreen } from "@/screens/creator/DeliverablesScreen";
import { denyPhotoPermission, selectPhotos, setAirplaneMode } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const REVIEW_URL = "https://maps.app.goo.gl/AbC123";

async function renderDeliverable(overrides: Partial<OwnDeliverable> = {}) {
  server.setResponse(getDeliverable, buildOwnDeliverable(overrides));
  await renderScreen(DeliverablesScreen, { params: { requestId: "1" } });
  await screen.findByText("Winter tasting menu");
}

it("saves a screenshot as soon as it has uploaded", async () => {
  server.setResponse(uploadImage, buildImage("screenshot"));
  server.setResponse(addStory, undefined);
  await renderDeliverable({ stories: buildStories(2) });
  server.setResponse(getDeliverable, buildOwnDeliverable({ stories: buildStories(3) }));

  await pressButton("Add");

  expect(await screen.findByText("Just the review link to go")).toBeOnTheScreen();
  expect(server.getRequests(addStory)).toMatchObject([{ body: { story: "screenshot" } }]);
});

it("saves each of several screenshots with its own idempotencyKey", async () => {
  server.setResponse(uploadImage, buildImage("screenshot"));
  server.setResponse(addStory, undefined);
  await renderDeliverable({ stories: buildStories(2) });
  selectPhotos(2);

  await pressButton("Add");

  await waitFor(() => expect(server.getRequests(addStory)).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests(addStory);
  expect(secondRequest?.body).not.toEqual(firstRequest?.body);
});

it("retries an unsaved screenshot with the same idempotencyKey", async () => {
  server.setResponse(uploadImage, buildImage("screenshot"));
  server.setFailure(addStory);
  await renderDeliverable({ stories: buildStories(2) });
  await pressButton("Add");
  await screen.findByText("Your screenshot isn't saved yet");
  server.setResponse(addStory, undefined);

  await pressButton("Try again");

  await waitFor(() => expect(screen.queryByText(/isn't saved yet/)).toBeNull());
  const [firstRequest, secondRequest] = server.getRequests(addStory);
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it("offers the settings when photo access is denied", async () => {
  denyPhotoPermission();
  await renderDeliverable({ stories: buildStories(2) });

  await pressButton("Add");

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("keeps a refused link in its field, beside the reason", async () => {
  const code = "duplicate_story";
  server.setFailure(addStory, { code, fieldErrors: [{ field: "story", code, params: {} }] });
  await renderDeliverable();

  await pressButton("Paste a Story link");
  await fillField("Story link", "instagram.com/stories/ana/1");
  await pressButton("Save link");

  expect(await screen.findByText("You've already added this Story.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Story link")).toHaveDisplayValue("instagram.com/stories/ana/1");
});

it("removes a Story after a confirmation", async () => {
  server.setResponse(removeStory, undefined);
  await renderDeliverable({ stories: buildStories(2) });
  server.setResponse(getDeliverable, buildOwnDeliverable({ stories: buildStories(1) }));

  await pressButton("Remove photo 2");
  await pressButton("Remove");

  expect(await screen.findByText("2 Stories to go")).toBeOnTheScreen();
  expect(server.getRequests(removeStory)).toMatchObject([{ pathParams: { story_id: "2" } }]);
});

it("saves the review link when its field loses focus", async () => {
  server.setResponse(saveReviewUrl, undefined);
  await renderDeliverable();

  await fillField("Review link", REVIEW_URL);

  await waitFor(() =>
    expect(server.getRequests(saveReviewUrl)).toMatchObject([{ body: { reviewUrl: REVIEW_URL } }]),
  );
});

it("names the exact count when the brief requires 4 Stories", async () => {
  server.setFailure(submitDeliverable, { code: "too_few_stories" });
  await renderDeliverable({ stories: buildStories(3), storiesRequired: 4 });

  await pressButton("Submit");

  expect(await screen.findByText("Add 4 Stories. You have 3 so far.")).toBeOnTheScreen();
});

it("shows the partner's reason and resubmits", async () => {
  server.setResponse(submitDeliverable, buildAttendeeReceipt({ deliverableState: "submitted" }));
  await renderDeliverable({ state: "rejected", rejectReason: "missing_hashtag" });
  expect(screen.getByText("A hashtag is missing")).toBeOnTheScreen();
  server.setResponse(getDeliverable, buildOwnDeliverable({ state: "submitted", canEdit: false }));

  await pressButton("Submit again");

  expect(await screen.findByText("It's with the host")).toBeOnTheScreen();
});

it("disables the submission with a message while offline", async () => {
  await renderDeliverable();

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to submit.")).toBeOnTheScreen();
});

it.each<[string, Partial<OwnDeliverable>]>([
  ["First, the visit", { state: "due" }],
  ["Nicely done", { state: "accepted", contentRating: 4 }],
  ["Accepted automatically", { state: "accepted" }],
  ["The host didn't accept it", { state: "rejected", rejectReason: "wrong_venue" }],
  ["The deadline has passed", { state: "rejected", isMissed: true }],
])("shows %j without a form when canEdit is false", async (expectedTitle, overrides) => {
  await renderDeliverable({ ...overrides, canEdit: false });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Review link")).toBeNull();
});
