import path from "node:path";

import { expect, test as baseTest } from "@playwright/test";

import { httpClient } from "@/api/client";
import { AppDriver } from "@/e2e/support/AppDriver";
import { findAccessibilityViolations, findHorizontalOverflow } from "@/e2e/support/checks";

// Scenarios arrange their state through the generated client.
httpClient.defaults.baseURL = process.env.TEST_API_URL;

/** Tags a screen's main state, which also runs in dark Romanian at 320 points. */
export const MAIN_STATE = { tag: "@main" };

/** Declare one screen state. When its body returns, the screen is captured and checked. */
export const scenario = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runScenario, testInfo) => {
    // The reused context keeps the offline state of the previous scenario.
    await page.context().setOffline(false);
    const app = new AppDriver(page, locale);
    await runScenario(app);
    expect.soft(app.consoleErrors, "console errors").toEqual([]);
    if (testInfo.errors.length > 0) return;

    await app.waitUntilSettled();
    const name = `${path.parse(testInfo.file).name}-${testInfo.title}`.replace(/\W+/g, "-");
    const screenshotPath = path.resolve("screenshots", testInfo.project.name, `${name}.png`);
    await page.screenshot({ path: screenshotPath, animations: "disabled" });
    testInfo.annotations.push({ type: "screenshot", description: screenshotPath });

    expect.soft(await findHorizontalOverflow(page), "horizontal overflow").toEqual([]);
    expect.soft(await findAccessibilityViolations(page), "axe violations").toEqual([]);
  },
});
