import { listStaff } from "@/api/generated/staff/staff";
import type { AppDriver } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { createAccount } from "@/tests/arrange/accounts";
import { createVerifiedPartner } from "@/tests/arrange/members";

async function openStaff(app: AppDriver) {
  await app.open(await logInAs("partner"));
  await app.openRoute("Staff");
}

async function openJoinTeam(app: AppDriver) {
  await app.open(await createAccount("partner"));
  await app.pressControl(app.t("staff.join.link"));
}

scenario("team", MAIN_STATE, async ({ app }) => {
  await openStaff(app);
  await app.expectText("weekend-host@example.com");
});

scenario("team empty", async ({ app }) => {
  await app.open(await createVerifiedPartner());
  await app.openRoute("Staff");
  await app.expectText("It's just you for now");
});

scenario("team loading", async ({ app }) => {
  await app.holdResponse(listStaff);
  await openStaff(app);
});

scenario("team error", async ({ app }) => {
  await app.setFailure(listStaff);
  await openStaff(app);
  await app.expectText("Try again");
});

scenario("team member actions", async ({ app }) => {
  await openStaff(app);
  await app.pressControl("manager@example.com");
  await app.expectText(app.t("staff.transfer.action"));
});

scenario("invite a colleague", MAIN_STATE, async ({ app }) => {
  await openStaff(app);
  await app.pressControl(app.t("staff.invite.title"));
  await app.expectText(app.t("staff.invite.emailHint"));
});

scenario("join a team with a wrong code", MAIN_STATE, async ({ app }) => {
  await openJoinTeam(app);
  await app.fillField(app.t("staff.join.code"), "ABCDE-23456");
  await app.pressControl(app.t("staff.join.submit"));
  await app.expectText(app.t("errors.invalid_staff_code"));
});
