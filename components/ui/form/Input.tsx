import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from "react";
import { Pressable, TextInput, View, type TextInputProps } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { opacities, radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

interface InputBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The outlined box that all inputs share. */
export function InputBox({
  isFocused = false,
  isInvalid = false,
  children,
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

export interface InputProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input outside react-hook-form. Forms use `TextField`. */
export function Input({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused} isInvalid={isInvalid}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </InputBox>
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
  focused: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: "top" },
  leading: { marginLeft: 14, marginRight: -6 },
  trailing: { minWidth: sizes.touchTarget, alignItems: "center" },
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
