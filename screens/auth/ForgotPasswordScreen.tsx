import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRequestPasswordReset } from "@/api/generated/auth/auth";
import { EmailField } from "@/components/auth/CredentialFields";
import { FormIntro } from "@/components/auth/FormIntro";
import { Button, FormBody, StackScreen } from "@/components/ui";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<"ForgotPassword">): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const requestReset = useRequestPasswordReset({
    mutation: {
      onSuccess: (_, { data }) =>
        navigation.navigate("ResetPassword", { email: data.email.trim() }),
      onError: useServerFieldErrors(form),
    },
  });
  const submitForm = form.handleSubmit((data) => requestReset.mutate({ data }));

  return (
    <StackScreen title={t("auth.reset.title")} subtitle={t("auth.step", { step: 1, total: 2 })}>
      <FormBody
        control={form.control}
        isGuarded={false}
        footer={
          <Button
            label={t("auth.reset.sendCode")}
            isBusy={requestReset.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro
          title={t("auth.reset.requestHeading")}
          message={t("auth.reset.requestMessage")}
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={() => void submitForm()}
        />
      </FormBody>
    </StackScreen>
  );
}
