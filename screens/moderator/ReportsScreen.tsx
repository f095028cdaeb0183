import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetQueueCounts } from "@/api/generated/moderation/moderation";
import { AppealQueue } from "@/components/appeals/AppealQueue";
import { ReportedExperienceQueue } from "@/components/moderation/ReportedExperienceQueue";
import { ReportedPostQueue } from "@/components/moderation/ReportedPostQueue";
import { ChipSelect, TabScreen } from "@/components/ui";
import { appendCount } from "@/utils/text";

const QUEUES = [
  { name: "posts", Queue: ReportedPostQueue },
  { name: "experiences", Queue: ReportedExperienceQueue },
  { name: "appeals", Queue: AppealQueue },
] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useGetQueueCounts();
  const [selectedName, setSelectedName] = useState<(typeof QUEUES)[number]["name"]>("posts");
  const options = QUEUES.map(({ name }) => ({
    value: name,
    label: appendCount(t(`moderation.reports.queues.${name}`), counts?.[name]),
  }));

  return (
    <TabScreen
      overline={t("moderation.overline")}
      title={t("common.tabs.reports")}
      toolbar={<ChipSelect options={options} value={selectedName} onChange={setSelectedName} />}
    >
      {QUEUES.map(({ name, Queue }) => name === selectedName && <Queue key={name} />)}
    </TabScreen>
  );
}
