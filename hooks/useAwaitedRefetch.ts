import { useQueryClient, type QueryKey } from "@tanstack/react-query";

/**
 * Return a mutation's `onSuccess` that keeps it pending until `queryKey` has refetched, so that a
 * control never shows its previous value between the write and the read.
 */
export function useAwaitedRefetch(queryKey: QueryKey): () => Promise<void> {
  const queryClient = useQueryClient();
  // The query client has already started this refetch.
  return () => queryClient.refetchQueries({ queryKey, type: "active" }, { cancelRefetch: false });
}
