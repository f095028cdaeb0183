import { screen } from "@testing-library/react-native";

import { listCities } from "@/api/generated/cities/cities";
import { listMatchingExperiences } from "@/api/generated/matching/matching";
import { CITIES } from "@/dev/fakeApi/fixtures/cities";
import { buildMatchingExperience } from "@/dev/fakeApi/fixtures/discovery";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { MatchingScreen } from "@/screens/moderator/MatchingScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const user = buildUser({ role: "moderator" });

beforeEach(() => {
  server.setResponse(listCities, { items: CITIES });
  server.setResponse(listMatchingExperiences, ({ query }) => ({
    items: query.city ? [] : [buildMatchingExperience()],
    nextCursor: null,
  }));
});

it("opens the override of an open experience", async () => {
  const { onNavigate } = await renderScreen(MatchingScreen, { user });

  await pressButton(/12 invited/);

  expect(onNavigate).toHaveBeenCalledWith("MatchingOverride", { experienceId: "1" });
});

it("filters by city", async () => {
  await renderScreen(MatchingScreen, { user });

  await selectRadio("Cluj-Napoca");

  expect(await screen.findByText("This city has no open experiences.")).toBeOnTheScreen();
});
