import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DeliverableStatus } from "@/api/generated/model";
import { Notice } from "@/components/ui";

/** The partner's reason and note. Renders nothing unless the partner rejected `deliverable`. */
export function RejectionNotice({
  deliverable: { rejectReason, rejectNote },
}: {
  deliverable: DeliverableStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    rejectReason && (
      <Notice
        tone="error"
        title={t(`attendee.deliverable.rejectReasons.${rejectReason}`)}
        message={rejectNote ?? undefined}
      />
    )
  );
}
