import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangeEmail } from "@/api/generated/account/account";
import { EmailField } from "@/components/auth/CredentialFields";
import { Button, FormBody, PasswordField, StackScreen, Text } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";
import type { RootScreenProps } from "@/navigation/types";

export function ChangeEmailScreen({ navigation }: RootScreenProps<"ChangeEmail">): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const form = useForm({ defaultValues: { email, password: "" } });
  const change = useChangeEmail({
    mutation: { onSuccess: useSetCurrentUser(), onError: useServerFieldErrors(form) },
  });
  const submitForm = form.handleSubmit((data) => change.mutate({ data }));

  useEffect(() => {
    if (change.isSuccess) {
      navigation.replace("ConfirmEmail");
    }
  }, [change.isSuccess, navigation]);

  return (
    <StackScreen title={t("account.email.change")}>
      <FormBody
        control={form.control}
        isGuarded={!change.isSuccess}
        footer={
          <Button
            label={t("account.email.submitChange")}
            isBusy={change.isPending}
            onPress={submitForm}
          />
        }
      >
        <Text color="textSecondary">{t("account.email.changeMessage")}</Text>
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("auth.fields.password")}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
      </FormBody>
    </StackScreen>
  );
}
