import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Attendance } from "@/api/generated/model";
import { Tag } from "@/components/ui";

const TONES = {
  on_time: "success",
  late: "accent",
  no_show: "error",
  unmarked: "neutral",
} as const;

export function AttendanceTag({ attendance }: { attendance: Attendance | null }): ReactElement {
  const { t } = useTranslation();
  const key = attendance ?? "unmarked";
  return <Tag label={t(`attendee.attendance.${key}`)} tone={TONES[key]} />;
}
