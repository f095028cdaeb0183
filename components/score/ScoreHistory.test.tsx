import { screen } from "@testing-library/react-native";

import { listRatings } from "@/api/generated/scores/scores";
import { ScoreHistory } from "@/components/score/ScoreHistory";
import { buildRating } from "@/dev/fakeApi/fixtures/attendees";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it("describes each rating and opens it", async () => {
  server.setResponse(listRatings, buildPage([buildRating()]));
  const { onNavigate } = await renderScreen(ScoreHistory);

  await pressButton(/On time · Content 4/);

  expect(onNavigate).toHaveBeenCalledWith("Rating", { requestId: "1" });
});

it("hides the score of a rating that a moderator removed", async () => {
  server.setResponse(listRatings, {
    items: [buildRating({ appealState: "removed" })],
    nextCursor: null,
  });
  await renderScreen(ScoreHistory);

  expect(await screen.findByText("Rating removed from the score")).toBeOnTheScreen();
  expect(screen.queryByText("4.6")).toBeNull();
});

it("loads the next page on request", async () => {
  server.setResponse(listRatings, ({ query }) =>
    query.cursor
      ? buildPage([buildRating({ id: "2", title: "Harvest table" })])
      : { items: [buildRating()], nextCursor: "next" },
  );
  await renderScreen(ScoreHistory);

  await pressButton("Show earlier visits");

  expect(await screen.findByText("Harvest table")).toBeOnTheScreen();
});
