import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ActivityItem } from "@/api/generated/model";
import { ActivityThumbnail } from "@/components/activity/ActivityThumbnail";
import { createNavigateAction, getDestination } from "@/components/activity/destinations";
import { useActivityText } from "@/components/activity/useActivityText";
import { Card, Column, IconButton, Row, Text, Touchable } from "@/components/ui";
import { ToastFrame } from "@/components/ui/Toast";
import { spacing } from "@/constants/theme";
import { useCurrentUser } from "@/context/SessionContext";
import { createThemedStyles } from "@/hooks/useTheme";
import { navigationRef } from "@/navigation/navigationRef";
import { playSelectionHaptic } from "@/utils/haptics";

interface NotificationAlertProps {
  item: ActivityItem;
  onDismiss: () => void;
}

export function NotificationAlert({ item, onDismiss }: NotificationAlertProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = useCurrentUser();
  const { title, body } = useActivityText(item);
  const message = useMemo(() => ({ text: `${title}. ${body}` }), [title, body]);

  useEffect(playSelectionHaptic, []);

  function openDestination(): void {
    onDismiss();
    const destination = getDestination(item, role);
    // An account that is not verified has only a few routes.
    if (navigationRef.getRootState()?.routeNames.includes(destination.name)) {
      navigationRef.dispatch(createNavigateAction(destination));
    }
  }

  return (
    <ToastFrame message={message} onDismiss={onDismiss}>
      <Card variant="brand" isPadded={false} style={styles.card} testID="notification-alert">
        <Row gap="xs" style={styles.content}>
          <Touchable onPress={openDestination} style={styles.button}>
            <ActivityThumbnail item={item} surface="brand" />
            <Column gap="none" isFlexible>
              <Text variant="bodyStrong" color="onBrand" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="metadata" color="onBrandSecondary" numberOfLines={3}>
                {body}
              </Text>
            </Column>
          </Touchable>
          <IconButton
            icon="close"
            variant="brand"
            label={t("common.actions.dismiss")}
            onPress={onDismiss}
          />
        </Row>
      </Card>
    </ToastFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Sets the alert apart from an emerald card behind it.
  card: { borderWidth: 1.5, borderColor: colors.primary },
  content: { padding: spacing.md, paddingEnd: spacing.xs },
  button: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.lg },
}));
