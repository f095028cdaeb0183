import { screen, userEvent, within } from "@testing-library/react-native";

import type { ManagedExperience, PartnerRequest } from "@/api/generated/model";
import {
  getManagedExperience,
  listExperienceRequests,
} from "@/api/generated/partner-experiences/partner-experiences";
import {
  confirmRequest,
  declineRequest,
  promoteRequest,
  releaseRequest,
  reopenRequest,
} from "@/api/generated/requests/requests";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildManagedExperience, buildPartnerRequest } from "@/dev/fakeApi/fixtures/partner";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { RequestsScreen } from "@/screens/partner/RequestsScreen";
import { setAirplaneMode } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const RECEIPT = { id: "21", experienceId: "7", state: "confirmed", waitlistPos: null } as const;

function respondWith(items: PartnerRequest[], experience: Partial<ManagedExperience> = {}) {
  server.setResponse(getManagedExperience, buildManagedExperience(experience));
  server.setResponse(listExperienceRequests, buildPage(items));
}

async function renderRequest(overrides: Partial<PartnerRequest> = {}) {
  respondWith([buildPartnerRequest(overrides)]);
  const result = await renderScreen(RequestsScreen, {
    user: buildUser({ role: "partner" }),
    params: { experienceId: "7" },
  });
  await screen.findByText("Mara D.");
  return result;
}

it.each([
  "6 of 8 confirmed",
  "28K followers",
  "Dining · Fashion",
  "4.9",
  "4.8",
  "Delivered 13 of 14",
])("shows %s", async (text) => {
  await renderRequest();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("shows a new creator without scores or deliveries", async () => {
  await renderRequest({ rating: null, deliveredCount: 0, settledDeliverableCount: 0 });

  expect(screen.getByText("Not yet rated")).toBeOnTheScreen();
  expect(screen.queryByText(/Punctuality|Delivered/)).not.toBeOnTheScreen();
});

it("loads the group of the selected chip", async () => {
  await renderRequest();

  await selectRadio("Waitlist");

  expect(server.getRequests(listExperienceRequests).at(-1)?.query.group).toBe("waitlisted");
});

it.each([
  ["confirm", "Confirm", confirmRequest],
  ["promote", "Promote", promoteRequest],
  ["decline", "Decline", declineRequest],
  ["reopen", "Undo", reopenRequest],
] as const)("sends %s and refreshes the list", async (action, label, operation) => {
  await renderRequest({ allowedActions: [action] });
  server.setResponse(operation, RECEIPT);
  respondWith([]);

  await pressButton(`${label}: Mara D.`);

  expect(await screen.findByText("No requests waiting")).toBeOnTheScreen();
  expect(server.getRequests(operation)).toMatchObject([{ pathParams: { request_id: "21" } }]);
});

it("asks before releasing a confirmed request", async () => {
  await renderRequest({ allowedActions: ["release"] });
  server.setResponse(releaseRequest, { ...RECEIPT, state: "declined" });
  await pressButton("Release spot: Mara D.");
  expect(server.getRequests(releaseRequest)).toHaveLength(0);

  await userEvent.press(
    within(await screen.findByLabelText("Release this spot?")).getByText("Release spot"),
  );

  expect(await screen.findByText("Spot released")).toBeOnTheScreen();
});

it("says that the experience is full on 409, and offers to raise the capacity", async () => {
  const { onNavigate } = await renderRequest();
  server.setFailure(confirmRequest, { status: 409, code: "experience_full" });
  respondWith([buildPartnerRequest({ allowedActions: ["decline"] })], { state: "full" });

  await pressButton("Confirm: Mara D.");
  expect(await screen.findByText(/^This experience is full/)).toBeOnTheScreen();
  await pressButton("Add spots");

  expect(onNavigate).toHaveBeenCalledWith("ExperienceEditor", {
    experienceId: "7",
    step: "schedule",
  });
});

it("disables a card's buttons while its decision is pending", async () => {
  await renderRequest();
  server.holdResponse(confirmRequest);

  await pressButton("Confirm: Mara D.");

  expect(screen.getByRole("button", { name: "Decline: Mara D." })).toBeDisabled();
});

it("blocks a decision while offline", async () => {
  await renderRequest();
  await setAirplaneMode(true);

  await pressButton("Confirm: Mara D.");

  expect(await screen.findByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  expect(server.getRequests(confirmRequest)).toHaveLength(0);
});

it("opens a creator's photos full screen", async () => {
  await renderRequest({ photos: [buildImage("first"), buildImage("second")] });

  await pressButton("Photos of Mara D.");

  expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
});

it("leads from an empty list of requests to the waitlist", async () => {
  respondWith([], { requestedCount: 0, waitlistCount: 1 });
  await renderScreen(RequestsScreen, {
    user: buildUser({ role: "partner" }),
    params: { experienceId: "7" },
  });

  await pressButton("View the waitlist");

  expect(screen.getByRole("radio", { name: "Waitlist 1" })).toBeChecked();
});
