import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, TextLink } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { getPrivacyPolicyUrl } from "@/utils/privacyPolicy";

/** Links to the guidelines and the privacy policy, for a user who is signed out. */
export function PolicyLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  // The gap keeps the links' touch targets, which extend past their text, from overlapping.
  return (
    <Column gap="xl" align="flex-start" style={styles.links}>
      <TextLink
        label={t("help.guidelines.title")}
        onPress={() => navigation.navigate("Guidelines")}
      />
      <TextLink
        label={t("account.settings.privacyPolicy")}
        onPress={() => void openUrl(getPrivacyPolicyUrl(language))}
      />
    </Column>
  );
}

// A link's touch target extends beyond its text, and must not overlap the control above.
const styles = StyleSheet.create({ links: { marginTop: spacing.md } });
