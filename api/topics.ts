import type { QueryKey } from "@tanstack/react-query";

import { parseQueryKey } from "@/api/parseQueryKey";
import type { Topic } from "@/services/LiveUpdates";

/** The API paths that each topic affects. A broad topic excludes paths, so a new one is included. */
const PATH_PATTERNS: Record<Topic, RegExp> = {
  account: /^\//,
  experiences: /^\/(?!cities|community|tickets)/,
  moderation: /^\/moderation/,
  invitations: /^\/(invitations|feed|experiences)/,
  tickets: /^\/tickets/,
  activity: /^\/activity/,
};

/** Return whether a change of `topics` makes the generated query with `queryKey` stale. */
export function isQueryAffected(queryKey: QueryKey, topics: Topic[]): boolean {
  const { path } = parseQueryKey(queryKey);
  return topics.some((topic) => PATH_PATTERNS[topic].test(path));
}
