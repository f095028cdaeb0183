import { screen } from "@testing-library/react-native";

import type { OwnCreatorProfile } from "@/api/generated/model";
import { getScore, listRatings } from "@/api/generated/scores/scores";
import { buildCreatorProfile, buildUser } from "@/dev/fakeApi/fixtures/users";
import { ProfileScreen } from "@/screens/creator/ProfileScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const SOCIAL_CHANGE = {
  socialPlatform: "tiktok",
  socialHandle: "ana.travels",
  followers: 900,
} as const;

function renderProfile(overrides: Partial<OwnCreatorProfile> = {}) {
  server.holdResponse(getScore);
  server.holdResponse(listRatings);
  return renderScreen(ProfileScreen, {
    user: buildUser({ creator: buildCreatorProfile(overrides) }),
  });
}

it("summarizes the availability", async () => {
  await renderProfile({
    availability: { weekdays: [3, 4, 5, 6], timeFrom: "18:00", timeTo: "02:00" },
  });

  expect(screen.getByText("Thu–Sun · 18:00–02:00")).toBeOnTheScreen();
});

it("shows a change in review with the bio code, beside the verified values", async () => {
  await renderProfile({ pendingChange: { ...SOCIAL_CHANGE, rejectReason: null } });

  expect(screen.getByText("In review: @ana.travels · 900 followers")).toBeOnTheScreen();
  expect(screen.getByText("SERATA-7KQ4M")).toBeOnTheScreen();
  expect(screen.getByText("București · 12.5K followers")).toBeOnTheScreen();
});

it("shows the reason for a refused change", async () => {
  await renderProfile({
    pendingChange: { ...SOCIAL_CHANGE, rejectReason: "The code is missing." },
  });

  expect(screen.getByText("The code is missing.")).toBeOnTheScreen();
});

it.each([
  [/My requests/, "MyRequests"],
  [/Interests/, "Preferences"],
  [/Edit profile/, "EditProfile"],
])("%s opens %s", async (name, routeName) => {
  const { onNavigate } = await renderProfile();

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
});
