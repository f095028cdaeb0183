import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetQueueCounts } from "@/api/generated/moderation/moderation";
import { AppealQueue } from "@/components/appeals/AppealQueue";
import { ReportedExperienceQueue } from "@/components/moderation/ReportedExperienceQueue";
import { ReportedPostQueue } from "@/components/moderation/ReportedPostQueue";
import { ChipSelect, TabScreen } from "@/components/ui";
import { useNonEmptyGroup } from "@/hooks/useNonEmptyGroup";
import { appendCount } from "@/utils/text";

const QUEUE_NAMES = ["posts", "experiences", "appeals"] as const;

const QUEUES = {
  posts: ReportedPostQueue,
  experiences: ReportedExperienceQueue,
  appeals: AppealQueue,
};

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useGetQueueCounts();
  const [selectedName, setSelectedName] = useNonEmptyGroup(QUEUE_NAMES, counts);
  const Queue = QUEUES[selectedName];
  const options = QUEUE_NAMES.map((name) => ({
    value: name,
    label: appendCount(t(`moderation.reports.queues.${name}`), counts?.[name]),
  }));

  return (
    <TabScreen
      overline={t("moderation.overline")}
      title={t("common.tabs.reports")}
      toolbar={<ChipSelect options={options} value={selectedName} onChange={setSelectedName} />}
    >
      <Queue />
    </TabScreen>
  );
}
