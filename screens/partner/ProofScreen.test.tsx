import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  getDeliverableTotals,
  listAcceptedDeliverables,
} from "@/api/generated/deliverables/deliverables";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { buildBrief, buildStories } from "@/dev/fakeApi/fixtures/visits";
import { ProofScreen } from "@/screens/partner/ProofScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const user = buildUser({ role: "partner" });

beforeEach(() => {
  const totals = { creatorCount: 1, followerCount: 12_500, storyCount: 3, reviewCount: 1 };
  server.respond(getDeliverableTotals, totals);
});

it("shows the totals and opens a review link", async () => {
  const { title, startAt, timeZone } = buildBrief();
  const deliverable = {
    id: "1",
    displayName: "Ioana M.",
    photo: null,
    followerCount: 12_500,
    stories: buildStories(3),
    reviewUrl: "https://example.com/review",
  };
  server.respond(listAcceptedDeliverables, {
    items: [{ id: "1", title, startAt, timeZone, deliverables: [deliverable] }],
    nextCursor: null,
  });
  await renderScreen(ProofScreen, { user });

  await userEvent.press(await screen.findByRole("link", { name: "Open the review" }));

  expect(await screen.findByText("12.5K")).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith(deliverable.reviewUrl);
});

it("leads to the dashboard while nothing is accepted", async () => {
  server.respond(listAcceptedDeliverables, { items: [], nextCursor: null });
  const { onNavigate } = await renderScreen(ProofScreen, { user });

  await pressButton("Open the dashboard");

  expect(onNavigate).toHaveBeenCalledWith("PartnerTabs", { screen: "Dashboard" });
});
