import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { UnansweredRequests } from "@/api/generated/model";
import { Avatar, Button, Card, Column, Row, Text } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { createThemedStyles } from "@/hooks/useTheme";

const AVATAR_OVERLAP = 16;

/** Leads to the experience whose request has waited longest. */
export function UnansweredRequestsCard({
  requests: { count, avatars, oldestCreatedAt, experienceId },
}: {
  requests: UnansweredRequests;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card variant="brand" style={styles.card}>
      <Row gap="sm" isWrapping>
        <Row gap="none" style={styles.avatars}>
          {avatars.map(({ requestId, displayName, photo }) => (
            <View key={requestId} style={styles.avatar}>
              <Avatar image={photo} name={displayName} size={32} />
            </View>
          ))}
        </Row>
        <Column gap="none" style={styles.text}>
          <Text variant="bodyStrong" color="onBrand">
            {t("partner.dashboard.unanswered", { count })}
          </Text>
          <Text variant="metadata" color="onBrandSecondary">
            {t("partner.dashboard.oldest", { time: formatRelativeTime(oldestCreatedAt) })}
          </Text>
        </Column>
        <Button
          label={t("partner.dashboard.review")}
          size="medium"
          onPress={() => navigation.navigate("Requests", { experienceId })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: spacing.md },
  avatars: { paddingLeft: AVATAR_OVERLAP },
  avatar: {
    marginLeft: -AVATAR_OVERLAP,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.brand,
  },
  // The button takes a line of its own, at full width, when the text needs the room.
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 140 },
  button: { flexGrow: 1 },
}));
