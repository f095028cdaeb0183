import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  getGetAttendanceSheetQueryKey,
  useGetAttendanceSheet,
  useSubmitAttendance,
} from "@/api/generated/attendance/attendance";
import type { AttendanceSheet } from "@/api/generated/model";
import { AttendanceCard } from "@/components/attendance/AttendanceCard";
import {
  ActionBar,
  Button,
  EmptyState,
  Notice,
  QueryList,
  SkeletonList,
  StackScreen,
  Text,
} from "@/components/ui";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";
import { useFormatters } from "@/hooks/useFormatters";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import type { RootScreenProps } from "@/navigation/types";
import { playSuccessHaptic } from "@/utils/haptics";

function SheetNotice({ sheet }: { sheet: AttendanceSheet }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!sheet.hasStarted) {
    const time = formatDateTime(sheet.startAt, sheet.timeZone);
    return <Notice icon="time" title={t("attendance.sheet.opensAt", { time })} />;
  }
  const time = formatDateTime(sheet.correctionDeadline, sheet.timeZone);
  const canCorrect = sheet.items.some((attendee) => attendee.canSetAttendance);
  return (
    <Notice
      tone="success"
      title={t("attendance.sheet.submitted")}
      message={canCorrect ? t("attendance.sheet.correctUntil", { time }) : undefined}
    />
  );
}

interface SubmitBarProps {
  experienceId: string;
  sheet: AttendanceSheet;
}

function SubmitBar({ experienceId, sheet }: SubmitBarProps): ReactElement {
  const { t } = useTranslation();
  const awaitRefetch = useAwaitedRefetch(getGetAttendanceSheetQueryKey(experienceId));
  const submission = useSubmitAttendance({
    mutation: {
      onSuccess: () => {
        playSuccessHaptic();
        return awaitRefetch();
      },
    },
  });
  const attendeeCount = sheet.items.length;
  const unmarkedCount = sheet.items.filter(
    (attendee) => attendee.needsAttendance && attendee.canSetAttendance,
  ).length;
  return (
    <ActionBar>
      {unmarkedCount > 0 && (
        <Text variant="metadata" align="center">
          {t("attendance.sheet.unmarked", { count: unmarkedCount })}
        </Text>
      )}
      <Button
        label={
          attendeeCount > 0
            ? t("attendance.sheet.submit", { count: attendeeCount })
            : t("attendance.sheet.complete")
        }
        isDisabled={unmarkedCount > 0}
        isBusy={submission.isPending}
        onPress={() => submission.mutate({ experienceId })}
      />
    </ActionBar>
  );
}

export function AttendanceScreen({ route }: RootScreenProps<"Attendance">): ReactElement {
  const { t } = useTranslation();
  const { experienceId } = route.params;
  const query = useGetAttendanceSheet(experienceId);
  useScheduledRefetch(query);
  const sheet = query.data;
  const canSubmit = sheet?.hasStarted && !sheet.isCompleted;

  return (
    <StackScreen title={t("attendance.sheet.title")} subtitle={sheet?.title}>
      <QueryList
        query={query}
        items={sheet?.items ?? []}
        getKey={(attendee) => attendee.id}
        header={sheet && !canSubmit && <SheetNotice sheet={sheet} />}
        renderItem={(attendee) =>
          sheet ? (
            // The key keeps a recycled cell from showing another attendee's unsent rating.
            <AttendanceCard
              key={attendee.id}
              attendee={attendee}
              experienceId={experienceId}
              timeZone={sheet.timeZone}
            />
          ) : null
        }
        skeleton={<SkeletonList shape="person" />}
        empty={
          <EmptyState
            icon="people"
            title={t("attendance.sheet.emptyTitle")}
            message={t("attendance.sheet.emptyMessage")}
          />
        }
      />
      {canSubmit && <SubmitBar experienceId={experienceId} sheet={sheet} />}
    </StackScreen>
  );
}
