import { getFeed } from "@/api/generated/discovery/discovery";
import type { FeedPage } from "@/api/generated/model";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";

scenario("feed with an unreachable server", async ({ app }) => {
  await app.open(await logInAs("creator"));
  await app.page.waitForFunction(() => localStorage.getItem("queryCache")?.includes("infinite"));
  await app.page.route(`${process.env.TEST_API_URL}/**`, (route) =>
    route.request().resourceType() === "image" ? route.fallback() : route.abort(),
  );
  await app.page.reload();
  await app.expectText(app.t("common.offlineBanner"));
});

scenario("crash", MAIN_STATE, async ({ app }) => {
  await app.setResponse(getFeed, { items: [null], nextCursor: null } as unknown as FeedPage);
  await app.open(await logInAs("creator"));
  await app.expectText(app.t("platform.crash.title"));
  // React logs the error that the boundary caught.
  app.consoleErrors.length = 0;
});
