import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { usePressSpring } from "@/components/ui/usePressSpring";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button of any shape, with the press spring. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const { pressStyle, pressHandlers } = usePressSpring();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      {...pressHandlers}
      style={[style, pressStyle]}
    />
  );
}
