import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getCodeText, markErrorAsDisplayed } from "@/api/errorText";
import { useLogIn } from "@/api/generated/auth/auth";
import type { LoginBody } from "@/api/generated/model";
import { EmailField } from "@/components/auth/CredentialFields";
import { FormIntro } from "@/components/auth/FormIntro";
import { PolicyLinks } from "@/components/auth/PolicyLinks";
import { Button, FormBody, PasswordField, Row, StackScreen, TextLink } from "@/components/ui";
import { useSession } from "@/context/SessionContext";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const form = useForm<LoginBody>({ defaultValues: { email: "", password: "" } });
  const showFieldErrors = useServerFieldErrors(form);
  const logIn = useLogIn({
    mutation: {
      onSuccess: signIn,
      onError: (error) => {
        if (error.fieldErrors.length > 0) {
          showFieldErrors(error);
          return;
        }
        // "Couldn't save" would be the wrong words here, and the reason must stay on screen.
        form.setError("root", { message: getCodeText(error) });
        markErrorAsDisplayed(error);
      },
    },
  });
  const submitForm = form.handleSubmit((data) => logIn.mutate({ data }));

  return (
    <StackScreen title={t("auth.signIn.title")}>
      <FormBody
        control={form.control}
        isGuarded={false}
        footer={
          <Button label={t("auth.signIn.title")} isBusy={logIn.isPending} onPress={submitForm} />
        }
      >
        <FormIntro title={t("auth.signIn.heading")} message={t("auth.signIn.message")} />
        <EmailField
          control={form.control}
          name="email"
          autoComplete="username"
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
        <Row>
          <TextLink
            label={t("auth.signIn.forgotPassword")}
            onPress={() =>
              navigation.navigate("ForgotPassword", { email: form.getValues("email") })
            }
          />
        </Row>
        <PolicyLinks />
      </FormBody>
    </StackScreen>
  );
}
