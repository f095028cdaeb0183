import { Stack } from "@/navigation/Stack";
import { ActivityScreen } from "@/screens/account/ActivityScreen";

export type ActivityStackParamList = {
  Activity: undefined;
};

export const activityScreens = (
  <Stack.Group>
    <Stack.Screen name="Activity" component={ActivityScreen} />
  </Stack.Group>
);
