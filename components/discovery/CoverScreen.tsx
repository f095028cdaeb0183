import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Image } from "@/api/generated/model";
import { Column, IconButton, OfflineBanner, RemoteImage, Row, Text } from "@/components/ui";
import { useScrollProps } from "@/components/ui/useScrollProps";
import { sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface CoverScreenProps {
  /** Shown in the bar that replaces the cover once it has scrolled away. */
  title: string;
  cover: Image | null;
  /** Floats over the cover, opposite the back button. */
  action: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

const COVER_HEIGHT_RATIO = 0.4;
const BAR_FADE_DISTANCE = 48;

/** The frame of a pushed screen whose cover runs edge to edge under the status bar. */
export function CoverScreen({
  title,
  cover,
  action,
  footer,
  onRefresh,
  children,
}: CoverScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { refreshControl } = useScrollProps(onRefresh);
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const barHeight = insets.top + sizes.touchTarget + 2 * spacing.sm;
  const fadeEnd = coverHeight - barHeight;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [fadeEnd - BAR_FADE_DISTANCE, fadeEnd],
      [0, 1],
      "clamp",
    ),
  }));

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Animated.ScrollView refreshControl={refreshControl} onScroll={handleScroll}>
        <RemoteImage image={cover} hasThumbnailPlaceholder style={{ height: coverHeight }} />
        <Column style={styles.body}>
          <OfflineBanner />
          {children}
        </Column>
      </Animated.ScrollView>
      <View style={[styles.overlay, styles.statusBarScrim, { height: insets.top }]} />
      <Row
        justify="space-between"
        style={[styles.overlay, styles.bar, { height: barHeight, paddingTop: insets.top }]}
      >
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.titleBar, { paddingTop: insets.top }, fadeStyle]}
        >
          <Text variant="titleSmall" color="onBrand" align="center" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        <IconButton
          icon="chevron-back"
          variant="overlay"
          label={t("common.actions.back")}
          onPress={navigation.goBack}
        />
        {action}
      </Row>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  overlay: { position: "absolute", top: 0, left: 0, right: 0 },
  statusBarScrim: { backgroundColor: colors.scrim },
  bar: { paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
  titleBar: {
    justifyContent: "center",
    paddingHorizontal: spacing.lg + sizes.touchTarget + spacing.sm,
    backgroundColor: colors.brand,
    pointerEvents: "none",
  },
}));
