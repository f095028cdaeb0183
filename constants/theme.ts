import type { TextStyle } from "react-native";

/** Colours of surfaces that look the same in both schemes. */
const fixedColors = {
  primary: "#E8B930",
  onPrimary: "#0B0B0B",
  inputOutline: "#8A8A8E",
  brand: "#1A3C34",
  brandDeep: "#10241F",
  brandDeepTransparent: "#10241F00",
  brandTrack: "#3B5851",
  onBrand: "#F5F0E6",
  onBrandSecondary: "#9FC2B5",
  ticket: "#F5F0E6",
  ticketDivider: "#B8B0A0",
  ticketAccent: "#7A5A00",
  onTicket: "#1A1A1A",
  onTicketSecondary: "#4A453C",
  overlay: "#0B0B0BCC",
  onOverlay: "#FFFFFF",
  scrim: "#00000099",
  black: "#000000",
  transparent: "#00000000",
};

const lightColors = {
  ...fixedColors,
  background: "#F2F2F7",
  surface: "#FFFFFF",
  surfaceVariant: "#E5E5EA",
  divider: "#D1D1D6",
  text: "#1A1A1A",
  textSecondary: "#636366",
  inverse: "#1A1A1A",
  onInverse: "#FFFFFF",
  accent: "#7A5A00",
  accentTint: "#F6ECCB",
  success: "#17692F",
  successTint: "#DFF1E4",
  error: "#B42318",
  errorTint: "#FBE4E1",
  onError: "#FFFFFF",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...fixedColors,
  background: "#121212",
  surface: "#1E1E20",
  surfaceVariant: "#2E2E31",
  divider: "#38383A",
  text: "#FFFFFF",
  textSecondary: "#A0A0A0",
  inverse: "#FFFFFF",
  onInverse: "#0B0B0B",
  accent: "#E8B930",
  accentTint: "#332B14",
  success: "#5BD67D",
  successTint: "#16301E",
  error: "#FF8A7A",
  errorTint: "#3A1C18",
  onError: "#0B0B0B",
};

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

export type Tone = "neutral" | "accent" | "success" | "error";

/** Text and background colours of each status tone. */
export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "text", background: "surfaceVariant" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  error: { foreground: "error", background: "errorTint" },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = { tag: 8, input: 12, card: 18, sheet: 22, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, input: 50, chip: 36, tabBar: 56 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const SERIF_FONT_FAMILY = "Fraunces_600SemiBold";

const serif = { fontFamily: SERIF_FONT_FAMILY, fontWeight: "normal" } as const;

export const typography = {
  hero: { ...serif, fontSize: 42, lineHeight: 47 },
  display: { ...serif, fontSize: 30, lineHeight: 36 },
  headline: { ...serif, fontSize: 24, lineHeight: 30 },
  title: { ...serif, fontSize: 21, lineHeight: 26 },
  titleSmall: { ...serif, fontSize: 18, lineHeight: 23 },
  figure: { fontSize: 24, lineHeight: 29, fontWeight: "700" },
  header: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  button: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  label: { fontSize: 16, lineHeight: 21, fontWeight: "500" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  chip: { fontSize: 14, lineHeight: 19, fontWeight: "500" },
  link: { fontSize: 14, lineHeight: 19, fontWeight: "700" },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  metadataStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
