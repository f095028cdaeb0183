import { screen } from "@testing-library/react-native";

import { buildOwnPartner, buildUser } from "@/dev/fakeApi/fixtures/users";
import { VenueScreen } from "@/screens/partner/VenueScreen";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it.each([
  [/Edit profile/, "EditVenue"],
  [/Results/, "Results"],
  [/^\W*Team/, "Staff"],
  [/Settings/, "Settings"],
  [/Help Center/, "HelpCenter"],
])("links %s to %s", async (name, route) => {
  const { onNavigate } = await renderScreen(VenueScreen, { user: buildUser({ role: "partner" }) });

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(route, undefined);
});

it("hides Team from a manager", async () => {
  await renderScreen(VenueScreen, { user: buildUser({ role: "partner", memberRole: "manager" }) });

  expect(await screen.findByText("Results")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^\W*Team/ })).not.toBeOnTheScreen();
});

it("keeps the verified name while a new one awaits approval", async () => {
  const partner = buildOwnPartner({ pendingChange: { name: "Lumen Garden", rejectReason: null } });
  await renderScreen(VenueScreen, { user: buildUser({ role: "partner", partner }) });

  expect(await screen.findByText("Casa Lumen")).toBeOnTheScreen();
  expect(screen.getByText(/Lumen Garden/)).toBeOnTheScreen();
});
