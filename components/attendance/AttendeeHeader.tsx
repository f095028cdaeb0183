import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ListedAttendee, RatedAttendee } from "@/api/generated/model";
import { Avatar, Column, Row, Text } from "@/components/ui";
import type { ColorName } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";

const NOTICE_COLORS = {
  attending: "textSecondary",
  running_late: "accent",
  cannot_attend: "error",
} satisfies Record<string, ColorName>;

interface AttendeeHeaderProps {
  attendee: ListedAttendee | RatedAttendee;
  timeZone: string;
  trailing: ReactNode;
}

/** An attendee's name, with their check-in time or else their notice. */
export function AttendeeHeader({
  attendee,
  timeZone,
  trailing,
}: AttendeeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { displayName, checkInAt, notice } = attendee;

  function getStatus(): { text: string; color: ColorName } {
    if (checkInAt) {
      const text = t("attendee.checkedInAt", { time: formatTime(checkInAt, timeZone) });
      return { text, color: attendee.checkInResult === "late" ? "accent" : "success" };
    }
    return notice
      ? { text: t(`attendance.notices.${notice}`), color: NOTICE_COLORS[notice] }
      : { text: t("attendee.noCheckIn"), color: "textSecondary" };
  }

  const status = getStatus();
  return (
    <Row>
      <Avatar image={attendee.photo} name={displayName} />
      <Column gap="none" isFlexible>
        <Text variant="header" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="metadata" color={status.color}>
          {status.text}
        </Text>
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: "42%" } });
