import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSubmitOnboarding } from "@/api/generated/profile/profile";
import { SettingsButton } from "@/components/account/SettingsButton";
import { FormIntro } from "@/components/auth/FormIntro";
import { PartnerFields } from "@/components/membership/PartnerFields";
import { getPartnerFormValues, toPartnerBody } from "@/components/membership/partnerForm";
import { StatusReasonNotice } from "@/components/membership/StatusReasonNotice";
import { JoinTeamRow } from "@/components/staff/JoinTeamRow";
import { Button, FormBody, StackScreen } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";

export function PartnerOnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { partner } = useCurrentUser();
  const form = useForm({ defaultValues: getPartnerFormValues(partner) });
  const onboarding = useSubmitOnboarding({
    mutation: { onSuccess: useSetCurrentUser(), onError: useServerFieldErrors(form) },
  });
  const submitForm = form.handleSubmit((values) =>
    onboarding.mutate({ data: { ...toPartnerBody(values), city: values.city } }),
  );
  useCloseAfterSave(onboarding.isSuccess, t("auth.submitted"));

  return (
    <StackScreen
      title={t("auth.onboarding.title")}
      subtitle={partner ? undefined : t("auth.step", { step: 2, total: 2 })}
      actions={<SettingsButton variant="plain" />}
    >
      <FormBody
        control={form.control}
        isGuarded={!onboarding.isSuccess}
        footer={
          <Button
            label={t("auth.onboarding.submit")}
            isBusy={onboarding.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro title={t("auth.onboarding.heading")} message={t("auth.onboarding.message")} />
        <StatusReasonNotice />
        <JoinTeamRow />
        <PartnerFields form={form} isCityEditable />
      </FormBody>
    </StackScreen>
  );
}
