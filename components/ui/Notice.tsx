import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextLink } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import type { Action } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { radii, spacing, toneColors, type Tone } from "@/constants/theme";
import { useIsShowingSavedData } from "@/hooks/useIsShowingSavedData";
import { useTheme } from "@/hooks/useTheme";

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  accent: "information-circle",
  success: "checkmark-circle",
  error: "alert-circle",
};

/** A tinted banner inside a screen's content. */
export function Notice({
  title,
  message,
  tone = "accent",
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row
      gap="sm"
      align="flex-start"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={19} color={foreground} />
      <Column gap="xs" isFlexible>
        {title ? (
          <Text variant="link" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="metadata" color="text">
            {message}
          </Text>
        ) : null}
        {action && (
          <Row style={styles.action}>
            <TextLink {...action} color={foreground} />
          </Row>
        )}
      </Column>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("common.actions.dismiss")}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsShowingSavedData() ? (
    <Notice icon="cloud-offline" title={t("common.offlineBanner")} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
  action: { marginTop: spacing.xs },
  dismiss: { margin: -spacing.md, marginLeft: 0 },
});
