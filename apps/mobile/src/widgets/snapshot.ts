import type { CalendarDate, WallClock } from '@fernday/core/dates';
import type { Settings } from '@fernday/core/records';

import type { Orm } from '@/lib/db/orm';
import { formatTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { listTaskSummaries, type TaskSummary } from '@/lib/tasks/task-summaries';
import { getTodayProgress, getTodaySections } from '@/lib/today/queries';
import { type Colors, type ColorScheme, getColors } from '@/theme/palettes';

export type WidgetTask = { id: string; title: string; detail: string; isOverdue: boolean };

/** Everything that either widget draws. It holds no null, which iOS cannot store in UserDefaults. */
export type WidgetSnapshot = {
  tasks: WidgetTask[];
  /** "8 to do", counting the open tasks that `tasks` omits. Empty when there are none. */
  openCountText: string;
  /** Shown in place of an empty `tasks`. */
  message: string;
  progress: { fraction: number; text: string; accessibilityLabel: string };
  colors: Record<ColorScheme, Colors>;
  urls: { today: string; add: string };
};

const MAX_TASK_COUNT = 5;
const URLS = { today: 'fernday:///', add: 'fernday://add' };

function toWidgetTask(
  { id, title, dueDate, dueTime }: TaskSummary,
  today: CalendarDate,
): WidgetTask {
  // Only earlier days count, because a widget is not redrawn at the minute that a due time passes.
  if (dueDate !== today) return { id, title, detail: 'Overdue', isOverdue: true };
  return { id, title, detail: dueTime === null ? '' : formatTime(dueTime), isOverdue: false };
}

/** Returns the first open tasks in the order of the Today screen. */
async function listOpenTasks(orm: Orm, now: WallClock): Promise<WidgetTask[]> {
  const [overdueSection, todaySection] = getTodaySections(now);
  const overdue = await listTaskSummaries(orm, overdueSection, { limit: MAX_TASK_COUNT });
  const upcoming = await listTaskSummaries(orm, todaySection, {
    limit: MAX_TASK_COUNT - overdue.length,
  });
  return [...overdue, ...upcoming].map((task) => toWidgetTask(task, now.date));
}

function describeProgress(doneCount: number, totalCount: number): WidgetSnapshot['progress'] {
  if (totalCount === 0) {
    return { fraction: 0, text: '—', accessibilityLabel: 'Today’s progress: no tasks' };
  }
  return {
    fraction: doneCount / totalCount,
    text: `${doneCount}/${totalCount}`,
    accessibilityLabel: `Today’s progress: ${doneCount} of ${totalCount} done`,
  };
}

function getMessage(openCount: number, doneCount: number): string {
  if (openCount > 0) return `Unlock Fernday to see ${formatCount(openCount, 'task')}`;
  return doneCount > 0 ? 'All done for today' : 'Nothing planned today';
}

/** Returns what the widgets show at `now`, which can be in the future. */
export async function getWidgetSnapshot(
  orm: Orm,
  now: WallClock,
  { accent, appLock }: Pick<Settings, 'accent' | 'appLock'>,
): Promise<WidgetSnapshot> {
  const { doneCount, totalCount, earlierOpenCount } = await getTodayProgress(orm, now.date);
  const openCount = totalCount - doneCount + earlierOpenCount;
  return {
    tasks: appLock ? [] : await listOpenTasks(orm, now),
    openCountText: openCount === 0 ? '' : `${openCount} to do`,
    message: getMessage(openCount, doneCount),
    progress: describeProgress(doneCount, totalCount),
    colors: { light: getColors(accent, 'light'), dark: getColors(accent, 'dark') },
    urls: URLS,
  };
}
