import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";

/** The moderator's reason for a rejection or suspension. Renders nothing in any other status. */
export function StatusReasonNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { statusReason } = useCurrentUser();
  return statusReason ? (
    <Notice
      tone="error"
      icon="chatbox-ellipses"
      title={t("auth.status.reason")}
      message={statusReason}
    />
  ) : null;
}
