import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MemberFilter } from "@/api/generated/model";
import { useSearchMembersInfinite } from "@/api/generated/moderation/moderation";
import { MemberRow } from "@/components/moderation/MemberRow";
import {
  ChipSelect,
  NoMatchState,
  PagedList,
  SearchField,
  SkeletonList,
  StackScreen,
} from "@/components/ui";
import { useDebouncedSearch } from "@/hooks/useDebouncedSearch";

export function MemberSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = useDebouncedSearch();
  const [filter, setFilter] = useState<MemberFilter>("all");
  const members = useSearchMembersInfinite(
    { search, filter },
    { query: { placeholderData: keepPreviousData } },
  );
  const options = Object.values(MemberFilter).map((value) => ({
    value,
    label: t(`moderation.members.filters.${value}`),
  }));

  function clearFilters(): void {
    setSearchText("");
    setFilter("all");
  }

  return (
    <StackScreen
      title={t("moderation.members.title")}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("moderation.members.search")}
          />
          <ChipSelect options={options} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        query={members}
        renderItem={(member) => <MemberRow member={member} />}
        skeleton={<SkeletonList shape="person" />}
        empty={<NoMatchState onClear={clearFilters} />}
      />
    </StackScreen>
  );
}
