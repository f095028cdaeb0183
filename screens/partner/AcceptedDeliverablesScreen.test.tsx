import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  getDeliverableTotals,
  listAcceptedDeliverables,
} from "@/api/generated/deliverables/deliverables";
import { buildBrief, buildStories } from "@/dev/fakeApi/fixtures/attendees";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { AcceptedDeliverablesScreen } from "@/screens/partner/AcceptedDeliverablesScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const REVIEW_URL = "https://example.com/review";
const user = buildUser({ role: "partner" });

beforeEach(() => {
  const totals = { creatorCount: 1, followerCount: 12_500, storyCount: 3, reviewCount: 1 };
  server.setResponse(getDeliverableTotals, totals);
});

async function renderAcceptedDeliverable() {
  const { title, startAt, timeZone } = buildBrief();
  const deliverable = {
    id: "1",
    displayName: "Ioana M.",
    photo: null,
    followerCount: 12_500,
    stories: buildStories(3),
    reviewUrl: REVIEW_URL,
  };
  server.setResponse(listAcceptedDeliverables, {
    items: [{ id: "1", title, startAt, timeZone, deliverables: [deliverable] }],
    nextCursor: null,
  });
  await renderScreen(AcceptedDeliverablesScreen, { user });
}

it("shows the totals", async () => {
  await renderAcceptedDeliverable();

  expect(await screen.findByText("12.5K")).toBeOnTheScreen();
});

it("opens a review link", async () => {
  await renderAcceptedDeliverable();

  await userEvent.press(await screen.findByRole("link", { name: "Open the review" }));

  expect(Linking.openURL).toHaveBeenCalledWith(REVIEW_URL);
});

it("leads to the dashboard while nothing is accepted", async () => {
  server.setResponse(listAcceptedDeliverables, buildPage([]));
  const { onNavigate } = await renderScreen(AcceptedDeliverablesScreen, { user });

  await pressButton("Open the dashboard");

  expect(onNavigate).toHaveBeenCalledWith("PartnerTabs", { screen: "Dashboard" });
});
