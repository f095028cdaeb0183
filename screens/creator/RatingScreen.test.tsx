import { screen } from "@testing-library/react-native";

import type { RatingDetail } from "@/api/generated/model";
import { getRating } from "@/api/generated/scores/scores";
import { buildRating } from "@/dev/fakeApi/fixtures/attendees";
import { RatingScreen } from "@/screens/creator/RatingScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderRating(overrides: Partial<RatingDetail> = {}) {
  server.setResponse(getRating, buildRating(overrides));
  const result = await renderScreen(RatingScreen, { params: { requestId: "1" } });
  await screen.findByText("Winter tasting menu");
  return result;
}

it.each([
  [null, "Started your score at 4.6"],
  [4.2, "Raised your score from 4.2 to 4.6"],
  [4.6, "Kept your score at 4.6"],
  [5, "Lowered your score from 5.0 to 4.6"],
])("describes the effect on a previousScore of %s", async (previousScore, expectedText) => {
  await renderRating({ effect: { previousScore, resultingScore: 4.6 } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("offers the appeal while canAppeal is true", async () => {
  const { onNavigate } = await renderRating();

  await pressButton("Appeal this rating");

  expect(onNavigate).toHaveBeenCalledWith("NewAppeal", { requestId: "1" });
});

it("shows the moderator's reason and no second appeal", async () => {
  await renderRating({ canAppeal: false, appealState: "upheld", decisionReason: "No hashtag." });

  expect(screen.getByText("No hashtag.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Appeal this rating" })).toBeNull();
});
