import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Set to false for content with vertical gestures of its own, such as a picker wheel. */
  isContentDraggable?: boolean;
  children?: ReactNode;
}

const FADE_MS = 150;

// The library's own background and handle announce themselves in English only.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function OpenSheet({
  onClose,
  title,
  message,
  isContentDraggable = true,
  children,
}: Omit<SheetProps, "isOpen">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t("common.actions.close")}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.container, { marginTop: insets.top + spacing.xl }]}>
          <BottomSheet
            enablePanDownToClose
            enableContentPanningGesture={isContentDraggable}
            onClose={onClose}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Column
                gap="lg"
                style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
              >
                <Column gap="sm">
                  <Text variant="headline" role="heading">
                    {title}
                  </Text>
                  {message ? <Text color="textSecondary">{message}</Text> : null}
                </Column>
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A bottom sheet as tall as its content. `children` are mounted only while it is open. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  ) : null;
}

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
}

/** Asks before an action. `message` names the consequence. The caller closes it after success. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  isConfirmDisabled,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isBusy={isBusy}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t("common.actions.cancel")}
          variant="outline"
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: "box-none" },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inputOutline,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
