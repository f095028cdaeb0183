import type { QueueCounts } from "@/api/generated/model";
import { useGetQueueCounts } from "@/api/generated/moderation/moderation";

export type TabCounts = Record<"verification" | "reports" | "tickets", number>;

/** Return how many items wait behind each of the moderator's tabs. */
export function getTabCounts(counts: QueueCounts): TabCounts {
  return {
    verification: counts.verifications,
    reports: counts.posts + counts.experiences + counts.appeals,
    tickets: counts.tickets,
  };
}

export function useTabCounts(): TabCounts | undefined {
  return useGetQueueCounts({ query: { select: getTabCounts } }).data;
}
