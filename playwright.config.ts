import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || true").toString().trim();

export default defineConfig({
  testDir: "e2e/scenarios",
  testMatch: "*.ts",
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  workers: 2,
  // In a browser, FlashList can throw from a late layout event. A retried scenario is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    timezoneId: "Europe/Bucharest",
    contextOptions: { reducedMotion: "reduce" },
    // A fresh context compiles the bundle again, which costs more than most scenarios.
    reuseContext: true,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath || undefined },
  },
  projects: [
    {
      name: "light-en",
      use: { viewport: { width: 390, height: 844 }, colorScheme: "light", locale: "en-GB" },
    },
    {
      name: "dark-ro",
      grep: /@main/,
      use: { viewport: { width: 320, height: 693 }, colorScheme: "dark", locale: "ro-RO" },
    },
  ],
});
