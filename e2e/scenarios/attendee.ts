import { getCalendar, recordCheckIn } from "@/api/generated/briefs/briefs";
import { getDeliverable, submitDeliverable } from "@/api/generated/deliverables/deliverables";
import type { AttendeeBrief, OwnDeliverable, RatingDetail } from "@/api/generated/model";
import { getRating, listRatings } from "@/api/generated/scores/scores";
import { uploadImage } from "@/api/generated/uploads/uploads";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { authorizeAs } from "@/tests/arrange/accounts";

const UPCOMING_TITLE = "Herbal ritual morning";
const STARTED_TITLE = "Candlelight supper";
const DUE_TITLE = "Chef's counter";
const RATED_TITLE = "Champagne on the roof";
const STORY_PATH = "dev/artwork/stories/story-3.jpg";
const LONG_BRIEF_TEXTS = {
  title: "A midwinter evening of Transylvanian wines, heirloom cheeses and chamber music",
  partnerName: "Restaurantul Grădina Veche de lângă Ateneu",
  addressText: "Bulevardul Regina Elisabeta 128, corp B, etajul 4, intrarea din curte",
  displayName: "Alexandra-Ioana Constantinescu-Popescu",
};
const REJECTION = {
  state: "rejected",
  contentRating: 2,
  rejectReason: "missing_hashtag",
  rejectNote: "The second Story has no #casalumen.",
} as const;

async function openCalendar(app: AppDriver, login: "creator" | "newCreator" = "creator") {
  await app.open(await logInAs(login));
  await app.openRoute("CreatorTabs", { screen: "Calendar" });
}

async function openBrief(app: AppDriver, title: string, overrides: Partial<AttendeeBrief> = {}) {
  const session = await logInAs("creator");
  const calendar = await getCalendar(undefined, authorizeAs(session));
  const items = calendar.items
    .filter((brief) => brief.title === title)
    .map((brief) => ({ ...brief, ...overrides }));
  await app.setResponse(getCalendar, { ...calendar, items });
  await app.open(session);
  await app.openRoute("Brief", { requestId: items[0]?.id });
}

async function findPastRequest(title: string) {
  const session = await logInAs("creator");
  const { items } = await listRatings(undefined, authorizeAs(session));
  return { session, requestId: items.find((item) => item.title === title)?.id ?? "" };
}

async function openDeliverable(
  app: AppDriver,
  title: string,
  overrides: Partial<OwnDeliverable> = {},
) {
  const { session, requestId } = await findPastRequest(title);
  const deliverable = await getDeliverable(requestId, authorizeAs(session));
  await app.setResponse(getDeliverable, { ...deliverable, ...overrides });
  await app.open(session);
  await app.openRoute("Deliverables", { requestId });
}

async function openRating(app: AppDriver, title: string, overrides: Partial<RatingDetail> = {}) {
  const { session, requestId } = await findPastRequest(title);
  const rating = await getRating(requestId, authorizeAs(session));
  await app.setResponse(getRating, { ...rating, ...overrides });
  await app.open(session);
  await app.openRoute("Rating", { requestId });
}

scenario("calendar", MAIN_STATE, async ({ app }) => {
  await openCalendar(app);
  await app.expectText(app.t("attendee.calendar.steps.check_in"));
});

scenario("calendar empty", async ({ app }) => {
  await openCalendar(app, "newCreator");
  await app.expectText("No visits on this day.");
});

scenario("calendar previous month", async ({ app }) => {
  await openCalendar(app);
  await app.pressControl("Previous month");
});

scenario("calendar loading", async ({ app }) => {
  await app.holdResponse(getCalendar);
  await openCalendar(app);
});

scenario("calendar error", async ({ app }) => {
  await app.setFailure(getCalendar);
  await openCalendar(app);
  await app.expectText("Couldn't load this");
});

scenario("calendar offline", async ({ app }) => {
  await openCalendar(app);
  await app.goOffline();
  await app.expectText(app.t("common.offlineBanner"));
});

scenario("brief with long text", async ({ app }) => {
  await openBrief(app, STARTED_TITLE, LONG_BRIEF_TEXTS);
  await app.expectText(LONG_BRIEF_TEXTS.title);
});

scenario("brief before check-in", async ({ app }) => {
  await openBrief(app, UPCOMING_TITLE);
  await app.expectText(/Check-in opens/);
});

scenario("brief withdrawal", async ({ app }) => {
  await openBrief(app, UPCOMING_TITLE);
  await app.waitUntilSettled();
  await app.pressControl("I can't come");
  await app.expectText("Give up your spot?");
});

scenario("brief cannot attend", async ({ app }) => {
  await openBrief(app, STARTED_TITLE);
  await app.pressControl("I can't come");
  await app.expectText("Can't make it?");
});

