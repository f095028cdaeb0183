import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PendingStaffInvitation } from "@/api/generated/model";
import { useRevokeStaffInvitation } from "@/api/generated/staff/staff";
import { ConfirmSheet, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

export function StaffInvitationRow({
  invitation,
}: {
  invitation: PendingStaffInvitation;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const revocation = useRevokeStaffInvitation({ mutation: { onSuccess: closeSheet } });
  return (
    <>
      <ListRow
        icon="mail"
        title={invitation.email}
        subtitle={joinMetadata(
          t(`staff.roles.${invitation.role}`),
          t("staff.invitation.expires", { date: formatDate(invitation.expiresAt) }),
        )}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t("staff.invitation.revokeTitle")}
        message={t("staff.invitation.revokeMessage", { email: invitation.email })}
        confirmLabel={t("staff.invitation.revoke")}
        cancelLabel={t("staff.invitation.keep")}
        isDestructive
        isBusy={revocation.isPending}
        onConfirm={() => revocation.mutate({ invitationId: invitation.id })}
      />
    </>
  );
}
