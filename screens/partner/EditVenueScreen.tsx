import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdatePartner } from "@/api/generated/profile/profile";
import { PartnerFields } from "@/components/membership/PartnerFields";
import { getPartnerFormValues, toPartnerBody } from "@/components/membership/partnerForm";
import { Button, FormBody, Notice, StackScreen } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";

export function EditVenueScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: getPartnerFormValues(useCurrentUser().partner) });
  const update = useUpdatePartner({
    mutation: { onSuccess: useSetCurrentUser(), onError: useServerFieldErrors(form) },
  });
  const submitForm = form.handleSubmit((values) => update.mutate({ data: toPartnerBody(values) }));
  useCloseAfterSave(update.isSuccess, t("common.saved"));

  return (
    <StackScreen title={t("account.venue.edit")}>
      <FormBody
        control={form.control}
        isGuarded={!update.isSuccess}
        footer={
          <Button label={t("common.actions.save")} isBusy={update.isPending} onPress={submitForm} />
        }
      >
        <Notice icon="shield-checkmark" message={t("account.venue.reviewNotice")} />
        <PartnerFields form={form} isCityEditable={false} />
      </FormBody>
    </StackScreen>
  );
}
