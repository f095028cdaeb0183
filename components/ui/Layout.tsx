import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Take the free space of the parent and shrink with it. */
  isFlexible?: boolean;
}

export function Column({
  gap = "md",
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  const layoutStyle = {
    gap: gap === "none" ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layoutStyle, isFlexible && styles.flexible, style]} />;
}

export function Row({
  align = "center",
  isWrapping,
  style,
  ...layoutProps
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      {...layoutProps}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row" },
  wrapping: { flexWrap: "wrap" },
});
