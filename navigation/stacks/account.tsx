import { Stack } from "@/navigation/Stack";
import { ChangeEmailScreen } from "@/screens/account/ChangeEmailScreen";
import { ChangePasswordScreen } from "@/screens/account/ChangePasswordScreen";
import { ConfirmEmailScreen } from "@/screens/account/ConfirmEmailScreen";
import { SettingsScreen } from "@/screens/account/SettingsScreen";

export type AccountStackParamList = {
  Settings: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
  </Stack.Group>
);
