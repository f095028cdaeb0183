import { useTranslation } from "react-i18next";

import type { ActivityItem } from "@/api/generated/model";
import { useFormatters } from "@/hooks/useFormatters";

export function useActivityText({ kind, experience, creatorName, params }: ActivityItem): {
  title: string;
  body: string;
} {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const options = {
    context: params.notice ?? params.outcome,
    replace: {
      ...params,
      title: experience?.title ?? t("activity.removedExperience"),
      partner: experience?.partnerName ?? t("activity.removedPartner"),
      when: experience ? formatDateTime(experience.startAt, experience.timeZone) : "",
      creator: creatorName ?? t("activity.removedCreator"),
    },
  };
  return {
    title: t(`activity.kinds.${kind}.title`, options),
    body: t(`activity.kinds.${kind}.body`, options),
  };
}
