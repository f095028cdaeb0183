import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetCalendar } from "@/api/generated/briefs/briefs";
import { useGetInvitationCount } from "@/api/generated/invitations/invitations";
import { renderScreenLayout } from "@/navigation/screenLayout";
import { getTabOptions, useTabBarOptions } from "@/navigation/tabOptions";
import type { CreatorTabParamList } from "@/navigation/types";
import { CalendarScreen } from "@/screens/creator/CalendarScreen";
import { CommunityScreen } from "@/screens/creator/CommunityScreen";
import { FeedScreen } from "@/screens/creator/FeedScreen";
import { InvitationsScreen } from "@/screens/creator/InvitationsScreen";
import { ProfileScreen } from "@/screens/creator/ProfileScreen";

const Tab = createBottomTabNavigator<CreatorTabParamList>();

export function CreatorTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const invitationCount = useGetInvitationCount().data?.count;
  // Keeps the calendar and its briefs cached for offline use, even if its tab is never opened.
  useGetCalendar(undefined, { query: { subscribed: true, notifyOnChangeProps: [] } });
  return (
    <Tab.Navigator screenOptions={tabBarOptions} screenLayout={renderScreenLayout}>
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={getTabOptions(t("common.tabs.feed"), "sparkles")}
      />
      <Tab.Screen
        name="Invitations"
        component={InvitationsScreen}
        options={getTabOptions(t("common.tabs.invitations"), "mail", invitationCount)}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={getTabOptions(t("common.tabs.calendar"), "calendar")}
      />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={getTabOptions(t("common.tabs.community"), "people")}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(t("common.tabs.profile"), "person-circle")}
      />
    </Tab.Navigator>
  );
}
