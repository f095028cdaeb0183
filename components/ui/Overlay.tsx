import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View, type ViewProps } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { ScreenFocusContext } from "@/context/ScreenFocusContext";

interface OverlayStack {
  /** The open overlays, from the bottom to the top. */
  openIds: readonly string[];
  setOpenIds: Dispatch<SetStateAction<readonly string[]>>;
}

interface OverlayProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  onClose: () => void;
}

const FADE_MS = 150;

const OverlayStackContext = createContext<OverlayStack | null>(null);

function useOverlayStack(): OverlayStack {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error("Overlay requires an OverlayHost ancestor");
  return stack;
}

/** `aria-modal` is not enough: Android ignores it, and on iOS it hides only sibling views. */
function getScreenReaderProps(isCovered: boolean): ViewProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
  };
}

/** Draws overlays above `children`, which screen readers cannot reach while one is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [openIds, setOpenIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ openIds, setOpenIds }), [openIds]);
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View collapsable={false} style={styles.fill} {...getScreenReaderProps(openIds.length > 0)}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

function OverlayLayer({ label, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const { openIds, setOpenIds } = useOverlayStack();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOpenIds]);

  // Android calls the newest listener first, so the top overlay closes.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={() => onClose()}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
      {...getScreenReaderProps(openIds.slice(0, -1).includes(id))}
    >
      {children}
    </Animated.View>
  );
}

/**
 * A modal layer over the navigator, open while it is mounted on the visible screen. Unlike a native
 * `Modal`, it stays under toasts and can open above another one. `children` are rendered in
 * `OverlayHost`, so they have the app's contexts but not the screen's route.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  return use(ScreenFocusContext) ? (
    <Portal>
      <OverlayLayer {...props} />
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
