import { and, isNull } from 'drizzle-orm';

import { listAttachments } from '@/lib/attachments/queries';
import { tasks } from '@/lib/db/schema';
import { listReplacedEdits } from '@/lib/sync/replaced-edits';
import { findScenarioTableScans, findTableScans } from '@test/device/query-plans';
import { createTestClock, openTestDatabase } from '@test/device/test-database';

import { completeTasks, reopenTasks } from './complete-tasks';
import { IS_DONE, IS_OPEN } from './conditions';
import { duplicateTask } from './create-tasks';
import { deleteFutureOccurrences, deleteTasks, restoreTasks } from './delete-tasks';
import { getTask, listReminders, listSubTasks } from './queries';
import { reconcileSuccessors } from './reconcile-successors';
import { rescheduleSeries, skipOccurrences } from './reschedule-series';
import { rescheduleTasks } from './reschedule-tasks';
import { setRepeat } from './set-repeat';
import { undoEdits } from './undo-edits';

const DAILY = { freq: 'daily', interval: 1 };
const FORTNIGHTLY = {
  dueDate: '2027-05-06',
  dueTime: '09:00',
  repeat: { freq: 'weekly', interval: 2, weekdays: [4] },
};

let clock;
let database;

beforeEach(async () => {
  clock = createTestClock('2027-05-03T10:00');
  database = await openTestDatabase({ clock });
});

const runCommand = (command, ...args) =>
  database.write((transaction) => command(transaction, ...args));
const listTasks = (condition) =>
  database.read((orm) =>
    orm
      .select()
      .from(tasks)
      .where(and(condition, isNull(tasks.deletedAt)))
      .orderBy(tasks.dueDate),
  );
const listOpenDates = async () => (await listTasks(IS_OPEN)).map((task) => task.dueDate);
const getOpenTask = async () => (await listTasks(IS_OPEN))[0];
const completeOpenTask = async () => runCommand(completeTasks, [(await getOpenTask()).id]);

describe('completing', () => {
  test('the successor copies the content of the task', async () => {
    const content = {
      notes: 'Bring water',
      priority: 'high',
      urgent: true,
      durationMin: 45,
      categoryId: crypto.randomUUID(),
      tagIds: [crypto.randomUUID()],
    };
    await database.addTask({ ...content, ...FORTNIGHTLY });
    await completeOpenTask();
    expect(await getOpenTask()).toMatchObject({ ...content, dueDate: '2027-05-20' });
  });

  test('sub-tasks are copied unchecked, and their dates shift', async () => {
    await database.addTask({
      ...FORTNIGHTLY,
      subTasks: [{ title: 'Pack', done: true, dueDate: '2027-05-04' }],
    });
    await completeOpenTask();
    const { id } = await getOpenTask();
    expect(await database.read((orm) => listSubTasks(orm, [id]))).toMatchObject([
      { title: 'Pack', done: false, dueDate: '2027-05-18' },
    ]);
  });

  test('reminders keep their offsets, fixed ones shift, and snoozes are dropped', async () => {
    await database.addTask({
      ...FORTNIGHTLY,
      reminders: [{ offsetMin: 30, snoozedUntil: 5 }, { fireAt: '2027-05-05T20:00' }],
    });
    await completeOpenTask();
    const { id } = await getOpenTask();
    expect(await database.read((orm) => listReminders(orm, [id]))).toMatchObject([
      { offsetMin: 30, snoozedUntil: null },
      { fireAt: '2027-05-19T20:00' },
    ]);
  });

  test('attachments stay with the completed occurrence', async () => {
    const taskId = await database.addTask(FORTNIGHTLY);
    const note = { id: crypto.randomUUID(), taskId, kind: 'note', text: 'Receipt', createdAt: 0 };
    await database.write((transaction) => transaction.putRecords('attachment', [note]));
    await completeOpenTask();
    const { id } = await getOpenTask();
    expect(await database.read((orm) => listAttachments(orm, id))).toEqual([]);
    expect(await database.read((orm) => listAttachments(orm, taskId))).toHaveLength(1);
  });

  test('a count of 3 leaves three done and none open', async () => {
    await database.addTask({
      dueDate: '2027-04-05',
      repeat: { freq: 'weekly', interval: 1, endType: 'count', count: 3 },
    });
    for (let index = 0; index < 3; index++) await completeOpenTask();
    expect(await listTasks(IS_DONE)).toHaveLength(3);
    expect(await listOpenDates()).toEqual([]);
  });

  test('completing one task three times completes one occurrence', async () => {
    const taskId = await database.addTask({ dueDate: '2027-05-03', repeat: DAILY });
    for (let index = 0; index < 3; index++) await runCommand(completeTasks, [taskId]);
    expect(await listOpenDates()).toEqual(['2027-05-04']);
  });

  test('the completion anchor counts from the local date', async () => {
    clock.setTimeZone('Pacific/Auckland');
    clock.setLocalTime('2027-02-16T09:00');
    await database.addTask({ dueDate: '2027-02-10', repeat: { ...DAILY, anchor: 'completion' } });
    await completeOpenTask();
    expect(await listOpenDates()).toEqual(['2027-02-17']);
  });
});

