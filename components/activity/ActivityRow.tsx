import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ActivityItem } from "@/api/generated/model";
import { ActivityThumbnail } from "@/components/activity/ActivityThumbnail";
import { createNavigateAction, getDestination } from "@/components/activity/destinations";
import { useActivityText } from "@/components/activity/useActivityText";
import { Card, Column, Row, Tag, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useCurrentUser } from "@/context/SessionContext";
import { useFormatters } from "@/hooks/useFormatters";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinMetadata } from "@/utils/text";

export const ActivityRow = memo(function ActivityRow({
  item,
}: {
  item: ActivityItem;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { title, body } = useActivityText(item);
  const time = useFormatters().formatTime(item.createdAt);
  const isSuperseded = item.experience?.isCancelled && item.kind !== "experience_cancelled";

  return (
    <Card
      accessibilityLabel={joinMetadata(
        !item.isRead && t("activity.unread"),
        title,
        time,
        body,
        isSuperseded && t("activity.cancelled"),
      )}
      onPress={() => navigation.dispatch(createNavigateAction(getDestination(item, role)))}
    >
      <Row gap="lg" align="flex-start">
        <ActivityThumbnail item={item} />
        <Column gap="xs" isFlexible>
          <Row gap="sm" align="flex-start">
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <Row gap="xs" style={styles.time}>
              <Text variant="metadata" color={item.isRead ? "textSecondary" : "accent"}>
                {time}
              </Text>
              {!item.isRead && <View style={styles.unreadDot} />}
            </Row>
          </Row>
          <Text variant="metadata" color={item.isRead ? "textSecondary" : "text"}>
            {body}
          </Text>
          {isSuperseded && (
            <Row>
              <Tag tone="error" label={t("activity.cancelled")} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  title: { flex: 1 },
  time: { paddingTop: 2 },
  unreadDot: {
    width: 9,
    height: 9,
    marginStart: spacing.xs / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
