import { useGetBrief, useGetCalendar } from "@/api/generated/briefs/briefs";
import type { AttendeeBrief } from "@/api/generated/model";
import type { QueryState } from "@/components/ui/QueryView";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";

/**
 * Return the brief of `requestId` from the calendar, which is cached for offline use. Only a brief
 * that the calendar lacks is fetched by itself.
 */
export function useBrief(requestId: string): QueryState<AttendeeBrief> {
  const calendar = useGetCalendar();
  const listedBrief = calendar.data?.items.find((brief) => brief.id === requestId);
  const isUnlisted = !listedBrief && !calendar.isPending;
  const unlistedBrief = useGetBrief(requestId, { query: { enabled: isUnlisted } });
  const query = isUnlisted ? unlistedBrief : calendar;
  useScheduledRefetch(query);

  return {
    data: isUnlisted ? unlistedBrief.data : listedBrief,
    error: query.error,
    isError: query.isError,
    refetch: query.refetch,
  };
}
