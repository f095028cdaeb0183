import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";

/** Return a function that formats a follower count as "12.5K followers". */
export function useFollowerFormatter(): (count: number) => string {
  const { t } = useTranslation();
  const { formatCompactCount } = useFormatters();
  return (count) => t("common.followers", { count, formattedCount: formatCompactCount(count) });
}
