import type { ActivityItem } from "@/api/generated/model";
import { toDateKey } from "@/utils/dateFormatters";

type ActivityEntry =
  | { type: "heading"; key: string; date: string }
  | { type: "item"; key: string; item: ActivityItem };

/** Return `items` with a heading before the first of each day in the phone's time zone. */
export function insertDayHeadings(items: ActivityItem[]): ActivityEntry[] {
  const entries: ActivityEntry[] = [];
  const dayKeys = new Set<string>();
  for (const item of items) {
    const dayKey = toDateKey(item.createdAt);
    if (!dayKeys.has(dayKey)) entries.push({ type: "heading", key: dayKey, date: item.createdAt });
    dayKeys.add(dayKey);
    entries.push({ type: "item", key: item.id, item });
  }
  return entries;
}
