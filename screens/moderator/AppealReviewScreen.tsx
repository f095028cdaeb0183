import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDecideAppeal, useGetAppeal } from "@/api/generated/appeals/appeals";
import { AppealDecisionForm } from "@/components/appeals/AppealDecisionForm";
import { AppealEvidence } from "@/components/appeals/AppealEvidence";
import { AppealOutcome } from "@/components/appeals/AppealOutcome";
import { QueryView, ScrollBody, SkeletonList, StackScreen } from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { RootScreenProps } from "@/navigation/types";

export function AppealReviewScreen({ route }: RootScreenProps<"AppealReview">): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useGetAppeal(requestId);
  const decision = useDecideAppeal();
  useCloseAfterSave(decision.isSuccess, t("appeals.review.sent"));

  return (
    <StackScreen title={t("appeals.review.title")} subtitle={query.data?.displayName}>
      <QueryView query={query} layout="custom" skeleton={<SkeletonList shape="person" />}>
        {(appeal) =>
          appeal.state === "open" ? (
            <AppealDecisionForm
              appeal={appeal}
              isBusy={decision.isPending}
              isGuarded={!decision.isSuccess}
              onDecide={(data, onError) => decision.mutate({ requestId, data }, { onError })}
            />
          ) : (
            <ScrollBody onRefresh={query.refetch}>
              <AppealOutcome state={appeal.state} reason={appeal.decisionReason} />
              <AppealEvidence appeal={appeal} />
            </ScrollBody>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
