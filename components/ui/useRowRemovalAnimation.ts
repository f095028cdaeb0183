import type { FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useLayoutEffect, type RefObject } from "react";
import { LayoutAnimation } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const REMOVAL_MS = 200;

/**
 * Return the items that `listRef` must show so that a removed row fades out and the rest close up.
 * FlashList must be told before the render that removes the row, so that render is deferred.
 */
export function useRowRemovalAnimation<TItem>(
  listRef: RefObject<FlashListRef<TItem> | null>,
  items: readonly TItem[],
  getKey: (item: TItem) => string | number,
): readonly TItem[] {
  const isMotionReduced = useReducedMotion();
  const previousItems = useDeferredValue(items);
  const keys = new Set(items.map(getKey));
  const keptCount = previousItems.filter((item) => keys.has(getKey(item))).length;
  // A list that keeps none of its rows has been replaced, for example by a filter.
  const isRemovalPending = !isMotionReduced && keptCount > 0 && keptCount < previousItems.length;

  useLayoutEffect(() => {
    if (!isRemovalPending) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(LayoutAnimation.create(REMOVAL_MS, "easeInEaseOut", "opacity"));
  }, [isRemovalPending, listRef]);

  return isRemovalPending ? previousItems : items;
}
