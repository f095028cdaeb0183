import { Stack } from "@/navigation/Stack";
import { ExperienceEditorScreen } from "@/screens/partner/ExperienceEditorScreen";
import { ManageExperienceScreen } from "@/screens/partner/ManageExperienceScreen";
import { RequestsScreen } from "@/screens/partner/RequestsScreen";

export type PartnerStackParamList = {
  ExperienceEditor: { experienceId?: string } | undefined;
  ManageExperience: { experienceId: string };
  Requests: { experienceId: string };
};

export const partnerScreens = (
  <Stack.Group>
    <Stack.Screen name="ExperienceEditor" component={ExperienceEditorScreen} />
    <Stack.Screen name="ManageExperience" component={ManageExperienceScreen} />
    <Stack.Screen name="Requests" component={RequestsScreen} />
  </Stack.Group>
);
