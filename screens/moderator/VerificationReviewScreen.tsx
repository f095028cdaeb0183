import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VerificationDetail, VerificationState } from "@/api/generated/model";
import { useGetVerification } from "@/api/generated/verification/verification";
import {
  Notice,
  QueryView,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  StackScreen,
} from "@/components/ui";
import { CreatorEvidence } from "@/components/verification/CreatorEvidence";
import { DecisionBar } from "@/components/verification/DecisionBar";
import { PartnerEvidence } from "@/components/verification/PartnerEvidence";
import { radii, type Tone } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import type { RootScreenProps } from "@/navigation/types";

const STATE_TONES: Record<VerificationState, Tone> = {
  pending: "accent",
  approved: "success",
  rejected: "error",
  withdrawn: "neutral",
};

function ReviewSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={12} />
      <SkeletonBlock width="65%" height={30} />
      <SkeletonBlock height={140} radius={radii.input} />
      <SkeletonBlock height={150} radius={radii.card} />
      <SkeletonBlock height={180} radius={radii.card} />
    </Skeleton>
  );
}

/** Shows the outcome, or for a pending submission why the one before it was rejected. */
function StateNotice({ state, rejectReason }: VerificationDetail): ReactElement | null {
  const { t } = useTranslation();
  return state === "pending" && !rejectReason ? null : (
    <Notice
      tone={STATE_TONES[state]}
      title={t(`verification.review.states.${state}`)}
      message={rejectReason ?? undefined}
    />
  );
}

export function VerificationReviewScreen({
  route,
}: RootScreenProps<"VerificationReview">): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const query = useGetVerification(route.params.verificationId);
  const subtitle =
    query.data &&
    t("verification.review.submitted", { time: formatRelativeTime(query.data.submittedAt) });

  return (
    <StackScreen
      title={
        query.data
          ? t(`verification.review.titles.${query.data.kind}`)
          : t("common.tabs.verification")
      }
      subtitle={subtitle}
    >
      <QueryView query={query} layout="custom" skeleton={<ReviewSkeleton />}>
        {(verification) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <StateNotice {...verification} />
              {verification.creator && (
                <CreatorEvidence verification={verification} creator={verification.creator} />
              )}
              {verification.partner && (
                <PartnerEvidence verification={verification} partner={verification.partner} />
              )}
            </ScrollBody>
            {verification.state === "pending" && <DecisionBar verification={verification} />}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
