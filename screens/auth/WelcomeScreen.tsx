import { useIsFocused } from "@react-navigation/native";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import welcomeIllustration from "@/assets/welcome.jpg";
import { Button, Column, Row, Text, TextLink } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import type { RootScreenProps } from "@/navigation/types";

export function WelcomeScreen({ navigation }: RootScreenProps<"Welcome">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const headlineVariant = useIsNarrowScreen() ? "display" : "hero";

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.illustration}>
          <Image
            source={welcomeIllustration}
            accessibilityLabel=""
            contentPosition="top"
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[colors.brandDeepTransparent, colors.brandDeep]}
            style={styles.fade}
          />
        </View>
        <Column gap="xl" style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Column gap="sm">
            <Text variant="headline" color="primary">
              {t("common.appName")}
            </Text>
            <Text variant={headlineVariant} role="heading" color="onBrand">
              {t("auth.welcome.headline")}{" "}
              <Text variant={headlineVariant} color="primary">
                {t("auth.welcome.headlineAccent")}
              </Text>
            </Text>
            <Text color="onBrandSecondary">{t("auth.welcome.message")}</Text>
          </Column>
          <Column gap="md">
            <Button
              label={t("auth.welcome.applyAsCreator")}
              onPress={() => navigation.navigate("CreateAccount", { role: "creator" })}
            />
            <Button
              label={t("auth.welcome.joinAsPartner")}
              variant="onBrand"
              onPress={() => navigation.navigate("CreateAccount", { role: "partner" })}
            />
          </Column>
          <Row gap="xs" justify="center" isWrapping>
            <Text color="onBrandSecondary">{t("auth.welcome.alreadyMember")}</Text>
            <TextLink
              label={t("auth.signIn.title")}
              color="primary"
              onPress={() => navigation.navigate("SignIn")}
            />
          </Row>
        </Column>
      </ScrollView>
    </View>
  );
}

// The headline starts inside the faded foot of the illustration.
const CONTENT_OVERLAP = 110;

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brandDeep },
  scrollContent: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 260, justifyContent: "flex-end" },
  fade: { height: 2 * CONTENT_OVERLAP },
  content: { marginTop: -CONTENT_OVERLAP, paddingHorizontal: spacing.xl },
}));
