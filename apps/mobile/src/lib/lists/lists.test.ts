import { randomUUID } from 'node:crypto';

import { listCategories } from '@/lib/categories/queries';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import { createTasks } from '@/lib/tasks/create-tasks';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { getTaskPage } from '@/lib/tasks/task-pages';
import { undoEdits } from '@/lib/tasks/undo-edits';
import { createTemplate } from '@/lib/templates/commands';
import { listTemplates } from '@/lib/templates/queries';
import { findTableScans } from '@test/device/query-plans';
import { listSectionTitles } from '@test/device/section-titles';
import { openTestDatabase } from '@test/device/test-database';

import {
  createCategory,
  deleteCategoryWithTasks,
  reorderCategory,
  reorderTask,
  setTasksFields,
} from './commands';
import { mergeLabel } from './merge-label';
import { countOpenTasks } from './queries';
import {
  COMPLETED_SECTION,
  getCategorySection,
  getLabelDoneSection,
  getTagSection,
  getUpcomingSection,
  IMPORTANT_SECTION,
  INBOX_SECTION,
  SCHEDULED_SECTION,
} from './sections';
import { listSelectableTasks } from './selectable-tasks';

const TODAY = '2027-01-07';
const DONE = { completion: { completedOn: TODAY, completedAt: 1 } };
const DAILY = { dueDate: TODAY, repeat: { freq: 'daily', interval: 1 } };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

function addTasks(...drafts) {
  return database.runCommand((transaction) => createTasks(transaction, drafts));
}

function addCategory(name = 'Work') {
  return database.runCommand((transaction) =>
    createCategory(transaction, { name, color: '#1F5BA8', icon: 'folder-outline' }),
  );
}

function listTitles(...sections) {
  return listSectionTitles(database, ...sections);
}

async function listCategoryNames() {
  return (await database.read(listCategories)).map(({ name }) => name);
}

describe('sections', () => {
  test.each(['category', 'tag'])('a %s lists its tasks that were done today', async (entity) => {
    const id = randomUUID();
    const label = entity === 'category' ? { categoryId: id } : { tagIds: [id] };
    await addTasks(
      { title: 'Today', ...label, ...DONE },
      { title: 'Earlier', ...label, completion: { completedOn: '2027-01-06', completedAt: 1 } },
      { title: 'Open', ...label },
      { title: 'Unlabeled', ...DONE },
    );
    expect(await listTitles(getLabelDoneSection(entity, id, TODAY))).toEqual(['Today']);
  });

  test('the Inbox lists open undated tasks, with or without a category', async () => {
    await addTasks(
      { title: 'Undated' },
      { title: 'Categorized', categoryId: await addCategory() },
      { title: 'Dated', dueDate: TODAY },
      { title: 'Done', ...DONE },
    );
    expect(await listTitles(INBOX_SECTION)).toEqual(['Undated', 'Categorized']);
  });

  test('Scheduled lists dated tasks whose category is unset, missing or deleted', async () => {
    const deletedId = await addCategory('Old');
    await addTasks(
      { title: 'Unset', dueDate: TODAY },
      { title: 'Missing', dueDate: TODAY, categoryId: randomUUID() },
      { title: 'Deleted', dueDate: TODAY, categoryId: deletedId },
      { title: 'Live', dueDate: TODAY, categoryId: await addCategory() },
    );
    await database.write((transaction) => transaction.deleteRecords('category', [deletedId]));

    expect(await listTitles(SCHEDULED_SECTION)).toEqual(['Unset', 'Missing', 'Deleted']);
  });

  test('Upcoming lists the tasks after today by date and time', async () => {
    await addTasks(
      { title: 'Later', dueDate: '2027-02-01' },
      { title: 'All day', dueDate: '2027-01-08' },
      { title: 'Morning', dueDate: '2027-01-08', dueTime: '09:00' },
      { title: 'Today', dueDate: TODAY },
    );
    expect(await listTitles(getUpcomingSection(TODAY))).toEqual(['Morning', 'All day', 'Later']);
  });

  test('Important lists urgent tasks before high-priority ones', async () => {
    await addTasks(
      { title: 'High', priority: 'high' },
      { title: 'Medium', priority: 'medium' },
      { title: 'Urgent', urgent: true },
    );
    expect(await listTitles(IMPORTANT_SECTION)).toEqual(['Urgent', 'High']);
  });

  test('Completed lists the latest day first, and tasks without a day last', async () => {
    await addTasks(
      { title: 'Imported', completion: { completedOn: null, completedAt: null } },
      { title: 'Yesterday', completion: { completedOn: '2027-01-06', completedAt: 1 } },
      { title: 'Today', ...DONE },
    );
    expect(await listTitles(COMPLETED_SECTION)).toEqual(['Today', 'Yesterday', 'Imported']);
  });

  test('a tag lists its open tasks', async () => {
    const tagId = randomUUID();
    await addTasks(
      { title: 'Tagged', tagIds: [randomUUID(), tagId] },
      { title: 'Done', tagIds: [tagId], ...DONE },
      { title: 'Other tag', tagIds: [randomUUID()] },
    );
    expect(await listTitles(getTagSection(tagId))).toEqual(['Tagged']);
  });

  test('the counts cover open tasks only', async () => {
    const [categoryId, tagId] = [await addCategory(), randomUUID()];
    const draft = { title: 'Task', categoryId, tagIds: [tagId] };
    const [deletedId] = await addTasks(
      draft,
      draft,
      { ...draft, ...DONE },
      { ...draft, dueDate: '2027-01-08', urgent: true },
    );
    await database.write((transaction) => deleteTasks(transaction, [deletedId]));

    expect(await database.read((orm) => countOpenTasks(orm, TODAY))).toEqual({
      inbox: 1,
      upcoming: 1,
      important: 1,
      [categoryId]: 2,
      [tagId]: 2,
    });
  });
});

