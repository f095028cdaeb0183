import { screen, waitFor } from "@testing-library/react-native";
import { differenceInCalendarDays } from "date-fns";

import { exportResults, getResults } from "@/api/generated/results/results";
import { buildResults } from "@/dev/fakeApi/fixtures/partner";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { ResultsScreen } from "@/screens/partner/ResultsScreen";
import { pickDateTime } from "@/tests/support/device";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";
import { testServices } from "@/tests/support/testServices";

function renderResults(results = buildResults()) {
  server.setResponse(getResults, results);
  return renderScreen(ResultsScreen, { user: buildUser({ role: "partner" }) });
}

function getLastPeriod() {
  return server.getRequests(getResults).at(-1)?.query ?? {};
}

it("shows the attendance and delivery rates", async () => {
  await renderResults();

  expect(await screen.findByText("80%")).toBeOnTheScreen();
  expect(screen.getByText("90%")).toBeOnTheScreen();
});

it("scales the bars to the largest stage", async () => {
  await renderResults();

  expect(await screen.findByTestId("funnel-bar-requested")).toHaveStyle({ width: "50%" });
});

it("shows no rate while no attendance is marked", async () => {
  await renderResults(buildResults({ noShowCount: 0, attendedCount: 0, deliveredCount: 0 }));

  expect(await screen.findAllByText("–")).toHaveLength(2);
});

it("loads the 90 days that end today", async () => {
  await renderResults();

  await selectRadio("90 days");

  const { from, to } = getLastPeriod();
  expect(differenceInCalendarDays(String(to), String(from))).toBe(89);
});

it("explains a refused custom period", async () => {
  await renderResults();
  await selectRadio("Custom");
  const code = "invalid_period";
  server.setFailure(getResults, { code, fieldErrors: [{ field: "to", code, params: {} }] });

  await pressButton(/^To/);
  await pickDateTime(new Date(2020, 0, 1));

  expect(await screen.findByText(/Choose an end date between/)).toBeOnTheScreen();
  expect(getLastPeriod().to).toBe("2020-01-01");
});

it("hands the period's CSV to the share sheet", async () => {
  const file = { name: "serata.csv", mimeType: "text/csv", content: "\uFEFFDate" };
  server.setResponse(exportResults, file);
  await renderResults();

  await pressButton("Export as CSV");

  await waitFor(() => expect(testServices.shareFile).toHaveBeenCalledWith(file));
  expect(server.getRequests(exportResults)[0]?.query).toEqual({
    ...getLastPeriod(),
    language: "en",
  });
});

it("says when the export fails", async () => {
  server.setFailure(exportResults, { status: 500 });
  await renderResults();

  await pressButton("Export as CSV");

  expect(await screen.findByText("Couldn't export — try again")).toBeOnTheScreen();
});

it("offers no export for an empty period", async () => {
  await renderResults(buildResults({ experienceCount: 0 }));

  expect(await screen.findByText("Nothing in this period")).toBeOnTheScreen();
  expect(screen.queryByText("Export as CSV")).not.toBeOnTheScreen();
});
