import { DAY_MS } from '../../dates';
import { assertTaskCount } from '../limits';
import {
  addDetail,
  createSourceTask,
  type Due,
  type ReadOptions,
  type SourceFile,
  type SourceTask,
  toAllDay,
} from '../source-task';
import { concatLazily } from '../steps';
import { foldOccurrences } from './google-tasks-recurrence';
import { readIsoMoment } from '../values/date-text';
import { type JsonObject, toArray, toNumber, toObjects, toText } from '../values/json';
import { type Moment, toCompletion, toDue, toInstant } from '../values/moment';

/** Google writes a date as midnight, in UTC or in the owner's zone. */
function findMidnightDate(moment: Moment | null, timeZone: string): Due | null {
  const readings = [toDue(moment, 'UTC'), toDue(moment, timeZone)];
  return toAllDay(readings.find((due) => due?.time === '00:00') ?? null);
}

function readDue(task: SourceTask, item: JsonObject, timeZone: string): Due | null {
  const scheduledTimes = toObjects(item.scheduled_time);
  const scheduledTime = scheduledTimes.find((entry) => entry.current) ?? scheduledTimes[0];
  const start = readIsoMoment(task, 'Due', toText(scheduledTime?.start));
  if (start !== null) return findMidnightDate(start, timeZone) ?? toDue(start, timeZone);

  const due = readIsoMoment(task, 'Due', toText(item.due));
  if (typeof due !== 'number') return toAllDay(due);
  // `due` never has a time, so any other value is midnight in an unknown zone: take the nearest day.
  return findMidnightDate(due, timeZone) ?? toAllDay(toDue(due + DAY_MS / 2, 'UTC'));
}

function readTask(item: JsonObject, category: string, timeZone: string): SourceTask {
  const task = createSourceTask({
    id: toText(item.id),
    parentId: toText(item.parent),
    persistentId: toText(item.id),
    title: toText(item.title),
    notes: toText(item.notes),
    category,
    priority: item.starred === true ? 'high' : 'none',
    status: toText(item.status).toLowerCase() === 'completed' ? 'done' : 'open',
    skipReason: item.deleted === true ? 'deleted' : null,
  });
  task.due = readDue(task, item, timeZone);
  task.completion = toCompletion(
    readIsoMoment(task, 'Completed', toText(item.completed)),
    timeZone,
  );
  task.createdAt = toInstant(readIsoMoment(task, 'Created', toText(item.created)), timeZone);
  for (const link of toObjects(item.links)) {
    addDetail(task, toText(link.description) || 'Link', toText(link.link));
  }
  return task;
}

function comparePositions(first: JsonObject, second: JsonObject): number {
  return toNumber(first.position) - toNumber(second.position);
}

function* readList(list: JsonObject, options: ReadOptions): Generator<SourceTask, void> {
  const category = toText(list.title);
  const seriesById = new Map(
    toObjects(list.recurrences)
      .filter((recurrence) => toText(recurrence.id))
      .map((recurrence) => [toText(recurrence.id), { recurrence, tasks: [] as SourceTask[] }]),
  );
  for (const item of toObjects(list.items).sort(comparePositions)) {
    const task = readTask(item, category, options.timeZone);
    const series = seriesById.get(toText(item.task_recurrence_id));
    if (series && !task.skipReason) series.tasks.push(task);
    else yield task;
  }
  for (const { recurrence, tasks } of seriesById.values()) {
    yield* foldOccurrences(recurrence, tasks, category, options.today);
  }
}

export function isGoogleTasksExport(root: JsonObject): boolean {
  return toText(root.kind).toLowerCase() === 'tasks#tasklists';
}

export function readGoogleTasksExport(root: JsonObject, options: ReadOptions): SourceFile {
  const lists = toObjects(root.items);
  assertTaskCount(lists.reduce((total, list) => total + toArray(list.items).length, 0));
  return {
    format: 'googleTasks',
    tasks: concatLazily(lists.map((list) => readList(list, options))),
  };
}
