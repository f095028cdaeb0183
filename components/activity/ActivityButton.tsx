import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";
import { useUnreadCount } from "@/hooks/useUnreadCount";

/** The bell that opens a creator's Activity. */
export function ActivityButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications"
      label={count > 0 ? t("activity.unreadLabel", { count }) : t("common.tabs.activity")}
      badgeCount={count}
      onPress={() => navigation.navigate("Activity")}
    />
  );
}
