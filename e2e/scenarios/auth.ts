import { getMe } from "@/api/generated/account/account";
import { logIn, requestPasswordReset } from "@/api/generated/auth/auth";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { createAccount, TEST_PASSWORD } from "@/tests/arrange/accounts";
import {
  createPendingCreator,
  createPendingPartner,
  createVerifiedCreator,
  decideApplication,
} from "@/tests/arrange/members";

scenario("welcome", MAIN_STATE, async ({ app }) => {
  await app.open();
  await app.expectText(app.t("auth.welcome.message"));
});

scenario("create account", MAIN_STATE, async ({ app }) => {
  await app.open();
  await app.pressControl(app.t("auth.welcome.applyAsCreator"));
  await app.expectText(app.t("auth.createAccount.heading"));
});

scenario("create account with errors", async ({ app }) => {
  await app.open();
  await app.pressControl("Join as a venue or brand");
  await app.fillField("Email", "ana@example");
  await app.fillField("Password", "short");
  await app.pressControl("Create account");
  await app.expectText("Enter an address like name@example.com.");
});

scenario("sign in", MAIN_STATE, async ({ app }) => {
  await app.open();
  await app.pressControl(app.t("auth.signIn.title"));
  await app.expectText(app.t("auth.signIn.heading"));
});

scenario("sign in to a deleted account", async ({ app }) => {
  await app.setFailure(logIn, { code: "account_deleted" });
  await app.open();
  await app.openRoute("SignIn");
  await app.fillField("Email", "ana@example.com");
  await app.fillField("Password", TEST_PASSWORD);
  await app.pressControl("Sign in");
  await app.expectText("This account has been deleted.");
});

scenario("forgot password", MAIN_STATE, async ({ app }) => {
  await app.holdResponse(requestPasswordReset);
  await app.open();
  await app.openRoute("ForgotPassword", { email: "ana@example.com" });
  await app.pressControl(app.t("auth.reset.sendCode"));
});

scenario("reset password", MAIN_STATE, async ({ app }) => {
  await app.open();
  await app.openRoute("ResetPassword", { email: "ana@example.com" });
  await app.expectText(app.t("auth.code.heading"));
});

scenario("application", MAIN_STATE, async ({ app }) => {
  await app.open(await createAccount("creator"));
  await app.expectText(app.t("auth.application.heading"));
});

scenario("application with a photo and errors", async ({ app }) => {
  await app.open(await createAccount("creator"));
  await app.pickPhoto(app.t("common.photos.add"));
  await app.expectText("1/3");
  await app.pressControl(app.t("auth.application.submit"));
  await app.page.getByText(app.t("auth.application.readGuidelines")).scrollIntoViewIfNeeded();
});

scenario("partner onboarding", MAIN_STATE, async ({ app }) => {
  await app.open(await createAccount("partner"));
  await app.expectText(app.t("auth.onboarding.heading"));
});

scenario("pending creator", MAIN_STATE, async ({ app }) => {
  await app.open(await createPendingCreator());
  await app.expectText(app.t("auth.bioCode.title"));
});

scenario("pending partner", async ({ app }) => {
  await app.open(await createPendingPartner());
  await app.expectText("We're taking a look");
});

scenario("rejected creator", async ({ app }) => {
  const session = await createPendingCreator();
  await decideApplication(session, "We couldn't find the code in your bio.");
  await app.open(session);
  await app.expectText(app.t("auth.status.resubmit"));
});

scenario("suspended creator", async ({ app }) => {
  const session = await createVerifiedCreator();
  await app.setResponse(getMe, {
    ...session.user,
    status: "suspended",
    statusReason: "Three confirmed visits were missed without notice.",
  });
  await app.open(session);
  await app.expectText("Your account is suspended");
});

scenario("confirm email", MAIN_STATE, async ({ app }) => {
  await app.open(await createPendingCreator());
  await app.openRoute("ConfirmEmail");
  await app.expectText(app.t("auth.code.heading"));
});
