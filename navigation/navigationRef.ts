import { createNavigationContainerRef } from "@react-navigation/native";

import type { RootStackParamList } from "@/navigation/types";

/** Navigates from outside the navigator, for example from an in-app alert. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
