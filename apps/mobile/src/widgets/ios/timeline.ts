import { addDays, getWallClock, listDates, toTimestamp } from '@fernday/core/dates';
import type { Settings } from '@fernday/core/records';

import type { Database } from '@/lib/db/database';

import { getWidgetSnapshot, type WidgetSnapshot } from '../snapshot';

/** iOS passes empty props for a placeholder, and the last timeline entry has them too. */
export type WidgetProps = { snapshot?: WidgetSnapshot };
type TimelineEntry = { date: Date; props: WidgetProps };

const FUTURE_DAY_COUNT = 7;
const MIDNIGHT = '00:00';

/** Returns an entry for now and for each coming midnight, then an empty one for when they run out. */
export async function getWidgetTimeline(
  database: Database,
  settings: Settings,
): Promise<TimelineEntry[]> {
  const timeZone = database.clock.getTimeZone();
  const now = getWallClock(database.clock);
  const midnights = listDates(addDays(now.date, 1), FUTURE_DAY_COUNT).map((date) => ({
    date,
    time: MIDNIGHT,
  }));

  const entries: TimelineEntry[] = [];
  for (const wallClock of [now, ...midnights]) {
    const snapshot = await database.read((orm) => getWidgetSnapshot(orm, wallClock, settings));
    entries.push({ date: new Date(toTimestamp(wallClock, timeZone)), props: { snapshot } });
  }
  const expiry = { date: addDays(now.date, FUTURE_DAY_COUNT + 1), time: MIDNIGHT };
  return [...entries, { date: new Date(toTimestamp(expiry, timeZone)), props: {} }];
}
