import { addMonths, type CalendarDate } from '../dates';
import { countOccurrencesMade, projectDueDates } from '../repeats';
import {
  type CalendarEvent,
  type CalendarSeries,
  type CalendarSource,
  MAX_EVENTS_PER_KIND,
} from './source';

export type EventOptions = {
  today: CalendarDate;
  /** Awaited between small units of work, so that the caller can yield to its event loop. */
  pause: () => Promise<void>;
};

const PROJECTED_MONTH_COUNT = 12;

function* projectSeries(
  series: CalendarSeries,
  today: CalendarDate,
): Generator<CalendarEvent, void> {
  const { rule, title, durationMin } = series;
  if (series.dueDate === null) return;

  const end = addMonths(today, PROJECTED_MONTH_COUNT);
  const current = { dueDate: series.dueDate, occurrencesMade: countOccurrencesMade(series) };
  for (const dueDate of projectDueDates(rule, current, today)) {
    if (dueDate > end) return;
    yield { id: `${rule.id}-${dueDate}`, title, dueDate, dueTime: rule.dueTime, durationMin };
  }
}

/** Reads the series round-robin, so that the limit drops only their most distant occurrences. */
async function listProjectedEvents(
  seriesList: readonly CalendarSeries[],
  { today, pause }: EventOptions,
): Promise<CalendarEvent[]> {
  const events: CalendarEvent[] = [];
  const queue = seriesList.map((series) => projectSeries(series, today));
  for (const occurrences of queue) {
    if (events.length === MAX_EVENTS_PER_KIND) break;
    await pause();
    const next = occurrences.next();
    if (next.done) continue;
    events.push(next.value);
    queue.push(occurrences);
  }
  return events;
}

export async function listEvents(
  { tasks, subTasks, series }: CalendarSource,
  options: EventOptions,
): Promise<CalendarEvent[]> {
  return [
    ...tasks.map((task) => (task.status === 'done' ? { ...task, title: `✓ ${task.title}` } : task)),
    ...subTasks.map((subTask) => ({
      ...subTask,
      title: `${subTask.title} (${subTask.taskTitle})`,
      durationMin: null,
    })),
    ...(await listProjectedEvents(series, options)),
  ];
}
