import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangePassword } from "@/api/generated/account/account";
import { NewPasswordField } from "@/components/auth/CredentialFields";
import { Button, FormBody, PasswordField, StackScreen, Text } from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } });
  const change = useChangePassword({ mutation: { onError: useServerFieldErrors(form) } });
  const submitForm = form.handleSubmit((data) => change.mutate({ data }));
  useCloseAfterSave(change.isSuccess, t("account.password.changed"));

  return (
    <StackScreen title={t("account.password.title")}>
      <FormBody
        control={form.control}
        isGuarded={!change.isSuccess}
        footer={
          <Button
            label={t("account.password.submit")}
            isBusy={change.isPending}
            onPress={submitForm}
          />
        }
      >
        <Text color="textSecondary">{t("account.password.message")}</Text>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t("account.password.current")}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
      </FormBody>
    </StackScreen>
  );
}
