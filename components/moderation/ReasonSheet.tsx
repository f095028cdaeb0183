import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/ApiError";
import {
  Chip,
  ChipRow,
  ConfirmSheet,
  DiscardChangesSheet,
  TextField,
  type Option,
} from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

/** A moderator's decision that takes a reason. */
export interface Decision {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  successText: string;
  isDestructive?: boolean;
  defaultReason?: string;
  /** Common reasons, each of which fills the field in one tap. */
  suggestions?: Option<string>[];
  sendDecision: (body: { reason: string }) => Promise<unknown>;
}

interface ReasonSheetProps {
  decision: Decision;
  onClose: () => void;
}

const MAX_REASON_LENGTH = 500;

/**
 * Asks for the reason and sends `decision`; mount it to open it. It closes after a success, and
 * when another moderator decided first. Dismissing it with a typed reason asks first.
 */
export function ReasonSheet({ decision, onClose }: ReasonSheetProps): ReactElement {
  const { successText, defaultReason = "", suggestions, sendDecision, ...sheetProps } = decision;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { reason: defaultReason } });
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const showFieldErrors = useServerFieldErrors(form);
  const mutation = useMutation({
    mutationFn: sendDecision,
    onSuccess: () => {
      showToast(successText, "success");
      onClose();
    },
    onError: (error) => {
      showFieldErrors(error);
      if (error instanceof ApiError && error.code === "already_handled") onClose();
    },
  });

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet
        isOpen
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isBusy={mutation.isPending}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      onConfirm={form.handleSubmit((body) => mutation.mutate(body))}
    >
      {suggestions && (
        <ChipRow>
          {suggestions.map(({ label, value }) => (
            <Chip
              key={label}
              label={label}
              onPress={() => form.setValue("reason", value, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        isRequired
        multiline
        control={form.control}
        name="reason"
        label={t("moderation.reason")}
        maxLength={MAX_REASON_LENGTH}
      />
    </ConfirmSheet>
  );
}
