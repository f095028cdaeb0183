import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRegisterAccount } from "@/api/generated/auth/auth";
import { EmailField, NewPasswordField } from "@/components/auth/CredentialFields";
import { FormIntro } from "@/components/auth/FormIntro";
import { PolicyLinks } from "@/components/auth/PolicyLinks";
import { Button, FormBody, RadioField, StackScreen } from "@/components/ui";
import { useSession } from "@/context/SessionContext";
import { useLanguage } from "@/hooks/useLanguage";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

export function CreateAccountScreen({ route }: RootScreenProps<"CreateAccount">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { signIn } = useSession();
  const form = useForm({ defaultValues: { role: route.params.role, email: "", password: "" } });
  const registration = useRegisterAccount({
    mutation: { onSuccess: signIn, onError: useServerFieldErrors(form) },
  });
  const submitForm = form.handleSubmit((values) =>
    registration.mutate({ data: { ...values, language } }),
  );

  return (
    <StackScreen
      title={t("auth.createAccount.title")}
      subtitle={t("auth.step", { step: 1, total: 2 })}
    >
      <FormBody
        control={form.control}
        footer={
          <Button
            label={t("auth.createAccount.title")}
            isBusy={registration.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro
          title={t("auth.createAccount.heading")}
          message={t("auth.createAccount.message")}
        />
        <RadioField
          control={form.control}
          name="role"
          label={t("auth.createAccount.role")}
          options={[
            {
              value: "creator",
              icon: "sparkles",
              label: t("auth.createAccount.creator"),
              description: t("auth.createAccount.creatorDescription"),
            },
            {
              value: "partner",
              icon: "storefront",
              label: t("auth.createAccount.partner"),
              description: t("auth.createAccount.partnerDescription"),
            },
          ]}
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t("auth.fields.password")}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        <PolicyLinks />
      </FormBody>
    </StackScreen>
  );
}
