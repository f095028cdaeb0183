import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { OfflineBanner } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { sizes, spacing } from "@/constants/theme";
import { useIsShowingSavedData } from "@/hooks/useIsShowingSavedData";
import { createThemedStyles } from "@/hooks/useTheme";

interface ScreenProps {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays fixed under the header, inside the gutter: a `ChipSelect` or a `SearchField`. */
  toolbar?: ReactNode;
  /** The body: a `ScrollBody`, `QueryView`, `PagedList` or `FormBody`, then any `ActionBar`. */
  children?: ReactNode;
}

/** The frame of a tab's root: an uppercase line over a serif title. */
export function TabScreen({
  title,
  overline,
  actions,
  toolbar,
  children,
}: ScreenProps & { overline?: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Column style={styles.tabHeader}>
        <Row gap="sm" style={styles.tabTitleRow}>
          <Column gap="none" isFlexible>
            {overline ? (
              <Text variant="overline" numberOfLines={1}>
                {overline}
              </Text>
            ) : null}
            <Text variant="display" role="heading" numberOfLines={2}>
              {title}
            </Text>
          </Column>
          {actions}
        </Row>
        <OfflineBanner />
        {toolbar}
      </Column>
      {children}
    </View>
  );
}

export interface StackScreenProps extends ScreenProps {
  subtitle?: string;
}

/** The frame of a pushed screen: a back button and a centred title. */
export function StackScreen({
  title,
  subtitle,
  actions,
  toolbar,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const isShowingSavedData = useIsShowingSavedData();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.stackHeader}>
        <View style={styles.stackSide}>
          {!isFirstRoute && (
            <IconButton
              icon="chevron-back"
              variant="plain"
              label={t("common.actions.back")}
              onPress={navigation.goBack}
            />
          )}
        </View>
        <View style={styles.stackTitle}>
          <Text variant="header" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="metadata" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Row gap="none" justify="flex-end" style={styles.stackSide}>
          {actions}
        </Row>
      </Row>
      {(isShowingSavedData || Boolean(toolbar)) && (
        <Column style={styles.stackToolbar}>
          <OfflineBanner />
          {toolbar}
        </Column>
      )}
      {children}
    </View>
  );
}

/** The bar pinned under a screen's body that holds its main action. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.actionBar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabHeader: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  tabTitleRow: { minHeight: 52 },
  stackHeader: {
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  stackSide: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  stackTitle: { flexShrink: 1, maxWidth: "66%" },
  stackToolbar: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  actionBar: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
