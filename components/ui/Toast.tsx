import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, sizes, spacing } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { createThemedStyles } from "@/hooks/useTheme";

export type ToastTone = "info" | "success" | "error";

export interface ToastMessage {
  text: string;
  tone: ToastTone;
}

interface ToastProps {
  message: ToastMessage;
  onDismiss: () => void;
}

interface ToastFrameProps {
  /** Announced to screen readers. A new object restarts the timeout. */
  message: Pick<ToastMessage, "text">;
  onDismiss: () => void;
  children: ReactNode;
}

const TOAST_DURATION_MS = 5000;

const TONE_ICONS: Record<ToastTone, IconName> = {
  info: "information-circle",
  success: "checkmark-circle",
  error: "alert-circle",
};

/** Sits at the top of the screen, clear of the keyboard and of pinned action bars. */
export function ToastFrame({ message, onDismiss, children }: ToastFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();

  useEffect(() => {
    screenReader.announce(message.text);
    const timeoutId = setTimeout(onDismiss, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, onDismiss, screenReader]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      {children}
    </Animated.View>
  );
}

export function Toast({ message, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  return (
    <ToastFrame message={message} onDismiss={onDismiss}>
      <View accessible role="alert" style={styles.toast}>
        <Icon name={TONE_ICONS[message.tone]} color="onInverse" />
        <Text variant="bodyStrong" color="onInverse" style={styles.text}>
          {message.text}
        </Text>
      </View>
    </ToastFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: "box-none",
  },
  // It covers the header, whose buttons must stay usable.
  toast: {
    pointerEvents: "none",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
  },
  text: { flex: 1 },
}));
