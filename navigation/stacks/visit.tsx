import { Stack } from "@/navigation/Stack";
import { BriefScreen } from "@/screens/creator/BriefScreen";
import { DeliverablesScreen } from "@/screens/creator/DeliverablesScreen";

export type VisitStackParamList = {
  Brief: { requestId: string };
  Deliverables: { requestId: string };
};

export const visitScreens = (
  <Stack.Group>
    <Stack.Screen name="Brief" component={BriefScreen} />
    <Stack.Screen name="Deliverables" component={DeliverablesScreen} />
  </Stack.Group>
);
