import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { markErrorAsDisplayed } from "@/api/errorText";
import { exportAccount } from "@/api/generated/account/account";
import { ListRow } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { useErrorText } from "@/hooks/useErrorText";
import { toDateKey } from "@/utils/dateFormatters";

/** Hands the account's data to the share sheet. It is a mutation so that no cache keeps the data. */
export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { shareFile } = useServices();
  const { showToast } = useToast();
  const getErrorText = useErrorText();
  const sharing = useMutation({
    mutationFn: async () => {
      const accountExport = await exportAccount();
      await shareFile({
        name: `serata-${toDateKey(accountExport.exportedAt)}.json`,
        mimeType: "application/json",
        content: JSON.stringify(accountExport, null, 2),
      });
    },
    onError: (error) => {
      markErrorAsDisplayed(error);
      showToast(getErrorText(error), "error");
    },
  });

  return (
    <ListRow
      icon="download"
      title={t("account.export.action")}
      subtitle={t(sharing.isPending ? "account.export.preparing" : "account.export.hint")}
      isDisabled={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
