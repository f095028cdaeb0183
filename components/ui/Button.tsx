import { Children, type ReactElement, type ReactNode } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";
import Animated from "react-native-reanimated";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePressSpring } from "@/components/ui/usePressSpring";
import { radii, sizes, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const VARIANT_COLORS = {
  primary: { label: "onPrimary", fill: "primary" },
  outline: { label: "text", outline: "divider" },
  inverse: { label: "onInverse", fill: "inverse" },
  onBrand: { label: "onBrand", outline: "onBrandSecondary" },
  danger: { label: "onError", fill: "error" },
  text: { label: "accent" },
  dangerText: { label: "error" },
} satisfies Record<string, ButtonColors>;

const MIN_ROW_CELL_WIDTH = 120;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is 52 points high, `medium` 44. */
  size?: "large" | "medium";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where a list repeats the same button. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variantColors: ButtonColors, isDisabled: boolean): ButtonColors {
  if (!isDisabled) {
    return variantColors;
  }
  return {
    label: "textSecondary",
    fill: variantColors.fill && "surfaceVariant",
    outline: variantColors.outline,
  };
}

/** Built on Paper's ripple, because Paper's `Button` cuts its label to one line and has no busy state. */
export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { pressStyle, pressHandlers } = usePressSpring();
  const buttonColors = getButtonColors(VARIANT_COLORS[variant], isDisabled);
  const colorStyle = {
    backgroundColor: colors[buttonColors.fill ?? "transparent"],
    borderColor: colors[buttonColors.outline ?? "transparent"],
  };

  return (
    <Animated.View style={[style, pressStyle]}>
      <TouchableRipple
        {...pressHandlers}
        borderless
        role="button"
        aria-label={accessibilityLabel ?? label}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={[styles.button, styles[size], colorStyle]}
      >
        <Row gap="sm" justify="center">
          {isBusy && <ActivityIndicator aria-hidden color={colors[buttonColors.label]} />}
          {icon && !isBusy && <Icon name={icon} size={18} color={buttonColors.label} />}
          <Text
            variant={size === "large" ? "button" : "bodyStrong"}
            color={buttonColors.label}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </Row>
      </TouchableRipple>
    </Animated.View>
  );
}

/** Buttons of equal width side by side. They stack when their labels would not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const cellStyle = [
    styles.rowCell,
    { flexBasis: MIN_ROW_CELL_WIDTH * useWindowDimensions().fontScale },
  ];
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

/** An inline accent-coloured action, such as "Copy all" beside a section label. */
export function TextLink({
  label,
  onPress,
  color = "accent",
}: Pick<ButtonProps, "label" | "onPress"> & { color?: ColorName }): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="link" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  rowCell: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  // The negative margin keeps a 44-point touch target out of the surrounding layout.
  link: {
    minHeight: sizes.touchTarget,
    margin: -spacing.md,
    paddingHorizontal: spacing.md,
    justifyContent: "center",
    flexShrink: 1,
  },
});
