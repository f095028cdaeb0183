import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWithdrawRequest } from "@/api/generated/requests/requests";
import { ConfirmSheet } from "@/components/ui";
import { useToast } from "@/context/ToastContext";

interface WithdrawSheetProps {
  requestId: string;
  state: "requested" | "waitlisted" | "confirmed";
  isOpen: boolean;
  onClose: () => void;
  onWithdrawn: () => void;
}

export function WithdrawSheet({
  requestId,
  state,
  isOpen,
  onClose,
  onWithdrawn,
}: WithdrawSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const withdrawal = useWithdrawRequest({
    mutation: {
      onSuccess: () => {
        onWithdrawn();
        showToast(t("discovery.toast.withdrawn"), "success");
      },
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`discovery.withdraw.${state}.title`)}
      message={t(`discovery.withdraw.${state}.message`)}
      confirmLabel={t("discovery.withdraw.confirm")}
      cancelLabel={t("discovery.withdraw.cancel")}
      isDestructive
      isBusy={withdrawal.isPending}
      onConfirm={() => withdrawal.mutate({ requestId })}
    />
  );
}
