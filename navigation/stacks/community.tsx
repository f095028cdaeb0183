import { Stack } from "@/navigation/Stack";
import { BlockedMembersScreen } from "@/screens/account/BlockedMembersScreen";

export type CommunityStackParamList = {
  BlockedMembers: undefined;
};

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
  </Stack.Group>
);
