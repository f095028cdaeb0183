import { darkTheme, lightTheme, toneColors, type ColorName } from "@/constants/theme";

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...(["text", "textSecondary", "accent", "success", "error"] as const).flatMap((foreground) =>
    (["background", "surface", "surfaceVariant"] as const).map(
      (background): [ColorName, ColorName] => [foreground, background],
    ),
  ),
  ...Object.values(toneColors).map(({ foreground, background }): [ColorName, ColorName] => [
    foreground,
    background,
  ]),
  ["onPrimary", "primary"],
  ["onInverse", "inverse"],
  ["onError", "error"],
  ["primary", "brand"],
  ["onBrandSecondary", "brand"],
  ["onTicketSecondary", "ticket"],
  ["ticketAccent", "ticket"],
];

/** Compute WCAG 2 relative luminance. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

it.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("every text colour of the %s theme meets WCAG AA on its background", (_, { colors }) => {
  const failingPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((name) => computeLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
  });
  expect(failingPairs).toEqual([]);
});
