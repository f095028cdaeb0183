import { screen, waitFor } from "@testing-library/react-native";

import { decideAppeal, getAppeal } from "@/api/generated/appeals/appeals";
import type { AppealCase } from "@/api/generated/model";
import { buildAppealCase } from "@/dev/fakeApi/fixtures/attendees";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { AppealReviewScreen } from "@/screens/moderator/AppealReviewScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderAppeal(overrides: Partial<AppealCase> = {}) {
  server.setResponse(getAppeal, buildAppealCase(overrides));
  const user = buildUser({ role: "moderator" });
  const result = await renderScreen(AppealReviewScreen, { user, params: { requestId: "1" } });
  await screen.findByText("The hashtag is in the second Story.");
  return result;
}

async function sendCorrection(starsLabel: string) {
  await selectRadio(/^Correct/);
  await selectRadio(starsLabel);
  await fillField("Reason", "It is there.");
  await pressButton("Send decision");
}

it("shows the check-in, the Stories and the partner's reason together", async () => {
  await renderAppeal();

  expect(screen.getByText("Checked in at 19:35")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /Open photo/ })).toHaveLength(3);
  expect(screen.getByText("A hashtag is missing")).toBeOnTheScreen();
});

it("sends a correction with its reason and goes back", async () => {
  server.setResponse(decideAppeal, undefined);
  const { hasGoneBack } = await renderAppeal();

  await sendCorrection("4 stars");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(decideAppeal)[0]?.body).toEqual({
    outcome: "corrected",
    reason: "It is there.",
    correction: { attendance: "on_time", contentRating: 4, acceptsDeliverable: false },
  });
});

it("explains a correction that changes nothing", async () => {
  const code = "empty_correction";
  server.setFailure(decideAppeal, {
    code,
    fieldErrors: [{ field: "correction", code, params: {} }],
  });
  await renderAppeal();

  await sendCorrection("2 stars");

  expect(await screen.findByText(/Change something below/)).toBeOnTheScreen();
});

it("shows a decided appeal without the form", async () => {
  await renderAppeal({ state: "removed", decisionReason: "It punished the review." });

  expect(screen.getByText("It punished the review.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send decision" })).toBeNull();
});
