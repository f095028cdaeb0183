import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

// Keyboard scrolling applies to browsers only.
const INAPPLICABLE_AXE_RULES = ["scrollable-region-focusable"];

/** Collect uncaught exceptions and console errors, except the browser's own on a failed request. */
export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
  });
  return errors;
}

/** List the text and controls that cross a side of the viewport outside a horizontal scroller. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInsideScroller({ parentElement: parent }: Element): boolean {
      if (!parent) return false;
      return (
        ["auto", "scroll"].includes(getComputedStyle(parent).overflowX) || isInsideScroller(parent)
      );
    }

    // React Native Web gives each Text a `dir` attribute.
    return [...document.querySelectorAll("[dir], [role=button], input, textarea")]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isOutside = left < -1 || right > innerWidth + 1;
        return isOutside && !element.closest("[aria-hidden=true]") && !isInsideScroller(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent.slice(0, 80));
  });
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .disableRules(INAPPLICABLE_AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}
