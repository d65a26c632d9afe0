import { LIMITS } from '@fernday/core/constants';
import { type CalendarDate, getWallClock } from '@fernday/core/dates';
import { and, gte, sql } from 'drizzle-orm';

import { loadParsers } from '@/deferred/load-parsers';
import { listActiveSeries } from '@/lib/calendar/projections';
import type { Database } from '@/lib/db/database';
import { tasks } from '@/lib/db/schema';
import { createPause } from '@/lib/import/pause';
import type { OutgoingFile } from '@/lib/platform/save-file.types';
import { IS_LIVE } from '@/lib/tasks/conditions';
import { listDatedSubTasks } from '@/lib/tasks/dated-sub-tasks';

/** Builds the feed's calendar from this device's records, with no account or network. */
export async function createCalendarFile(database: Database): Promise<OutgoingFile> {
  const { CALENDAR_MIME_TYPE, getCalendarStart, MAX_EVENTS_PER_KIND, writeCalendar } =
    await loadParsers();
  const { clock } = database;
  const today = getWallClock(clock).date;
  const start = getCalendarStart(today);

  const source = await database.read(async (orm) => ({
    tasks: await orm
      .select({
        id: tasks.id,
        title: tasks.title,
        dueDate: sql<CalendarDate>`${tasks.dueDate}`,
        dueTime: tasks.dueTime,
        durationMin: tasks.durationMin,
        status: tasks.status,
      })
      .from(tasks)
      .where(and(IS_LIVE, gte(tasks.dueDate, start)))
      .orderBy(sql`abs(julianday(${tasks.dueDate}) - julianday(${today}))`, tasks.id)
      .limit(MAX_EVENTS_PER_KIND),
    subTasks: (await listDatedSubTasks(orm, start, LIMITS.maxDate)).slice(0, MAX_EVENTS_PER_KIND),
    series: await listActiveSeries(orm),
  }));

  const parts = await writeCalendar(source, {
    today,
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    pause: createPause(new AbortController().signal),
  });
  return { name: `fernday-calendar-${today}.ics`, mimeType: CALENDAR_MIME_TYPE, parts };
}
