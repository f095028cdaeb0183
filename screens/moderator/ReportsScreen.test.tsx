import { screen } from "@testing-library/react-native";

import type { ReportedExperience } from "@/api/generated/model";
import { getQueueCounts } from "@/api/generated/moderation/moderation";
import {
  listReportedExperiences,
  listReportedPosts,
  removeExperience,
  removePost,
  restorePost,
} from "@/api/generated/reports/reports";
import {
  buildQueueCounts,
  buildReportedExperience,
  buildReportedPost,
} from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { ReportsScreen } from "@/screens/moderator/ReportsScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function openExperienceQueue(experience: ReportedExperience) {
  server.setResponse(listReportedExperiences, buildPage([experience]));
  await selectRadio("Experiences 1");
  await screen.findByText(experience.title);
}

beforeEach(async () => {
  server.setResponse(getQueueCounts, buildQueueCounts({ posts: 1, experiences: 1 }));
  server.setResponse(listReportedPosts, buildPage([buildReportedPost()]));
  await renderScreen(ReportsScreen, { user: buildUser({ role: "moderator" }) });
  await screen.findByText("Spam or advertising · 2");
});

it("restores a hidden post with the default reason", async () => {
  server.setResponse(restorePost, undefined);
  await pressButton("Restore");
  await pressButton("Keep post");
  await screen.findByText("Post kept");
  expect(server.getRequests(restorePost)).toMatchObject([
    { body: { reason: "It doesn't break the guidelines." } },
  ]);
});

it("requires a reason to remove a post", async () => {
  await pressButton("Remove");
  await pressButton("Remove post");
  expect(await screen.findByText("This can't be left empty.")).toBeOnTheScreen();
});

it("keeps the reason when the removal fails", async () => {
  server.setFailure(removePost, { status: 500 });
  await pressButton("Remove");
  await fillField("Reason", "Advertising.");
  await pressButton("Remove post");
  await screen.findByText("Couldn't save — try again");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Advertising.");
});

it("explains and refreshes the queue when another moderator decided first", async () => {
  server.setFailure(restorePost, { status: 422, code: "already_handled" });
  server.setResponse(listReportedPosts, buildPage([]));
  await pressButton("Restore");
  await pressButton("Keep post");
  expect(await screen.findByText(/This was already decided/)).toBeOnTheScreen();
  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});

it("removes an experience with the typed reason", async () => {
  server.setResponse(removeExperience, undefined);
  await openExperienceQueue(buildReportedExperience());
  await pressButton("Remove");
  await fillField("Reason", "It offers money.");
  await pressButton("Remove experience");
  await screen.findByText("Experience removed");
  expect(server.getRequests(removeExperience)).toMatchObject([
    { body: { reason: "It offers money." } },
  ]);
});

it("offers only dismissal for an experience that has started", async () => {
  await openExperienceQueue(buildReportedExperience({ canRemove: false }));
  expect(screen.getByRole("button", { name: "Dismiss reports" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Remove" })).toBeNull();
});
