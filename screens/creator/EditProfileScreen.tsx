import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateProfile } from "@/api/generated/profile/profile";
import { CreatorFields } from "@/components/membership/CreatorFields";
import { getCreatorFormValues, toProfileBody } from "@/components/membership/creatorForm";
import { Button, FormBody, Notice, StackScreen } from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useCurrentCreator } from "@/hooks/useCurrentCreator";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: getCreatorFormValues(useCurrentCreator()) });
  const update = useUpdateProfile({
    mutation: { onSuccess: useSetCurrentUser(), onError: useServerFieldErrors(form) },
  });
  const submitForm = form.handleSubmit((values) => update.mutate({ data: toProfileBody(values) }));
  useCloseAfterSave(update.isSuccess, t("common.saved"));

  return (
    <StackScreen title={t("account.profile.edit")}>
      <FormBody
        control={form.control}
        isGuarded={!update.isSuccess}
        footer={
          <Button label={t("common.actions.save")} isBusy={update.isPending} onPress={submitForm} />
        }
      >
        <Notice icon="shield-checkmark" message={t("account.profile.reviewNotice")} />
        <CreatorFields form={form} />
      </FormBody>
    </StackScreen>
  );
}
