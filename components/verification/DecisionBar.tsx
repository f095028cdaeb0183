import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VerificationDetail } from "@/api/generated/model";
import {
  rejectVerification,
  useApproveVerification,
} from "@/api/generated/verification/verification";
import { ReasonSheet } from "@/components/moderation/ReasonSheet";
import { ActionBar, Button, ButtonRow, Notice } from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import { playSuccessHaptic } from "@/utils/haptics";

const CREATOR_REASONS = ["missingCode", "privateProfile", "followerCount", "photos"] as const;
const PARTNER_REASONS = ["unknownBusiness", "unknownContact", "address"] as const;

/** Approves or rejects a pending submission, and then returns to the queue. */
export function DecisionBar({ verification }: { verification: VerificationDetail }): ReactElement {
  const { id, kind, creator } = verification;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useNavigation();
  // A refetch can bring an edit while the moderator is away checking the profile.
  const [revision, setRevision] = useState(verification.revision);
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useApproveVerification({
    mutation: {
      onSuccess: () => {
        playSuccessHaptic();
        showToast(t(`verification.decision.${kind}.approved`), "success");
        navigation.goBack();
      },
    },
  });

  async function sendRejection({ reason }: { reason: string }): Promise<void> {
    await rejectVerification(id, { revision, reason });
    navigation.goBack();
  }

  function acknowledgeEdit(): void {
    setRevision(verification.revision);
    setIsRejecting(false);
  }

  if (revision !== verification.revision) {
    return (
      <ActionBar>
        <Notice message={t("errors.submission_changed")} />
        <Button
          variant="inverse"
          label={t("verification.decision.acknowledgeEdit")}
          onPress={acknowledgeEdit}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <ButtonRow>
        <Button
          variant="outline"
          label={t("verification.decision.reject")}
          isDisabled={approval.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t("verification.decision.approve")}
          isBusy={approval.isPending}
          onPress={() => approval.mutate({ verificationId: id, data: { revision } })}
        />
      </ButtonRow>
      {isRejecting && (
        <ReasonSheet
          onClose={() => setIsRejecting(false)}
          decision={{
            title: t(`verification.decision.${kind}.rejectTitle`),
            message: t(`verification.decision.${kind}.rejectMessage`),
            confirmLabel: t(`verification.decision.${kind}.rejectConfirm`),
            successText: t(`verification.decision.${kind}.rejected`),
            isDestructive: true,
            suggestions: (creator ? CREATOR_REASONS : PARTNER_REASONS).map((reason) => ({
              label: t(`verification.reasons.${reason}.label`),
              value: t(`verification.reasons.${reason}.text`),
            })),
            sendDecision: sendRejection,
          }}
        />
      )}
    </ActionBar>
  );
}
