import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PasswordField, TextField } from "@/components/ui";
import type { TextFieldProps } from "@/components/ui/form/TextField";

type CredentialFieldProps<TValues extends FieldValues> = Omit<TextFieldProps<TValues>, "label"> & {
  label?: string;
};

const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
// People paste a code with spaces or a dash, which the server removes.
const CODE_PATTERN = /^[\s-]*(\d[\s-]*){6}$/;

export function EmailField<TValues extends FieldValues>(
  props: CredentialFieldProps<TValues>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("auth.fields.email")}
      isRequired
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      validate={(text) =>
        EMAIL_PATTERN.test(text.trim()) ? undefined : t("auth.fields.emailInvalid")
      }
      {...props}
    />
  );
}

export function NewPasswordField<TValues extends FieldValues>(
  props: CredentialFieldProps<TValues>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t("auth.fields.newPassword")}
      hint={t("auth.fields.passwordHint", { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      minLength={MIN_PASSWORD_LENGTH}
      maxLength={MAX_PASSWORD_LENGTH}
      {...props}
    />
  );
}

/** The six-digit code from an email. */
export function CodeField<TValues extends FieldValues>(
  props: CredentialFieldProps<TValues>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("auth.fields.code")}
      isRequired
      inputMode="numeric"
      autoComplete="one-time-code"
      validate={(text) => (CODE_PATTERN.test(text) ? undefined : t("auth.fields.codeInvalid"))}
      {...props}
    />
  );
}
