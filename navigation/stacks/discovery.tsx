import { Stack } from "@/navigation/Stack";
import { ExperienceDetailScreen } from "@/screens/creator/ExperienceDetailScreen";
import { MyRequestsScreen } from "@/screens/creator/MyRequestsScreen";

export type DiscoveryStackParamList = {
  ExperienceDetail: { experienceId: string };
  MyRequests: undefined;
};

export const discoveryScreens = (
  <Stack.Group>
    <Stack.Screen name="ExperienceDetail" component={ExperienceDetailScreen} />
    <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
  </Stack.Group>
);
