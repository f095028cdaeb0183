import { cleanup, screen } from "@testing-library/react-native";

import { getExperienceDetail } from "@/api/generated/discovery/discovery";
import type { ExperienceDetail, OwnRequest } from "@/api/generated/model";
import { requestAccess, withdrawRequest } from "@/api/generated/requests/requests";
import {
  buildExperienceDetail,
  buildOwnRequest,
  buildRequestReceipt,
} from "@/dev/fakeApi/fixtures/discovery";
import { ExperienceDetailScreen } from "@/screens/creator/ExperienceDetailScreen";
import { setAirplaneMode } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const CONFIRMED = buildOwnRequest({ state: "confirmed" });

async function renderDetail(overrides: Partial<ExperienceDetail> = {}) {
  server.setResponse(getExperienceDetail, buildExperienceDetail(overrides));
  const result = await renderScreen(ExperienceDetailScreen, { params: { experienceId: "1" } });
  await screen.findByRole("heading", { name: "Winter tasting menu" });
  return result;
}

it("shows the terms of the experience", async () => {
  await renderDetail();

  for (const text of [
    "Fri 15 Jan · 19:30–22:00",
    "3–4 Stories",
    "Five stars, if the visit earned them",
    "Seven courses with wine pairing",
    "Smart dress. No flash at the table.",
    "You can withdraw from a confirmed spot until Thu 14 Jan · 19:30",
    "You get the address once you're confirmed",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it.each([
  [0, "Usually answers within an hour"],
  [61, "Usually answers within 2 hours"],
  [1500, "Usually answers within 2 days"],
])("describes a median answer time of %i minutes", async (medianAnswerMinutes, expectedText) => {
  await renderDetail({ host: { type: "venue", cover: null, hostedCount: 9, medianAnswerMinutes } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText("9 hosted")).toBeOnTheScreen();
});

it("requests access and then shows the request's state", async () => {
  await renderDetail();
  server.setResponse(requestAccess, buildRequestReceipt());
  server.setResponse(getExperienceDetail, buildExperienceDetail({ request: buildOwnRequest() }));

  await pressButton("Request access");

  expect(await screen.findByText("Waiting for an answer")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Request access" })).not.toBeOnTheScreen();
});

it("keeps the button after a failed request", async () => {
  await renderDetail();
  server.setFailure(requestAccess);

  await pressButton("Request access");

  expect(await screen.findByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Request access" })).toBeEnabled();
});

it("disables the request with a message while offline", async () => {
  await renderDetail();

  await setAirplaneMode(true);

  expect(screen.getByRole("button", { name: "Request access" })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
});

it("warns before a request whose confirmation would be final", async () => {
  await renderDetail({ isConfirmationFinal: true });

  expect(screen.getByText(/If you're confirmed, you can't withdraw/)).toBeOnTheScreen();
});

it.each<[string, Partial<OwnRequest>, Partial<ExperienceDetail>]>([
  ["It's full for now", {}, { spotsLeft: 0 }],
  ["You're number 3 on the waitlist", { state: "waitlisted", waitlistPos: 3 }, {}],
  ["Your request was declined", { state: "declined", declineCause: "partner" }, {}],
  ["Casa Lumen released your spot", { state: "declined", declineCause: "released" }, {}],
  ["It started before you got a spot", { state: "declined", declineCause: "expired" }, {}],
  ["You withdrew", { state: "withdrawn" }, {}],
  ["You were there", { state: "attended" }, { state: "completed" }],
  ["Marked as a no-show", { state: "no_show" }, { state: "completed" }],
  ["This experience was cancelled", { state: "confirmed" }, { state: "cancelled" }],
])('says "%s"', async (expectedText, request, detail) => {
  await renderDetail({ ...detail, request: buildOwnRequest(request) });

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

it("withdraws only after the sheet's confirmation", async () => {
  await renderDetail({ request: buildOwnRequest(), canWithdraw: true });
  server.setResponse(withdrawRequest, buildRequestReceipt({ state: "withdrawn" }));

  await pressButton("Withdraw request");
  expect(server.getRequests(withdrawRequest)).toEqual([]);
  await pressButton("Yes, withdraw");

  expect(await screen.findByText("Request withdrawn")).toBeOnTheScreen();
  expect(server.getRequests(withdrawRequest)).toMatchObject([{ pathParams: { request_id: "7" } }]);
});

it("celebrates a confirmation once, and then links to the brief", async () => {
  // The celebration hides the heading that `renderDetail` waits for.
  server.setResponse(getExperienceDetail, buildExperienceDetail({ request: CONFIRMED }));
  await renderScreen(ExperienceDetailScreen, { params: { experienceId: "1" } });
  await screen.findByText("You're in");
  await cleanup();

  const { onNavigate } = await renderDetail({ request: CONFIRMED });
  await pressButton("Open brief");

  expect(screen.queryByText("You're in")).not.toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith("Brief", { requestId: "7" });
});

it("opens the report form", async () => {
  const { onNavigate } = await renderDetail();

  await pressButton("Report this experience");

  expect(onNavigate).toHaveBeenCalledWith("ReportExperience", { experienceId: "1" });
});

it("explains a 404", async () => {
  server.setFailure(getExperienceDetail, { status: 404, code: "not_found" });

  await renderScreen(ExperienceDetailScreen, { params: { experienceId: "1" } });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});
