import { screen, waitFor } from "@testing-library/react-native";

import { getCalendar } from "@/api/generated/briefs/briefs";
import { getFeed, getFeedSummary, listFeedDetails } from "@/api/generated/discovery/discovery";
import type { FeedCard } from "@/api/generated/model";
import { buildBrief, buildCalendar } from "@/dev/fakeApi/fixtures/attendees";
import {
  buildExperienceDetail,
  buildFeedCard,
  buildFeedSummary,
} from "@/dev/fakeApi/fixtures/discovery";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { FeedScreen } from "@/screens/creator/FeedScreen";
import { pickDateTime, setAirplaneMode, waitUntilCached } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { storeFakeSession } from "@/tests/support/fakeSession";
import { pressButton, selectOption, toggleCheckbox } from "@/tests/support/interactions";
import { renderApp } from "@/tests/support/renderApp";
import { renderScreen } from "@/tests/support/renderScreen";

const SPA_CARD = buildFeedCard({ id: "2", title: "Herbal ritual", type: "spa" });

function respondWithCards(...cards: FeedCard[]) {
  server.setResponse(getFeed, ({ query }) => ({
    items: cards.filter(({ type }) => !query.type || type === query.type),
    nextCursor: null,
  }));
  server.setResponse(getFeedSummary, buildFeedSummary({ experienceCount: cards.length }));
  server.setResponse(listFeedDetails, {
    items: cards.map(({ id, title }) => buildExperienceDetail({ id, title })),
  });
}

beforeEach(() => {
  server.setResponse(getCalendar, buildCalendar([]));
});

it("shows each card's venue, type, city, time and remaining capacity", async () => {
  respondWithCards(buildFeedCard({ isInvited: true }), {
    ...SPA_CARD,
    spotsLeft: 0,
    isWaitlistOnly: true,
    requestState: "waitlisted",
  });
  await renderScreen(FeedScreen);

  expect(await screen.findByText("Casa Lumen · Dining · București · 19:30")).toBeOnTheScreen();
  for (const text of [
    "You're invited",
    "2 spots left",
    "Full · waitlist open",
    "On the waitlist",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(await screen.findByText("2 cities · 2 open")).toBeOnTheScreen();
});

it("opens the detail of a card", async () => {
  respondWithCards(buildFeedCard(), SPA_CARD);
  const { onNavigate } = await renderScreen(FeedScreen);

  await pressButton(/Herbal ritual/);

  expect(onNavigate).toHaveBeenCalledWith("ExperienceDetail", { experienceId: "2" });
});

it("links the empty feed to the creator's preferences", async () => {
  respondWithCards();
  const { onNavigate } = await renderScreen(FeedScreen);

  await screen.findByText("No invitations match your interests yet — widen your availability.");
  await pressButton("Edit availability");

  expect(onNavigate).toHaveBeenCalledWith("Preferences", undefined);
});

it("filters by a type chip", async () => {
  respondWithCards(buildFeedCard(), SPA_CARD);
  await renderScreen(FeedScreen);
  await screen.findByText("Winter tasting menu");

  await toggleCheckbox("Spa");

  expect(await screen.findByText("Casa Lumen · Spa · București · 19:30")).toBeOnTheScreen();
  expect(screen.queryByText("Winter tasting menu")).not.toBeOnTheScreen();
});

it("clears a filter that matches nothing", async () => {
  respondWithCards(buildFeedCard());
  await renderScreen(FeedScreen);
  await toggleCheckbox("Spa");

  await pressButton("Clear filters");

  expect(await screen.findByText("Winter tasting menu")).toBeOnTheScreen();
});

it("sends the city and the date chosen in the sheet", async () => {
  respondWithCards(buildFeedCard());
  await renderScreen(FeedScreen);
  await pressButton("Filters");

  await selectOption("City", "Cluj-Napoca");
  await pressButton(/^From, /);
  await pickDateTime(new Date(2099, 0, 15));

  await waitFor(() =>
    expect(server.getRequests(getFeed).at(-1)?.query).toEqual({
      city: "cluj-napoca",
      from: "2099-01-15",
    }),
  );
});

it("retries after a failed load", async () => {
  respondWithCards();
  server.setFailure(getFeed);
  await renderScreen(FeedScreen);
  await screen.findByText("Couldn't load this");

  respondWithCards(buildFeedCard());
  await pressButton("Try again");

  expect(await screen.findByText("Winter tasting menu")).toBeOnTheScreen();
});

it("opens a card's detail after an offline cold start, from one request per page", async () => {
  respondWithCards(buildFeedCard(), SPA_CARD);
  await storeFakeSession(buildUser());
  await renderApp();
  await waitUntilCached("Seven courses built around");
  await setAirplaneMode(true);
  await renderApp();

  await pressButton(/Herbal ritual/);

  expect(await screen.findByText(/^Seven courses built around/)).toBeOnTheScreen();
  expect(server.getRequests(listFeedDetails).map(({ query }) => query)).toEqual([{ ids: "1,2" }]);
});

it("leads to the brief whose check-in is open", async () => {
  respondWithCards();
  server.setResponse(getCalendar, buildCalendar([buildBrief({ nextStep: "check_in" })]));
  const { onNavigate } = await renderScreen(FeedScreen);

  await pressButton(/Check-in is open/);

  expect(onNavigate).toHaveBeenCalledWith("Brief", { requestId: "1" });
});
