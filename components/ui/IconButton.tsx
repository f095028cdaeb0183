import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Badge } from "react-native-paper";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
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

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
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
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[variantColors.fill] }, style]}
    >
      <Icon
        name={icon}
        size={variant === "plain" ? 24 : 20}
        color={isDisabled ? "inputOutline" : variantColors.icon}
      />
      {badgeCount > 0 && (
        <Badge
          size={18}
          style={[styles.badge, { backgroundColor: colors.primary, color: colors.onPrimary }]}
        >
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: -2, right: -2, fontSize: 11, fontWeight: "700" },
});
