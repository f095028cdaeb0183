import { screen } from "@testing-library/react-native";

import { listFeedDetails, listOwnRequests } from "@/api/generated/discovery/discovery";
import { buildOwnRequestCard } from "@/dev/fakeApi/fixtures/discovery";
import { MyRequestsScreen } from "@/screens/creator/MyRequestsScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const UPCOMING_REQUESTS = [
  buildOwnRequestCard({ state: "waitlisted", waitlistPos: 2 }),
  buildOwnRequestCard({ id: "8", experienceId: "2", title: "Yoga", experienceState: "cancelled" }),
];

beforeEach(() => {
  server.setResponse(listFeedDetails, { items: [] });
  server.setResponse(listOwnRequests, ({ query }) => ({
    items: query.period === "upcoming" ? UPCOMING_REQUESTS : [],
    nextCursor: null,
  }));
});

it("shows where each request stands", async () => {
  await renderScreen(MyRequestsScreen);

  expect(await screen.findByText("Waitlist · no. 2")).toBeOnTheScreen();
  expect(screen.getByText("Cancelled")).toBeOnTheScreen();
});

it("opens a request's experience", async () => {
  const { onNavigate } = await renderScreen(MyRequestsScreen);

  await pressButton(/Yoga/);

  expect(onNavigate).toHaveBeenCalledWith("ExperienceDetail", { experienceId: "2" });
});

it("switches to past requests", async () => {
  await renderScreen(MyRequestsScreen);

  await selectRadio("Past");

  expect(await screen.findByText("No past requests")).toBeOnTheScreen();
});