scenario("brief", MAIN_STATE, async ({ app }) => {
  await openBrief(app, STARTED_TITLE);
  await app.expectText(app.t("attendee.checkIn.action"));
});

scenario("brief offline", async ({ app }) => {
  await openBrief(app, STARTED_TITLE);
  await app.goOffline();
  await app.expectText(/Reconnect to check in/);
});

for (const checkInResult of ["on_time", "late"] as const) {
  scenario(`brief check-in ${checkInResult}`, async ({ app }) => {
    await app.setResponse(recordCheckIn, {
      id: "1",
      notice: null,
      checkInAt: new Date().toISOString(),
      checkInResult,
      attendance: null,
      deliverableState: "due",
    });
    await openBrief(app, STARTED_TITLE);
    await app.pressControl("I've arrived");
    await app.expectText(/You checked in at/);
  });
}

scenario("brief after check-in", async ({ app }) => {
  await openBrief(app, DUE_TITLE);
  await app.expectText("Share your proof");
});

scenario("brief check-in closed", async ({ app }) => {
  await openBrief(app, DUE_TITLE, { checkInAt: null, checkInResult: null, attendance: null });
  await app.expectText("Check-in has closed");
});

scenario("deliverable too few Stories", MAIN_STATE, async ({ app }) => {
  await app.setFailure(submitDeliverable, { code: "too_few_stories" });
  await openDeliverable(app, DUE_TITLE);
  await app.pressControl(app.t("attendee.deliverable.submit"));
  await app.expectText(/3–4/);
});

scenario("deliverable empty", async ({ app }) => {
  await openDeliverable(app, DUE_TITLE, { stories: [], reviewUrl: null });
  await app.expectText("3 Stories to go");
});

scenario("deliverable upload progress", async ({ app }) => {
  await app.holdResponse(uploadImage);
  await openDeliverable(app, DUE_TITLE);
  await app.pickPhoto("Add", STORY_PATH);
  await app.page.getByRole("progressbar", { name: "Uploading" }).waitFor();
});

scenario("deliverable upload failure", async ({ app }) => {
  await app.setFailure(uploadImage);
  await openDeliverable(app, DUE_TITLE);
  await app.pickPhoto("Add", STORY_PATH);
  await app.page.getByRole("button", { name: "Upload again" }).waitFor();
});

scenario("deliverable link sheet", async ({ app }) => {
  await openDeliverable(app, DUE_TITLE);
  await app.pressControl("Paste a Story link");
  await app.expectText("Save link");
});

scenario("deliverable rejected", async ({ app }) => {
  const stories = [{ id: "1", image: null, url: "https://www.instagram.com/stories/a/1" }];
  await openDeliverable(app, DUE_TITLE, { ...REJECTION, stories });
  await app.expectText("A hashtag is missing");
});

scenario("deliverable submitted", async ({ app }) => {
  await openDeliverable(app, RATED_TITLE, {
    state: "submitted",
    contentRating: null,
    isRated: false,
  });
  await app.expectText("It's with the host");
});

scenario("deliverable accepted", async ({ app }) => {
  await openDeliverable(app, "Sunday family lunch");
  await app.expectText("Nicely done");
});

scenario("deliverable missed", async ({ app }) => {
  const missed = { state: "rejected", isMissed: true, contentRating: 1, canEdit: false } as const;
  await openDeliverable(app, DUE_TITLE, { ...missed, isRated: true });
  await app.expectText("The deadline has passed");
});

scenario("score history", async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("CreatorTabs", { screen: "Profile" });
  await app.page.getByText("Harvest table").last().scrollIntoViewIfNeeded();
});

scenario("score not yet rated", async ({ app }) => {
  await app.open(await logInAs("newCreator"));
  await app.openRoute("CreatorTabs", { screen: "Profile" });
  await app.expectText("Not yet rated");
});

scenario("score guide", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("ScoreGuide");
});

scenario("rating", MAIN_STATE, async ({ app }) => {
  await openRating(app, RATED_TITLE);
  await app.expectText(app.t("appeals.form.title"));
});

scenario("rating unrated", async ({ app }) => {
  await openRating(app, DUE_TITLE);
  await app.expectText("Not yet rated");
});

scenario("rating appeal form", MAIN_STATE, async ({ app }) => {
  await openRating(app, RATED_TITLE);
  await app.pressControl(app.t("appeals.form.title"));
  await app.page
    .getByRole("textbox")
    .fill("I was at the door on time, but the lift was out of order.");
});

scenario("rating removed on appeal", async ({ app }) => {
  await openRating(app, RATED_TITLE, {
    canAppeal: false,
    effect: null,
    appealState: "removed",
    appealMessage: "I was at the door on time, but the lift was out of order.",
    decisionReason: "The host confirmed that guests were kept waiting downstairs.",
  });
  await app.expectText("Rating removed from the score");
});
