import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConfirmEmail, useSendEmailCode } from "@/api/generated/account/account";
import { CodeField } from "@/components/auth/CredentialFields";
import { FormIntro } from "@/components/auth/FormIntro";
import { Button, FormBody, Row, StackScreen, TextLink } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useToast } from "@/context/ToastContext";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";

export function ConfirmEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { code: "" } });
  const confirmation = useConfirmEmail({
    mutation: { onSuccess: useSetCurrentUser(), onError: useServerFieldErrors(form) },
  });
  const resendCode = useSendEmailCode({
    mutation: { onSuccess: () => showToast(t("auth.code.sent"), "success") },
  });
  const submitForm = form.handleSubmit((data) => confirmation.mutate({ data }));
  useCloseAfterSave(confirmation.isSuccess, t("account.email.confirmed"));

  return (
    <StackScreen title={t("account.email.confirm")}>
      <FormBody
        control={form.control}
        isGuarded={false}
        footer={
          <Button
            label={t("common.actions.confirm")}
            isBusy={confirmation.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro
          title={t("auth.code.heading")}
          message={t("account.email.codeMessage", { email })}
        />
        <CodeField
          control={form.control}
          name="code"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        <Row>
          <TextLink label={t("auth.code.resend")} onPress={() => resendCode.mutate()} />
        </Row>
      </FormBody>
    </StackScreen>
  );
}
