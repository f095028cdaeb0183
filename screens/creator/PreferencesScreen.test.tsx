import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listCities } from "@/api/generated/cities/cities";
import { updatePreferences } from "@/api/generated/profile/profile";
import { buildCity, CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { PreferencesScreen } from "@/screens/creator/PreferencesScreen";
import { pickDateTime } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton, toggleCheckbox } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const MORE_CITIES = [
  buildCity({ slug: "iasi", name: "Iași" }),
  buildCity({ slug: "brasov", name: "Brașov" }),
];

beforeEach(() => {
  server.setResponse(listCities, { items: [...CITIES, ...MORE_CITIES] });
  server.setResponse(updatePreferences, buildUser());
});

it("saves all-day availability and goes back without the discard confirmation", async () => {
  const { hasGoneBack } = await renderScreen(PreferencesScreen);
  await toggleCheckbox("Mon");
  await toggleCheckbox("Cluj-Napoca");

  await pressButton("Save");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(updatePreferences)[0]?.body).toEqual({
    interests: ["dining"],
    extraCities: ["cluj-napoca"],
    availability: { weekdays: [1, 2, 3, 4, 5, 6], timeFrom: "00:00", timeTo: "23:59" },
  });
});

it("explains and saves a window that crosses midnight", async () => {
  await renderScreen(PreferencesScreen);
  await fireEvent(await screen.findByRole("switch", { name: "All day" }), "valueChange", false);

  await pressButton("Until, 23:00");
  await pickDateTime(new Date(2027, 0, 15, 2, 0));
  expect(screen.getByText(/Runs past midnight/)).toBeOnTheScreen();
  await pressButton("Save");

  await screen.findByText("Saved. Your feed is up to date.");
  expect(server.getRequests(updatePreferences)[0]?.body).toMatchObject({
    availability: { timeFrom: "18:00", timeTo: "02:00" },
  });
});

it("allows two cities besides the home city", async () => {
  await renderScreen(PreferencesScreen);

  await toggleCheckbox("Cluj-Napoca");
  await toggleCheckbox("Iași");

  expect(screen.getByRole("checkbox", { name: "Brașov" })).toBeDisabled();
  expect(screen.queryByRole("checkbox", { name: "București" })).toBeNull();
});

it("requires one interest", async () => {
  await renderScreen(PreferencesScreen);
  await toggleCheckbox("Dining");

  await pressButton("Save");

  expect(await screen.findByText("Choose at least one interest.")).toBeOnTheScreen();
});
