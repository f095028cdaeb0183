const SUFFIX_MULTIPLIERS = new Map([
  ["k", 1_000],
  ["mie", 1_000],
  ["mii", 1_000],
  ["m", 1_000_000],
  ["mil", 1_000_000],
  ["milion", 1_000_000],
  ["milioane", 1_000_000],
  ["million", 1_000_000],
]);

// "12500", or groups of three digits with one kind of separator: "12.500", "1 200 000".
const WHOLE_NUMBER_PATTERN = /^(?:\d+|\d{1,3}([., '])\d{3}(?:\1\d{3})*)$/;
// "12,5k", "1.2 mil." or, in Romanian, "20 de mii".
const ABBREVIATED_NUMBER_PATTERN = /^(\d+(?:[.,]\d{1,3})?) ?(?:de )?([a-z]+)\.?$/;

/** Parse a follower count as profiles display it. Return `null` if `text` is not one. */
export function parseFollowerCount(text: string): number | null {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, " ");
  if (WHOLE_NUMBER_PATTERN.test(normalizedText)) {
    return Number(normalizedText.replace(/\D/g, ""));
  }
  const [, mantissa, suffix = ""] = ABBREVIATED_NUMBER_PATTERN.exec(normalizedText) ?? [];
  const multiplier = SUFFIX_MULTIPLIERS.get(suffix);
  return mantissa && multiplier
    ? Math.round(Number(mantissa.replace(",", ".")) * multiplier)
    : null;
}
