import { listBlockedMembers, listPosts } from "@/api/generated/community/community";
import { reportPost } from "@/api/generated/reports/reports";
import { buildCommunityMember, buildPost } from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import type { AppDriver, RouteName } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { uploadPhoto } from "@/tests/arrange/accounts";
import { createVerifiedCreator } from "@/tests/arrange/members";

async function openCommunity(app: AppDriver) {
  await app.open(await createVerifiedCreator());
  await app.openRoute("CreatorTabs", { screen: "Community" });
}

async function openPostOptions(app: AppDriver) {
  await app.setResponse(listPosts, buildPage([buildPost()]));
  await openCommunity(app);
  await app.pressControl(app.t("community.post.options", { name: "Radu P." }));
}

async function openAsCreator(app: AppDriver, name: RouteName, params?: object) {
  await app.open(await createVerifiedCreator());
  await app.openRoute(name, params);
}

scenario("posts", MAIN_STATE, async ({ app }) => {
  const creator = await createVerifiedCreator();
  const portrait = await uploadPhoto(creator, "dev/artwork/portraits/portrait-1.jpg");
  const photo = await uploadPhoto(creator, "dev/artwork/covers/dining-1.jpg");
  const author = buildCommunityMember({ displayName: "Ioana M.", photo: portrait });
  const items = [
    buildPost({ id: "1", author, photo }),
    buildPost({ id: "2", author: null, isByModerator: true, text: "Brașov opens on Friday." }),
    buildPost({ id: "3", isReported: true }),
  ];
  await app.setResponse(listPosts, buildPage(items));
  await openCommunity(app);
  await app.expectText("Ioana M.");
});

scenario("posts loading", async ({ app }) => {
  await app.holdResponse(listPosts);
  await openCommunity(app);
});

scenario("posts empty", async ({ app }) => {
  await app.setResponse(listPosts, buildPage([]));
  await openCommunity(app);
  await app.expectText("Start the conversation");
});

scenario("post options", async ({ app }) => {
  await openPostOptions(app);
  await app.expectText(app.t("community.post.menuTitle"));
});

scenario("block confirmation", async ({ app }) => {
  await openPostOptions(app);
  await app.pressControl("Block Radu P.");
  await app.expectText("Block Radu P.?");
});

scenario("composer", MAIN_STATE, async ({ app }) => {
  await openAsCreator(app, "PostComposer");
  await app.expectText(app.t("community.composer.hint"));
});

scenario("composer with a payment offer", async ({ app }) => {
  await openAsCreator(app, "PostComposer");
  await app.fillField("Your post", "Caut doi creatori pentru vineri. Plătim 200 lei pe story.");
  await app.pickPhoto("Add photo", "dev/artwork/covers/nightlife-1.jpg");
  await app.waitUntilSettled();
  await app.pressControl(/^Post$/);
  await app.expectText("“Plătim 200 lei” reads as an offer of payment");
});

scenario("report an experience", MAIN_STATE, async ({ app }) => {
  await openAsCreator(app, "ReportExperience", { experienceId: "1" });
  await app.pressControl(app.t("community.report.reasons.payment_offer"));
});

scenario("report sent", async ({ app }) => {
  await app.setResponse(reportPost, undefined);
  await openAsCreator(app, "ReportPost", { postId: "1" });
  await app.pressControl("Spam or advertising");
  await app.pressControl("Send report");
  await app.expectText("Thank you");
});

scenario("blocked members", MAIN_STATE, async ({ app }) => {
  const items = [
    buildCommunityMember({ id: "1", displayName: "Alexandra-Maria Constantinescu" }),
    buildCommunityMember(),
  ];
  await app.setResponse(listBlockedMembers, buildPage(items));
  await openAsCreator(app, "BlockedMembers");
  await app.expectText("Radu P.");
});

scenario("blocked members empty", async ({ app }) => {
  await openAsCreator(app, "BlockedMembers");
  await app.expectText("Nobody is blocked");
});