describe('query plans', () => {
  test.each([
    INBOX_SECTION,
    SCHEDULED_SECTION,
    IMPORTANT_SECTION,
    getUpcomingSection(TODAY),
    getCategorySection(randomUUID()),
    getTagSection(randomUUID()),
    getLabelDoneSection('category', randomUUID(), TODAY),
    getLabelDoneSection('tag', randomUUID(), TODAY),
  ])('listing and selecting the $key section scans no table', async (section) => {
    const scans = await findTableScans(async (orm) => {
      await getTaskPage(orm, [section]);
      await listSelectableTasks(orm, [section]);
    });
    expect(scans).toEqual([]);
  });

  test('Completed is read in the order of its index', async () => {
    expect(await findTableScans((orm) => getTaskPage(orm, [COMPLETED_SECTION]))).toEqual([
      expect.stringMatching(/INDEX tasks_done$/),
    ]);
  });

  test('counting scans no table', async () => {
    expect(await findTableScans((orm) => countOpenTasks(orm, TODAY))).toEqual([]);
  });
});

describe('categories', () => {
  test('adding a name twice creates one category', async () => {
    await addCategory('Work');
    await addCategory('work');
    expect(await listCategoryNames()).toEqual(['Work']);
  });

  test('a category moves to the given index', async () => {
    await addCategory('A');
    await addCategory('B');
    const categoryId = await addCategory('C');

    await database.write((transaction) => reorderCategory(transaction, categoryId, 1));

    expect(await listCategoryNames()).toEqual(['A', 'C', 'B']);
  });

  test('deleting with tasks keeps done tasks and creates no successor', async () => {
    const categoryId = await addCategory();
    await addTasks(
      { title: 'Single', categoryId },
      { title: 'Repeating', categoryId, ...DAILY },
      { title: 'Done', categoryId, ...DONE },
      { title: 'Other' },
    );

    await database.write((transaction) => deleteCategoryWithTasks(transaction, categoryId));

    expect(await listTitles(INBOX_SECTION, SCHEDULED_SECTION, COMPLETED_SECTION)).toEqual([
      'Other',
      'Done',
    ]);
  });

  test('a series continues after undoing the deletion of its category', async () => {
    const categoryId = await addCategory();
    const taskIds = await addTasks({ title: 'Repeating', categoryId, ...DAILY });
    const { edits } = await database.write((transaction) =>
      deleteCategoryWithTasks(transaction, categoryId),
    );

    await database.write((transaction) => undoEdits(transaction, edits));
    await database.write((transaction) => completeTasks(transaction, taskIds));

    expect(await listTitles(getUpcomingSection(TODAY))).toEqual(['Repeating']);
  });

  test('undoing a bulk move returns each task to its own category', async () => {
    const [workId, homeId] = [await addCategory('Work'), await addCategory('Home')];
    const taskIds = await addTasks({ title: 'A' }, { title: 'B', categoryId: workId });
    const { edits } = await database.write((transaction) =>
      setTasksFields(transaction, taskIds, { categoryId: homeId }),
    );

    await database.write((transaction) => undoEdits(transaction, edits));

    expect(await listTitles(getCategorySection(workId), getCategorySection(homeId))).toEqual(['B']);
  });
});

