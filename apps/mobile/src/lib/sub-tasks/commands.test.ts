import { listSubTasks } from '@/lib/tasks/queries';
import { openTestDatabase } from '@test/device/test-database';

import { appendSubTasks, moveSubTask } from './commands';

async function createChecklist(titles) {
  const database = await openTestDatabase();
  const taskId = await database.addTask({ subTasks: titles.map((title) => ({ title })) });
  const readSubTasks = () => database.read((orm) => listSubTasks(orm, [taskId]));
  const readTitles = async () => (await readSubTasks()).map(({ title }) => title);
  return { database, taskId, subTasks: await readSubTasks(), readTitles };
}

test('concurrent appends keep the order of the calls', async () => {
  const { database, taskId, readTitles } = await createChecklist(['A']);

  await Promise.all(
    [['B', 'C'], ['D']].map((titles) =>
      database.write((transaction) => appendSubTasks(transaction, taskId, titles)),
    ),
  );

  expect(await readTitles()).toEqual(['A', 'B', 'C', 'D']);
});

test.each([
  [0, 2, ['B', 'C', 'A']],
  [2, 0, ['C', 'A', 'B']],
  [0, 1, ['B', 'A', 'C']],
  [0, 3, ['A', 'B', 'C']],
])('moving index %i to %i gives %j', async (fromIndex, toIndex, expectedTitles) => {
  const { database, subTasks, readTitles } = await createChecklist(['A', 'B', 'C']);

  await database.write((transaction) => moveSubTask(transaction, subTasks[fromIndex], toIndex));

  expect(await readTitles()).toEqual(expectedTitles);
});

test('a move writes only the moved sub-task', async () => {
  const { database, subTasks } = await createChecklist(['A', 'B', 'C']);

  const { edits } = await database.write((transaction) => moveSubTask(transaction, subTasks[2], 1));

  expect(edits.map(({ id }) => id)).toEqual([subTasks[2].id]);
});

test('moving a deleted sub-task writes nothing', async () => {
  const { database, subTasks } = await createChecklist(['A', 'B', 'C']);
  await database.write((transaction) => transaction.deleteRecords('subTask', [subTasks[2].id]));

  const { edits } = await database.write((transaction) => moveSubTask(transaction, subTasks[2], 0));

  expect(edits).toEqual([]);
});
