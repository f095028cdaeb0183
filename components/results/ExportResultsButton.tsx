import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { GetResultsParams } from "@/api/generated/model";
import { exportResults } from "@/api/generated/results/results";
import { Button } from "@/components/ui";
import { useFileExport } from "@/hooks/useFileExport";
import { useLanguage } from "@/hooks/useLanguage";

export function ExportResultsButton({ period }: { period: GetResultsParams }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const sharing = useFileExport(() => exportResults({ ...period, language }));
  return (
    <Button
      label={t("results.export")}
      icon="share"
      isBusy={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
