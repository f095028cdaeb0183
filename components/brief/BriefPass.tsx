import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import type { AttendeeBrief } from "@/api/generated/model";
import { Card, Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { joinMetadata } from "@/utils/text";

function getMapsUrl(address: string): string {
  const baseUrl = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:0,0";
  return `${baseUrl}?q=${encodeURIComponent(address)}`;
}

/** iOS cannot dash a single border. */
function DashedRule(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={1}>
        <Line x2="100%" stroke={colors.ticketDivider} strokeWidth={2} strokeDasharray={[4, 3]} />
      </Svg>
    </View>
  );
}

/** The ticket that a creator shows at the door. */
export function BriefPass({ brief }: { brief: AttendeeBrief }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { formatDate, formatTime, formatTimeRange } = useFormatters();
  const styles = useStyles();
  const { checkInAt, checkInResult, timeZone } = brief;
  const address = `${brief.addressText}, ${brief.cityName}`;

  return (
    <Card variant="ticket" isPadded={false} style={styles.pass}>
      <Column gap="xs" style={styles.heading}>
        <Row justify="space-between" style={styles.attendeeRow}>
          <Text variant="overline" color="ticketAccent" style={styles.shrinking}>
            {joinMetadata(t("attendee.brief.attendee"), brief.displayName)}
          </Text>
          <Text variant="titleSmall" color="brand">
            {t("common.appName")}
          </Text>
        </Row>
        <Text variant="headline" color="onTicket" role="heading">
          {brief.title}
        </Text>
        <Touchable
          role="link"
          accessibilityHint={t("attendee.brief.openMaps")}
          onPress={() => void openUrl(getMapsUrl(address))}
          style={styles.address}
        >
          <Text variant="metadata" color="onTicketSecondary" style={styles.shrinking}>
            {joinMetadata(brief.partnerName, address)}
          </Text>
          <Icon name="navigate-circle" size={30} color="brand" />
        </Touchable>
      </Column>
      <DashedRule />
      <Row justify="space-between" align="flex-start" isWrapping style={styles.times}>
        <Column accessible gap="xs">
          <Text variant="overline" color="onTicketSecondary">
            {checkInResult
              ? joinMetadata(
                  t("attendee.brief.checkedIn"),
                  t(`attendee.attendance.${checkInResult}`),
                )
              : t("attendee.brief.arriveBetween")}
          </Text>
          <Row gap="xs">
            {checkInAt && <Icon name="checkmark-circle" size={24} color="brand" />}
            <Text variant="figure" color="brand">
              {checkInAt
                ? formatTime(checkInAt, timeZone)
                : formatTimeRange(brief.startAt, brief.arrivalEndsAt, timeZone)}
            </Text>
          </Row>
        </Column>
        <Column accessible gap="sm" align="flex-end">
          <Text variant="overline" color="onTicketSecondary">
            {t("attendee.brief.date")}
          </Text>
          <Text variant="header" color="onTicket">
            {formatDate(brief.startAt, timeZone)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pass: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.ticketDivider },
  heading: { padding: spacing.lg, paddingBottom: spacing.sm },
  attendeeRow: { marginBottom: spacing.xs },
  shrinking: { flexShrink: 1 },
  address: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
  },
  times: { padding: spacing.lg },
}));
