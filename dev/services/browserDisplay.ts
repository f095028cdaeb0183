import type { ScreenReader, Services } from "@/services/Services";

/** A browser announces `role="alert"` and `role="dialog"` elements by itself. */
export const browserScreenReader: ScreenReader = {
  announce: () => undefined,
  moveFocus: () => undefined,
};

export const setDocumentColorScheme: Services["setColorScheme"] = (colorScheme) => {
  document.documentElement.style.colorScheme = colorScheme === "auto" ? "light dark" : colorScheme;
};
