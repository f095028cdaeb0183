import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/ApiError";
import { getErrorText, markErrorAsDisplayed } from "@/api/errorText";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import type { TextFile } from "@/services/Services";

/** Hand the result of `fetchFile` to the share sheet. It is a mutation, so no cache keeps it. */
export function useFileExport(
  fetchFile: () => Promise<TextFile>,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { shareFile } = useServices();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: async () => shareFile(await fetchFile()),
    onError: (error) => {
      const isRefusal = error instanceof ApiError && !error.isTransient;
      markErrorAsDisplayed(error);
      showToast(isRefusal ? getErrorText(error) : t("results.exportFailed"), "error");
    },
  });
}
