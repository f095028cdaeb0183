import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ReportBody, ReportReason } from "@/api/generated/model";
import {
  Button,
  EmptyState,
  FormBody,
  RadioField,
  ScrollBody,
  Text,
  TextField,
} from "@/components/ui";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

interface ReportFormProps {
  intro: string;
  reasons: readonly ReportReason[];
  sendReport: (body: ReportBody) => Promise<unknown>;
}

const MAX_NOTE_LENGTH = 500;

/** The body of a report screen: a form, which an acknowledgement replaces once it is sent. */
export function ReportForm({ intro, reasons, sendReport }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<ReportBody>({ defaultValues: { note: "" } });
  const { control } = form;
  const isNoteRequired = useWatch({ control, name: "reason" }) === "other";
  const report = useMutation({ mutationFn: sendReport, onError: useServerFieldErrors(form) });
  const submitForm = form.handleSubmit((body) => report.mutate(body));

  if (report.isSuccess) {
    return (
      <ScrollBody>
        <EmptyState
          icon="shield-checkmark"
          title={t("community.report.doneTitle")}
          message={t("community.report.doneMessage")}
          action={{ label: t("common.actions.done"), onPress: navigation.goBack }}
        />
      </ScrollBody>
    );
  }

  return (
    <FormBody
      control={control}
      footer={
        <Button
          label={t("community.report.submit")}
          isBusy={report.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">{intro}</Text>
      <RadioField
        isRequired
        control={control}
        name="reason"
        rules={{ deps: "note" }}
        label={t("community.report.reason")}
        options={reasons.map((value) => ({ value, label: t(`community.report.reasons.${value}`) }))}
      />
      <TextField
        multiline
        control={control}
        name="note"
        label={t("community.report.note")}
        placeholder={t("community.report.notePlaceholder")}
        isRequired={isNoteRequired}
        isOptional={!isNoteRequired}
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormBody>
  );
}
