import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { InitialFocus } from "@/components/ui/InitialFocus";
import { Column } from "@/components/ui/Layout";
import { Overlay } from "@/components/ui/Overlay";
import type { Action } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { playSuccessHaptic } from "@/utils/haptics";

interface CelebrationProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  /** The next step. Without it, the only button is Done. */
  action?: Action;
  children?: ReactNode;
}

const SPARK_COUNT = 16;
const BURST_MS = 900;

function Spark({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  const isOuter = index % 2 === 0;
  const burstStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(index * 360) / SPARK_COUNT}deg` },
      { translateY: -(isOuter ? 96 : 78) * progress.get() },
    ],
  }));
  return <Animated.View style={[isOuter ? styles.ray : styles.dot, burstStyle]} />;
}

function Burst({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    playSuccessHaptic();
    progress.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.back(2)) }));
  }, [progress]);

  return (
    <View style={styles.burst}>
      {Array.from({ length: SPARK_COUNT }, (_, index) => (
        <Spark key={index} index={index} progress={progress} />
      ))}
      <View style={styles.disc}>
        <Icon name={icon} size={52} color="onPrimary" />
      </View>
    </View>
  );
}

/** A full-screen moment of success, with a burst and a haptic. */
export function Celebration({
  isOpen,
  onClose,
  title,
  message,
  icon = "checkmark",
  action,
  children,
}: CelebrationProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg };
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style="light" />
      <ScrollView style={styles.screen} contentContainerStyle={[styles.content, insetStyle]}>
        <Column justify="center" style={styles.body}>
          <Burst icon={icon} />
          <InitialFocus role="heading">
            <Text variant="display" color="onBrand" align="center">
              {title}
            </Text>
          </InitialFocus>
          {message ? (
            <Text color="onBrandSecondary" align="center">
              {message}
            </Text>
          ) : null}
          {children}
        </Column>
        {action && <Button {...action} />}
        <Button
          label={t("common.actions.done")}
          variant={action ? "onBrand" : "primary"}
          onPress={onClose}
        />
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.brandDeep },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  body: { flexGrow: 1, paddingBottom: spacing.xl },
  burst: { height: 240, alignItems: "center", justifyContent: "center" },
  disc: {
    width: 104,
    height: 104,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
  },
  ray: {
    position: "absolute",
    width: 4,
    height: 18,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  dot: {
    position: "absolute",
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.onBrandSecondary,
  },
}));
