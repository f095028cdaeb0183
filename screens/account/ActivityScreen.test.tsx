import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns";

import { listActivity, markActivityRead } from "@/api/generated/activity/activity";
import { NotificationKind, type ActivityItem } from "@/api/generated/model";
import { buildActivityExperience, buildActivityItem } from "@/dev/fakeApi/fixtures/activity";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { en } from "@/locales/en";
import { ro } from "@/locales/ro";
import { CreatorActivityScreen, PartnerActivityScreen } from "@/screens/account/ActivityScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const PARTNER = buildUser({ role: "partner" });

function respondWithItems(...items: Partial<ActivityItem>[]) {
  server.setResponse(markActivityRead, undefined);
  server.setResponse(listActivity, { items: items.map(buildActivityItem), nextCursor: null });
}

it.each([en, ro])("has text for every NotificationKind", (translations) => {
  expect(Object.keys(translations.activity.kinds).sort()).toEqual(
    Object.values(NotificationKind).sort(),
  );
});

it("groups items under one heading for each day", async () => {
  const now = new Date();
  respondWithItems(
    { id: "4", createdAt: now.toISOString() },
    { id: "3", createdAt: now.toISOString() },
    { id: "2", createdAt: subDays(now, 1).toISOString() },
    { id: "1", createdAt: "2020-01-06T22:30:00Z" },
  );
  await renderScreen(CreatorActivityScreen);

  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Tuesday 7 January" })).toBeOnTheScreen();
});

it("marks items as read up to the newest, and keeps their unread marks", async () => {
  respondWithItems({ id: "9", isRead: false }, { id: "8", kind: "request_declined" });
  await renderScreen(CreatorActivityScreen);

  await waitFor(() =>
    expect(server.getRequests(markActivityRead)).toMatchObject([{ body: { lastId: "9" } }]),
  );
  expect(screen.getByRole("button", { name: /^Unread · You're confirmed/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Not this time/ })).toBeOnTheScreen();
});

it.each([
  ["invitation_received", "Casa Lumen invites you", "ExperienceDetail", { experienceId: "7" }],
  ["request_confirmed", "You're confirmed", "Brief", { requestId: "3" }],
  ["deliverable_reminder", "Your proof is due soon", "Deliverables", { requestId: "3" }],
  ["marked_no_show", "Marked as a no-show", "Rating", { requestId: "3" }],
  ["ticket_answered", "Support replied", "Ticket", { ticketId: "5" }],
  ["post_restored", "Your post is back", "CreatorTabs", { screen: "Community" }],
] as const)("opens the screen of a creator's %s", async (kind, title, routeName, params) => {
  respondWithItems({ kind, ticketId: "5", params: { subject: "My score" } });
  const { onNavigate } = await renderScreen(CreatorActivityScreen);

  await userEvent.press(await screen.findByText(title));

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

it.each([
  ["request_received", "New request", "Requests"],
  ["attendee_notice_received", "Ana Pop is running late", "AttendeeList"],
  ["appeal_decided", "Appeal decided", "Attendance"],
  ["attendance_reminder", "Who came?", "Attendance"],
] as const)("opens the screen of a partner's %s", async (kind, title, routeName) => {
  respondWithItems({ kind, params: { notice: "running_late", reason: "On time." } });
  const { onNavigate } = await renderScreen(PartnerActivityScreen, { user: PARTNER });

  await userEvent.press(await screen.findByText(title));

  expect(onNavigate).toHaveBeenCalledWith(routeName, { experienceId: "7" });
});

it("tags the confirmation of a cancelled experience, and opens its detail", async () => {
  respondWithItems({ experience: buildActivityExperience({ isCancelled: true }) });
  const { onNavigate } = await renderScreen(CreatorActivityScreen);

  await userEvent.press(await screen.findByText("Cancelled"));

  expect(onNavigate).toHaveBeenCalledWith("ExperienceDetail", { experienceId: "7" });
});

it("names a deleted creator and a removed experience with generic text", async () => {
  respondWithItems({ kind: "request_withdrawn", creatorName: null, experience: null });
  await renderScreen(PartnerActivityScreen, { user: PARTNER });

  expect(
    await screen.findByText("A former member withdrew from a removed experience."),
  ).toBeOnTheScreen();
});

it("offers a partner without activity the editor", async () => {
  respondWithItems();
  const { onNavigate } = await renderScreen(PartnerActivityScreen, { user: PARTNER });

  await pressButton("Create an experience");

  expect(onNavigate).toHaveBeenCalledWith("ExperienceEditor", undefined);
});

it("loads the items on retry after a failure", async () => {
  server.setFailure(listActivity);
  await renderScreen(CreatorActivityScreen);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  respondWithItems({});

  await userEvent.press(retryButton);

  expect(await screen.findByText("You're confirmed")).toBeOnTheScreen();
});
