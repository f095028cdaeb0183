import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ActionLogEntry } from "@/api/generated/model";
import { useListModeratorActionsInfinite } from "@/api/generated/moderation/moderation";
import { ActionLogCard } from "@/components/moderation/ActionLogCard";
import { EmptyState, PagedList, SkeletonList, StackScreen } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

export function ActionLogScreen({ navigation }: RootScreenProps<"ActionLog">): ReactElement {
  const { t } = useTranslation();
  const actions = useListModeratorActionsInfinite();

  function renderEntry(entry: ActionLogEntry): ReactElement {
    const memberId = entry.member?.id;
    const openMember = memberId ? () => navigation.navigate("Member", { memberId }) : undefined;
    return <ActionLogCard entry={entry} onPress={openMember} />;
  }

  return (
    <StackScreen title={t("moderation.log.title")}>
      <PagedList
        query={actions}
        renderItem={renderEntry}
        skeleton={<SkeletonList shape="text" />}
        empty={
          <EmptyState
            icon="reader"
            title={t("moderation.log.emptyTitle")}
            message={t("moderation.log.emptyMessage")}
          />
        }
      />
    </StackScreen>
  );
}
