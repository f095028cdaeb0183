import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  getGetAttendanceSheetQueryKey,
  useSetAttendance,
} from "@/api/generated/attendance/attendance";
import type { Attendance, RatedAttendee } from "@/api/generated/model";
import { AttendeeHeader } from "@/components/attendance/AttendeeHeader";
import { ContentStars } from "@/components/attendance/ContentStars";
import { DeliverableReview } from "@/components/attendance/DeliverableReview";
import { DeliverableTag } from "@/components/deliverables/DeliverableTag";
import { RejectionNotice } from "@/components/deliverables/RejectionNotice";
import { StoryTiles } from "@/components/deliverables/StoryTiles";
import { Card, ChipSelect, ConfirmSheet, Text } from "@/components/ui";
import { useAttendanceOptions } from "@/hooks/useAttendanceOptions";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";

interface AttendanceCardProps {
  attendee: RatedAttendee;
  experienceId: string;
  timeZone: string;
}

/** One attendee's attendance and deliverable. Each choice is saved as it is made. */
export const AttendanceCard = memo(function AttendanceCard({
  attendee,
  experienceId,
  timeZone,
}: AttendanceCardProps): ReactElement {
  const { t } = useTranslation();
  const attendanceOptions = useAttendanceOptions();
  const awaitRefetch = useAwaitedRefetch(getGetAttendanceSheetQueryKey(experienceId));
  const update = useSetAttendance({ mutation: { onSuccess: awaitRefetch } });
  const [isConfirmingNoShow, setIsConfirmingNoShow] = useState(false);
  const { deliverable, content, displayName: name } = attendee;
  // An unmarked attendee gets the result of their check-in when attendance is submitted.
  const attendance = attendee.attendance ?? attendee.checkInResult;
  const isNoShow = attendance === "no_show";
  const isExcused = attendance === null && !attendee.needsAttendance;

  function saveAttendance(value: Attendance): void {
    update.mutate(
      { requestId: attendee.id, data: { attendance: value } },
      { onSuccess: () => setIsConfirmingNoShow(false) },
    );
  }

  function selectAttendance(value: Attendance): void {
    if (value === attendee.attendance) return;
    if (value === "no_show") setIsConfirmingNoShow(true);
    else saveAttendance(value);
  }

  return (
    <Card>
      <AttendeeHeader
        attendee={attendee}
        timeZone={timeZone}
        trailing={
          !isNoShow &&
          !isExcused && <DeliverableTag deliverable={deliverable} timeZone={timeZone} />
        }
      />
      <ChipSelect
        layout="fill"
        options={attendanceOptions}
        value={update.isPending ? update.variables.data.attendance : attendance}
        isDisabled={!attendee.canSetAttendance || update.isPending}
        onChange={selectAttendance}
      />
      {isExcused && <Text variant="metadata">{t("attendance.sheet.excused")}</Text>}
      {content && <StoryTiles {...content} />}
      {attendee.canReview && <DeliverableReview attendee={attendee} onReviewed={awaitRefetch} />}
      {content && deliverable.contentRating !== null && (
        <ContentStars value={deliverable.contentRating} />
      )}
      <RejectionNotice deliverable={deliverable} />
      <ConfirmSheet
        isOpen={isConfirmingNoShow}
        onClose={() => setIsConfirmingNoShow(false)}
        title={t("attendance.noShow.title", { name })}
        message={t("attendance.noShow.message")}
        confirmLabel={t("attendance.noShow.confirm")}
        isDestructive
        isBusy={update.isPending}
        onConfirm={() => saveAttendance("no_show")}
      />
    </Card>
  );
});
