import { Stack } from "@/navigation/Stack";
import { AttendanceScreen } from "@/screens/partner/AttendanceScreen";
import { AttendeeListScreen } from "@/screens/partner/AttendeeListScreen";

export type AttendanceStackParamList = {
  AttendeeList: { experienceId: string };
  Attendance: { experienceId: string };
};

export const attendanceScreens = (
  <Stack.Group>
    <Stack.Screen name="AttendeeList" component={AttendeeListScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
  </Stack.Group>
);
