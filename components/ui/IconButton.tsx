import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Badge, IconButton as PaperIconButton } from "react-native-paper";
import Animated from "react-native-reanimated";

import { Icon, type IconName } from "@/components/ui/Icon";
import { usePressSpring } from "@/components/ui/usePressSpring";
import { radii, sizes, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const VARIANT_COLORS = {
  surface: { icon: "text", fill: "surface" },
  tonal: { icon: "text", fill: "surfaceVariant" },
  plain: { icon: "text", fill: "transparent" },
  brand: { icon: "onBrandSecondary", fill: "transparent" },
  overlay: { icon: "onOverlay", fill: "overlay" },
} satisfies Record<string, { icon: ColorName; fill: ColorName }>;

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 18;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Hidden from screen readers, so `label` must state it. */
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantColors = VARIANT_COLORS[variant];
  const { pressStyle, pressHandlers } = usePressSpring();
  const iconColor = isDisabled ? "inputOutline" : variantColors.icon;
  return (
    <Animated.View style={[styles.frame, style, pressStyle]}>
      <PaperIconButton
        {...pressHandlers}
        icon={({ size }) => <Icon name={icon} size={size} color={iconColor} />}
        size={variant === "plain" ? 24 : 20}
        accessibilityLabel={label}
        disabled={isDisabled}
        hitSlop={0}
        onPress={() => onPress()}
        style={[styles.frame, styles.button, { backgroundColor: colors[variantColors.fill] }]}
      />
      {badgeCount > 0 && (
        <Badge
          aria-hidden
          size={BADGE_SIZE}
          allowFontScaling={false}
          style={[styles.badge, { backgroundColor: colors.primary, color: colors.onPrimary }]}
        >
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { width: sizes.touchTarget, height: sizes.touchTarget },
  button: { margin: 0, borderRadius: radii.pill },
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    fontSize: 11,
    lineHeight: BADGE_SIZE,
    fontWeight: "700",
    pointerEvents: "none",
  },
});
