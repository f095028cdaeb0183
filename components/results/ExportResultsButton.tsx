import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { markErrorAsDisplayed } from "@/api/errorText";
import type { GetResultsParams } from "@/api/generated/model";
import { exportResults } from "@/api/generated/results/results";
import { Button } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useLanguage } from "@/hooks/useLanguage";

export function ExportResultsButton({ period }: { period: GetResultsParams }): ReactElement {
  const { t } = useTranslation();
  const { shareFile } = useServices();
  const { showToast } = useToast();
  const language = useLanguage();
  const sharing = useMutation({
    mutationFn: async () => shareFile(await exportResults({ ...period, language })),
    onError: (error) => {
      markErrorAsDisplayed(error);
      showToast(t("results.exportFailed"), "error");
    },
  });
  return (
    <Button
      label={t("results.export")}
      icon="share"
      isBusy={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
