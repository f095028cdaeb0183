import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { InitialFocus } from "@/components/ui/InitialFocus";
import { Column } from "@/components/ui/Layout";
import { Overlay } from "@/components/ui/Overlay";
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
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  // A sheet's text field is its last control above the buttons, which the keyboard would hide.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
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
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
              <Column
                gap="lg"
                style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
              >
                <Column gap="sm">
                  <InitialFocus role="heading">
                    <Text variant="headline">{title}</Text>
                  </InitialFocus>
                  {message ? <Text color="textSecondary">{message}</Text> : null}
                </Column>
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

/** A bottom sheet as tall as its content. `children` are mounted only while it is open. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? (
    <Overlay label={sheetProps.title} onClose={sheetProps.onClose}>
      <OpenSheet {...sheetProps} />
    </Overlay>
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
