import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAddStory } from "@/api/generated/deliverables/deliverables";
import { ConfirmSheet, TextField } from "@/components/ui";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

interface StoryLinkSheetProps {
  requestId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function StoryLinkSheet({ requestId, isOpen, onClose }: StoryLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { idempotencyKey, renewIdempotencyKey } = useIdempotencyKey();
  const form = useForm({ defaultValues: { story: "" } });
  const addStory = useAddStory({
    mutation: {
      onError: useServerFieldErrors(form),
      onSuccess: () => {
        renewIdempotencyKey();
        form.reset();
        onClose();
      },
    },
  });
  const submitForm = form.handleSubmit(({ story }) =>
    addStory.mutate({ requestId, data: { story, idempotencyKey } }),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("attendee.deliverable.link.title")}
      message={t("attendee.deliverable.link.message")}
      confirmLabel={t("attendee.deliverable.link.save")}
      isBusy={addStory.isPending}
      onConfirm={submitForm}
    >
      <TextField
        control={form.control}
        name="story"
        label={t("attendee.deliverable.link.label")}
        placeholder="instagram.com/stories/…"
        isRequired
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </ConfirmSheet>
  );
}
