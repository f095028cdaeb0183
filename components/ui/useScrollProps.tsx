import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState } from "react";
import { RefreshControl, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ScrollProps extends Pick<
  ScrollViewProps,
  "refreshControl" | "keyboardShouldPersistTaps" | "keyboardDismissMode"
> {
  contentContainerStyle: {
    flexGrow: number;
    paddingHorizontal: number;
    paddingTop: number;
    paddingBottom: number;
  };
}

/** Return what every scrolling body shares: the gutter, room for the tab or home bar, and pull to refresh. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const { colors } = useTheme();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    keyboardShouldPersistTaps: "handled",
    // The window does not resize, so a search field's keyboard covers the last rows.
    keyboardDismissMode: "on-drag",
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingTop: tabBarHeight === undefined ? spacing.lg : 0,
      paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.xl,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };
}
