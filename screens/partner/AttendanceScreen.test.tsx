import { screen, waitFor } from "@testing-library/react-native";

import {
  getAttendanceSheet,
  setAttendance,
  submitAttendance,
} from "@/api/generated/attendance/attendance";
import { acceptDeliverable, rejectDeliverable } from "@/api/generated/deliverables/deliverables";
import type { RatedAttendee } from "@/api/generated/model";
import {
  buildAttendanceSheet,
  buildAttendeeReceipt,
  buildRatedAttendee,
} from "@/dev/fakeApi/fixtures/attendees";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { AttendanceScreen } from "@/screens/partner/AttendanceScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderAttendance(overrides: Partial<RatedAttendee> = {}) {
  server.setResponse(getAttendanceSheet, buildAttendanceSheet([buildRatedAttendee(overrides)]));
  const user = buildUser({ role: "partner" });
  await renderScreen(AttendanceScreen, { user, params: { experienceId: "10" } });
  await screen.findByText("Ioana M.");
}

it("preselects the result of the check-in", async () => {
  await renderAttendance({ checkInResult: "late" });

  expect(screen.getByRole("radio", { name: "Late" })).toBeChecked();
});

it("saves a no-show only after a confirmation", async () => {
  server.setResponse(setAttendance, buildAttendeeReceipt({ attendance: "no_show" }));
  await renderAttendance();

  await selectRadio("No-show");
  expect(server.getRequests(setAttendance)).toEqual([]);
  await pressButton("Mark no-show");

  await waitFor(() => expect(screen.queryByText("Mark no-show")).toBeNull());
  expect(server.getRequests(setAttendance)).toMatchObject([{ body: { attendance: "no_show" } }]);
});

it("asks for a content rating before accepting", async () => {
  await renderAttendance();

  await pressButton("Accept proof from Ioana M.");

  expect(screen.getByText("Rate the content first.")).toBeOnTheScreen();
  expect(server.getRequests(acceptDeliverable)).toEqual([]);
});

it("rejects with the rating, a reason and a note", async () => {
  server.setResponse(rejectDeliverable, buildAttendeeReceipt({ deliverableState: "rejected" }));
  await renderAttendance();

  await selectRadio("2 stars");
  await pressButton("Reject proof from Ioana M.");
  await selectRadio("A hashtag is missing");
  await fillField("Note", "Second Story.");
  await pressButton("Send rejection");

  await waitFor(() =>
    expect(server.getRequests(rejectDeliverable)).toMatchObject([
      { body: { contentRating: 2, reason: "missing_hashtag", note: "Second Story." } },
    ]),
  );
});

it("opens a screenshot full screen", async () => {
  await renderAttendance();

  await pressButton("Open photo 2");

  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
});

it("disables the submission while an attendee needs attendance", async () => {
  await renderAttendance({ checkInAt: null, checkInResult: null, needsAttendance: true });

  expect(screen.getByText("One guest still needs a mark")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Submit attendance for 1 guest" })).toBeDisabled();
});

it("shows the correction deadline after the submission", async () => {
  server.setResponse(submitAttendance, undefined);
  await renderAttendance();
  const sheet = buildAttendanceSheet([buildRatedAttendee()]);
  server.setResponse(getAttendanceSheet, { ...sheet, isCompleted: true });

  await pressButton("Submit attendance for 1 guest");

  expect(await screen.findByText(/correct attendance until Fri 22 Jan · 22:00/)).toBeOnTheScreen();
});
