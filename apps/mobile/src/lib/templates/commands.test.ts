import { LIMITS } from '@fernday/core/constants';
import { parseFields } from '@fernday/core/records';

import { getTask, listSubTasks } from '@/lib/tasks/queries';
import { openTestDatabase } from '@test/device/test-database';

import { createTaskFromTemplate, createTemplate, saveTaskAsTemplate } from './commands';
import { listTemplates } from './queries';

const SHARED_FIELDS = {
  notes: 'Window seat',
  priority: 'high',
  categoryId: '7c0e7d5e-3f0a-4c55-9d52-0a4f6f3b8e11',
};

async function saveDraftAsTemplate(draft) {
  const database = await openTestDatabase();
  const taskId = await database.addTask(draft);
  const outcome = await database.runCommand((transaction) =>
    saveTaskAsTemplate(transaction, taskId),
  );
  const [template] = await database.read(listTemplates);
  return { outcome, template };
}

async function instantiateTemplate(fields, startDate) {
  const database = await openTestDatabase();
  const template = parseFields('template', { name: 'Trip', ...fields });
  const taskId = await database.runCommand((transaction) =>
    createTaskFromTemplate(transaction, template, { title: 'Trip to Oslo', startDate }),
  );
  return {
    task: await database.read((orm) => getTask(orm, taskId)),
    subTasks: await database.read((orm) => listSubTasks(orm, [taskId])),
  };
}

describe('saveTaskAsTemplate', () => {
  test('copies the title, notes, category and priority', async () => {
    const { template } = await saveDraftAsTemplate({ title: 'Trip', ...SHARED_FIELDS });
    expect(template).toMatchObject({ name: 'Trip', ...SHARED_FIELDS });
  });

  test('stores sub-task dates as offsets from the due date', async () => {
    const { template } = await saveDraftAsTemplate({
      dueDate: '2027-03-01',
      subTasks: [
        { title: 'Pack', dueDate: '2027-02-26', dueTime: '18:00' },
        { title: 'Lock up', done: true },
        { title: 'Claim expenses', dueDate: '2027-03-08' },
      ],
    });

    expect(template.items).toEqual([
      { title: 'Pack', dayOffset: -3, timeOfDay: '18:00' },
      { title: 'Lock up', dayOffset: 0, timeOfDay: null },
      { title: 'Claim expenses', dayOffset: 7, timeOfDay: null },
    ]);
  });

  test('counts from the earliest sub-task when the task has no date', async () => {
    const { template } = await saveDraftAsTemplate({
      subTasks: [
        { title: 'Review', dueDate: '2027-03-05' },
        { title: 'Draft', dueDate: '2027-03-01' },
      ],
    });

    expect(template.items.map(({ dayOffset }) => dayOffset)).toEqual([4, 0]);
  });

  test('truncates a long title by code point', async () => {
    const { template } = await saveDraftAsTemplate({ title: '🌿'.repeat(100) });
    expect(template.name).toBe('🌿'.repeat(LIMITS.templateNameLength));
  });

  test('refuses more sub-tasks than a template holds', async () => {
    const subTasks = Array(LIMITS.templateItemCount + 1).fill({ title: 'Step' });
    expect(await saveDraftAsTemplate({ subTasks })).toEqual({ outcome: 'tooManyItems' });
  });
});

describe('createTaskFromTemplate', () => {
  test('creates an all-day task on the start date', async () => {
    const { task } = await instantiateTemplate(SHARED_FIELDS, '2027-03-01');
    expect(task).toMatchObject({
      title: 'Trip to Oslo',
      dueDate: '2027-03-01',
      allDay: true,
      ...SHARED_FIELDS,
    });
  });

  test('dates each sub-task by its offset and time', async () => {
    const items = [
      { title: 'Pack', dayOffset: -3, timeOfDay: '18:00' },
      { title: 'Lock up' },
      { title: 'Taxi', timeOfDay: '06:30' },
      { title: 'Claim expenses', dayOffset: 31 },
    ];

    const { subTasks } = await instantiateTemplate({ items }, '2027-03-01');

    expect(subTasks).toMatchObject([
      { title: 'Pack', dueDate: '2027-02-26', dueTime: '18:00' },
      { title: 'Lock up', dueDate: null, dueTime: null },
      { title: 'Taxi', dueDate: '2027-03-01', dueTime: '06:30' },
      { title: 'Claim expenses', dueDate: '2027-04-01', dueTime: null },
    ]);
  });
});

test('listTemplates orders by name, ignoring case', async () => {
  const database = await openTestDatabase();
  for (const name of ['Trip', 'gym', 'Bills']) {
    await database.write((transaction) => createTemplate(transaction, { name }));
  }

  const templates = await database.read(listTemplates);

  expect(templates.map(({ name }) => name)).toEqual(['Bills', 'gym', 'Trip']);
});
