import { getDashboardSummary, listDashboardExperiences } from "@/api/generated/dashboard/dashboard";
import {
  getManagedExperience,
  listExperienceRequests,
} from "@/api/generated/partner-experiences/partner-experiences";
import { confirmRequest } from "@/api/generated/requests/requests";
import { getResults } from "@/api/generated/results/results";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import {
  buildManagedExperience,
  buildPartnerRequest,
  buildResults,
} from "@/dev/fakeApi/fixtures/partner";
import type { AppDriver, RouteName } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { createVerifiedPartner } from "@/tests/arrange/members";

async function openAsPartner(app: AppDriver, name: RouteName, params?: object) {
  await app.open(await logInAs("partner"));
  await app.openRoute(name, params);
}

async function openExperience(app: AppDriver, title: string) {
  await app.open(await logInAs("partner"));
  await app.pressControl(title);
}

async function openRequests(app: AppDriver, title: string) {
  await openExperience(app, title);
  await app.pressControl(new RegExp(`^\\W*${app.t("partner.requests.title")}`));
}

scenario("dashboard", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("partner"));
});

for (const group of ["To rate", "Drafts", "Past"]) {
  scenario(`dashboard ${group.toLowerCase()}`, async ({ app }) => {
    await app.open(await logInAs("partner"));
    await app.pressControl(new RegExp(`^${group}`));
  });
}

scenario("dashboard empty", async ({ app }) => {
  await app.open(await createVerifiedPartner());
});

scenario("dashboard loading", async ({ app }) => {
  await app.holdResponse(listDashboardExperiences);
  await app.holdResponse(getDashboardSummary);
  await app.open(await logInAs("partner"));
});

scenario("dashboard error", async ({ app }) => {
  await app.setFailure(listDashboardExperiences);
  await app.open(await logInAs("partner"));
  await app.expectText("Try again");
});

scenario("dashboard offline", async ({ app }) => {
  await app.open(await logInAs("partner"));
  await app.expectText("Seasonal tasting menu");
  await app.goOffline();
  await app.expectText(app.t("common.offlineBanner"));
});

scenario("experience error", async ({ app }) => {
  await app.setFailure(getManagedExperience);
  await openExperience(app, "Seasonal tasting menu");
  await app.expectText("Couldn't load this");
});

scenario("experience", MAIN_STATE, async ({ app }) => {
  await openExperience(app, "Seasonal tasting menu");
});

scenario("experience under way", async ({ app }) => {
  await openExperience(app, "Candlelight supper");
});

scenario("experience cancel confirmation", async ({ app }) => {
  await openExperience(app, "Seasonal tasting menu");
  await app.pressControl("Cancel experience");
});

scenario("experience cancelled", async ({ app }) => {
  const experience = buildManagedExperience({
    state: "cancelled",
    canEdit: false,
    canCancel: false,
  });
  await app.setResponse(getManagedExperience, experience);
  await openAsPartner(app, "ManageExperience", { experienceId: experience.id });
});

scenario("requests", MAIN_STATE, async ({ app }) => {
  await openRequests(app, "Seasonal tasting menu");
});

scenario("requests waitlist", async ({ app }) => {
  await openRequests(app, "Garden brunch");
  await app.pressControl(/^Waitlist/);
});

scenario("requests promotion", async ({ app }) => {
  const experience = buildManagedExperience({ requestedCount: 0, waitlistCount: 1 });
  const request = buildPartnerRequest({
    state: "waitlisted",
    waitlistPosition: 1,
    allowedActions: ["promote", "decline"],
  });
  await app.setResponse(getManagedExperience, experience);
  await app.setResponse(listExperienceRequests, buildPage([request]));
  await openAsPartner(app, "Requests", { experienceId: experience.id });
  await app.pressControl(/^Waitlist/);
  await app.expectText("Promote");
});

scenario("requests offline", async ({ app }) => {
  await openRequests(app, "Seasonal tasting menu");
  await app.expectText("Mara D.");
  await app.goOffline();
  await app.expectText(app.t("common.offlineBanner"));
});

scenario("requests error", async ({ app }) => {
  await app.setFailure(listExperienceRequests);
  await openRequests(app, "Seasonal tasting menu");
  await app.expectText("Couldn't load this");
});

scenario("requests release confirmation", async ({ app }) => {
  await openRequests(app, "Garden brunch");
  await app.pressControl(/^Confirmed/);
  await app.pressControl("Release spot");
});

scenario("requests photos", async ({ app }) => {
  await openRequests(app, "Seasonal tasting menu");
  await app.pressControl("Photos of");
});

scenario("requests full on confirm", async ({ app }) => {
  await app.setFailure(confirmRequest, { status: 409, code: "experience_full" });
  await openRequests(app, "Seasonal tasting menu");
  await app.pressControl("Confirm:");
  await app.expectText("This experience is full");
});

scenario("requests declined", async ({ app }) => {
  const request = buildPartnerRequest({
    state: "declined",
    declineCause: "released",
    displayName: "Alexandra-Ioana Constantinescu-Popescu",
    allowedActions: ["reopen"],
  });
  await app.setResponse(listExperienceRequests, buildPage([request]));
  await openRequests(app, "Seasonal tasting menu");
  await app.pressControl(/^Declined/);
});

scenario("requests empty", async ({ app }) => {
  await app.setResponse(listExperienceRequests, buildPage([]));
  await openRequests(app, "Garden brunch");
});

scenario("requests loading", async ({ app }) => {
  await app.holdResponse(listExperienceRequests);
  await openRequests(app, "Seasonal tasting menu");
});

scenario("venue", MAIN_STATE, async ({ app }) => {
  await openAsPartner(app, "PartnerTabs", { screen: "Venue" });
});

scenario("results", MAIN_STATE, async ({ app }) => {
  await openAsPartner(app, "Results");
});

scenario("results custom period empty", async ({ app }) => {
  await app.setResponse(getResults, buildResults({ experienceCount: 0 }));
  await openAsPartner(app, "Results");
  await app.pressControl("Custom");
});

scenario("results loading", async ({ app }) => {
  await app.holdResponse(getResults);
  await openAsPartner(app, "Results");
});

scenario("results error", async ({ app }) => {
  await app.setFailure(getResults);
  await openAsPartner(app, "Results");
  await app.expectText("Couldn't load this");
});
