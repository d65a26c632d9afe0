import type { CalendarDate } from '@fernday/core/dates';

import type { CalendarItem } from './calendar-items';
import type { CalendarDay } from './queries';

export type AgendaRow = { key: string; date: CalendarDate } & (
  | { type: 'heading'; day: CalendarDay }
  | { type: 'item'; item: CalendarItem }
  | { type: 'more'; hiddenCount: number }
);

/** Returns a day's heading, its first `itemLimit` items, and a row that counts the rest. */
export function createAgendaRows(day: CalendarDay, itemLimit: number): AgendaRow[] {
  const { date } = day;
  const items = day.items.slice(0, itemLimit);
  const rows: AgendaRow[] = [
    { type: 'heading', key: `heading/${date}`, date, day },
    ...items.map((item): AgendaRow => ({ type: 'item', key: item.key, date, item })),
  ];
  const hiddenCount = day.itemCount - items.length;
  if (hiddenCount > 0) rows.push({ type: 'more', key: `more/${date}`, date, hiddenCount });
  return rows;
}
