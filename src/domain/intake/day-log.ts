import type { EntryTime, IntakeEntry } from './entry';

/** One logging action: a single nutrient entry, or all entries of one supplement log. */
export interface LogItem extends EntryTime {
  /** The logGroupId, or the entry id when there is no group. */
  id: string;
  supplementId: string | null;
  supplementName: string | null;
  entries: [IntakeEntry, ...IntakeEntry[]];
}

/** Groups entries into items, keeping the order of each item's first entry. */
export function groupIntoLogItems(entries: readonly IntakeEntry[]): LogItem[] {
  const itemsById = new Map<string, LogItem>();
  for (const entry of entries) {
    const id = entry.logGroupId ?? entry.id;
    const item = itemsById.get(id);
    if (item) {
      item.entries.push(entry);
    } else {
      const { dayKey, takenAt, supplementId, supplementName } = entry;
      itemsById.set(id, { id, dayKey, takenAt, supplementId, supplementName, entries: [entry] });
    }
  }
  return [...itemsById.values()];
}

export function listSupplementLogs(
  entries: readonly IntakeEntry[],
  supplementId: string,
): LogItem[] {
  return groupIntoLogItems(
    entries.filter((entry) => entry.supplementId === supplementId && entry.logGroupId !== null),
  );
}
