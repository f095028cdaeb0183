import { useTranslation } from "react-i18next";

import type { FeedCard } from "@/api/generated/model";

/** Return "2 spots left", or that only the waitlist is open. */
export function useCapacityText({
  spotsLeft,
  isWaitlistOnly,
}: Pick<FeedCard, "spotsLeft" | "isWaitlistOnly">): string {
  const { t } = useTranslation();
  if (spotsLeft === 0) return t("discovery.spots.full");
  return isWaitlistOnly
    ? t("discovery.spots.waitlistOnly")
    : t("common.spotsLeft", { count: spotsLeft });
}
