import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { AccountStackParamList } from "@/navigation/stacks/account";
import type { ActivityStackParamList } from "@/navigation/stacks/activity";
import type { AppealsStackParamList } from "@/navigation/stacks/appeals";
import type { AttendanceStackParamList } from "@/navigation/stacks/attendance";
import type { AttendeeStackParamList } from "@/navigation/stacks/attendee";
import type { AuthStackParamList } from "@/navigation/stacks/auth";
import type { CommunityStackParamList } from "@/navigation/stacks/community";
import type { DiscoveryStackParamList } from "@/navigation/stacks/discovery";
import type { HelpStackParamList } from "@/navigation/stacks/help";
import type { ModerationStackParamList } from "@/navigation/stacks/moderation";
import type { PartnerStackParamList } from "@/navigation/stacks/partner";
import type { ProfileStackParamList } from "@/navigation/stacks/profile";
import type { StaffStackParamList } from "@/navigation/stacks/staff";
import type { VerificationStackParamList } from "@/navigation/stacks/verification";

export type CreatorTabParamList = {
  Feed: undefined;
  Invitations: undefined;
  Calendar: undefined;
  Community: undefined;
  Profile: undefined;
};

export type PartnerTabParamList = {
  Dashboard: undefined;
  AcceptedDeliverables: undefined;
  NewExperience: undefined;
  PartnerActivity: undefined;
  Venue: undefined;
};

export type ModeratorTabParamList = {
  Verification: undefined;
  Reports: undefined;
  Tickets: undefined;
  Matching: undefined;
  Account: undefined;
};

/** The first route of each verified role's navigator. */
type HomeParamList = {
  CreatorTabs: NavigatorScreenParams<CreatorTabParamList> | undefined;
  PartnerTabs: NavigatorScreenParams<PartnerTabParamList> | undefined;
  Door: undefined;
  ModeratorTabs: NavigatorScreenParams<ModeratorTabParamList> | undefined;
};

export type RootStackParamList = HomeParamList &
  AccountStackParamList &
  ActivityStackParamList &
  AppealsStackParamList &
  AttendanceStackParamList &
  AuthStackParamList &
  CommunityStackParamList &
  DiscoveryStackParamList &
  HelpStackParamList &
  ModerationStackParamList &
  PartnerStackParamList &
  ProfileStackParamList &
  VerificationStackParamList &
  StaffStackParamList &
  AttendeeStackParamList;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends RootStackParamList {}
  }
}
