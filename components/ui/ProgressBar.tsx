import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit when text beside the bar states the same value. */
  accessibilityLabel?: string;
  isOnBrand?: boolean;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  isOnBrand = false,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={!accessibilityLabel}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.bar,
        { backgroundColor: isOnBrand ? colors.brandTrack : colors.surfaceVariant },
      ]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
