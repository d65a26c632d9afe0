import type { Fields } from '@fernday/core';

import type { Version } from './versions';

type CalendarColumns = Pick<Fields<'task'>, 'dueDate' | 'seriesId' | 'occurrenceIndex'>;

const EMPTY_COLUMNS: CalendarColumns = { dueDate: null, seriesId: null, occurrenceIndex: null };

/**
 * The columns are set only for live tasks and sub-tasks. An index on the payload's own fields would
 * make PostgreSQL parse every payload again for each field.
 */
export function getCalendarColumns({ entity, payload }: Version): CalendarColumns {
  if (payload.deletedAt !== null) return EMPTY_COLUMNS;

  const { dueDate, seriesId, occurrenceIndex } = payload as typeof payload & CalendarColumns;
  if (entity === 'task') return { dueDate, seriesId, occurrenceIndex };
  return entity === 'subTask' ? { ...EMPTY_COLUMNS, dueDate } : EMPTY_COLUMNS;
}
