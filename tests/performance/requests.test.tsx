import { act, screen, waitFor } from "@testing-library/react-native";

import { getMe } from "@/api/generated/account/account";
import { getUnreadCount } from "@/api/generated/activity/activity";
import { getCalendar } from "@/api/generated/briefs/briefs";
import { listPosts } from "@/api/generated/community/community";
import { getDashboardSummary, listDashboardExperiences } from "@/api/generated/dashboard/dashboard";
import {
  getDeliverableTotals,
  listAcceptedDeliverables,
} from "@/api/generated/deliverables/deliverables";
import { getFeed, getFeedSummary, listFeedDetails } from "@/api/generated/discovery/discovery";
import {
  dismissInvitation,
  getInvitationCount,
  listInvitations,
} from "@/api/generated/invitations/invitations";
import {
  getManagedExperience,
  listExperienceRequests,
} from "@/api/generated/partner-experiences/partner-experiences";
import { getScore, listRatings } from "@/api/generated/scores/scores";
import {
  buildFeedCard,
  buildFeedSummary,
  buildInvitationCard,
} from "@/dev/fakeApi/fixtures/discovery";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { buildCalendar } from "@/dev/fakeApi/fixtures/attendees";
import { navigationRef } from "@/navigation/navigationRef";
import { InvitationsScreen } from "@/screens/creator/InvitationsScreen";
import { ProfileScreen } from "@/screens/creator/ProfileScreen";
import { DashboardScreen } from "@/screens/partner/DashboardScreen";
import { AcceptedDeliverablesScreen } from "@/screens/partner/AcceptedDeliverablesScreen";
import { RequestsScreen } from "@/screens/partner/RequestsScreen";
import { waitUntilCached } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { storeFakeSession } from "@/tests/support/fakeSession";
import { openTab, pressButton } from "@/tests/support/interactions";
import { renderApp } from "@/tests/support/renderApp";
import { renderScreen } from "@/tests/support/renderScreen";
import { fakeLiveUpdates } from "@/tests/support/testServices";

type Operation = Parameters<typeof server.holdResponse>[0];

const START_OPERATIONS = [
  getMe,
  getFeed,
  getFeedSummary,
  getCalendar,
  getInvitationCount,
  getUnreadCount,
];

function holdResponses(operations: Operation[]) {
  operations.forEach((operation) => server.holdResponse(operation));
}

function listUnsentOperations(operations: Operation[]) {
  return operations
    .filter((operation) => server.getRequests(operation).length === 0)
    .map(({ name }) => name);
}

function setFeedCardResponse(title: string) {
  server.setResponse(getFeed, buildPage([buildFeedCard({ title })]));
}

async function openFeed() {
  await renderApp();
  await screen.findByText("Herbal ritual");
}

beforeEach(async () => {
  await storeFakeSession(buildUser());
  setFeedCardResponse("Herbal ritual");
  server.setResponse(getFeedSummary, buildFeedSummary());
  server.setResponse(listFeedDetails, { items: [] });
  server.setResponse(getCalendar, buildCalendar([]));
  server.setResponse(listPosts, buildPage([]));
  server.setResponse(listInvitations, buildPage([buildInvitationCard()]));
});

it("shows the cached feed before any response after a cold start", async () => {
  await openFeed();
  await waitUntilCached("Herbal ritual");
  holdResponses(START_OPERATIONS);

  await renderApp();

  expect(await screen.findByText("Herbal ritual")).toBeOnTheScreen();
});

it("sends all requests of a creator's start before any response", async () => {
  holdResponses(START_OPERATIONS);

  await renderApp();

  await waitFor(() => expect(listUnsentOperations(START_OPERATIONS)).toEqual([]));
});

it.each([
  ["Invitations", InvitationsScreen, "creator", [listInvitations, getInvitationCount]],
  ["Profile", ProfileScreen, "creator", [getScore, listRatings]],
  ["Dashboard", DashboardScreen, "partner", [listDashboardExperiences, getDashboardSummary]],
  ["Requests", RequestsScreen, "partner", [listExperienceRequests, getManagedExperience]],
  [
    "AcceptedDeliverables",
    AcceptedDeliverablesScreen,
    "partner",
    [listAcceptedDeliverables, getDeliverableTotals],
  ],
] as const)("sends all requests of %s before any response", async (_, Screen, role, operations) => {
  holdResponses([getMe, ...operations]);

  await renderScreen(Screen, { user: buildUser({ role }), params: { experienceId: "7" } });

  await waitFor(() => expect(listUnsentOperations([...operations])).toEqual([]));
});

it("refetches the visible tab after a write, and not a hidden one", async () => {
  server.setResponse(dismissInvitation, undefined);
  await openFeed();
  await openTab("Invitations");

  await pressButton(/^Not this time: /);

  await waitFor(() => expect(server.getRequests(listInvitations)).toHaveLength(2));
  expect(server.getRequests(getFeed)).toHaveLength(1);
});

it("refetches an invalidated tab when it returns", async () => {
  await openFeed();
  await openTab("Community");
  setFeedCardResponse("Garden brunch");
  await act(() => fakeLiveUpdates.emitChange(["experiences"]));

  await openTab("Feed");

  expect(await screen.findByText("Garden brunch")).toBeOnTheScreen();
});

it("does not refetch an unchanged tab when it returns", async () => {
  await openFeed();
  await openTab("Community");

  await openTab("Feed");

  await screen.findByText("Herbal ritual");
  expect(server.getRequests(getFeed)).toHaveLength(1);
});

it("keeps the calendar current for offline use under another screen", async () => {
  await openFeed();
  await act(() => navigationRef.navigate("ScoreGuide"));

  await act(() => fakeLiveUpdates.emitChange(["experiences"]));

  await waitFor(() => expect(server.getRequests(getCalendar)).toHaveLength(2));
});
