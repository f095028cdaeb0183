import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, TextLink } from "@/components/ui";
import { useLanguage } from "@/hooks/useLanguage";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { getPrivacyPolicyUrl } from "@/utils/privacyPolicy";

/** Links to the guidelines and the privacy policy, for a user who is signed out. */
export function PolicyLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (
    <Column gap="none" align="flex-start">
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
