import type { CalendarDate } from '@fernday/core/dates';
import { getPlanningWindow } from '@fernday/core/planner';
import type { UseQueryResult } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { CALENDAR_TABLES } from '@/lib/calendar/queries';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { useSettings } from '@/lib/settings/settings';
import { useCurrentTime } from '@/lib/time/current-time';

import { buildPreview, NO_ADJUSTMENTS, type PlanPreview } from './preview';
import { type PlanSource, readPlanSource } from './queries';

export type PlanActions = {
  setDuration(taskId: string, durationMin: number | null): void;
  setDropped(taskId: string, isDropped: boolean): void;
  setMoved(taskIds: string[], isMoved: boolean): void;
  setIncludesMissedTasks(includesMissedTasks: boolean): void;
};

type DayPlanState = {
  query: UseQueryResult<PlanSource>;
  preview: PlanPreview | undefined;
  includesMissedTasks: boolean;
  actions: PlanActions;
};

/** The preview follows the clock and the database, so that it is never applied out of date. */
export function useDayPlan(date: CalendarDate): DayPlanState {
  const now = useCurrentTime();
  const hours = useSettings();
  const [adjustments, setAdjustments] = useState(NO_ADJUSTMENTS);
  const isTodayOver = getPlanningWindow(now.date, hours, now).durationMin === 0;
  const request = { date, today: now.date, isTodayOver };
  const query = useLiveQuery({
    queryKey: ['planSource', request],
    tables: CALENDAR_TABLES,
    query: (orm) => readPlanSource(orm, request),
  });
  const source = query.data;
  const preview = useMemo(
    () => source && buildPreview(source, adjustments, { hours, now }),
    [source, adjustments, hours, now],
  );

  function updateTaskIds(
    key: 'droppedTaskIds' | 'movedTaskIds',
    taskIds: string[],
    isIncluded: boolean,
  ): void {
    setAdjustments((current) => ({
      ...current,
      [key]: isIncluded ? union(current[key], taskIds) : difference(current[key], taskIds),
    }));
  }

  const actions: PlanActions = {
    setDuration: (taskId, durationMin) =>
      setAdjustments((current) => ({
        ...current,
        durationsByTaskId: { ...current.durationsByTaskId, [taskId]: durationMin },
      })),
    setDropped: (taskId, isDropped) => updateTaskIds('droppedTaskIds', [taskId], isDropped),
    setMoved: (taskIds, isMoved) => updateTaskIds('movedTaskIds', taskIds, isMoved),
    setIncludesMissedTasks: (includesMissedTasks) =>
      setAdjustments((current) => ({ ...current, includesMissedTasks })),
  };
  return { query, preview, includesMissedTasks: adjustments.includesMissedTasks, actions };
}
