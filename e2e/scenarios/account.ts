import { listCities } from "@/api/generated/cities/cities";
import { updatePreferences } from "@/api/generated/profile/profile";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { createVerifiedCreator } from "@/tests/arrange/members";

scenario("profile", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("CreatorTabs", { screen: "Profile" });
  await app.expectText(app.t("account.preferences.interests"));
});

scenario("profile with a change in review", async ({ app }) => {
  await app.open(await createVerifiedCreator());
  await app.openRoute("CreatorTabs", { screen: "Profile" });
  await app.pressControl("Edit profile");
  await app.fillField("Handle or profile link", "@ana.travels");
  await app.pressControl("Save");
  await app.expectText("In review: @ana.travels");
});

scenario("edit profile", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("EditProfile");
  await app.expectText(app.t("account.profile.reviewNotice"));
});

scenario("discard confirmation", async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("EditProfile");
  await app.fillField("Display name", "Ana Maria");
  await app.pressControl("Back");
  await app.expectText("Discard your changes?");
});

scenario("edit venue", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("partner"));
  await app.openRoute("EditVenue");
  await app.expectText(app.t("auth.partner.addressHint"));
});

scenario("preferences", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("Preferences");
  await app.page.getByRole("switch").uncheck();
  await app.expectText(app.t("account.preferences.timeFrom"));
});

scenario("preferences loading", async ({ app }) => {
  await app.holdResponse(listCities);
  await app.open(await logInAs("creator"));
  await app.openRoute("Preferences");
});

scenario("preferences load error", async ({ app }) => {
  await app.setFailure(listCities);
  await app.open(await logInAs("creator"));
  await app.openRoute("Preferences");
  await app.expectText("Couldn't load this");
});

scenario("preferences save error", async ({ app }) => {
  await app.setFailure(updatePreferences);
  await app.open(await logInAs("creator"));
  await app.openRoute("Preferences");
  await app.pressControl("Save");
  await app.expectText("Couldn't save — try again");
});

scenario("settings", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("Settings");
  await app.expectText(app.t("account.notifications.footnote"));
});

scenario("settings offline", async ({ app }) => {
  await app.open(await logInAs("partner"));
  await app.openRoute("Settings");
  await app.goOffline();
  await app.page.getByText("Delete account").scrollIntoViewIfNeeded();
});

scenario("appearance choices", async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("Settings");
  await app.pressControl("Appearance");
  await app.expectText("Dark");
});

scenario("change password", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("ChangePassword");
  await app.expectText(app.t("auth.fields.newPassword"));
});

scenario("change email", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("ChangeEmail");
  await app.expectText(app.t("auth.fields.password"));
});

scenario("delete account", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.openRoute("Settings");
  await app.pressControl(app.t("account.deletion.action"));
  await app.fillField(app.t("account.deletion.field", { word: "DELETE" }), "DELETE");
});
