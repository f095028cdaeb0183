import { useEffect, useRef, type ReactElement } from "react";
import { View, type HostInstance, type ViewProps } from "react-native";

import { useServices } from "@/context/ServicesContext";

// A screen reader refuses to focus a view that is still transparent or off screen.
const ENTRANCE_DELAY_MS = 400;

/** One accessible element, which receives the screen reader's focus once its overlay has opened. */
export function InitialFocus(viewProps: ViewProps): ReactElement {
  const { screenReader } = useServices();
  const viewRef = useRef<HostInstance>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (viewRef.current) screenReader.moveFocus(viewRef.current);
    }, ENTRANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  return <View {...viewProps} ref={viewRef} accessible />;
}
