import type { TFunction } from "i18next";

/** Return "3–4 Stories", or "4 Stories" when the brief requires the maximum. */
export function formatStoryRange(
  t: TFunction,
  { storiesRequired, maxStoryCount }: { storiesRequired: number; maxStoryCount: number },
): string {
  const range =
    storiesRequired < maxStoryCount ? `${storiesRequired}–${maxStoryCount}` : `${storiesRequired}`;
  return t("attendee.storyRange", { range });
}
