import { screen, waitFor } from "@testing-library/react-native";

import {
  changeStaffRole,
  listStaff,
  removeStaff,
  revokeStaffInvitation,
  transferOwnership,
} from "@/api/generated/staff/staff";
import { buildStaffList } from "@/dev/fakeApi/fixtures/staff";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { StaffScreen } from "@/screens/partner/StaffScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

function renderStaff(staff = buildStaffList()) {
  server.setResponse(listStaff, staff);
  return renderScreen(StaffScreen, { user: buildUser({ role: "partner" }) });
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

it("shows the empty state when the owner is the only member", async () => {
  await renderStaff({ members: buildStaffList().members.slice(0, 1), invitations: [] });

  expect(await screen.findByText("It's just you for now")).toBeOnTheScreen();
});

it("offers no actions on the owner's row", async () => {
  await renderStaff();

  expect(await screen.findByText("owner@example.com")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /owner@/ })).toBeNull();
});

it("changes a member's role", async () => {
  server.setResponse(changeStaffRole, undefined);
  await renderStaff();

  await pressButtons(/manager@/);
  await selectRadio(/Door staff/);

  expect(await screen.findByText("Role changed")).toBeOnTheScreen();
  expect(server.getRequests(changeStaffRole)).toMatchObject([{ body: { role: "door_staff" } }]);
});

it("removes a member after a confirmation", async () => {
  server.setResponse(removeStaff, undefined);
  await renderStaff();

  await pressButtons(/manager@/, /Remove from the team/, "Remove");

  expect(await screen.findByText("Removed from the team")).toBeOnTheScreen();
});

it("leaves the screen after transferring ownership", async () => {
  server.setResponse(transferOwnership, undefined);
  const { hasGoneBack } = await renderStaff();

  await pressButtons(/manager@/, /Make owner/, "Hand over");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it("revokes an invitation after a confirmation", async () => {
  server.setResponse(revokeStaffInvitation, undefined);
  await renderStaff();

  await pressButtons(/host@/, "Cancel invitation");

  await waitFor(() => expect(server.getRequests(revokeStaffInvitation)).toHaveLength(1));
});
