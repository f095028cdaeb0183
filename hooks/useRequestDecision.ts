import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { PartnerRequest, RequestAction, RequestReceipt } from "@/api/generated/model";
import {
  confirmRequest,
  declineRequest,
  promoteRequest,
  releaseRequest,
  reopenRequest,
} from "@/api/generated/requests/requests";
import { useToast } from "@/context/ToastContext";
import { playSuccessHaptic } from "@/utils/haptics";

interface Decision {
  request: PartnerRequest;
  action: RequestAction;
}

const OPERATIONS: Record<RequestAction, (requestId: string) => Promise<RequestReceipt>> = {
  confirm: confirmRequest,
  promote: promoteRequest,
  decline: declineRequest,
  reopen: reopenRequest,
  release: releaseRequest,
};

/**
 * Send a partner's decision about a request. The mutation stays pending until `refetchRequests`
 * resolves. That also runs after a refusal, which means that the screen was out of date.
 */
export function useRequestDecision(
  refetchRequests: () => Promise<unknown>,
): UseMutationResult<RequestReceipt, Error, Decision> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: ({ request, action }) => OPERATIONS[action](request.id),
    onSuccess: (receipt, { request, action }) => {
      if (receipt.state === "confirmed") playSuccessHaptic();
      showToast(t(`partner.requests.done.${action}`, { name: request.displayName }), "success");
    },
    onSettled: refetchRequests,
  });
}
