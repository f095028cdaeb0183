import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { exportAccount } from "@/api/generated/account/account";
import { ListRow } from "@/components/ui";
import { useFileExport } from "@/hooks/useFileExport";
import type { TextFile } from "@/services/Services";
import { toDateKey } from "@/utils/dateFormatters";

async function fetchAccountFile(): Promise<TextFile> {
  const accountExport = await exportAccount();
  return {
    name: `serata-${toDateKey(accountExport.exportedAt)}.json`,
    mimeType: "application/json",
    content: JSON.stringify(accountExport, null, 2),
  };
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const sharing = useFileExport(fetchAccountFile);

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
