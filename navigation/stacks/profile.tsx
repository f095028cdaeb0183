import { Stack } from "@/navigation/Stack";
import { PreferencesScreen } from "@/screens/creator/PreferencesScreen";

export type ProfileStackParamList = {
  Preferences: undefined;
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
  </Stack.Group>
);