describe('reopening', () => {
  const draft = {
    dueDate: '2027-05-03',
    repeat: { freq: 'daily', interval: 2, endType: 'count', count: 2 },
    subTasks: [{ title: 'Step' }],
  };

  test('withdraws an unedited successor', async () => {
    const taskId = await database.addTask(draft);
    await completeOpenTask();
    await runCommand(reopenTasks, [taskId]);
    expect(await listOpenDates()).toEqual(['2027-05-03']);
  });

  test('leaves the count unspent, so a second tick makes exactly one successor', async () => {
    const taskId = await database.addTask(draft);
    await completeOpenTask();
    await runCommand(reopenTasks, [taskId]);
    await completeOpenTask();
    expect(await listOpenDates()).toEqual(['2027-05-05']);
  });

  test('keeps a successor whose sub-task was edited', async () => {
    const taskId = await database.addTask(draft);
    await completeOpenTask();
    const { id } = await getOpenTask();
    const [subTask] = await database.read((orm) => listSubTasks(orm, [id]));
    await database.write((transaction) =>
      transaction.updateRecords('subTask', [{ id: subTask.id, done: true }]),
    );
    await runCommand(reopenTasks, [taskId]);
    expect(await listOpenDates()).toEqual(['2027-05-03', '2027-05-05']);
  });
});

describe('moving', () => {
  test.each([
    ['2027-05-10', '2027-05-20'],
    ['2027-05-05', '2027-05-06'],
  ])('one occurrence to %s leaves the series on %s at its own time', async (dueDate, expected) => {
    const id = await database.addTask(FORTNIGHTLY);
    await runCommand(rescheduleTasks, [{ id, dueDate, dueTime: '14:00' }]);
    await completeOpenTask();
    expect(await getOpenTask()).toMatchObject({ dueDate: expected, dueTime: '09:00' });
  });

  test('all future occurrences changes the weekday and time of the series', async () => {
    const id = await database.addTask(FORTNIGHTLY);
    await runCommand(rescheduleSeries, { id, dueDate: '2027-05-10', dueTime: '14:00' });
    await completeOpenTask();
    expect(await getOpenTask()).toMatchObject({ dueDate: '2027-05-24', dueTime: '14:00' });
  });

  test('to no date stops the repeat', async () => {
    const id = await database.addTask(FORTNIGHTLY);
    await runCommand(rescheduleTasks, [{ id, dueDate: null }]);
    expect(await getOpenTask()).toMatchObject({ dueDate: null, dueTime: null, repeatRuleId: null });
  });
});

describe('skipping', () => {
  test('a late tick makes the next date, and skipping advances to today', async () => {
    clock.setLocalTime('2027-06-10T10:00');
    await database.addTask({ dueDate: '2027-06-07', repeat: DAILY });
    await completeOpenTask();
    expect(await listOpenDates()).toEqual(['2027-06-08']);
    await runCommand(skipOccurrences, (await getOpenTask()).id, '2027-06-10');
    expect(await listOpenDates()).toEqual(['2027-06-10']);
  });

  test('skipped occurrences spend the count', async () => {
    const id = await database.addTask({
      dueDate: '2027-05-01',
      repeat: { ...DAILY, endType: 'count', count: 3 },
    });
    await runCommand(skipOccurrences, id, '2027-05-03');
    await completeOpenTask();
    expect(await listOpenDates()).toEqual([]);
  });
});

