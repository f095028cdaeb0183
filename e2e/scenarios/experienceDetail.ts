import { getExperienceDetail, getFeed, listFeedDetails } from "@/api/generated/discovery/discovery";
import type { ExperienceDetail } from "@/api/generated/model";
import { buildOwnRequest } from "@/dev/fakeApi/fixtures/discovery";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { authorizeAs } from "@/tests/arrange/accounts";

const FULL = { state: "full", spotsLeft: 0, confirmedCount: 4, isWaitlistOnly: true } as const;
const CONFIRMED = {
  request: buildOwnRequest({ state: "confirmed" }),
  addressText: "Str. Icoanei 18",
  canWithdraw: true,
};
const OVERRIDES_BY_STATE: Record<string, Partial<ExperienceDetail>> = {
  full: FULL,
  "final confirmation": { isConfirmationFinal: true },
  requested: { request: buildOwnRequest(), canWithdraw: true },
  "requested and full": { ...FULL, request: buildOwnRequest(), canWithdraw: true },
  declined: { request: buildOwnRequest({ state: "declined", declineCause: "partner" }) },
  released: { request: buildOwnRequest({ state: "declined", declineCause: "released" }) },
  expired: {
    state: "closed",
    request: buildOwnRequest({ state: "declined", declineCause: "expired" }),
  },
  withdrawn: { request: buildOwnRequest({ state: "withdrawn" }), canRequest: true },
  attended: { state: "completed", request: buildOwnRequest({ state: "attended" }) },
  "no-show": { state: "completed", request: buildOwnRequest({ state: "no_show" }) },
  cancelled: { state: "cancelled", request: buildOwnRequest({ state: "confirmed" }) },
};

/** Open the seed's tasting menu, with `overrides` applied to the server's answer. */
async function openDetail(app: AppDriver, overrides: Partial<ExperienceDetail> = {}) {
  const creator = await logInAs("creator");
  const { items } = await getFeed({ limit: 50 }, authorizeAs(creator));
  const experienceId = items.find(({ title }) => title === "Seasonal tasting menu")?.id ?? "";
  const detail = await getExperienceDetail(experienceId, authorizeAs(creator));
  await app.setResponse(listFeedDetails, { items: [] });
  await app.setResponse(getExperienceDetail, {
    ...detail,
    canRequest: !overrides.request,
    ...overrides,
  });
  await app.open(creator);
  await app.openRoute("ExperienceDetail", { experienceId });
  await app.expectText(detail.description);
}

scenario("open", MAIN_STATE, ({ app }) => openDetail(app));

scenario("terms", MAIN_STATE, async ({ app }) => {
  await openDetail(app);
  await app.page.getByText(app.t("discovery.detail.deadline.title")).scrollIntoViewIfNeeded();
});

for (const [state, overrides] of Object.entries(OVERRIDES_BY_STATE)) {
  scenario(state, ({ app }) => openDetail(app, overrides));
}

scenario("waitlisted", async ({ app }) => {
  const request = buildOwnRequest({ state: "waitlisted", waitlistPos: 2 });
  await openDetail(app, { ...FULL, request, canWithdraw: true });
});

scenario("celebration", async ({ app }) => {
  await openDetail(app, CONFIRMED);
  await app.expectText(app.t("discovery.celebration.title"));
});

scenario("confirmed", MAIN_STATE, async ({ app }) => {
  await openDetail(app, CONFIRMED);
  await app.pressControl(app.t("common.actions.done"));
});

scenario("withdrawal sheet", async ({ app }) => {
  await openDetail(app, CONFIRMED);
  await app.pressControl("Done");
  await app.pressControl("Withdraw from experience");
  await app.expectText("Give up your spot?");
});
