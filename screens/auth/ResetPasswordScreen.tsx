import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRequestPasswordReset, useResetPassword } from "@/api/generated/auth/auth";
import { CodeField, NewPasswordField } from "@/components/auth/CredentialFields";
import { FormIntro } from "@/components/auth/FormIntro";
import { Button, FormBody, Row, StackScreen, TextLink } from "@/components/ui";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/context/ToastContext";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

export function ResetPasswordScreen({ route }: RootScreenProps<"ResetPassword">): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const { signIn } = useSession();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { code: "", newPassword: "" } });
  const resetPassword = useResetPassword({
    mutation: { onSuccess: signIn, onError: useServerFieldErrors(form) },
  });
  const resendCode = useRequestPasswordReset({
    mutation: { onSuccess: () => showToast(t("auth.code.sent"), "success") },
  });
  const submitForm = form.handleSubmit((values) =>
    resetPassword.mutate({ data: { ...values, email } }),
  );

  return (
    <StackScreen title={t("auth.reset.title")} subtitle={t("auth.step", { step: 2, total: 2 })}>
      <FormBody
        control={form.control}
        footer={
          <Button
            label={t("auth.reset.submit")}
            isBusy={resetPassword.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro
          title={t("auth.code.heading")}
          message={t("auth.reset.codeMessage", { email })}
        />
        <CodeField
          control={form.control}
          name="code"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        <Row>
          <TextLink
            label={t("auth.code.resend")}
            onPress={() => resendCode.mutate({ data: { email } })}
          />
        </Row>
      </FormBody>
    </StackScreen>
  );
}
