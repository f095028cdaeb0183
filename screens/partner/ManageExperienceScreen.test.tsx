import { screen, waitFor } from "@testing-library/react-native";

import type { ManagedExperience } from "@/api/generated/model";
import {
  cancelExperience,
  getManagedExperience,
  repeatExperience,
} from "@/api/generated/partner-experiences/partner-experiences";
import { buildManagedExperience } from "@/dev/fakeApi/fixtures/partner";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { ManageExperienceScreen } from "@/screens/partner/ManageExperienceScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const READ_ONLY = { canEdit: false, canCancel: false };

function renderExperience(overrides: Partial<ManagedExperience> = {}) {
  server.setResponse(getManagedExperience, buildManagedExperience(overrides));
  return renderScreen(ManageExperienceScreen, {
    user: buildUser({ role: "partner" }),
    params: { experienceId: "7" },
  });
}

it.each([
  [/^Requests/, "Requests"],
  [/^Guest list/, "AttendeeList"],
  [/^Edit/, "ExperienceEditor"],
])("links %s to %s", async (name, route) => {
  const { onNavigate } = await renderExperience();

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(route, { experienceId: "7" });
});

it("replaces Edit and Cancel with Attendance after the start", async () => {
  const { onNavigate } = await renderExperience({ state: "closed", ...READ_ONLY });

  await pressButton(/Attendance & rating/);

  expect(onNavigate).toHaveBeenCalledWith("Attendance", { experienceId: "7" });
  expect(screen.queryByRole("button", { name: /Edit|Cancel/ })).not.toBeOnTheScreen();
});

it("cancels only after a confirmation that counts the creators affected", async () => {
  await renderExperience();
  await pressButton("Cancel experience");
  expect(await screen.findByText(/tell the 11 creators/)).toBeOnTheScreen();
  expect(server.getRequests(cancelExperience)).toHaveLength(0);
  server.setResponse(cancelExperience, { id: "7", state: "cancelled" });
  server.setResponse(
    getManagedExperience,
    buildManagedExperience({ state: "cancelled", ...READ_ONLY }),
  );

  await pressButton("Yes, cancel it");

  expect(await screen.findByText(/This experience is cancelled/)).toBeOnTheScreen();
});

it("retries Repeat with the same idempotency key, and opens the draft", async () => {
  server.setFailure(repeatExperience, { status: 500 });
  const { onNavigate } = await renderExperience();
  await pressButton("Repeat");
  await screen.findByText("Couldn't save — try again");
  server.setResponse(repeatExperience, { id: "8", state: "draft" });

  await pressButton("Repeat");

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith("ExperienceEditor", { experienceId: "8" }),
  );
  const [first, second] = server.getRequests(repeatExperience);
  expect(second?.body).toEqual(first?.body);
});
