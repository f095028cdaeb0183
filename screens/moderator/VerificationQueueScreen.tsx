import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { VerificationKind } from "@/api/generated/model";
import { useListVerificationsInfinite } from "@/api/generated/verification/verification";
import { ChipSelect, EmptyState, PagedList, SkeletonList, TabScreen } from "@/components/ui";
import { VerificationRow } from "@/components/verification/VerificationRow";
import { appendCount } from "@/utils/text";

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<VerificationKind>("application");
  const queue = useListVerificationsInfinite({ kind });
  const firstPage = queue.data?.pages[0];
  const counts = {
    application: firstPage?.applicationCount,
    profile_change: firstPage?.profileChangeCount,
  };
  const options = Object.values(VerificationKind).map((value) => ({
    value,
    label: appendCount(t(`verification.queue.${value}.label`), counts[value]),
  }));
  const otherKind = kind === "application" ? "profile_change" : "application";
  const emptyAction = counts[otherKind]
    ? { label: t(`verification.queue.${otherKind}.open`), onPress: () => setKind(otherKind) }
    : { label: t("verification.queue.refresh"), onPress: () => void queue.refetch() };

  return (
    <TabScreen
      overline={t("moderation.overline")}
      title={t("common.tabs.verification")}
      toolbar={<ChipSelect options={options} value={kind} onChange={setKind} />}
    >
      <PagedList
        query={queue}
        renderItem={(verification) => <VerificationRow verification={verification} />}
        skeleton={<SkeletonList shape="person" count={5} />}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title={t("verification.queue.emptyTitle")}
            message={t(`verification.queue.${kind}.emptyMessage`)}
            action={emptyAction}
          />
        }
      />
    </TabScreen>
  );
}
