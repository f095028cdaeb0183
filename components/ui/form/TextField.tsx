import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldFrame, type FieldProps } from "@/components/ui/form/Field";
import { Input, type InputProps } from "@/components/ui/form/Input";
import { IconButton } from "@/components/ui/IconButton";
import { countCharacters } from "@/utils/text";

export interface TextFieldProps<TValues extends FieldValues>
  extends
    FieldProps<TValues>,
    Omit<InputProps, "ref" | "value" | "onChangeText" | "onBlur" | "isInvalid" | "maxLength"> {
  /** Refuses empty or whitespace-only text. */
  isRequired?: boolean;
  minLength?: number;
  /** Longer text is kept and refused, never cut. A multiline field shows a counter. */
  maxLength?: number;
  /** Returns the message for text that is not acceptable. */
  validate?: (text: string) => string | undefined;
}

/** A text field for a string value. Pass `multiline` for a text area. */
export function TextField<TValues extends FieldValues>({
  control,
  name,
  rules,
  label,
  hint,
  isOptional,
  isRequired = false,
  minLength = 0,
  maxLength,
  validate,
  ...inputProps
}: TextFieldProps<TValues>): ReactElement {
  const { t } = useTranslation();

  function findTextError(text: string): string | undefined {
    if (text.trim() === "") {
      return isRequired ? t("errors.required") : undefined;
    }
    if (countCharacters(text) < minLength) {
      return t("errors.too_short", { min: minLength });
    }
    if (maxLength !== undefined && countCharacters(text.trim()) > maxLength) {
      return t("errors.too_long", { max: maxLength });
    }
    return validate?.(text);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (text) => findTextError(text ?? ""), ...rules },
  });
  const text: string = value ?? "";
  const counter =
    inputProps.multiline && maxLength ? `${countCharacters(text)}/${maxLength}` : undefined;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      errorMessage={error?.message}
      counter={counter}
    >
      <Input
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        submitBehavior={inputProps.returnKeyType === "next" ? "submit" : undefined}
        {...inputProps}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
      />
    </FieldFrame>
  );
}

/** A required password with a reveal button. Pass `autoComplete="new-password"` for a new one. */
export function PasswordField<TValues extends FieldValues>(
  props: TextFieldProps<TValues>,
): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      isRequired
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off" : "eye"}
          variant="plain"
          label={t(isRevealed ? "common.form.hidePassword" : "common.form.showPassword")}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
