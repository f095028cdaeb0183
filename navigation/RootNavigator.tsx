import { NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useMemo, type ReactElement } from "react";

import { OverlayHost } from "@/components/ui/Overlay";
import { createNavigationTheme } from "@/constants/libraryThemes";
import { useSession } from "@/context/SessionContext";
import { useAccountLanguageSync } from "@/hooks/useAccountLanguageSync";
import { useTheme } from "@/hooks/useTheme";
import { CreatorTabs } from "@/navigation/CreatorTabs";
import { ModeratorTabs } from "@/navigation/ModeratorTabs";
import { navigationRef } from "@/navigation/navigationRef";
import { getNavigatorKind, type NavigatorKind } from "@/navigation/navigatorKind";
import { PartnerTabs } from "@/navigation/PartnerTabs";
import { renderScreenLayout } from "@/navigation/screenLayout";
import { Stack } from "@/navigation/Stack";
import { accountScreens } from "@/navigation/stacks/account";
import { activityScreens } from "@/navigation/stacks/activity";
import { appealScreens } from "@/navigation/stacks/appeals";
import { attendanceScreens } from "@/navigation/stacks/attendance";
import { attendeeScreens } from "@/navigation/stacks/attendee";
import { authScreens, membershipScreens } from "@/navigation/stacks/auth";
import { communityScreens } from "@/navigation/stacks/community";
import { discoveryScreens } from "@/navigation/stacks/discovery";
import { helpScreens } from "@/navigation/stacks/help";
import { moderationScreens } from "@/navigation/stacks/moderation";
import { partnerScreens } from "@/navigation/stacks/partner";
import { profileScreens, venueProfileScreens } from "@/navigation/stacks/profile";
import { joinTeamScreen, staffScreens } from "@/navigation/stacks/staff";
import { verificationScreens } from "@/navigation/stacks/verification";
import { DoorScreen } from "@/screens/partner/DoorScreen";

/** The routes that each kind of user can reach. The first one is the home screen. */
const SCREENS: Record<NavigatorKind, ReactElement> = {
  signedOut: authScreens,
  unverified: (
    <>
      {membershipScreens}
      {joinTeamScreen}
    </>
  ),
  creator: (
    <>
      <Stack.Screen name="CreatorTabs" component={CreatorTabs} />
      {discoveryScreens}
      {attendeeScreens}
      {communityScreens}
      {profileScreens}
      {activityScreens}
    </>
  ),
  partner: (
    <>
      <Stack.Screen name="PartnerTabs" component={PartnerTabs} />
      {partnerScreens}
      {venueProfileScreens}
      {staffScreens}
      {attendanceScreens}
    </>
  ),
  doorStaff: (
    <>
      <Stack.Screen name="Door" component={DoorScreen} />
      {attendanceScreens}
    </>
  ),
  moderator: (
    <>
      <Stack.Screen name="ModeratorTabs" component={ModeratorTabs} />
      {verificationScreens}
      {moderationScreens}
      {appealScreens}
      {communityScreens}
    </>
  ),
};

export function RootNavigator(): ReactElement {
  const { user } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigatorKind = getNavigatorKind(user);
  useAccountLanguageSync();

  return (
    // The key discards the history when the role or status changes.
    <NavigationContainer
      key={navigatorKind}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={hideSplashScreen}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          {SCREENS[navigatorKind]}
          {user && accountScreens}
          {user && helpScreens}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
