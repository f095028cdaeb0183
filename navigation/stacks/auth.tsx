import { Stack } from "@/navigation/Stack";
import { GuidelinesScreen } from "@/screens/account/GuidelinesScreen";
import { ApplicationScreen } from "@/screens/auth/ApplicationScreen";
import { CreateAccountScreen } from "@/screens/auth/CreateAccountScreen";
import { ForgotPasswordScreen } from "@/screens/auth/ForgotPasswordScreen";
import { MembershipScreen } from "@/screens/auth/MembershipScreen";
import { PartnerOnboardingScreen } from "@/screens/auth/PartnerOnboardingScreen";
import { ResetPasswordScreen } from "@/screens/auth/ResetPasswordScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen";

export type AuthStackParamList = {
  Welcome: undefined;
  CreateAccount: { role: "creator" | "partner" };
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Membership: undefined;
  Application: undefined;
  PartnerOnboarding: undefined;
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
  </Stack.Group>
);

export const membershipScreens = (
  <Stack.Group>
    <Stack.Screen name="Membership" component={MembershipScreen} />
    <Stack.Screen name="Application" component={ApplicationScreen} />
    <Stack.Screen name="PartnerOnboarding" component={PartnerOnboardingScreen} />
  </Stack.Group>
);