describe('mergeLabel', () => {
  test('moves open and done tasks to the other category', async () => {
    const [sourceId, targetId] = [await addCategory('Source'), await addCategory('Target')];
    await addTasks(
      { title: 'Open', categoryId: sourceId },
      { title: 'Done', categoryId: sourceId, ...DONE },
    );

    await database.write((transaction) => mergeLabel(transaction, 'category', sourceId, targetId));

    const doneSection = getLabelDoneSection('category', targetId, TODAY);
    expect(await listTitles(getCategorySection(targetId), doneSection)).toEqual(['Open', 'Done']);
  });

  test('moves templates to the other category', async () => {
    const [sourceId, targetId] = [await addCategory('Source'), await addCategory('Target')];
    await database.write((transaction) =>
      createTemplate(transaction, { name: 'Gym', categoryId: sourceId }),
    );

    await database.write((transaction) => mergeLabel(transaction, 'category', sourceId, targetId));

    expect(await database.read(listTemplates)).toMatchObject([{ categoryId: targetId }]);
  });

  test('a task with both tags keeps one of them, and its other tags', async () => {
    const [sourceId, targetId, otherId] = [randomUUID(), randomUUID(), randomUUID()];
    await addTasks({ title: 'Task', tagIds: [sourceId, otherId, targetId] });

    await database.write((transaction) => mergeLabel(transaction, 'tag', sourceId, targetId));

    const { entries } = await database.read((orm) => getTaskPage(orm, [INBOX_SECTION]));
    expect(entries[0].task.tagIds).toEqual([targetId, otherId]);
  });
});

describe('reorderTask', () => {
  function moveTask(taskId, indexOffset) {
    return database.write((transaction) =>
      reorderTask(transaction, INBOX_SECTION, taskId, indexOffset),
    );
  }

  test('writes only the moved task', async () => {
    const [taskId] = await addTasks({ title: 'A' }, { title: 'B' }, { title: 'C' });

    const { edits } = await moveTask(taskId, 1);

    expect(await listTitles(INBOX_SECTION)).toEqual(['B', 'A', 'C']);
    expect(edits.map(({ id }) => id)).toEqual([taskId]);
  });

  test('moves a task between two with equal sortOrder', async () => {
    const [taskId] = await addTasks(
      { title: 'Moved', sortOrder: 9 },
      { title: 'Tied', sortOrder: 0 },
      { title: 'Tied', sortOrder: 0 },
    );

    await moveTask(taskId, -1);

    expect(await listTitles(INBOX_SECTION)).toEqual(['Tied', 'Moved', 'Tied']);
  });

  test('ignores a task that has left the section', async () => {
    const [taskId] = await addTasks({ title: 'Dated', dueDate: TODAY }, { title: 'A' });
    expect((await moveTask(taskId, 1)).edits).toEqual([]);
  });
});
