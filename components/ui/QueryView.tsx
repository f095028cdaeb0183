import type { ReactElement, ReactNode } from "react";

import { ErrorState, isNotFoundError } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";

/** The part of a TanStack Query result that the kit reads. */
export interface QueryState<TData> {
  data: TData | undefined;
  error: unknown;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** What stands in for data that has not arrived: a skeleton, or the error with a retry button. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps): ReactElement {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <>{skeleton}</>;
}

interface QueryViewProps<TData> {
  query: QueryState<TData>;
  skeleton?: ReactNode;
  /**
   * `scroll` puts the content in a `ScrollBody` with pull to refresh, `custom` leaves the body to
   * `children` (a form or an edge-to-edge cover), and `inline` is for a section of another body.
   */
  layout?: "scroll" | "custom" | "inline";
  children: (data: TData) => ReactNode;
}

/** Render `children` once `query` has data. Cached data outlives a failed refetch, except a 404. */
export function QueryView<TData>({
  query,
  skeleton,
  layout = "scroll",
  children,
}: QueryViewProps<TData>): ReactElement {
  const data = isNotFoundError(query.error) ? undefined : query.data;
  const content =
    data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);

  if (layout === "inline" || (layout === "custom" && data !== undefined)) {
    return <>{content}</>;
  }
  return <ScrollBody onRefresh={query.refetch}>{content}</ScrollBody>;
}
