import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui";
import { sizes } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const BLUR_INTENSITY = 100;

/** Return the look of every tab bar. It floats over the content, and is blurred on iOS. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.primary, color: colors.onPrimary }],
    tabBarBackground:
      Platform.OS === "ios"
        ? () => (
            <BlurView
              intensity={BLUR_INTENSITY}
              tint={isDark ? "systemChromeMaterialDark" : "systemChromeMaterialLight"}
              style={StyleSheet.absoluteFill}
            />
          )
        : undefined,
  };
}

/** Return one tab's options. A `badgeCount` of 0 shows no badge. */
export function getTabOptions(
  title: string,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    // The name repeats the visible text in its order, which voice control relies on.
    tabBarAccessibilityLabel: badgeCount > 0 ? `${badgeCount} ${title}` : title,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? "accent" : "textSecondary"} />
    ),
  };
}

const styles = StyleSheet.create({
  bar: { position: "absolute", elevation: 0 },
  label: {
    fontFamily: "System",
    fontSize: 11,
    lineHeight: 14,
    fontWeight: "500",
    marginHorizontal: -5,
    maxWidth: "125%",
  },
  badge: { fontFamily: "System", fontSize: 11, fontWeight: "700", end: -8 },
});
