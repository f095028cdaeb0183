import { useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FieldError } from "@/components/ui/form/Field";
import { UnsavedChangesGuard } from "@/components/ui/form/UnsavedChangesGuard";
import { ActionBar } from "@/components/ui/Screen";
import { spacing } from "@/constants/theme";

interface FormStatusProps<TValues extends FieldValues> {
  control: Control<TValues>;
  /**
   * False lets the screen close without the discard question. A screen that leaves through
   * `useCloseAfterSave` passes `!mutation.isSuccess`.
   */
  isGuarded?: boolean;
}

/** Subscribes to the form's state here, so that the screen does not re-render with it. */
function FormStatus<TValues extends FieldValues>({
  control,
  isGuarded = true,
}: FormStatusProps<TValues>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control });
  const { root: formError, ...fieldErrors } = errors;
  const summary = Object.keys(fieldErrors).length > 0 ? t("common.form.checkFields") : undefined;
  return (
    <>
      <FieldError isCentered message={formError?.message ?? summary} />
      <UnsavedChangesGuard hasUnsavedChanges={isGuarded && isDirty} />
    </>
  );
}

interface FormBodyProps<TValues extends FieldValues> extends FormStatusProps<TValues> {
  /** The buttons of the pinned bar, which rises with the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** The body of a form inside a `StackScreen`. It keeps the focused field above the keyboard. */
export function FormBody<TValues extends FieldValues>({
  footer,
  children,
  ...statusProps
}: FormBodyProps<TValues>): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>
          <FormStatus {...statusProps} />
          {footer}
        </ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { gap: spacing.gutter, padding: spacing.gutter },
});
