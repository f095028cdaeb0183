import { act, screen, userEvent } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { getMe } from "@/api/generated/account/account";
import { listAttendees } from "@/api/generated/attendance/attendance";
import { getCalendar } from "@/api/generated/briefs/briefs";
import { getDashboardSummary, listDashboardExperiences } from "@/api/generated/dashboard/dashboard";
import { getFeed, getFeedSummary, listFeedDetails } from "@/api/generated/discovery/discovery";
import {
  getManagedExperience,
  listExperienceRequests,
} from "@/api/generated/partner-experiences/partner-experiences";
import * as textModule from "@/components/ui/Text";
import { buildFeedCard, buildFeedSummary } from "@/dev/fakeApi/fixtures/discovery";
import { buildImage } from "@/dev/fakeApi/fixtures/images";
import {
  buildDashboardSummary,
  buildManagedExperience,
  buildPartnerRequest,
} from "@/dev/fakeApi/fixtures/partner";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import {
  buildAttendeeList,
  buildCalendar,
  buildListedAttendee,
} from "@/dev/fakeApi/fixtures/attendees";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { FeedScreen } from "@/screens/creator/FeedScreen";
import { DashboardScreen } from "@/screens/partner/DashboardScreen";
import { ExperienceEditorScreen } from "@/screens/partner/ExperienceEditorScreen";
import { AttendeeListScreen } from "@/screens/partner/AttendeeListScreen";
import { RequestsScreen } from "@/screens/partner/RequestsScreen";
import { waitUntilCached } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { renderScreen } from "@/tests/support/renderScreen";
import { fakeLiveUpdates } from "@/tests/support/testServices";

// Every row and field contains a `Text`, so its calls show which of them rendered.
const renderText = jest.spyOn(textModule, "Text");

function listRenderedTexts() {
  return renderText.mock.calls.map(([{ children }]) => children);
}

function buildNamedPage<TItem>(names: string[], buildItem: (id: string, name: string) => TItem) {
  return buildPage(names.map((name, index) => buildItem(String(index), name)));
}

function setFeedResponse(titles: string[]) {
  server.setResponse(getCalendar, buildCalendar([]));
  server.setResponse(
    getFeed,
    buildNamedPage(titles, (id, title) =>
      buildFeedCard({ id, title, cover: buildImage(`cover-${id}`) }),
    ),
  );
  server.setResponse(getFeedSummary, buildFeedSummary());
  server.setResponse(listFeedDetails, { items: [] });
}

function setDashboardResponse(titles: string[]) {
  server.setResponse(
    listDashboardExperiences,
    buildNamedPage(titles, (id, title) => buildManagedExperience({ id, title })),
  );
  server.setResponse(getDashboardSummary, buildDashboardSummary());
}

function setRequestsResponse(names: string[]) {
  server.setResponse(
    listExperienceRequests,
    buildNamedPage(names, (id, displayName) => buildPartnerRequest({ id, displayName })),
  );
  server.setResponse(getManagedExperience, buildManagedExperience());
}

function setAttendeesResponse(names: string[]) {
  const { items } = buildNamedPage(names, (id, displayName) =>
    buildListedAttendee({ id, displayName }),
  );
  server.setResponse(listAttendees, buildAttendeeList(items));
}

function addLiveUpdates(Screen: ComponentType<never>) {
  const UntypedScreen = Screen as ComponentType;
  return function LiveScreen(props: object) {
    useLiveUpdates();
    return <UntypedScreen {...props} />;
  };
}

it.each([
  ["Feed", FeedScreen, "creator", setFeedResponse],
  ["Dashboard", DashboardScreen, "partner", setDashboardResponse],
  ["Requests", RequestsScreen, "partner", setRequestsResponse],
  ["AttendeeList", AttendeeListScreen, "partner", setAttendeesResponse],
] as const)(
  "renders only the changed row of %s on a live event",
  async (_, Screen, role, setRowsResponse) => {
    setRowsResponse(["First", "Second", "Third"]);
    await renderScreen(addLiveUpdates(Screen), {
      user: buildUser({ role }),
      params: { experienceId: "7" },
    });
    await screen.findByText("Third");
    renderText.mockClear();

    setRowsResponse(["First", "Changed", "Third"]);
    await act(() => fakeLiveUpdates.emitChange(["experiences"]));
    await screen.findByText("Changed");

    expect(listRenderedTexts()).toContain("Changed");
    expect(listRenderedTexts()).not.toContain("First");
    expect(listRenderedTexts()).not.toContain("Third");
  },
);

it("renders only the edited field of the experience editor on a keystroke", async () => {
  await renderScreen(ExperienceEditorScreen, { user: buildUser({ role: "partner" }) });
  const titleInput = await screen.findByLabelText("Title");
  renderText.mockClear();

  await userEvent.type(titleInput, "Brunch");

  expect(new Set(listRenderedTexts())).toEqual(new Set(["Title"]));
});

it("renders nothing when the refetched account is unchanged", async () => {
  const releaseAccount = server.holdResponse(getMe);
  await renderScreen(ExperienceEditorScreen, { user: buildUser({ role: "partner" }) });
  await screen.findByLabelText("Title");
  renderText.mockClear();

  await act(() => releaseAccount());
  await waitUntilCached("/me");

  expect(listRenderedTexts()).toEqual([]);
});

it("loads a feed row's thumbnail, and the full cover only for the featured card", async () => {
  setFeedResponse(["First", "Second"]);
  await renderScreen(FeedScreen);
  await screen.findByText("Second");

  const images = screen.container.queryAll(({ props }) => Boolean(props.recyclingKey));

  expect(images.map(({ props }) => props.source[0].uri)).toEqual([
    "https://api.serata.test/uploads/cover-0.jpg",
    "https://api.serata.test/uploads/cover-1.thumbnail.jpg",
  ]);
});
