import { listMatchingCreators, listMatchingExperiences } from "@/api/generated/matching/matching";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";

async function openMatching(app: AppDriver) {
  await app.open(await logInAs("moderator"));
  await app.openRoute("ModeratorTabs", { screen: "Matching" });
}

async function openOverride(app: AppDriver) {
  await openMatching(app);
  await app.pressControl("Seasonal tasting menu");
  await app.expectText(app.t("matching.run.action"));
}

scenario("open experiences", MAIN_STATE, async ({ app }) => {
  await openMatching(app);
  await app.expectText("Seasonal tasting menu");
});

scenario("no open experiences", async ({ app }) => {
  await app.setResponse(listMatchingExperiences, buildPage([]));
  await openMatching(app);
  await app.expectText("No open experiences");
});

scenario("matched creators", MAIN_STATE, ({ app }) => openOverride(app));

scenario("nobody matched", async ({ app }) => {
  await app.setResponse(listMatchingCreators, buildPage([]));
  await openOverride(app);
});

scenario("exclusion sheet", async ({ app }) => {
  await openOverride(app);
  await app.pressControl(/^Exclude: /);
  await app.expectText("Exclude creator");
});
