import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Return whether a line holds little text: on a small phone, or with enlarged text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
