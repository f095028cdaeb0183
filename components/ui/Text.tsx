import type { ReactElement, ReactNode } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { typography, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for `metadata` and `overline`, and to `text` otherwise. */
  color?: ColorName;
  align?: "left" | "center" | "right";
  children: ReactNode;
}

const MAX_FONT_SCALE = 2;
// Text that is already large grows less, so that a long word still fits on a 320-point screen.
const LARGE_FONT_SIZE = 24;
const LARGE_FONT_MAX_SCALE = 1.3;

export function Text({
  variant = "body",
  color,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const defaultColor = variant === "metadata" || variant === "overline" ? "textSecondary" : "text";
  return (
    <PaperText
      maxFontSizeMultiplier={
        variantStyle.fontSize >= LARGE_FONT_SIZE ? LARGE_FONT_MAX_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[variantStyle, { color: colors[color ?? defaultColor], textAlign: align }, style]}
    />
  );
}
