import { useGetUnreadCount } from "@/api/generated/activity/activity";

/** Return the number of unread notifications, which is 0 until it loads. */
export function useUnreadCount(): number {
  return useGetUnreadCount().data?.count ?? 0;
}
