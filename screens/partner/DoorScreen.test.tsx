import { listDoorExperiences } from "@/api/generated/attendance/attendance";
import { buildBrief } from "@/dev/fakeApi/fixtures/attendees";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { DoorScreen } from "@/screens/partner/DoorScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it("opens the attendee list of one of the day's experiences", async () => {
  const { title, cover, startAt, endAt, timeZone } = buildBrief();
  server.setResponse(listDoorExperiences, {
    items: [{ id: "10", title, cover, startAt, endAt, timeZone, confirmedCount: 5 }],
  });
  const user = buildUser({ role: "partner", memberRole: "door_staff" });
  const { onNavigate } = await renderScreen(DoorScreen, { user });

  await pressButton(/5 guests/);

  expect(onNavigate).toHaveBeenCalledWith("AttendeeList", { experienceId: "10" });
});
