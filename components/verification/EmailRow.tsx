import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VerificationDetail } from "@/api/generated/model";
import { IconTile, ListRow } from "@/components/ui";

export function EmailRow({ verification }: { verification: VerificationDetail }): ReactElement {
  const { t } = useTranslation();
  const { email, emailConfirmed } = verification;
  return (
    <ListRow
      title={email}
      subtitle={t(`verification.review.${emailConfirmed ? "emailConfirmed" : "emailUnconfirmed"}`)}
      leading={
        <IconTile
          icon={emailConfirmed ? "checkmark-circle" : "mail-unread"}
          color={emailConfirmed ? "success" : "error"}
        />
      }
    />
  );
}
