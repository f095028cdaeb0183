import type { ReactElement, ReactNode } from "react";
import {
  ScrollView,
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
import { usePressSpring } from "@/components/ui/usePressSpring";
import { opacities, radii, sizes, spacing } from "@/constants/theme";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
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
  /** For a short label, such as a weekday, in a compact `ChipGroup`. */
  isCompact?: boolean;
  role?: "button" | "radio" | "checkbox";
  style?: StyleProp<ViewStyle>;
}

const MIN_SEGMENT_WIDTH = 76;
// Compact chips keep their gap inside the touch target, so that seven fit on a 360-point screen.
const COMPACT_INSET = 3;

/** Built on Paper's ripple, because Paper's `Chip` has no checked state and cuts its label. */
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
  const { pressStyle, pressHandlers } = usePressSpring();
  const compactStyle = useIsNarrowScreen() ? styles.narrowCompactTarget : styles.compactTarget;
  const labelColor = isSelected ? "onInverse" : "text";
  const pillStyle = [
    styles.pill,
    { backgroundColor: isSelected ? colors.inverse : colors.surfaceVariant },
    isCompact && styles.compactPill,
    isDisabled && styles.disabled,
  ];
  const content = (
    <Row justify="center" style={styles.content}>
      {icon && <Icon name={icon} size={15} color={labelColor} />}
      <Text variant="chip" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Row>
  );

  return (
    <Animated.View style={[styles.target, isCompact && compactStyle, style, pressStyle]}>
      {onPress ? (
        <TouchableRipple
          {...pressHandlers}
          {...(role === "button"
            ? { accessibilityState: { selected: isSelected } }
            : { "aria-checked": isSelected })}
          borderless
          role={role}
          aria-label={label}
          disabled={isDisabled}
          hitSlop={spacing.xs}
          onPress={() => {
            playSelectionHaptic();
            onPress();
          }}
          style={pillStyle}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={pillStyle}>{content}</View>
      )}
    </Animated.View>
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
export function ChipGroup({
  children,
  isCompact = false,
}: {
  children: ReactNode;
  isCompact?: boolean;
}): ReactElement {
  return <View style={[styles.group, isCompact && styles.compactGroup]}>{children}</View>;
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
  const segmentStyle = {
    flexGrow: 1,
    flexBasis: MIN_SEGMENT_WIDTH * useWindowDimensions().fontScale,
  };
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
          style={layout === "fill" && segmentStyle}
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
    justifyContent: "center",
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  content: { gap: 6 },
  compactGroup: { columnGap: 0, marginHorizontal: -COMPACT_INSET },
  compactTarget: { flex: 1, paddingHorizontal: COMPACT_INSET },
  narrowCompactTarget: { width: "25%", paddingHorizontal: COMPACT_INSET },
  compactPill: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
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
