import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ManagedExperience } from "@/api/generated/model";
import { useCancelExperience } from "@/api/generated/partner-experiences/partner-experiences";
import { Button, ConfirmSheet } from "@/components/ui";
import { useToast } from "@/context/ToastContext";

export function CancelExperienceButton({
  experience,
}: {
  experience: ManagedExperience;
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelExperience({
    mutation: {
      onSuccess: () => showToast(t("partner.cancel.done"), "success"),
      onSettled: () => setIsConfirming(false),
    },
  });
  const count = experience.confirmedCount + experience.requestedCount + experience.waitlistCount;

  return (
    <>
      <Button
        label={t("partner.cancel.action")}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("partner.cancel.title")}
        message={
          count > 0 ? t("partner.cancel.message", { count }) : t("partner.cancel.noRequestsMessage")
        }
        confirmLabel={t("partner.cancel.confirm")}
        cancelLabel={t("partner.cancel.keep")}
        isDestructive
        isBusy={cancellation.isPending}
        onConfirm={() => cancellation.mutate({ experienceId: experience.id })}
      />
    </>
  );
}
