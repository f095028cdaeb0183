import { keepPreviousData } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useGetReach } from "@/api/generated/partner-experiences/partner-experiences";
import { BrandCard, Icon, Notice, SkeletonList } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import type { ExperienceFormProps } from "@/utils/experienceForm";

/** How many creators the form's city, type and start would match. */
export function ReachCard({ control }: ExperienceFormProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [city, type, date, startTime] = useWatch({
    control,
    name: ["city", "type", "date", "startTime"],
  });
  const reach = useGetReach(
    { city, type, date, startTime },
    { query: { enabled: city !== "", placeholderData: keepPreviousData } },
  );

  if (city === "") return null;
  if (reach.isPending) return <SkeletonList shape="text" count={1} />;
  if (!reach.data) {
    return (
      <Notice
        tone="neutral"
        message={t("partner.reach.unavailable")}
        action={{ label: t("common.actions.retry"), onPress: () => void reach.refetch() }}
      />
    );
  }
  const count = reach.data.creatorCount;
  if (count === 0) {
    return <Notice title={t("partner.reach.noneTitle")} message={t("partner.reach.noneMessage")} />;
  }
  return (
    <BrandCard
      leading={<Icon name="people" size={28} color="primary" />}
      title={t("partner.reach.title", { count, formattedCount: formatNumber(count) })}
      subtitle={t("partner.reach.message")}
    />
  );
}
