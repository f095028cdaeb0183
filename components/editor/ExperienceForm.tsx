import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/ApiError";
import type { ExperienceBody, ManagedExperience } from "@/api/generated/model";
import {
  createExperience,
  updateExperience,
  useDeleteDraft,
} from "@/api/generated/partner-experiences/partner-experiences";
import { BriefStep } from "@/components/editor/BriefStep";
import { DeleteDraftButton } from "@/components/editor/DeleteDraftButton";
import { DetailsStep } from "@/components/editor/DetailsStep";
import { PreviewStep } from "@/components/editor/PreviewStep";
import { ScheduleStep } from "@/components/editor/ScheduleStep";
import { StepTabs } from "@/components/editor/StepTabs";
import { Button, ButtonRow, Celebration, FormBody, Notice } from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useCurrentPartner } from "@/hooks/useCurrentPartner";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import type { RootNavigation } from "@/navigation/types";
import {
  createDefaultFormValues,
  EDITOR_STEPS,
  findStepWithField,
  getInitialStep,
  toExperienceBody,
  toFormValues,
  type EditorStep,
} from "@/utils/experienceForm";

interface ExperienceEditorProps {
  /** Without it, the form creates an experience. */
  experience?: ManagedExperience;
  initialStep?: EditorStep;
}

export function ExperienceForm({ experience, initialStep }: ExperienceEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const partner = useCurrentPartner();
  const { idempotencyKey } = useIdempotencyKey();
  const [defaultValues] = useState(() => createDefaultFormValues(partner, new Date()));
  const values = experience ? toFormValues(experience) : defaultValues;
  // A cached experience may be refetched after the form opens.
  const form = useForm({ values, resetOptions: { keepDirtyValues: true }, mode: "onChange" });
  const [step, setStep] = useState(initialStep ?? getInitialStep(values));
  const showFieldErrors = useServerFieldErrors(form, { coverId: "cover" });
  const { control } = form;

  const save = useMutation({
    mutationFn: (body: ExperienceBody) =>
      experience
        ? updateExperience(experience.id, body)
        : createExperience({ ...body, idempotencyKey }),
    onError: (error) => {
      const fields = error instanceof ApiError ? error.fieldErrors.map(({ field }) => field) : [];
      setStep(findStepWithField(fields) ?? step);
      showFieldErrors(error);
    },
  });
  const deletion = useDeleteDraft();
  const isPublished = experience !== undefined && experience.state !== "draft";
  const isPublishing = save.variables?.publish === true;
  const nextStep = EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1];

  const savedText = t(isPublished ? "common.saved" : "partner.editor.draftSaved");
  useCloseAfterSave(save.isSuccess && !isPublishing, savedText);
  useCloseAfterSave(deletion.isSuccess, t("partner.editor.draftDeleted"));

  /** The server validates the fields of every step, and lets a draft's text be empty. */
  async function saveExperience({ publish }: { publish: boolean }): Promise<void> {
    form.clearErrors();
    // The cover's own rule fails during its upload, when saving would lose the photo.
    if (await form.trigger("cover")) save.mutate(toExperienceBody(form.getValues(), publish));
  }

  /** Going forward requires that the fields on screen are valid. */
  function openStep(target: EditorStep): void {
    if (EDITOR_STEPS.indexOf(target) < EDITOR_STEPS.indexOf(step)) {
      setStep(target);
    } else {
      void form.handleSubmit(() => setStep(target))();
    }
  }

  const footer = isPublished ? (
    <Button
      label={t("partner.editor.saveChanges")}
      isBusy={save.isPending}
      onPress={() => void saveExperience({ publish: false })}
    />
  ) : (
    <ButtonRow>
      <Button
        label={t("partner.editor.saveDraft")}
        variant="outline"
        isBusy={save.isPending && !isPublishing}
        isDisabled={save.isPending && isPublishing}
        onPress={() => void saveExperience({ publish: false })}
      />
      {nextStep ? (
        <Button label={t("common.actions.continue")} onPress={() => openStep(nextStep)} />
      ) : (
        <Button
          label={t("partner.editor.publish")}
          isBusy={save.isPending && isPublishing}
          isDisabled={save.isPending && !isPublishing}
          onPress={() => void saveExperience({ publish: true })}
        />
      )}
    </ButtonRow>
  );

  return (
    <>
      <StepTabs step={step} onChange={openStep} />
      {/* The key returns the scroll position to the top on each step. */}
      <FormBody
        key={step}
        control={control}
        isGuarded={!save.isSuccess && !deletion.isSuccess}
        footer={footer}
      >
        {isPublished && step === "schedule" && (
          <Notice message={t("partner.editor.rescheduleNotice")} />
        )}
        {step === "details" && <DetailsStep control={control} />}
        {step === "schedule" && <ScheduleStep control={control} />}
        {step === "brief" && <BriefStep control={control} />}
        {step === "preview" && <PreviewStep control={control} onEditStep={setStep} />}
        {experience?.state === "draft" && (
          <DeleteDraftButton
            isBusy={deletion.isPending}
            onDelete={() => deletion.mutate({ experienceId: experience.id })}
          />
        )}
      </FormBody>
      {save.isSuccess && isPublishing && (
        <Celebration
          isOpen
          icon="paper-plane"
          title={t("partner.editor.publishedTitle")}
          message={t("partner.editor.publishedMessage", { title: save.variables.title })}
          onClose={() => navigation.replace("ManageExperience", { experienceId: save.data.id })}
        />
      )}
    </>
  );
}
