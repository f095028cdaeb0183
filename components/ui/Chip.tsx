import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { opacities, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { playSelectionHaptic } from "@/utils/haptics";

export interface Option<TValue> {
  value: TValue;
  label: string;
}

interface ChipProps {
  label: string;
  /** Without it the chip is a static label, such as a hashtag. */
  onPress?: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  /** Shares one line equally with its siblings. For short labels, such as weekdays. */
  isCompact?: boolean;
  role?: "button" | "radio" | "checkbox";
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon,
  isCompact = false,
  role = "button",
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = isSelected ? "onInverse" : "text";
  const pill = (
    <View
      style={[
        styles.pill,
        { backgroundColor: isSelected ? colors.inverse : colors.surfaceVariant },
        isCompact && styles.compactPill,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={15} color={labelColor} />}
      <Text variant="chip" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return <View style={[styles.target, style]}>{pill}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === "button"
        ? { accessibilityState: { selected: isSelected } }
        : { "aria-checked": isSelected })}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      hitSlop={spacing.xs}
      style={[styles.target, isCompact && styles.compactTarget, style]}
    >
      {pill}
    </Touchable>
  );
}

/** One scrolling line of chips. Place it inside the gutter: it extends to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

interface ChipSelectProps<TValue> {
  options: readonly Option<TValue>[];
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
  /** `scroll` for list filters, `wrap` in forms, `fill` for segments of equal width. */
  layout?: "scroll" | "wrap" | "fill";
  isDisabled?: boolean;
}

/** Chips of which one is selected. */
export function ChipSelect<TValue extends string | number>({
  options,
  value,
  onChange,
  layout = "scroll",
  isDisabled,
}: ChipSelectProps<TValue>): ReactElement {
  const Container = layout === "scroll" ? ChipRow : ChipGroup;
  return (
    <Container>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={layout === "fill" && styles.segment}
        />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
    justifyContent: "center",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compactTarget: { flexGrow: 1, flexBasis: 32 },
  compactPill: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
  segment: { flexGrow: 1, flexBasis: 76 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
