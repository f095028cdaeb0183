import { Stack } from "@/navigation/Stack";
import { ActionLogScreen } from "@/screens/moderator/ActionLogScreen";
import { MatchingOverrideScreen } from "@/screens/moderator/MatchingOverrideScreen";
import { MemberScreen } from "@/screens/moderator/MemberScreen";
import { MemberSearchScreen } from "@/screens/moderator/MemberSearchScreen";
import { ModeratorCommunityScreen } from "@/screens/moderator/ModeratorCommunityScreen";
import { TicketReviewScreen } from "@/screens/moderator/TicketReviewScreen";

export type ModerationStackParamList = {
  TicketReview: { ticketId: string };
  MatchingOverride: { experienceId: string };
  MemberSearch: undefined;
  Member: { memberId: string };
  ActionLog: undefined;
  ModeratorCommunity: undefined;
};

export const moderationScreens = (
  <Stack.Group>
    <Stack.Screen name="TicketReview" component={TicketReviewScreen} />
    <Stack.Screen name="MatchingOverride" component={MatchingOverrideScreen} />
    <Stack.Screen name="MemberSearch" component={MemberSearchScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="ActionLog" component={ActionLogScreen} />
    <Stack.Screen name="ModeratorCommunity" component={ModeratorCommunityScreen} />
  </Stack.Group>
);
