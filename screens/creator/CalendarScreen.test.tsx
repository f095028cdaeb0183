import { screen } from "@testing-library/react-native";

import { getCalendar } from "@/api/generated/briefs/briefs";
import { buildBrief, buildCalendar } from "@/dev/fakeApi/fixtures/attendees";
import { CalendarScreen } from "@/screens/creator/CalendarScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

it("counts the upcoming confirmed requests", async () => {
  server.setResponse(getCalendar, buildCalendar([buildBrief()]));
  await renderScreen(CalendarScreen);

  expect(await screen.findByText("1 confirmed")).toBeOnTheScreen();
});

it("opens a brief from the next confirmed day's list", async () => {
  server.setResponse(getCalendar, buildCalendar([buildBrief()]));
  const { onNavigate } = await renderScreen(CalendarScreen);

  await pressButton(/19:30–22:00/);

  expect(onNavigate).toHaveBeenCalledWith("Brief", { requestId: "1" });
});

it("marks the day in the experience's time zone", async () => {
  const brief = buildBrief({
    startAt: "2027-06-12T02:30:00Z",
    localDate: "2027-06-11",
    timeZone: "America/New_York",
  });
  server.setResponse(getCalendar, buildCalendar([brief]));
  await renderScreen(CalendarScreen);

  expect(await screen.findByLabelText("Friday 11 June, you have a visit")).toBeOnTheScreen();
});

it("says so when the selected day has no confirmed request", async () => {
  server.setResponse(getCalendar, buildCalendar([buildBrief()]));
  await renderScreen(CalendarScreen);

  await pressButton("Saturday 16 January");

  expect(screen.getByText("No visits on this day.")).toBeOnTheScreen();
});

it("fetches a month before firstMonth when it is opened", async () => {
  const olderBrief = buildBrief({ id: "2", title: "Harvest table", localDate: "2026-12-05" });
  server.setResponse(getCalendar, ({ query }) =>
    buildCalendar([query.month === "2026-12" ? olderBrief : buildBrief()]),
  );
  await renderScreen(CalendarScreen);

  await pressButton("Previous month");

  expect(await screen.findByText("Harvest table")).toBeOnTheScreen();
});

it("opens the deliverable from the card for a rejection", async () => {
  server.setResponse(getCalendar, buildCalendar([buildBrief({ nextStep: "fix_deliverable" })]));
  const { onNavigate } = await renderScreen(CalendarScreen);

  await pressButton(/Fix your proof/);

  expect(onNavigate).toHaveBeenCalledWith("Deliverables", { requestId: "1" });
});

it("leads to the feed when nothing is confirmed", async () => {
  server.setResponse(getCalendar, buildCalendar([]));
  const { onNavigate } = await renderScreen(CalendarScreen);

  await pressButton(/Find your next experience/);

  expect(onNavigate).toHaveBeenCalledWith("CreatorTabs", { screen: "Feed" });
});
