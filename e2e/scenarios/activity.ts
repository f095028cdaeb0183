import { subDays, subHours } from "date-fns";

import { listActivity, markActivityRead } from "@/api/generated/activity/activity";
import type { ActivityItem } from "@/api/generated/model";
import { requestAccess } from "@/api/generated/requests/requests";
import { buildActivityExperience, buildActivityItem } from "@/dev/fakeApi/fixtures/activity";
import type { FakePushGateway } from "@/dev/services/FakePushGateway";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { authorizeAs } from "@/tests/arrange/accounts";
import { publishExperience } from "@/tests/arrange/experiences";
import { createVerifiedCreator, createVerifiedPartner } from "@/tests/arrange/members";

declare const pushGateway: FakePushGateway;

async function openActivity(app: AppDriver, role: "creator" | "partner") {
  // The seeded accounts are shared, so their notifications stay unread.
  await app.setResponse(markActivityRead, undefined);
  await app.open(await logInAs(role));
  await app.pressControl(app.t("common.tabs.activity"));
}

async function respondWithItems(app: AppDriver, items: Partial<ActivityItem>[]) {
  await app.setResponse(listActivity, {
    items: items.map((item, index) => buildActivityItem({ id: String(100 - index), ...item })),
    nextCursor: null,
  });
}

scenario("creator", MAIN_STATE, async ({ app }) => {
  await openActivity(app, "creator");
});

scenario("partner", MAIN_STATE, async ({ app }) => {
  await openActivity(app, "partner");
});

scenario("notices and a cancelled experience", async ({ app }) => {
  const createdAt = subDays(new Date(), 1).toISOString();
  const cancelled = buildActivityExperience({ isCancelled: true });
  await respondWithItems(app, [
    {
      kind: "experience_cancelled",
      experience: cancelled,
      isRead: false,
      createdAt: subHours(new Date(), 1).toISOString(),
    },
    { experience: cancelled, createdAt },
    { kind: "ticket_answered", experience: null, params: { subject: "My score" }, createdAt },
    { kind: "appeal_decided", params: { outcome: "corrected", reason: "You checked in on time." } },
    { kind: "post_hidden", experience: null },
  ]);
  await openActivity(app, "creator");
  await app.expectText("The rating was corrected");
});

for (const role of ["creator", "partner"] as const) {
  scenario(`${role} empty`, async ({ app }) => {
    await respondWithItems(app, []);
    await openActivity(app, role);
    await app.expectText("Nothing new yet");
  });
}

scenario("loading", async ({ app }) => {
  await app.holdResponse(listActivity);
  await openActivity(app, "creator");
});

scenario("error", async ({ app }) => {
  await app.setFailure(listActivity);
  await openActivity(app, "creator");
  await app.expectText(app.t("common.loadError.title"));
});

scenario("offline", async ({ app }) => {
  await openActivity(app, "partner");
  await app.goOffline();
  await app.expectText(app.t("common.offlineBanner"));
});

scenario("scripted alert", async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.waitUntilSettled();
  await app.page.evaluate((item) => pushGateway.emitNotification(item), buildActivityItem());
  await app.expectText(app.t("activity.kinds.request_confirmed.title"));
});

scenario("live alert", async ({ app }) => {
  // No other scenario uses this city, so the experience reaches no other feed.
  const city = "constanta";
  const creator = await createVerifiedCreator({ city });
  const partner = await createVerifiedPartner({ city });
  const experience = await publishExperience(partner, { city });
  await app.open(partner);
  await app.waitUntilSettled();
  await requestAccess(experience.id, authorizeAs(creator));
  await app.expectText(/would like to come to/);
});

scenario("push permission denied", async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.page.evaluate(() => (pushGateway.permissionStatus = "denied"));
  await app.pressControl(app.t("common.tabs.invitations"));
  await app.expectText(app.t("activity.permission.title"));
});
