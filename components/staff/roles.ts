import { useTranslation } from "react-i18next";

import type { MemberRole, StaffRoleBody } from "@/api/generated/model";
import type { IconName } from "@/components/ui/Icon";
import type { RadioOption } from "@/components/ui/SelectionRows";

export type StaffRole = StaffRoleBody["role"];

export const ROLE_ICONS: Record<MemberRole, IconName> = {
  owner: "key",
  manager: "briefcase",
  door_staff: "clipboard",
};

const STAFF_ROLES: StaffRole[] = ["manager", "door_staff"];

export function useStaffRoleOptions(): RadioOption<StaffRole>[] {
  const { t } = useTranslation();
  return STAFF_ROLES.map((role) => ({
    value: role,
    label: t(`staff.roles.${role}`),
    description: t(`staff.roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
  }));
}
