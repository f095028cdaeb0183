import { screen } from "@testing-library/react-native";

import { listCities } from "@/api/generated/cities/cities";
import { updateProfile } from "@/api/generated/profile/profile";
import { CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildCreatorProfile, buildUser } from "@/dev/fakeApi/fixtures/users";
import { EditProfileScreen } from "@/screens/creator/EditProfileScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it.each([
  { state: "awaits review", rejectReason: null, expectedHandle: "ana.travels" },
  { state: "was refused", rejectReason: "The code is missing.", expectedHandle: "ana.pop" },
])("saves $expectedHandle when the change $state", async ({ rejectReason, expectedHandle }) => {
  const pendingChange = {
    socialPlatform: "tiktok",
    socialHandle: "ana.travels",
    followers: 900,
    rejectReason,
  } as const;
  const user = buildUser({ creator: buildCreatorProfile({ pendingChange }) });
  server.setResponse(listCities, { items: CITIES });
  server.setResponse(updateProfile, user);
  await renderScreen(EditProfileScreen, { user });

  await pressButton("Save");

  await screen.findByText("Saved");
  expect(server.getRequests(updateProfile)[0]?.body.socialHandle).toBe(expectedHandle);
});
