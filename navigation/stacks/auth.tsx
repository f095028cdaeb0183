import { Stack } from "@/navigation/Stack";
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen";

export type AuthStackParamList = {
  Welcome: undefined;
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </Stack.Group>
);
