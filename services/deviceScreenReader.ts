import { AccessibilityInfo } from "react-native";

import type { ScreenReader } from "@/services/Services";

export const deviceScreenReader: ScreenReader = {
  // Without `queue`, VoiceOver cuts the announcement short to read the focused control.
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
};
