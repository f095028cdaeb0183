import { getExperienceDetail, getFeed, listOwnRequests } from "@/api/generated/discovery/discovery";
import { listInvitations } from "@/api/generated/invitations/invitations";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";

async function openAsCreator(app: AppDriver) {
  await app.open(await logInAs("creator"));
}

async function openInvitations(app: AppDriver) {
  await openAsCreator(app);
  await app.openRoute("CreatorTabs", { screen: "Invitations" });
}

async function openRequests(app: AppDriver) {
  await openAsCreator(app);
  await app.openRoute("MyRequests");
}

scenario("feed", MAIN_STATE, async ({ app }) => {
  await openAsCreator(app);
  await app.expectText("Seasonal tasting menu");
});

scenario("feed scrolled", async ({ app }) => {
  await openAsCreator(app);
  await app.expectText("Seasonal tasting menu");
  await app.page.getByText("Seasonal tasting menu").hover();
  await app.page.mouse.wheel(0, 500);
});

scenario("feed filter", MAIN_STATE, async ({ app }) => {
  await openAsCreator(app);
  await app.pressControl(app.t("discovery.feed.thisWeekend"));
  await app.pressControl(app.t("discovery.filter.title"));
  await app.expectText(app.t("discovery.filter.from"));
});

scenario("feed without matches", async ({ app }) => {
  await app.open(await logInAs("emptyCityCreator"));
  await app.pressControl("This weekend");
  await app.expectText("No matches");
});

scenario("feed empty", async ({ app }) => {
  await app.open(await logInAs("emptyCityCreator"));
  await app.expectText("Nothing here yet");
});

scenario("feed loading", async ({ app }) => {
  await app.holdResponse(getFeed);
  await openAsCreator(app);
});

scenario("feed error", async ({ app }) => {
  await app.setFailure(getFeed);
  await openAsCreator(app);
  await app.expectText("Couldn't load this");
});

scenario("detail of a cached card offline", async ({ app }) => {
  await openAsCreator(app);
  await app.expectText("Seasonal tasting menu");
  await app.goOffline();
  await app.pressControl("Seasonal tasting menu");
  await app.expectText("You're offline. Reconnect to do this.");
});

scenario("detail loading", async ({ app }) => {
  await app.holdResponse(getExperienceDetail);
  await openAsCreator(app);
  await app.openRoute("ExperienceDetail", { experienceId: "999999" });
});

scenario("detail not found", async ({ app }) => {
  await openAsCreator(app);
  await app.openRoute("ExperienceDetail", { experienceId: "999999" });
  await app.expectText("No longer available");
});

scenario("invitations", MAIN_STATE, async ({ app }) => {
  await openInvitations(app);
  await app.expectText(app.t("discovery.invitations.dismiss"));
});

scenario("invitations empty", async ({ app }) => {
  await app.setResponse(listInvitations, buildPage([]));
  await app.open(await logInAs("emptyCityCreator"));
  await app.openRoute("CreatorTabs", { screen: "Invitations" });
  await app.expectText("No invitations right now");
});

scenario("invitations loading", async ({ app }) => {
  await app.holdResponse(listInvitations);
  await openInvitations(app);
});

scenario("requests", MAIN_STATE, async ({ app }) => {
  await openRequests(app);
  await app.expectText("Garden brunch");
});

scenario("requests past", async ({ app }) => {
  await openRequests(app);
  await app.pressControl("Past");
  await app.expectText("Harvest table");
});

scenario("requests empty", async ({ app }) => {
  await app.setResponse(listOwnRequests, buildPage([]));
  await openRequests(app);
  await app.expectText("No requests yet");
});
