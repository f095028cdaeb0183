import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import {
  getGetUnreadCountQueryKey,
  getListActivityInfiniteQueryKey,
  markActivityRead,
} from "@/api/generated/activity/activity";
import type { ActivityItem } from "@/api/generated/model";
import { useIsOffline } from "@/hooks/useIsOffline";

/**
 * Mark `items` as read while their screen is in view. The badge clears at once, and the unread
 * marks stay until the user leaves. A mutation hook would refetch the list and remove them.
 */
export function useMarkActivityAsRead(items: ActivityItem[]): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const lastId = items.find((item) => !item.isRead)?.id;

  useFocusEffect(
    useCallback(() => {
      if (!lastId || isOffline) return;
      markActivityRead({ lastId }).then(
        () => queryClient.invalidateQueries({ queryKey: getGetUnreadCountQueryKey() }),
        // The items stay unread, and the next focus marks them.
        () => null,
      );
    }, [queryClient, lastId, isOffline]),
  );

  useFocusEffect(
    useCallback(
      () => () =>
        void queryClient.invalidateQueries({ queryKey: getListActivityInfiniteQueryKey() }),
      [queryClient],
    ),
  );
}
