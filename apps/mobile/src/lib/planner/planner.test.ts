import { toTimeOfDay } from '@fernday/core/dates';
import { range } from 'es-toolkit';

import { completeTasks } from '@/lib/tasks/complete-tasks';
import { createTasks } from '@/lib/tasks/create-tasks';
import { getTask } from '@/lib/tasks/queries';
import { findTableScans } from '@test/device/query-plans';
import { openTestDatabase } from '@test/device/test-database';

import { applyPlan } from './apply-plan';
import { buildPreview, NO_ADJUSTMENTS } from './preview';
import { readPlanSource } from './queries';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-06', '2027-01-07', '2027-01-08'];
const HOURS = { planningStartTime: '09:00', planningEndTime: '12:00' };
const DAILY = { freq: 'daily', interval: 1 };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const addTask = (title, fields = {}) => database.addTask({ title, dueDate: TODAY, ...fields });
const readTask = (taskId) => database.read((orm) => getTask(orm, taskId));
const completeTask = (taskId) =>
  database.runCommand((transaction) => completeTasks(transaction, [taskId]));

async function previewPlan({ date = TODAY, time = '08:00', ...adjustments } = {}) {
  const request = { date, today: TODAY, isTodayOver: time >= HOURS.planningEndTime };
  const source = await database.read((orm) => readPlanSource(orm, request));
  return buildPreview(
    source,
    { ...NO_ADJUSTMENTS, ...adjustments },
    { hours: HOURS, now: { date: TODAY, time } },
  );
}

async function listPlacements(options?) {
  const { placements } = await previewPlan(options);
  return placements.map(({ task, startMin }) => `${toTimeOfDay(startMin)} ${task.title}`);
}

async function savePlan(options?) {
  const preview = await previewPlan(options);
  await database.runCommand((transaction) => applyPlan(transaction, preview));
}

