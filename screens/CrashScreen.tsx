import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

/** Replaces the app after a render error. Restarting mounts the app again on its stored session. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct"
          title={t("platform.crash.title")}
          message={t("platform.crash.message")}
          action={{ label: t("platform.crash.action"), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
}));
