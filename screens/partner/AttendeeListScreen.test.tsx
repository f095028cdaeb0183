import { screen } from "@testing-library/react-native";

import { listAttendees, markPresent, undoPresence } from "@/api/generated/attendance/attendance";
import type { ListedAttendee, MemberRole } from "@/api/generated/model";
import { releaseRequest } from "@/api/generated/requests/requests";
import {
  buildAttendeeList,
  buildAttendeeReceipt,
  buildListedAttendee,
} from "@/dev/fakeApi/fixtures/attendees";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { AttendeeListScreen } from "@/screens/partner/AttendeeListScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderAttendeeList(items: ListedAttendee[], memberRole: MemberRole = "owner") {
  server.setResponse(listAttendees, buildAttendeeList(items));
  const user = buildUser({ role: "partner", memberRole });
  await renderScreen(AttendeeListScreen, { user, params: { experienceId: "10" } });
  await screen.findByText("Winter tasting menu");
}

it("shows who has checked in and who sent a notice", async () => {
  await renderAttendeeList([
    buildListedAttendee(),
    buildListedAttendee({ id: "2", checkInAt: null, notice: "running_late" }),
  ]);

  expect(screen.getByText("1 of 2 arrived")).toBeOnTheScreen();
  expect(screen.getByText("Checked in at 19:35")).toBeOnTheScreen();
  expect(screen.getByText("Running late")).toBeOnTheScreen();
});

it("marks an attendee present in one tap", async () => {
  server.setResponse(markPresent, buildAttendeeReceipt({ attendance: "on_time" }));
  await renderAttendeeList([buildListedAttendee()]);
  const presentAttendee = buildListedAttendee({ attendance: "on_time" });
  server.setResponse(listAttendees, buildAttendeeList([presentAttendee]));

  await pressButton("Mark present: Ioana M.");

  expect(await screen.findByText("On time")).toBeOnTheScreen();
  expect(server.getRequests(markPresent)).toHaveLength(1);
});

it("undoes an attendee's presence", async () => {
  server.setResponse(undoPresence, buildAttendeeReceipt({ attendance: null }));
  await renderAttendeeList([buildListedAttendee({ attendance: "on_time" })]);
  server.setResponse(listAttendees, buildAttendeeList([buildListedAttendee()]));

  await pressButton("Undo for Ioana M.");

  expect(await screen.findByRole("button", { name: "Mark present: Ioana M." })).toBeOnTheScreen();
  expect(server.getRequests(undoPresence)).toHaveLength(1);
});

it("searches names without diacritics", async () => {
  const names = ["Ștefan", "Ana", "Daria", "Mara", "Radu", "Victor"];
  await renderAttendeeList(
    names.map((name) => buildListedAttendee({ id: name, displayName: name })),
  );

  await fillField("Search by name", "stefan");

  expect(screen.getByText("Ștefan")).toBeOnTheScreen();
  expect(screen.queryByText("Daria")).toBeNull();
});

it("reports a refused release", async () => {
  server.setFailure(releaseRequest, { code: "not_found", status: 404 });
  await renderAttendeeList([buildListedAttendee({ canRelease: true })]);

  await pressButton("Release the spot");
  await pressButton("Release");

  expect(await screen.findByText("This is no longer available.")).toBeOnTheScreen();
  expect(server.getRequests(releaseRequest)).toMatchObject([{ pathParams: { request_id: "1" } }]);
});

it.each([
  ["manager", 1],
  ["door_staff", 0],
] as const)("gives the role %s %d links to the ratings", async (memberRole, expectedCount) => {
  await renderAttendeeList([buildListedAttendee()], memberRole);

  expect(screen.queryAllByRole("button", { name: "Attendance & rating" })).toHaveLength(
    expectedCount,
  );
});
