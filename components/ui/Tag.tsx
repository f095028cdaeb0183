import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { radii, spacing, toneColors, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface TagProps {
  label: string;
  /** `overlay` is for a tag on top of a picture. */
  tone?: Tone | "overlay";
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

const OVERLAY_COLORS = { foreground: "onOverlay", background: "overlay" } as const;

export function Tag({ label, tone = "neutral", icon, style }: TagProps): ReactElement {
  const { colors } = useTheme();
  const isOverlay = tone === "overlay";
  const { foreground, background } = isOverlay ? OVERLAY_COLORS : toneColors[tone];
  return (
    <Row gap="none" style={[styles.container, style]}>
      <Row
        gap="xs"
        style={[styles.tag, isOverlay && styles.overlay, { backgroundColor: colors[background] }]}
      >
        {icon && <Icon name={icon} size={13} color={isOverlay ? "primary" : foreground} />}
        <Text variant="tag" color={foreground} style={styles.container}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  overlay: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.input },
});
