/** Count Unicode code points, as the server does. `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Join the non-empty `parts` of a metadata line: "Casa Lumen · Dining · București". */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Return "Drafts 2" for a filter chip, or only `label` while `count` is 0 or unknown. */
export function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}

/** Return "#brunch #iarnă" for "brunch, #iarnă": each distinct word of `text` with one "#". */
export function formatHashtags(text: string): string {
  const hashtags = text.match(/[^\s,;#]+/g)?.map((name) => `#${name}`);
  return [...new Set(hashtags)].join(" ");
}
