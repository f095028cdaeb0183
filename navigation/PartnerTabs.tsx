import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnreadCount } from "@/hooks/useUnreadCount";
import { NewExperienceButton } from "@/navigation/NewExperienceButton";
import { renderScreenLayout } from "@/navigation/screenLayout";
import { getTabOptions, useTabBarOptions } from "@/navigation/tabOptions";
import type { PartnerTabParamList } from "@/navigation/types";
import { PartnerActivityScreen } from "@/screens/account/ActivityScreen";
import { AcceptedDeliverablesScreen } from "@/screens/partner/AcceptedDeliverablesScreen";
import { DashboardScreen } from "@/screens/partner/DashboardScreen";
import { VenueScreen } from "@/screens/partner/VenueScreen";

const Tab = createBottomTabNavigator<PartnerTabParamList>();

export function PartnerTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator screenOptions={tabBarOptions} screenLayout={renderScreenLayout}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={getTabOptions(t("common.tabs.dashboard"), "grid")}
      />
      <Tab.Screen
        name="AcceptedDeliverables"
        component={AcceptedDeliverablesScreen}
        options={getTabOptions(t("common.tabs.acceptedDeliverables"), "images")}
      />
      <Tab.Screen name="NewExperience" options={{ tabBarButton: () => <NewExperienceButton /> }}>
        {() => null}
      </Tab.Screen>
      <Tab.Screen
        name="PartnerActivity"
        component={PartnerActivityScreen}
        options={getTabOptions(t("common.tabs.activity"), "notifications", unreadCount)}
      />
      <Tab.Screen
        name="Venue"
        component={VenueScreen}
        options={getTabOptions(t("common.tabs.venue"), "storefront")}
      />
    </Tab.Navigator>
  );
}