describe('deleting', () => {
  test('one occurrence makes the successor', async () => {
    await runCommand(deleteTasks, [await database.addTask(FORTNIGHTLY)]);
    expect(await listOpenDates()).toEqual(['2027-05-20']);
  });

  test('all future occurrences keeps the done ones', async () => {
    await database.addTask(FORTNIGHTLY);
    await completeOpenTask();
    await runCommand(deleteFutureOccurrences, (await getOpenTask()).id);
    expect(await listTasks()).toMatchObject([{ dueDate: '2027-05-06', status: 'done' }]);
  });

  test('restoring after all future continues the series', async () => {
    const taskId = await database.addTask(FORTNIGHTLY);
    await runCommand(deleteFutureOccurrences, taskId);
    await runCommand(restoreTasks, [taskId]);
    await completeOpenTask();
    expect(await listOpenDates()).toEqual(['2027-05-20']);
  });
});

describe('editing the rule', () => {
  test('an undated task becomes due on the first matching day', async () => {
    await runCommand(setRepeat, await database.addTask(), FORTNIGHTLY.repeat);
    expect(await listOpenDates()).toEqual(['2027-05-06']);
  });

  test('changing only the end keeps a clamped day of the month', async () => {
    const monthly = { freq: 'monthly', interval: 1 };
    await database.addTask({ dueDate: '2027-01-31', repeat: monthly });
    await completeOpenTask();
    await runCommand(setRepeat, (await getOpenTask()).id, {
      ...monthly,
      endType: 'count',
      count: 9,
    });
    await completeOpenTask();
    expect(await listOpenDates()).toEqual(['2027-03-31']);
  });
});

test('a duplicate repeats independently of its source', async () => {
  const taskId = await database.addTask(FORTNIGHTLY);
  await runCommand(duplicateTask, taskId);
  await runCommand(deleteFutureOccurrences, taskId);
  await completeOpenTask();
  expect(await listOpenDates()).toEqual(['2027-05-20']);
});

test.each([
  ['a tick', (transaction, id) => completeTasks(transaction, [id])],
  ['deleting one occurrence', (transaction, id) => deleteTasks(transaction, [id])],
  ['deleting all future occurrences', deleteFutureOccurrences],
  ['a move to no date', (transaction, id) => rescheduleTasks(transaction, [{ id, dueDate: null }])],
  ['a skip', (transaction, id) => skipOccurrences(transaction, id, '2027-07-01')],
])('undo reverts %s', async (_, command) => {
  const taskId = await database.addTask(FORTNIGHTLY);
  const original = await getOpenTask();
  const { edits } = await runCommand(command, taskId);
  await runCommand(undoEdits, edits);
  expect(await listTasks()).toEqual([
    { ...original, updatedAt: expect.any(Number), opId: expect.any(String) },
  ]);
});

describe('query plans', () => {
  test('the queries of Task detail scan no table', async () => {
    const taskId = crypto.randomUUID();
    const scans = await findTableScans(async (orm) => {
      await getTask(orm, taskId);
      await listSubTasks(orm, [taskId]);
      await listReminders(orm, [taskId]);
      await listAttachments(orm, taskId);
      await listReplacedEdits(orm, taskId);
    });
    expect(scans).toEqual([]);
  });

  test('completing, reopening and reconciling an occurrence scan no table', async () => {
    const scans = await findScenarioTableScans(async ({ addTask, write }) => {
      const taskId = await addTask({
        ...FORTNIGHTLY,
        subTasks: [{ title: 'Pack' }],
        reminders: [{ offsetMin: 30 }],
      });
      await write((transaction) => completeTasks(transaction, [taskId]));
      await write((transaction) => reopenTasks(transaction, [taskId]));
      await write(reconcileSuccessors);
    });
    expect(scans).toEqual([]);
  });
});
