import { useEffect } from 'react';

import { getTaskPage } from '@/lib/tasks/task-pages';
import { type TaskEntriesQuery, useTaskPages } from '@/lib/tasks/useTaskEntries';
import { useCurrentTime, useToday } from '@/lib/time/current-time';

import { getTodaySections } from './queries';

/** Reads Today's list, and reads it again each minute, because a task can become overdue. */
export function useTodayEntries(): TaskEntriesQuery {
  // The time is not in the key: a new key would drop the loaded pages and the scroll position.
  const query = useTaskPages(['today', useToday()], (orm, cursor) =>
    getTaskPage(orm, getTodaySections(useCurrentTime.getState()), cursor),
  );
  const { refetch } = query;
  useEffect(() => useCurrentTime.subscribe(() => void refetch()), [refetch]);
  return query;
}
