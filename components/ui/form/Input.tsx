import type { ComponentProps, ReactElement, ReactNode } from "react";
import { Pressable, View, type TextInputProps } from "react-native";
import { TextInput } from "react-native-paper";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { opacities, radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

/** The outline of `Input`, around a control that is not typed into. */
export function InputBox({
  isInvalid,
  children,
}: {
  isInvalid: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.box, isInvalid && styles.invalid]}>{children}</View>;
}

export interface InputProps extends Omit<
  TextInputProps,
  "style" | "selectionColor" | "cursorColor"
> {
  ref?: ComponentProps<typeof TextInput>["ref"];
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input outside react-hook-form. Forms use `TextField`. */
export function Input({ isInvalid, leading, trailing, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        dense
        error={isInvalid}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={styles.field}
        outlineStyle={styles.outline}
        contentStyle={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(leading) && styles.afterLeading,
          Boolean(trailing) && styles.beforeTrailing,
        ]}
      />
      {leading ? <View style={[styles.adornment, styles.leading]}>{leading}</View> : null}
      {trailing ? <View style={[styles.adornment, styles.trailing]}>{trailing}</View> : null}
    </View>
  );
}

interface PickerInputProps {
  label: string;
  /** The chosen value as text, or `undefined` to show `placeholder`. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
  /** Replaces the icon. */
  trailing?: ReactNode;
}

/** Looks like an input and opens a picker. */
export function PickerInput({
  label,
  text,
  placeholder,
  icon,
  isInvalid,
  onPress,
  trailing,
}: PickerInputProps): ReactElement {
  const styles = useStyles();
  return (
    <InputBox isInvalid={isInvalid}>
      <Pressable
        role="button"
        aria-label={`${label}, ${text ?? placeholder}`}
        onPress={onPress}
        style={({ pressed }) => [styles.picker, pressed && styles.pressed]}
      >
        <Text color={text ? "text" : "textSecondary"} style={styles.pickerText}>
          {text ?? placeholder}
        </Text>
        {!trailing && <Icon name={icon} size={18} color="textSecondary" />}
      </Pressable>
      {trailing}
    </InputBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.input,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  field: { backgroundColor: colors.surface },
  outline: { borderRadius: radii.input },
  // Paper's fixed height would clip enlarged text.
  input: {
    height: "auto",
    minHeight: sizes.input,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingLeft: 15,
    paddingRight: 15,
    letterSpacing: 0,
  },
  multiline: { minHeight: 120, maxHeight: 240 },
  afterLeading: { paddingLeft: sizes.touchTarget },
  beforeTrailing: { paddingRight: sizes.touchTarget + spacing.xs },
  adornment: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  leading: { left: 2, pointerEvents: "none" },
  trailing: { right: 2 },
  picker: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  pressed: { opacity: opacities.pressed },
  pickerText: { flex: 1, fontSize: 16 },
}));
