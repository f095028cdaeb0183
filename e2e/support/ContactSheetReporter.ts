import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";
import type { FullConfig, Reporter, TestCase, TestResult } from "@playwright/test/reporter";

const COLUMN_COUNT = 4;
const SCREENSHOTS_PER_SHEET = 8;

function renderSheet(files: string[]) {
  const figures = files.map((file) => {
    const caption = `${path.basename(path.dirname(file))}/${path.parse(file).name}`;
    const source = `data:image/png;base64,${readFileSync(file, "base64")}`;
    return `<figure style="margin:0;width:390px">${caption}<br><img src="${source}"></figure>`;
  });
  const grid = `grid-template-columns:repeat(${Math.min(COLUMN_COUNT, files.length)},auto)`;
  return `<main style="display:inline-grid;${grid};gap:16px;padding:16px;background:silver;font:14px sans-serif">${figures.join("")}</main>`;
}

/** Arranges the screenshots of a run on sheets, grouped by scenario file. */
export default class ContactSheetReporter implements Reporter {
  private config?: FullConfig;
  private readonly screenshots: { feature: string; file: string }[] = [];

  onBegin(config: FullConfig) {
    this.config = config;
  }

  onTestEnd(test: TestCase, result: TestResult) {
    const file = result.annotations.find(({ type }) => type === "screenshot")?.description;
    if (file) this.screenshots.push({ feature: path.parse(test.location.file).name, file });
  }

  async onEnd() {
    const browser = await chromium.launch(this.config?.projects[0]?.use.launchOptions);
    const page = await browser.newPage();
    for (const [feature, screenshots] of Map.groupBy(this.screenshots, (item) => item.feature)) {
      const files = screenshots.map(({ file }) => file).sort();
      for (let sheetNumber = 1; files.length > 0; sheetNumber += 1) {
        const sheetPath = `screenshots/sheets/${feature}-${sheetNumber}.png`;
        await page.setContent(renderSheet(files.splice(0, SCREENSHOTS_PER_SHEET)));
        await page.locator("main").screenshot({ path: sheetPath });
        console.log(`Wrote ${sheetPath}`);
      }
    }
    await browser.close();
  }
}
