import type { ReactElement } from "react";
import { Controller, useForm, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  AppealDecisionBodyOutcome,
  type AppealCase,
  type AppealDecisionBody,
} from "@/api/generated/model";
import { AppealEvidence } from "@/components/appeals/AppealEvidence";
import { ContentStars } from "@/components/attendance/ContentStars";
import {
  Button,
  Card,
  ChipField,
  FormBody,
  RadioField,
  SwitchField,
  TextField,
} from "@/components/ui";
import { useAttendanceOptions } from "@/hooks/useAttendanceOptions";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

interface CorrectionFieldsProps {
  appeal: AppealCase;
  control: Control<AppealDecisionBody>;
}

function CorrectionFields({ appeal, control }: CorrectionFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const attendanceOptions = useAttendanceOptions();
  const { state } = appeal.deliverable;
  if (useWatch({ control, name: "outcome" }) !== "corrected") {
    return null;
  }
  return (
    <>
      <ChipField
        control={control}
        name="correction.attendance"
        label={t("attendee.rating.arrival")}
        options={attendanceOptions}
        layout="fill"
      />
      {(state === "accepted" || state === "rejected") && (
        <Controller
          control={control}
          name="correction.contentRating"
          render={({ field }) => (
            <Card>
              <ContentStars value={field.value ?? null} onChange={field.onChange} />
            </Card>
          )}
        />
      )}
      {state === "rejected" && (
        <SwitchField
          control={control}
          name="correction.acceptsDeliverable"
          label={t("appeals.review.acceptDeliverable")}
        />
      )}
    </>
  );
}

interface AppealDecisionFormProps {
  appeal: AppealCase;
  isBusy: boolean;
  isGuarded: boolean;
  onDecide: (decision: AppealDecisionBody, onError: (error: Error) => void) => void;
}

export function AppealDecisionForm({
  appeal,
  isBusy,
  isGuarded,
  onDecide,
}: AppealDecisionFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<AppealDecisionBody>({
    defaultValues: {
      reason: "",
      correction: {
        attendance: appeal.attendance,
        contentRating: appeal.deliverable.contentRating,
        acceptsDeliverable: false,
      },
    },
  });
  const showFieldErrors = useServerFieldErrors(form, { correction: "outcome" });
  const submitForm = form.handleSubmit((decision) => onDecide(decision, showFieldErrors));
  const outcomeOptions = Object.values(AppealDecisionBodyOutcome).map((value) => ({
    value,
    label: t(`appeals.review.outcomes.${value}.label`),
    description: t(`appeals.review.outcomes.${value}.hint`),
  }));

  return (
    <FormBody
      control={form.control}
      isGuarded={isGuarded}
      footer={<Button label={t("appeals.review.send")} isBusy={isBusy} onPress={submitForm} />}
    >
      <AppealEvidence appeal={appeal} />
      <RadioField
        control={form.control}
        name="outcome"
        label={t("appeals.review.decision")}
        options={outcomeOptions}
        isRequired
      />
      <CorrectionFields appeal={appeal} control={form.control} />
      <TextField
        control={form.control}
        name="reason"
        label={t("appeals.review.reason")}
        hint={t("appeals.review.reasonHint")}
        isRequired
        multiline
        maxLength={500}
      />
    </FormBody>
  );
}
