import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useToast } from "@/context/ToastContext";

/** Return a function that puts `text` on the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return async (text) => {
    await setStringAsync(text);
    showToast(t("common.copied"), "success");
  };
}
