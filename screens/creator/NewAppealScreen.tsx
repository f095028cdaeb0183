import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFileAppeal } from "@/api/generated/appeals/appeals";
import type { AppealBody } from "@/api/generated/model";
import { Button, FormBody, Notice, StackScreen, TextField } from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootScreenProps } from "@/navigation/types";

export function NewAppealScreen({ route }: RootScreenProps<"NewAppeal">): ReactElement {
  const { t } = useTranslation();
  const form = useForm<AppealBody>({ defaultValues: { message: "" } });
  const appeal = useFileAppeal({ mutation: { onError: useServerFieldErrors(form) } });
  const submitForm = form.handleSubmit((data) => appeal.mutate({ ...route.params, data }));
  useCloseAfterSave(appeal.isSuccess, t("appeals.form.sent"));

  return (
    <StackScreen title={t("appeals.form.title")}>
      <FormBody
        control={form.control}
        isGuarded={!appeal.isSuccess}
        footer={
          <Button label={t("appeals.form.send")} isBusy={appeal.isPending} onPress={submitForm} />
        }
      >
        <Notice icon="flag" title={t("appeals.form.onceTitle")} message={t("appeals.form.once")} />
        <TextField
          control={form.control}
          name="message"
          label={t("appeals.form.message")}
          hint={t("appeals.form.messageHint")}
          isRequired
          multiline
          maxLength={1000}
        />
      </FormBody>
    </StackScreen>
  );
}
