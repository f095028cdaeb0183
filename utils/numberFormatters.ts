import type { Language } from "@/locales/i18n";

export interface NumberFormatters {
  /** "12,500" */
  formatNumber: (value: number) => string;
  /** "950", "12.5K" or "1.2M", rounded down so that an audience is never overstated. */
  formatCompactCount: (count: number) => string;
  /** "4.7" or "5.0" */
  formatScore: (score: number) => string;
}

const THOUSAND = 1_000;
const MILLION = 1_000_000;

// Hermes on iOS does not implement `notation: "compact"`.
const COMPACT_SUFFIXES: Record<Language, { thousand: string; million: string }> = {
  en: { thousand: "K", million: "M" },
  ro: { thousand: "K", million: "\u00A0mil." },
};

export function createNumberFormatters(language: Language): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(language);
  const scoreFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatCompactCount(count: number): string {
    if (count < THOUSAND) {
      return numberFormat.format(count);
    }
    const { thousand, million } = COMPACT_SUFFIXES[language];
    const [unit, suffix] = count < MILLION ? [THOUSAND, thousand] : [MILLION, million];
    return numberFormat.format(Math.floor(count / (unit / 10)) / 10) + suffix;
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatCompactCount,
    formatScore: (score) => scoreFormat.format(score),
  };
}
