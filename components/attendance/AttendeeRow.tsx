import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  getListAttendeesQueryKey,
  useMarkPresent,
  useUndoPresence,
} from "@/api/generated/attendance/attendance";
import type { ListedAttendee } from "@/api/generated/model";
import { useReleaseRequest } from "@/api/generated/requests/requests";
import { AttendanceTag } from "@/components/attendance/AttendanceTag";
import { AttendeeHeader } from "@/components/attendance/AttendeeHeader";
import { Button, Card, ConfirmSheet, IconButton, Row } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";
import { playSuccessHaptic } from "@/utils/haptics";

interface AttendeeRowProps {
  attendee: ListedAttendee;
  experienceId: string;
  timeZone: string;
}

/** One row of the attendee list, with its one-tap presence and its undo. */
export const AttendeeRow = memo(function AttendeeRow({
  attendee,
  experienceId,
  timeZone,
}: AttendeeRowProps): ReactElement {
  const { t } = useTranslation();
  const mutation = { onSuccess: useAwaitedRefetch(getListAttendeesQueryKey(experienceId)) };
  const markPresent = useMarkPresent({ mutation });
  const undoPresence = useUndoPresence({ mutation });
  const release = useReleaseRequest({ mutation });
  const [isReleasing, setIsReleasing] = useState(false);
  const { id: requestId, displayName: name, attendance, canChangePresence } = attendee;
  const isPresent = attendance === "on_time" || attendance === "late";

  const control =
    canChangePresence && !attendance ? (
      <Button
        label={t("attendance.attendeeList.present")}
        accessibilityLabel={t("attendance.attendeeList.markPresent", { name })}
        variant={attendee.checkInAt ? "primary" : "outline"}
        size="medium"
        isBusy={markPresent.isPending}
        onPress={() => markPresent.mutate({ requestId }, { onSuccess: playSuccessHaptic })}
      />
    ) : (
      <Row gap="none">
        {attendance && <AttendanceTag attendance={attendance} />}
        {canChangePresence && isPresent && (
          <IconButton
            icon="arrow-undo"
            variant="plain"
            label={t("attendance.attendeeList.undo", { name })}
            isDisabled={undoPresence.isPending}
            onPress={() => undoPresence.mutate({ requestId })}
          />
        )}
      </Row>
    );

  return (
    <Card style={styles.card}>
      <AttendeeHeader attendee={attendee} timeZone={timeZone} trailing={control} />
      {attendee.canRelease && (
        <Button
          label={t("attendance.release.action")}
          variant="outline"
          size="medium"
          onPress={() => setIsReleasing(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isReleasing}
        onClose={() => setIsReleasing(false)}
        title={t("attendance.release.title", { name })}
        message={t("attendance.release.message")}
        confirmLabel={t("attendance.release.confirm")}
        isDestructive
        isBusy={release.isPending}
        onConfirm={() => release.mutate({ requestId }, { onSuccess: () => setIsReleasing(false) })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: spacing.md } });
