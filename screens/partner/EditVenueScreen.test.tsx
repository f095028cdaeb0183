import { screen } from "@testing-library/react-native";

import { updatePartner } from "@/api/generated/profile/profile";
import { buildOwnPartner, buildUser } from "@/dev/fakeApi/fixtures/users";
import { EditVenueScreen } from "@/screens/partner/EditVenueScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it("saves a new address and keeps the name that awaits review", async () => {
  const partner = buildOwnPartner({ pendingChange: { name: "Lumen", rejectReason: null } });
  const user = buildUser({ role: "partner", partner });
  server.setResponse(updatePartner, user);
  await renderScreen(EditVenueScreen, { user });
  await fillField("Address", "Str. Icoanei 20");

  await pressButton("Save");

  await screen.findByText("Saved");
  expect(server.getRequests(updatePartner)[0]?.body).toMatchObject({
    name: "Lumen",
    addressText: "Str. Icoanei 20",
  });
});
