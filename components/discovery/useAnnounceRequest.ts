import { useTranslation } from "react-i18next";

import type { RequestReceipt } from "@/api/generated/model";
import { useToast } from "@/context/ToastContext";
import { playSuccessHaptic } from "@/utils/haptics";

/** Return a mutation's `onSuccess` that says whether a new request was sent or waitlisted. */
export function useAnnounceRequest(): (receipt: RequestReceipt) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return ({ waitlistPos }) => {
    playSuccessHaptic();
    const message = waitlistPos
      ? t("discovery.toast.waitlisted", { position: waitlistPos })
      : t("discovery.toast.requested");
    showToast(message, "success");
  };
}
