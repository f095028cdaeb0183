import { useState } from "react";

/**
 * Return the selected group of a list and the function that selects one. Until that function is
 * called, the selection moves from an empty group to the first of `groups` that has items.
 */
export function useNonEmptyGroup<TGroup extends string>(
  groups: readonly [TGroup, ...TGroup[]],
  counts: Partial<Record<NoInfer<TGroup>, number>> = {},
): [TGroup, (group: TGroup) => void] {
  const [defaultGroup, setDefaultGroup] = useState(groups[0]);
  const [selectedGroup, selectGroup] = useState<TGroup>();
  const nonEmptyGroup = groups.find((group) => counts[group]);
  if (counts[defaultGroup] === 0 && nonEmptyGroup) {
    setDefaultGroup(nonEmptyGroup);
  }
  return [selectedGroup ?? defaultGroup, selectGroup];
}
