import { useTranslation } from "react-i18next";

import { Attendance } from "@/api/generated/model";
import type { Option } from "@/components/ui";

export function useAttendanceOptions(): Option<Attendance>[] {
  const { t } = useTranslation();
  return Object.values(Attendance).map((value) => ({
    value,
    label: t(`attendee.attendance.${value}`),
  }));
}
