import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { getGetMeQueryKey } from "@/api/generated/account/account";
import type { Me } from "@/api/generated/model";

/** Return a function that applies the account from a write's response without a refetch. */
export function useSetCurrentUser(): (user: Me) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (user) => void queryClient.setQueryData(getGetMeQueryKey(), user),
    [queryClient],
  );
}
