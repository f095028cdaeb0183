import { Stack } from "@/navigation/Stack";
import { JoinTeamScreen } from "@/screens/auth/JoinTeamScreen";
import { InviteStaffScreen } from "@/screens/partner/InviteStaffScreen";
import { StaffScreen } from "@/screens/partner/StaffScreen";

export type StaffStackParamList = {
  Staff: undefined;
  InviteStaff: undefined;
  JoinTeam: undefined;
};

export const staffScreens = (
  <Stack.Group>
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
  </Stack.Group>
);

export const joinTeamScreen = <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />;
