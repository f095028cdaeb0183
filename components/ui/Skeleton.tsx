import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const PULSE_MS = 800;
const PULSE_OPACITY = 0.55;

/** Pulses its blocks together and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = "100%",
  height,
  radius = radii.tag,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant }} />
  );
}

function TextBlocks(): ReactElement {
  return (
    <Column gap="sm" isFlexible>
      <SkeletonBlock width="40%" height={10} />
      <SkeletonBlock width="80%" height={18} />
      <SkeletonBlock width="60%" height={10} />
    </Column>
  );
}

const SHAPES = {
  row: (
    <Card style={{ padding: 10 }}>
      <Row>
        <SkeletonBlock width={68} height={84} radius={radii.input} />
        <TextBlocks />
      </Row>
    </Card>
  ),
  person: (
    <Card>
      <Row>
        <SkeletonBlock width={52} height={52} radius={radii.pill} />
        <TextBlocks />
      </Row>
    </Card>
  ),
  cover: (
    <Card isPadded={false}>
      <SkeletonBlock height={200} radius={0} />
      <Row style={{ padding: spacing.lg }}>
        <TextBlocks />
      </Row>
    </Card>
  ),
  text: (
    <Card>
      <Row>
        <TextBlocks />
      </Row>
    </Card>
  ),
  field: (
    <Column gap="sm">
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock height={sizes.input} radius={radii.input} />
    </Column>
  ),
};

interface SkeletonListProps {
  shape?: keyof typeof SHAPES;
  count?: number;
}

/** `count` placeholders in one of the common shapes. */
export function SkeletonList({ shape = "row", count = 4 }: SkeletonListProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{SHAPES[shape]}</View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
