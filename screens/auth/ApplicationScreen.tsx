import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSubmitApplication } from "@/api/generated/profile/profile";
import { SettingsButton } from "@/components/account/SettingsButton";
import { FormIntro } from "@/components/auth/FormIntro";
import { CreatorFields } from "@/components/membership/CreatorFields";
import { getCreatorFormValues, toProfileBody } from "@/components/membership/creatorForm";
import { InterestsField } from "@/components/membership/InterestsField";
import { StatusReasonNotice } from "@/components/membership/StatusReasonNotice";
import { Button, Card, CheckboxField, FormBody, Row, StackScreen, TextLink } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";

export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { creator } = useCurrentUser();
  const form = useForm({ defaultValues: getCreatorFormValues(creator) });
  const application = useSubmitApplication({
    mutation: { onSuccess: useSetCurrentUser(), onError: useServerFieldErrors(form) },
  });
  const submitForm = form.handleSubmit((values) =>
    application.mutate({
      data: {
        ...toProfileBody(values),
        interests: values.interests,
        isAdult: true,
        acceptsGuidelines: true,
      },
    }),
  );
  useCloseAfterSave(application.isSuccess, t("auth.submitted"));

  return (
    <StackScreen
      title={t("auth.application.title")}
      subtitle={creator ? undefined : t("auth.step", { step: 2, total: 2 })}
      actions={<SettingsButton variant="plain" />}
    >
      <FormBody
        control={form.control}
        isGuarded={!application.isSuccess}
        footer={
          <Button
            label={t("auth.application.submit")}
            isBusy={application.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro title={t("auth.application.heading")} message={t("auth.application.message")} />
        <StatusReasonNotice />
        <CreatorFields form={form} />
        <InterestsField control={form.control} name="interests" />
        <Card>
          <CheckboxField
            control={form.control}
            name="isAdult"
            label={t("auth.application.isAdult")}
            rules={{ required: t("auth.application.isAdultRequired") }}
          />
          <CheckboxField
            control={form.control}
            name="acceptsGuidelines"
            label={t("auth.application.acceptsGuidelines")}
            rules={{ required: t("auth.application.acceptsGuidelinesRequired") }}
          />
          <Row>
            <TextLink
              label={t("auth.application.readGuidelines")}
              onPress={() => navigation.navigate("Guidelines")}
            />
          </Row>
        </Card>
      </FormBody>
    </StackScreen>
  );
}
