import type { OutputRecord } from '@/stores/outputRepository';
import type { StoredRow } from '@/stores/table';

export type OutputListItem =
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'record'; key: string; record: OutputRecord }
  | { type: 'invalid'; key: string; rowId: string };

/** Returns local midnight, `dayOffset` calendar days from `timestampMs`. A day need not have 24 hours. */
export function getDayStart(timestampMs: number, dayOffset = 0): number {
  const date = new Date(timestampMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** Puts a heading before the first record of each local day. `rows` are sorted by time. */
export function groupByDay(rows: StoredRow<OutputRecord>[]): OutputListItem[] {
  const items: OutputListItem[] = [];
  let previousDayStartMs: number | null = null;
  for (const { id, value: record } of rows) {
    if (!record) {
      items.push({ type: 'invalid', key: id, rowId: id });
      continue;
    }
    const dayStartMs = getDayStart(record.createdAt);
    if (dayStartMs !== previousDayStartMs) items.push({ type: 'day', key: `day-${dayStartMs}`, dayStartMs });
    previousDayStartMs = dayStartMs;
    items.push({ type: 'record', key: id, record });
  }
  return items;
}
