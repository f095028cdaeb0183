import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityList } from "@/components/activity/ActivityList";
import { EmptyState, StackScreen, TabScreen } from "@/components/ui";

export function CreatorActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const empty = (
    <EmptyState
      icon="notifications"
      title={t("activity.empty.title")}
      message={t("activity.empty.creatorMessage")}
      action={{ label: t("activity.empty.creatorAction"), onPress: navigation.goBack }}
    />
  );
  return (
    <StackScreen title={t("common.tabs.activity")}>
      <ActivityList empty={empty} />
    </StackScreen>
  );
}

export function PartnerActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const empty = (
    <EmptyState
      icon="notifications"
      title={t("activity.empty.title")}
      message={t("activity.empty.partnerMessage")}
      action={{
        label: t("activity.empty.partnerAction"),
        onPress: () => navigation.navigate("ExperienceEditor"),
      }}
    />
  );
  return (
    <TabScreen title={t("common.tabs.activity")}>
      <ActivityList empty={empty} />
    </TabScreen>
  );
}
