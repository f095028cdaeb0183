import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { markErrorAsDisplayed } from "@/api/errorText";
import {
  getGetDeliverableQueryKey,
  useSaveReviewUrl,
  useSubmitDeliverable,
} from "@/api/generated/deliverables/deliverables";
import type { OwnDeliverable } from "@/api/generated/model";
import { DeliverableProgress } from "@/components/deliverables/DeliverableProgress";
import { DeliverableStories } from "@/components/deliverables/DeliverableStories";
import { formatStoryRange } from "@/components/deliverables/formatStoryRange";
import { RejectionNotice } from "@/components/deliverables/RejectionNotice";
import { Button, FieldError, FormBody, Icon, Notice, Text, TextField } from "@/components/ui";
import { useAwaitedRefetch } from "@/hooks/useAwaitedRefetch";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { playSuccessHaptic } from "@/utils/haptics";

interface DeliverableFormProps {
  requestId: string;
  deliverable: OwnDeliverable;
}

export function DeliverableForm({ requestId, deliverable }: DeliverableFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: { reviewUrl: deliverable.reviewUrl ?? "" } });
  const showFieldErrors = useServerFieldErrors(form);
  const awaitRefetch = useAwaitedRefetch(getGetDeliverableQueryKey(requestId));
  const saveReviewUrl = useSaveReviewUrl({
    mutation: {
      onError: showFieldErrors,
      onSuccess: (_, { data: { reviewUrl } }) => {
        if (form.getValues("reviewUrl") === reviewUrl) form.reset({ reviewUrl });
      },
    },
  });
  const submission = useSubmitDeliverable({
    mutation: {
      onError: (error) =>
        error.code === "too_few_stories" ? markErrorAsDisplayed(error) : showFieldErrors(error),
      onSuccess: () => {
        playSuccessHaptic();
        return awaitRefetch();
      },
    },
  });
  const submitForm = form.handleSubmit((data) => submission.mutate({ requestId, data }));

  function saveChangedReviewUrl(): void {
    const data = form.getValues();
    if (data.reviewUrl !== form.formState.defaultValues?.reviewUrl) {
      saveReviewUrl.mutate({ requestId, data });
    }
  }

  const storyCount = deliverable.stories.length;
  const hasTooFewStories =
    submission.error?.code === "too_few_stories" && storyCount < deliverable.storiesRequired;
  const footer = (
    <>
      {hasTooFewStories && (
        <FieldError
          isCentered
          message={t("attendee.deliverable.tooFew", {
            stories: formatStoryRange(t, deliverable),
            storyCount,
          })}
        />
      )}
      {isOffline && (
        <Text variant="metadata" align="center">
          {t("attendee.deliverable.offline")}
        </Text>
      )}
      <Button
        label={t(
          deliverable.state === "rejected"
            ? "attendee.deliverable.resubmit"
            : "attendee.deliverable.submit",
        )}
        isBusy={submission.isPending}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormBody control={form.control} footer={footer}>
      <DeliverableProgress deliverable={deliverable} />
      <RejectionNotice deliverable={deliverable} />
      <DeliverableStories requestId={requestId} deliverable={deliverable} />
      <TextField
        control={form.control}
        name="reviewUrl"
        rules={{ onBlur: saveChangedReviewUrl }}
        label={t("attendee.deliverable.reviewLink")}
        hint={t("attendee.deliverable.reviewHint")}
        isOptional={!deliverable.reviewRequired}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          deliverable.reviewUrl !== null &&
          !saveReviewUrl.isError && <Icon name="checkmark-circle" color="success" />
        }
      />
      <Notice tone="neutral" icon="eye" message={t("attendee.deliverable.privacy")} />
    </FormBody>
  );
}
