import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Image } from "@/api/generated/model";
import { Column, IconButton, OfflineBanner, RemoteImage, Row } from "@/components/ui";
import { useScrollProps } from "@/components/ui/useScrollProps";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface CoverScreenProps {
  cover: Image | null;
  /** Floats over the cover, opposite the back button. */
  action: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of a pushed screen whose cover runs edge to edge under the status bar. */
export function CoverScreen({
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
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView refreshControl={refreshControl}>
        <RemoteImage image={cover} style={styles.cover} />
        <Column style={styles.body}>
          <OfflineBanner />
          {children}
        </Column>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <Row justify="space-between" style={[styles.controls, { top: insets.top + spacing.sm }]}>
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
  cover: { width: "100%", aspectRatio: 1.12, maxHeight: 420 },
  body: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  statusBarScrim: { position: "absolute", left: 0, right: 0, backgroundColor: colors.scrim },
  controls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: "box-none",
  },
}));
