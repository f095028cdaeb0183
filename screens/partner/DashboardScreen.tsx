import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  useGetDashboardSummary,
  useListDashboardExperiencesInfinite,
} from "@/api/generated/dashboard/dashboard";
import type { DashboardGroup } from "@/api/generated/model";
import { DashboardCard } from "@/components/partner/DashboardCard";
import { UnansweredRequestsCard } from "@/components/partner/UnansweredRequestsCard";
import { ChipSelect, EmptyState, PagedList, TabScreen, type IconName } from "@/components/ui";
import { useCurrentPartner } from "@/hooks/useCurrentPartner";
import { useNonEmptyGroup } from "@/hooks/useNonEmptyGroup";
import { appendCount } from "@/utils/text";

const GROUPS = ["upcoming", "to_rate", "drafts", "past"] as const;

const EMPTY_ICONS: Record<DashboardGroup, IconName> = {
  upcoming: "sparkles",
  to_rate: "checkmark-done",
  drafts: "document-text",
  past: "time",
};

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partner = useCurrentPartner();
  const { data: summary, refetch: refetchSummary } = useGetDashboardSummary();
  const counts: Partial<Record<DashboardGroup, number>> = {
    upcoming: summary?.upcomingCount,
    to_rate: summary?.toRateCount,
    drafts: summary?.draftCount,
  };
  const [group, setGroup] = useNonEmptyGroup(GROUPS, counts);
  const experiences = useListDashboardExperiencesInfinite({ group });

  const options = GROUPS.map((value) => ({
    value,
    label: appendCount(t(`partner.dashboard.groups.${value}`), counts[value]),
  }));

  return (
    <TabScreen overline={t("partner.dashboard.title")} title={partner.name}>
      <PagedList
        query={experiences}
        onRefresh={() => Promise.all([experiences.refetch(), refetchSummary()])}
        renderItem={(experience) => <DashboardCard experience={experience} />}
        header={
          <>
            {summary?.unansweredRequests && (
              <UnansweredRequestsCard requests={summary.unansweredRequests} />
            )}
            <ChipSelect options={options} value={group} onChange={setGroup} />
          </>
        }
        empty={
          <EmptyState
            icon={EMPTY_ICONS[group]}
            title={t(`partner.dashboard.empty.${group}.title`)}
            message={t(`partner.dashboard.empty.${group}.message`)}
            action={{
              label: t("partner.createExperience"),
              onPress: () => navigation.navigate("ExperienceEditor"),
            }}
          />
        }
      />
    </TabScreen>
  );
}
