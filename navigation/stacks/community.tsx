import { Stack } from "@/navigation/Stack";
import { BlockedMembersScreen } from "@/screens/account/BlockedMembersScreen";
import { PostComposerScreen } from "@/screens/creator/PostComposerScreen";
import { ReportExperienceScreen } from "@/screens/creator/ReportExperienceScreen";
import { ReportPostScreen } from "@/screens/creator/ReportPostScreen";

export type CommunityStackParamList = {
  PostComposer: undefined;
  ReportPost: { postId: string };
  ReportExperience: { experienceId: string };
  BlockedMembers: undefined;
};

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="PostComposer" component={PostComposerScreen} />
    <Stack.Screen name="ReportPost" component={ReportPostScreen} />
    <Stack.Screen name="ReportExperience" component={ReportExperienceScreen} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
  </Stack.Group>
);
