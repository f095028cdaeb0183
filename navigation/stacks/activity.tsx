import { Stack } from "@/navigation/Stack";
import { CreatorActivityScreen } from "@/screens/account/ActivityScreen";

export type ActivityStackParamList = {
  Activity: undefined;
};

export const activityScreens = (
  <Stack.Group>
    <Stack.Screen name="Activity" component={CreatorActivityScreen} />
  </Stack.Group>
);
