import { getExperienceDetail, getFeed, listOwnRequests } from "@/api/generated/discovery/discovery";
import { listInvitations } from "@/api/generated/invitations/invitations";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";

const EMPTY_PAGE = { items: [], nextCursor: null };

async function openAsCreator(app: AppDriver) {
  await app.open(await logInAs("creator"));
}

async function openInvitations(app: AppDriver) {
  await openAsCreator(app);
  await app.navigate("CreatorTabs", { screen: "Invitations" });
}

async function openRequests(app: AppDriver) {
  await openAsCreator(app);
  await app.navigate("MyRequests");
}

scenario("feed", MAIN_STATE, async ({ app }) => {
  await openAsCreator(app);
  await app.expectText("Seasonal tasting menu");
});

scenario("feed scrolled", MAIN_STATE, async ({ app }) => {
  await openAsCreator(app);
  await app.expectText("Seasonal tasting menu");
  await app.page.getByText("Seasonal tasting menu").hover();
  await app.page.mouse.wheel(0, 500);
});

scenario("feed filter", MAIN_STATE, async ({ app }) => {
  await openAsCreator(app);
  await app.press(app.t("discovery.feed.thisWeekend"));
  await app.press(app.t("discovery.filter.title"));
  await app.expectText(app.t("discovery.filter.from"));
});

scenario("feed without matches", async ({ app }) => {
  await app.open(await logInAs("emptyCityCreator"));
  await app.press("This weekend");
  await app.expectText("No matches");
});

scenario("feed empty", async ({ app }) => {
  await app.open(await logInAs("emptyCityCreator"));
  await app.expectText("Nothing here yet");
});

scenario("feed loading", async ({ app }) => {
  await app.hold(getFeed);
  await openAsCreator(app);
});

scenario("feed error", async ({ app }) => {
  await app.fail(getFeed);
  await openAsCreator(app);
  await app.expectText("Couldn't load this");
});

scenario("detail of a cached card offline", async ({ app }) => {
  await openAsCreator(app);
  await app.expectText("Seasonal tasting menu");
  await app.goOffline();
  await app.press("Seasonal tasting menu");
  await app.expectText("You're offline. Reconnect to do this.");
});

scenario("detail loading", async ({ app }) => {
  await app.hold(getExperienceDetail);
  await openAsCreator(app);
  await app.navigate("ExperienceDetail", { experienceId: "999999" });
});

scenario("detail not found", async ({ app }) => {
  await openAsCreator(app);
  await app.navigate("ExperienceDetail", { experienceId: "999999" });
  await app.expectText("No longer available");
});

scenario("invitations", MAIN_STATE, async ({ app }) => {
  await openInvitations(app);
  await app.expectText(app.t("discovery.invitations.dismiss"));
});

scenario("invitations empty", async ({ app }) => {
  await app.respond(listInvitations, EMPTY_PAGE);
  await app.open(await logInAs("emptyCityCreator"));
  await app.navigate("CreatorTabs", { screen: "Invitations" });
  await app.expectText("No invitations right now");
});

scenario("invitations loading", async ({ app }) => {
  await app.hold(listInvitations);
  await openInvitations(app);
});

scenario("requests", MAIN_STATE, async ({ app }) => {
  await openRequests(app);
  await app.expectText("Garden brunch");
});

scenario("requests past", async ({ app }) => {
  await openRequests(app);
  await app.press("Past");
  await app.expectText("Harvest table");
});

scenario("requests empty", async ({ app }) => {
  await app.respond(listOwnRequests, EMPTY_PAGE);
  await openRequests(app);
  await app.expectText("No requests yet");
});
