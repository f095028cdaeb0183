import { Stack } from "@/navigation/Stack";
import { BriefScreen } from "@/screens/creator/BriefScreen";
import { DeliverablesScreen } from "@/screens/creator/DeliverablesScreen";
import { NewAppealScreen } from "@/screens/creator/NewAppealScreen";
import { ScoreGuideScreen } from "@/screens/creator/ScoreGuideScreen";
import { VisitRatingScreen } from "@/screens/creator/VisitRatingScreen";

export type VisitStackParamList = {
  Brief: { requestId: string };
  Deliverables: { requestId: string };
  VisitRating: { requestId: string };
  NewAppeal: { requestId: string };
  ScoreGuide: undefined;
};

export const visitScreens = (
  <Stack.Group>
    <Stack.Screen name="Brief" component={BriefScreen} />
    <Stack.Screen name="Deliverables" component={DeliverablesScreen} />
    <Stack.Screen name="VisitRating" component={VisitRatingScreen} />
    <Stack.Screen name="NewAppeal" component={NewAppealScreen} />
    <Stack.Screen name="ScoreGuide" component={ScoreGuideScreen} />
  </Stack.Group>
);
