import {
  addDays,
  type CalendarDate,
  listDates,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type WallClock,
} from '@fernday/core/dates';
import {
  getEndMin,
  getPlanningWindow,
  type LaterDay,
  planDay,
  type PlanningHours,
  suggestDates,
  type TimeSpan,
} from '@fernday/core/planner';
import { partition, sortBy, sumBy } from 'es-toolkit';

import type { CalendarItem } from '@/lib/calendar/calendar-items';
import { getTimeSpan } from '@/lib/calendar/time-spans';
import type { TaskSummary } from '@/lib/tasks/task-summaries';

import { LATER_DAY_COUNT, type PlanSource } from './queries';

/** The user's choices in the preview. None is stored before Apply. */
export type PlanAdjustments = {
  durationsByTaskId: Record<string, number | null>;
  droppedTaskIds: string[];
  /** Tasks that move to their suggested date if they do not fit. */
  movedTaskIds: string[];
  /** Also plans today's timed tasks whose time is over. */
  includesMissedTasks: boolean;
};

export type FixedEntry = TimeSpan & { kind: 'fixed'; item: CalendarItem };
export type PlannedEntry = TimeSpan & { kind: 'planned'; task: TaskSummary };
export type TimelineEntry = FixedEntry | PlannedEntry | (TimeSpan & { kind: 'free' });

export type UnplacedTask = {
  task: TaskSummary;
  suggestedDate: CalendarDate | null;
  isMoved: boolean;
};

export type PlanPreview = {
  date: CalendarDate;
  window: TimeSpan;
  freeMin: number;
  timeline: TimelineEntry[];
  placements: PlannedEntry[];
  unplacedTasks: UnplacedTask[];
  droppedTasks: TaskSummary[];
  missedTaskCount: number;
  omittedTaskCount: number;
};

type PlanContext = { hours: PlanningHours; now: WallClock };

export const NO_ADJUSTMENTS: PlanAdjustments = {
  durationsByTaskId: {},
  droppedTaskIds: [],
  movedTaskIds: [],
  includesMissedTasks: false,
};

/** An item that runs past midnight into `date` has a negative `startMin`. */
function listFixedEntries(items: readonly CalendarItem[], date: CalendarDate): FixedEntry[] {
  const offsetsByDate = { [addDays(date, -1)]: -MINUTES_PER_DAY, [date]: 0 };
  return items
    .flatMap((item): FixedEntry[] => {
      const offsetMin = offsetsByDate[item.dueDate];
      if (offsetMin === undefined) return [];
      const span = getTimeSpan(item);
      return span ? [{ ...span, startMin: span.startMin + offsetMin, kind: 'fixed', item }] : [];
    })
    .filter((entry) => getEndMin(entry) > 0);
}

function listLaterDays({ date, items }: PlanSource, { hours, now }: PlanContext): LaterDay[] {
  return listDates(addDays(date, 1), LATER_DAY_COUNT).map((laterDate) => ({
    date: laterDate,
    tasks: items
      .filter((item) => item.dueDate === laterDate && item.dueTime === null)
      .map((item) =>
        item.kind === 'task'
          ? item.task
          : { durationMin: item.durationMin, priority: 'none', urgent: false },
      ),
    busySpans: listFixedEntries(items, laterDate),
    window: getPlanningWindow(laterDate, hours, now),
  }));
}

/** Returns the tasks that are still in progress, or whose series has a timed occurrence that day. */
function findScheduledTaskIds(entries: readonly FixedEntry[], nowMin: number): Set<string> {
  const scheduledEntries = entries.filter(
    (entry) =>
      entry.item.kind === 'projection' || (entry.item.kind === 'task' && getEndMin(entry) > nowMin),
  );
  return new Set(scheduledEntries.map(({ item }) => item.taskId));
}

function adjustDuration(task: TaskSummary, adjustments: PlanAdjustments): TaskSummary {
  const durationMin = adjustments.durationsByTaskId[task.id];
  return durationMin === undefined ? task : { ...task, durationMin };
}

export function buildPreview(
  source: PlanSource,
  adjustments: PlanAdjustments,
  context: PlanContext,
): PlanPreview {
  const { date, omittedTaskCount } = source;
  const { hours, now } = context;
  const nowMin = date === now.date ? toMinuteOfDay(now.time) : 0;

  const fixedEntries = listFixedEntries(source.items, date);
  const [busySpans, pastEntries] = partition(fixedEntries, (entry) => getEndMin(entry) > nowMin);
  const missedTasks = pastEntries.flatMap(({ item }) =>
    item.kind === 'task' && item.dueDate === date ? [item.task] : [],
  );

  const scheduledTaskIds = findScheduledTaskIds(fixedEntries, nowMin);
  const candidates = [
    ...(adjustments.includesMissedTasks ? missedTasks : []),
    ...source.tasks.filter((task) => !scheduledTaskIds.has(task.id)),
  ].map((task) => adjustDuration(task, adjustments));
  const [droppedTasks, tasks] = partition(candidates, (task) =>
    adjustments.droppedTaskIds.includes(task.id),
  );

  const window = getPlanningWindow(date, hours, now);
  const plan = planDay({ tasks, busySpans, window });
  const placements = plan.placements.map((span): PlannedEntry => ({ ...span, kind: 'planned' }));
  const freeEntries = plan.gaps.map((gap): TimelineEntry => ({ ...gap, kind: 'free' }));
  const datesByTask = suggestDates(plan.unplacedTasks, listLaterDays(source, context));

  return {
    date,
    window,
    freeMin: sumBy(plan.gaps, (gap) => gap.durationMin),
    timeline: sortBy([...busySpans, ...placements, ...freeEntries], ['startMin']),
    placements,
    unplacedTasks: plan.unplacedTasks.map((task) => ({
      task,
      suggestedDate: datesByTask.get(task) ?? null,
      isMoved: datesByTask.has(task) && adjustments.movedTaskIds.includes(task.id),
    })),
    droppedTasks,
    missedTaskCount: missedTasks.length,
    omittedTaskCount,
  };
}

export function hasTasksToPlan(preview: PlanPreview): boolean {
  const { placements, unplacedTasks, droppedTasks, missedTaskCount } = preview;
  return placements.length + unplacedTasks.length + droppedTasks.length + missedTaskCount > 0;
}
