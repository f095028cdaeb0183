import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffMember } from "@/api/generated/model";
import {
  useChangeStaffRole,
  useRemoveStaff,
  useTransferOwnership,
} from "@/api/generated/staff/staff";
import { ROLE_ICONS, useStaffRoleOptions } from "@/components/staff/roles";
import { ConfirmSheet, ListGroup, ListRow, RadioRows, Sheet } from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

interface StaffMemberRowProps {
  member: StaffMember;
  onOwnershipTransferred: () => void;
}

/** A member of the team. Pressing a colleague opens what the owner can do about them. */
export function StaffMemberRow({
  member,
  onOwnershipTransferred,
}: StaffMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { formatDateWithYear } = useFormatters();
  const roleOptions = useStaffRoleOptions();
  const [openSheet, setOpenSheet] = useState<"actions" | "transfer" | "remove" | null>(null);
  const { userId, email } = member;

  const closeSheet = (): void => setOpenSheet(null);
  function finishAction(text: string): void {
    closeSheet();
    showToast(text, "success");
  }
  const roleChange = useChangeStaffRole({
    mutation: { onSuccess: () => finishAction(t("staff.member.roleChanged")) },
  });
  const removal = useRemoveStaff({
    mutation: { onSuccess: () => finishAction(t("staff.removal.done")) },
  });
  const transfer = useTransferOwnership({
    mutation: {
      onSuccess: () => {
        finishAction(t("staff.transfer.done"));
        onOwnershipTransferred();
      },
    },
  });

  return (
    <>
      <ListRow
        icon={ROLE_ICONS[member.role]}
        title={email}
        subtitle={joinMetadata(
          t(`staff.roles.${member.role}`),
          t("staff.member.since", { date: formatDateWithYear(member.joinedAt) }),
        )}
        onPress={member.role === "owner" ? undefined : () => setOpenSheet("actions")}
      />
      <Sheet
        isOpen={openSheet === "actions"}
        onClose={closeSheet}
        title={t("staff.member.title")}
        message={email}
      >
        <RadioRows
          options={roleOptions}
          value={member.role === "owner" ? null : member.role}
          onChange={(role) => roleChange.mutate({ userId, data: { role } })}
        />
        <ListGroup>
          <ListRow
            icon="key"
            title={t("staff.transfer.action")}
            onPress={() => setOpenSheet("transfer")}
          />
          <ListRow
            icon="person-remove"
            title={t("staff.removal.action")}
            isDestructive
            onPress={() => setOpenSheet("remove")}
          />
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === "transfer"}
        onClose={closeSheet}
        title={t("staff.transfer.title")}
        message={t("staff.transfer.message", { email })}
        confirmLabel={t("staff.transfer.confirm")}
        isDestructive
        isBusy={transfer.isPending}
        onConfirm={() => transfer.mutate({ userId })}
      />
      <ConfirmSheet
        isOpen={openSheet === "remove"}
        onClose={closeSheet}
        title={t("staff.removal.title")}
        message={t("staff.removal.message", { email })}
        confirmLabel={t("staff.removal.confirm")}
        isDestructive
        isBusy={removal.isPending}
        onConfirm={() => removal.mutate({ userId })}
      />
    </>
  );
}
