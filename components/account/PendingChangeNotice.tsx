import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";

interface PendingChangeNoticeProps {
  change: { rejectReason: string | null };
  /** The requested values as text. */
  summary: string;
}

/** Says that a change of verified details awaits a moderator, or why one refused it. */
export function PendingChangeNotice({ change, summary }: PendingChangeNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (change.rejectReason) {
    return (
      <Notice
        tone="error"
        title={t("account.change.rejectedTitle", { summary })}
        message={change.rejectReason}
      />
    );
  }
  return (
    <Notice
      icon="time"
      title={t("account.change.pendingTitle", { summary })}
      message={t("account.change.pendingMessage")}
    />
  );
}
