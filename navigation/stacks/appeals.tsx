import { Stack } from "@/navigation/Stack";
import { AppealReviewScreen } from "@/screens/moderator/AppealReviewScreen";

export type AppealsStackParamList = {
  AppealReview: { requestId: string };
};

export const appealScreens = (
  <Stack.Group>
    <Stack.Screen name="AppealReview" component={AppealReviewScreen} />
  </Stack.Group>
);
