import type { ViewStyle } from "react-native";
import { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

interface PressSpring {
  pressStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
}

const PRESS_SPRING = { duration: 150, dampingRatio: 1 };
const PRESSED_SCALE_REDUCTION = 0.02;
const PRESSED_OPACITY_REDUCTION = 0.2;

/** Return the style and handlers of a control that springs to 98% and dims while it is pressed. */
export function usePressSpring(): PressSpring {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: 1 - PRESSED_OPACITY_REDUCTION * pressProgress.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_REDUCTION * pressProgress.get() }],
  }));
  return {
    pressStyle,
    pressHandlers: {
      onPressIn: () => pressProgress.set(withSpring(1, PRESS_SPRING)),
      onPressOut: () => pressProgress.set(withSpring(0, PRESS_SPRING)),
    },
  };
}
