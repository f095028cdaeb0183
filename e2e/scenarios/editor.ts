import type { NewExperienceBody } from "@/api/generated/model";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { uploadPhoto } from "@/tests/arrange/accounts";
import { createDraft } from "@/tests/arrange/experiences";
import { createVerifiedPartner } from "@/tests/arrange/members";
import type { EditorStep } from "@/utils/experienceForm";

// No seeded creator lives in this city, so other scenarios keep their feeds.
const ISOLATED_LOCATION = { city: "iasi", addressText: "Piața Unirii 2" };

async function openNewExperience(app: AppDriver) {
  await app.open(await logInAs("partner"));
  await app.pressControl(app.t("common.tabs.newExperience"));
}

async function openStep(app: AppDriver, step: EditorStep, overrides?: Partial<NewExperienceBody>) {
  const partner = await createVerifiedPartner();
  const cover = await uploadPhoto(partner, "dev/artwork/covers/dining-1.jpg");
  const { id } = await createDraft(partner, { coverId: cover.id, ...overrides });
  await app.open(partner);
  await app.openRoute("ExperienceEditor", { experienceId: id, step });
}

scenario("details", MAIN_STATE, async ({ app }) => {
  await openNewExperience(app);
});

scenario("details refused", async ({ app }) => {
  await openNewExperience(app);
  await app.fillField("Title", "Garden brunch");
  await app.fillField("Description", "Come hungry. We pay €50 per post.");
  await app.pressControl("Save draft");
  await app.expectText("Check the highlighted fields.");
});

for (const step of ["schedule", "brief", "preview"] as const) {
  scenario(step, MAIN_STATE, async ({ app }) => {
    await openStep(app, step);
  });
}

scenario("no reach", async ({ app }) => {
  await openStep(app, "preview", ISOLATED_LOCATION);
});

scenario("delete confirmation", async ({ app }) => {
  await openStep(app, "details");
  await app.pressControl("Delete draft");
});

scenario("published", async ({ app }) => {
  await openStep(app, "preview", ISOLATED_LOCATION);
  await app.pressControl("Publish");
  await app.expectText("It's published");
});

scenario("rescheduling", async ({ app }) => {
  await openStep(app, "schedule", { ...ISOLATED_LOCATION, endTime: "01:00", publish: true });
});
