import { Stack } from "@/navigation/Stack";
import { AttendanceScreen } from "@/screens/partner/AttendanceScreen";
import { GuestListScreen } from "@/screens/partner/GuestListScreen";

export type AttendanceStackParamList = {
  GuestList: { experienceId: string };
  Attendance: { experienceId: string };
};

export const attendanceScreens = (
  <Stack.Group>
    <Stack.Screen name="GuestList" component={GuestListScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
  </Stack.Group>
);
