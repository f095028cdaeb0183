import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  useGetMatchingExperience,
  useListMatchingCreatorsInfinite,
  useRunMatching,
} from "@/api/generated/matching/matching";
import { MatchingCreatorCard } from "@/components/matching/MatchingCreatorCard";
import { MatchingExperienceRow } from "@/components/matching/MatchingExperienceRow";
import { ReasonSheet, type Decision } from "@/components/moderation/ReasonSheet";
import {
  ActionBar,
  Button,
  EmptyState,
  NoMatchState,
  PagedList,
  QueryView,
  SearchField,
  Section,
  SkeletonList,
  StackScreen,
} from "@/components/ui";
import { useToast } from "@/context/ToastContext";
import { useDebouncedSearch } from "@/hooks/useDebouncedSearch";
import type { RootScreenProps } from "@/navigation/types";

const PENDING_POLL_INTERVAL_MS = 2000;

export function MatchingOverrideScreen({
  route,
}: RootScreenProps<"MatchingOverride">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { experienceId } = route.params;
  const { searchText, setSearchText, search } = useDebouncedSearch();
  const [decision, setDecision] = useState<Decision | null>(null);
  const experienceQuery = useGetMatchingExperience(experienceId, {
    query: {
      refetchInterval: ({ state }) => state.data?.isMatchingPending && PENDING_POLL_INTERVAL_MS,
    },
  });
  const creators = useListMatchingCreatorsInfinite(experienceId, { search: search || undefined });
  const runMatching = useRunMatching({
    mutation: { onSuccess: () => showToast(t("matching.run.started"), "success") },
  });

  return (
    <StackScreen title={t("matching.overrideTitle")}>
      <QueryView query={experienceQuery} layout="custom" skeleton={<SkeletonList shape="person" />}>
        {(experience) => (
          <>
            <PagedList
              query={creators}
              onRefresh={() => Promise.all([experienceQuery.refetch(), creators.refetch()])}
              header={
                <>
                  <MatchingExperienceRow experience={experience} />
                  <SearchField
                    value={searchText}
                    onChangeText={setSearchText}
                    placeholder={t("matching.search")}
                  />
                  <Section title={t(search ? "matching.searchResults" : "matching.matched")} />
                </>
              }
              renderItem={(creator) => (
                <MatchingCreatorCard
                  experienceId={experienceId}
                  creator={creator}
                  onDecide={setDecision}
                />
              )}
              skeleton={<SkeletonList shape="person" />}
              empty={
                search ? (
                  <NoMatchState
                    message={t("matching.noneNamed")}
                    onClear={() => setSearchText("")}
                  />
                ) : (
                  <EmptyState
                    icon="people"
                    title={t("matching.nobody.title")}
                    message={t("matching.nobody.message")}
                  />
                )
              }
            />
            <ActionBar>
              <Button
                label={t(`matching.run.${experience.isMatchingPending ? "pending" : "action"}`)}
                variant="inverse"
                icon="git-network"
                isBusy={runMatching.isPending || experience.isMatchingPending}
                isDisabled={experience.spotsLeft === 0}
                onPress={() => runMatching.mutate({ experienceId })}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
      {decision && <ReasonSheet decision={decision} onClose={() => setDecision(null)} />}
    </StackScreen>
  );
}
