import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useAcceptDeliverable,
  useRejectDeliverable,
} from "@/api/generated/deliverables/deliverables";
import { RejectReason, type RatedAttendee, type RejectionBody } from "@/api/generated/model";
import { ContentStars } from "@/components/attendance/ContentStars";
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  FieldError,
  RadioField,
  TextField,
} from "@/components/ui";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

interface DeliverableReviewProps {
  attendee: RatedAttendee;
  onReviewed: () => Promise<void>;
}

/** The partner's content rating, with accept and reject. */
export function DeliverableReview({ attendee, onReviewed }: DeliverableReviewProps): ReactElement {
  const { t } = useTranslation();
  const [contentRating, setContentRating] = useState<number | null>(null);
  const [isRatingMissing, setIsRatingMissing] = useState(false);
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useForm<Omit<RejectionBody, "contentRating">>({ defaultValues: { note: "" } });
  const acceptance = useAcceptDeliverable({ mutation: { onSuccess: onReviewed } });
  const rejection = useRejectDeliverable({
    mutation: { onSuccess: onReviewed, onError: useServerFieldErrors(form) },
  });
  const { id: requestId, displayName: name } = attendee;
  const reasonOptions = Object.values(RejectReason).map((value) => ({
    value,
    label: t(`attendee.deliverable.rejectReasons.${value}`),
  }));

  function runWithRating(action: (rating: number) => void): void {
    if (contentRating === null) setIsRatingMissing(true);
    else action(contentRating);
  }

  function sendAcceptance(rating: number): void {
    acceptance.mutate({ requestId, data: { contentRating: rating } });
  }

  const sendRejection = form.handleSubmit((values) =>
    runWithRating((rating) =>
      rejection.mutate({ requestId, data: { ...values, contentRating: rating } }),
    ),
  );

  return (
    <>
      <ContentStars value={contentRating} onChange={setContentRating} />
      {isRatingMissing && contentRating === null && (
        <FieldError message={t("attendance.review.ratingRequired")} />
      )}
      <ButtonRow>
        <Button
          label={t("attendance.review.accept")}
          accessibilityLabel={t("attendance.review.acceptFor", { name })}
          size="medium"
          isBusy={acceptance.isPending}
          onPress={() => runWithRating(sendAcceptance)}
        />
        <Button
          label={t("attendance.review.reject")}
          accessibilityLabel={t("attendance.review.rejectFor", { name })}
          variant="outline"
          size="medium"
          isDisabled={acceptance.isPending}
          onPress={() => runWithRating(() => setIsRejecting(true))}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t("attendance.review.rejectTitle")}
        message={t("attendance.review.rejectMessage", { name })}
        confirmLabel={t("attendance.review.rejectConfirm")}
        isDestructive
        isBusy={rejection.isPending}
        onConfirm={sendRejection}
      >
        <RadioField
          control={form.control}
          name="reason"
          label={t("attendance.review.reason")}
          options={reasonOptions}
          isRequired
        />
        <TextField
          control={form.control}
          name="note"
          label={t("attendance.review.note")}
          isOptional
          multiline
          maxLength={500}
        />
      </ConfirmSheet>
    </>
  );
}
