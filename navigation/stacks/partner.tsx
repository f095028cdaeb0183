import { Stack } from "@/navigation/Stack";
import { ExperienceEditorScreen } from "@/screens/partner/ExperienceEditorScreen";
import { ManageExperienceScreen } from "@/screens/partner/ManageExperienceScreen";
import { RequestsScreen } from "@/screens/partner/RequestsScreen";
import { ResultsScreen } from "@/screens/partner/ResultsScreen";
import type { EditorStep } from "@/utils/experienceForm";

export type PartnerStackParamList = {
  ExperienceEditor: { experienceId: string; step?: EditorStep } | undefined;
  ManageExperience: { experienceId: string };
  Requests: { experienceId: string };
  Results: undefined;
};

export const partnerScreens = (
  <Stack.Group>
    <Stack.Screen name="ExperienceEditor" component={ExperienceEditorScreen} />
    <Stack.Screen name="ManageExperience" component={ManageExperienceScreen} />
    <Stack.Screen name="Requests" component={RequestsScreen} />
    <Stack.Screen name="Results" component={ResultsScreen} />
  </Stack.Group>
);
