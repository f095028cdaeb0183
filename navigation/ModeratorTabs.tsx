import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTabCounts } from "@/components/moderation/queueCounts";
import { renderScreenLayout } from "@/navigation/screenLayout";
import { getTabOptions, useTabBarOptions } from "@/navigation/tabOptions";
import type { ModeratorTabParamList } from "@/navigation/types";
import { MatchingScreen } from "@/screens/moderator/MatchingScreen";
import { ModeratorAccountScreen } from "@/screens/moderator/ModeratorAccountScreen";
import { ReportsScreen } from "@/screens/moderator/ReportsScreen";
import { TicketsScreen } from "@/screens/moderator/TicketsScreen";
import { VerificationQueueScreen } from "@/screens/moderator/VerificationQueueScreen";

const Tab = createBottomTabNavigator<ModeratorTabParamList>();

export function ModeratorTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const counts = useTabCounts();
  return (
    <Tab.Navigator screenOptions={tabBarOptions} screenLayout={renderScreenLayout}>
      <Tab.Screen
        name="Verification"
        component={VerificationQueueScreen}
        options={getTabOptions(
          t("common.tabs.verification"),
          "shield-checkmark",
          counts?.verification,
        )}
      />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={getTabOptions(t("common.tabs.reports"), "flag", counts?.reports)}
      />
      <Tab.Screen
        name="Tickets"
        component={TicketsScreen}
        options={getTabOptions(t("common.tabs.tickets"), "chatbubbles", counts?.tickets)}
      />
      <Tab.Screen
        name="Matching"
        component={MatchingScreen}
        options={getTabOptions(t("common.tabs.matching"), "git-network")}
      />
      <Tab.Screen
        name="Account"
        component={ModeratorAccountScreen}
        options={getTabOptions(t("common.tabs.account"), "person-circle")}
      />
    </Tab.Navigator>
  );
}
