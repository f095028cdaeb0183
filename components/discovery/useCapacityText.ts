import { useTranslation } from "react-i18next";

import type { FeedCard } from "@/api/generated/model";

/** Return "2 spots left", or that only the waitlist is open. */
export function useCapacityText({
  spotsLeft,
  isWaitlistOnly,
}: Pick<FeedCard, "spotsLeft" | "isWaitlistOnly">): string {
  const { t } = useTranslation();
  if (spotsLeft === 0) return t("discovery.capacity.full");
  return isWaitlistOnly
    ? t("discovery.capacity.waitlistOnly")
    : t("common.remainingCapacity", { count: spotsLeft });
}
