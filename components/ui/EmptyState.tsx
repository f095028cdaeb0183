import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ApiError } from "@/api/ApiError";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import type { Action } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";
import { useIsShowingSavedData } from "@/hooks/useIsShowingSavedData";
import { createThemedStyles } from "@/hooks/useTheme";

/** A gold glyph on an emerald disc with a halo. */
export function Emblem({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.disc}>
        <Icon name={icon} size={38} color="primary" />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="gutter" align="center" justify="center" style={styles.container}>
      <Emblem icon={icon} />
      <Column gap="sm" style={styles.text}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

/** The empty state of a list whose filters or search exclude everything. */
export function NoMatchState({
  message,
  onClear,
}: {
  message?: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t("common.noMatch.title")}
      message={message ?? t("common.noMatch.message")}
      action={{ label: t("common.noMatch.action"), onPress: onClear }}
    />
  );
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** Explains a failed load as a missing record, a lost connection or a server error. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisconnected = useIsShowingSavedData();
  const retryAction = { label: t("common.actions.retry"), onPress: onRetry };

  if (isNotFoundError(error)) {
    return (
      <EmptyState
        icon="eye-off"
        title={t("common.loadError.notFoundTitle")}
        message={t("common.loadError.notFoundMessage")}
        action={{ label: t("common.loadError.notFoundAction"), onPress: navigation.goBack }}
      />
    );
  }
  if (isDisconnected) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t("common.loadError.offlineTitle")}
        message={t("common.loadError.offlineMessage")}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      title={t("common.loadError.title")}
      message={t("common.loadError.message")}
      action={retryAction}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  halo: { padding: 14, borderRadius: radii.pill, backgroundColor: colors.accentTint },
  disc: {
    width: 96,
    height: 96,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.brand,
  },
  text: { maxWidth: 330 },
  action: { minWidth: 240, maxWidth: "100%" },
}));
