import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";

export function SettingsButton({ variant }: { variant?: "surface" | "plain" }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      variant={variant}
      label={t("account.settings.title")}
      onPress={() => navigation.navigate("Settings")}
    />
  );
}
