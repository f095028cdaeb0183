import { screen } from "@testing-library/react-native";

import { inviteStaff } from "@/api/generated/staff/staff";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { InviteStaffScreen } from "@/screens/partner/InviteStaffScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function sendInvitation() {
  await renderScreen(InviteStaffScreen, { user: buildUser({ role: "partner" }) });
  await fillField("Their email", "host@example.com");
  await pressButton("Send invitation");
}

it("invites as door staff by default", async () => {
  server.setResponse(inviteStaff, undefined);

  await sendInvitation();

  expect(await screen.findByText("Invitation sent")).toBeOnTheScreen();
  expect(server.getRequests(inviteStaff)).toMatchObject([
    { body: { email: "host@example.com", role: "door_staff" } },
  ]);
});

it("shows already_staff beside the email and keeps the input", async () => {
  const code = "already_staff";
  server.setFailure(inviteStaff, { code, fieldErrors: [{ field: "email", code, params: {} }] });

  await sendInvitation();

  expect(await screen.findByText("This person is already on your team.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Their email")).toHaveDisplayValue("host@example.com");
});
