import { Stack } from "@/navigation/Stack";
import { BriefScreen } from "@/screens/creator/BriefScreen";
import { DeliverablesScreen } from "@/screens/creator/DeliverablesScreen";
import { NewAppealScreen } from "@/screens/creator/NewAppealScreen";
import { RatingScreen } from "@/screens/creator/RatingScreen";
import { ScoreGuideScreen } from "@/screens/creator/ScoreGuideScreen";

export type AttendeeStackParamList = {
  Brief: { requestId: string };
  Deliverables: { requestId: string };
  Rating: { requestId: string };
  NewAppeal: { requestId: string };
  ScoreGuide: undefined;
};

export const attendeeScreens = (
  <Stack.Group>
    <Stack.Screen name="Brief" component={BriefScreen} />
    <Stack.Screen name="Deliverables" component={DeliverablesScreen} />
    <Stack.Screen name="Rating" component={RatingScreen} />
    <Stack.Screen name="NewAppeal" component={NewAppealScreen} />
    <Stack.Screen name="ScoreGuide" component={ScoreGuideScreen} />
  </Stack.Group>
);