describe('the preview', () => {
  test('places the open untimed and overdue tasks only', async () => {
    await addTask('Untimed');
    await addTask('Overdue', { dueDate: YESTERDAY, dueTime: '15:00' });
    await addTask('Timed', { dueTime: '11:00' });
    await addTask('Later', { dueDate: TOMORROW });
    await addTask('Undated', { dueDate: null });
    await completeTask(await addTask('Done'));
    expect(await listPlacements()).toEqual(['09:00 Overdue', '09:30 Untimed']);
  });

  test.each([
    ['a timed task', { dueTime: '09:00' }],
    ['a projected occurrence', { dueDate: YESTERDAY, dueTime: '09:00', repeat: DAILY }],
    [
      'a timed sub-task',
      { dueDate: null, subTasks: [{ title: 'Step', dueDate: TODAY, dueTime: '09:00' }] },
    ],
    [
      'a timed sub-task of a task on the same day',
      { dueTime: '11:00', subTasks: [{ title: 'Step', dueDate: TODAY, dueTime: '09:00' }] },
    ],
    [
      'a task that runs on from yesterday',
      { dueDate: YESTERDAY, dueTime: '23:30', durationMin: 600 },
    ],
  ])('plans around %s', async (_, fields) => {
    await addTask('Fixed', fields);
    await addTask('Write');
    expect(await listPlacements()).toEqual(['09:30 Write']);
  });

  test('uses the time of a done task', async () => {
    await completeTask(await addTask('Done', { dueTime: '09:00' }));
    await addTask('Write');
    expect(await listPlacements()).toEqual(['09:00 Write']);
  });

  test.each([
    [false, []],
    [true, ['10:30 Missed']],
  ])('with includesMissedTasks %s, places %j', async (includesMissedTasks, expected) => {
    await addTask('Missed', { dueTime: '09:00' });
    await addTask('In progress', { dueTime: '09:30', durationMin: 60 });
    expect(await listPlacements({ time: '10:00', includesMissedTasks })).toEqual(expected);
  });

  test('of a future day takes overdue tasks, except those that repeat', async () => {
    await addTask('Today');
    await addTask('Overdue', { dueDate: YESTERDAY });
    await addTask('Habit', { dueDate: YESTERDAY, repeat: DAILY });
    expect(await listPlacements({ date: TOMORROW })).toEqual(['09:00 Overdue']);
  });

  test("of a future day takes today's untimed tasks after the planning hours", async () => {
    await addTask('Untimed');
    await addTask('Dinner', { dueTime: '21:00' });
    expect(await listPlacements({ date: TOMORROW, time: '20:00' })).toEqual(['09:00 Untimed']);
  });

  test('counts overlapping timed tasks once in the load', async () => {
    await addTask('First', { dueTime: '09:00', durationMin: 60 });
    await addTask('Second', { dueTime: '09:30', durationMin: 60 });
    expect((await previewPlan()).freeMin).toBe(90);
  });

  test('suggests the first day with room beside its own tasks', async () => {
    await addTask('Essay', { durationMin: 120 });
    await addTask('Untimed', { dueDate: TOMORROW, durationMin: 90 });
    await addTask('Timed', { dueDate: '2027-01-09', dueTime: '10:15' });
    const { unplacedTasks } = await previewPlan({ time: '11:00' });
    expect(unplacedTasks).toMatchObject([{ suggestedDate: '2027-01-10' }]);
  });

  test('considers the 200 most important tasks', async () => {
    const drafts = range(204).map(() => ({ title: 'Backlog', dueDate: YESTERDAY }));
    await database.runCommand((transaction) => createTasks(transaction, drafts));
    await addTask('Urgent', { urgent: true });
    const { placements, omittedTaskCount } = await previewPlan();
    expect([placements[0].task.title, omittedTaskCount]).toEqual(['Urgent', 5]);
  });

  test('reads no whole table', async () => {
    const request = { date: TOMORROW, today: TODAY, isTodayOver: true };
    expect(await findTableScans((orm) => readPlanSource(orm, request))).toEqual([]);
  });
});

describe('applying a plan', () => {
  test('saves the date, the time and a changed duration', async () => {
    const taskId = await addTask('Write', { dueDate: YESTERDAY });
    await savePlan({ durationsByTaskId: { [taskId]: 45 } });
    expect(await readTask(taskId)).toMatchObject({
      dueDate: TODAY,
      dueTime: '09:00',
      allDay: false,
      durationMin: 45,
    });
  });

  test('leaves a dropped task unchanged', async () => {
    const taskId = await addTask('Write');
    const expected = await readTask(taskId);
    await savePlan({ droppedTaskIds: [taskId], durationsByTaskId: { [taskId]: 45 } });
    expect(await readTask(taskId)).toEqual(expected);
  });

  test('leaves a task that does not fit unchanged', async () => {
    const taskId = await addTask('Write');
    const expected = await readTask(taskId);
    await savePlan({ time: '13:00' });
    expect(await readTask(taskId)).toEqual(expected);
  });

  test('moves a chosen task to its suggested date', async () => {
    const taskId = await addTask('Write', { dueDate: YESTERDAY, dueTime: '15:00' });
    await savePlan({ time: '13:00', movedTaskIds: [taskId] });
    expect(await readTask(taskId)).toMatchObject({ dueDate: TOMORROW, dueTime: null });
  });

  test.each([null, '15:00'])("keeps a series' time of %s", async (dueTime) => {
    const taskId = await addTask('Review', {
      dueDate: YESTERDAY,
      dueTime,
      repeat: { freq: 'weekly', interval: 1 },
    });
    await savePlan();
    const [{ task, successor }] = await completeTask(taskId);
    expect([task, await readTask(successor.id)]).toMatchObject([
      { dueDate: TODAY, dueTime: '09:00' },
      { dueDate: '2027-01-13', dueTime },
    ]);
  });
});
