import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListAppealsInfinite } from "@/api/generated/appeals/appeals";
import { AppealCard } from "@/components/appeals/AppealCard";
import { EmptyState, PagedList, SkeletonList } from "@/components/ui";

export function AppealQueue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appeals = useListAppealsInfinite();
  return (
    <PagedList
      query={appeals}
      renderItem={(appeal) => (
        <AppealCard
          appeal={appeal}
          onPress={() => navigation.navigate("AppealReview", { requestId: appeal.id })}
        />
      )}
      skeleton={<SkeletonList shape="person" />}
      empty={
        <EmptyState
          icon="flag"
          title={t("appeals.queue.emptyTitle")}
          message={t("appeals.queue.emptyMessage")}
        />
      }
    />
  );
}
