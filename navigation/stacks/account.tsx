import { Stack } from "@/navigation/Stack";
import { SettingsScreen } from "@/screens/account/SettingsScreen";

export type AccountStackParamList = {
  Settings: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);
