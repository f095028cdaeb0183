import { Stack } from "@/navigation/Stack";
import { VerificationReviewScreen } from "@/screens/moderator/VerificationReviewScreen";

export type VerificationStackParamList = {
  VerificationReview: { verificationId: string };
};

export const verificationScreens = (
  <Stack.Screen name="VerificationReview" component={VerificationReviewScreen} />
);
