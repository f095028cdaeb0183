import type { QueryKey } from "@tanstack/react-query";

/** Split a generated key, which is `[path, params?]` with "infinite" first for a paged list. */
export function parseQueryKey(queryKey: QueryKey): {
  isInfinite: boolean;
  path: string;
  params: object;
} {
  const isInfinite = queryKey[0] === "infinite";
  const [path, params] = queryKey.slice(isInfinite ? 1 : 0);
  return { isInfinite, path: String(path), params: params ?? {} };
}
