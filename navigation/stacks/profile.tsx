import { Stack } from "@/navigation/Stack";
import { EditProfileScreen } from "@/screens/creator/EditProfileScreen";
import { PreferencesScreen } from "@/screens/creator/PreferencesScreen";
import { EditVenueScreen } from "@/screens/partner/EditVenueScreen";

export type ProfileStackParamList = {
  EditProfile: undefined;
  Preferences: undefined;
  EditVenue: undefined;
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Preferences" component={PreferencesScreen} />
  </Stack.Group>
);

export const venueProfileScreens = (
  <Stack.Group>
    <Stack.Screen name="EditVenue" component={EditVenueScreen} />
  </Stack.Group>
);
