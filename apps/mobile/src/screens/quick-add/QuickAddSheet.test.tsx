import { act, fireEvent, screen } from '@testing-library/react-native';

import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { categories, reminders, repeatRules, tags, tasks } from '@/lib/db/schema';
import { takeDraft } from '@/lib/quick-add/draft-store';
import { closeQuickAdd, openQuickAdd } from '@/lib/quick-add/quick-add-request';
import { getSyncClient } from '@/lib/sync/app-sync-client';
import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

let database;

beforeEach(async () => {
  closeQuickAdd();
  takeDraft();
  database = await openTestDatabase();
});

const listRows = (table) => database.read((orm) => orm.select().from(table));
const getField = () => screen.getByLabelText('Task title');
const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function renderQuickAdd(text, defaults = {}) {
  await renderApp(database);
  await act(async () => openQuickAdd(defaults));
  fireEvent.changeText(await screen.findByLabelText('Task title'), text);
}

async function submitAndWaitFor(message) {
  fireEvent(getField(), 'submitEditing');
  await screen.findByText(message);
}

test('the return key saves the task and leaves an empty field open', async () => {
  await renderQuickAdd('Buy milk');

  await submitAndWaitFor('Added to Inbox');

  expect(await listRows(tasks)).toMatchObject([{ title: 'Buy milk', dueDate: null }]);
  expect(getField()).toHaveDisplayValue('');
  expect(getField()).toHaveProp('submitBehavior', 'submit');
});

test('typed phrases are stored in their fields', async () => {
  await renderQuickAdd('Yoga every Friday at 6pm for 1 hour #Health @studio !high !urgent');

  await submitAndWaitFor('Added to Health for Tomorrow, 18:00');

  const [[category], [tag]] = [await listRows(categories), await listRows(tags)];
  expect([category.name, tag.name]).toEqual(['Health', 'studio']);
  expect(await listRows(repeatRules)).toMatchObject([{ freq: 'weekly', weekdays: [5] }]);
  expect(await listRows(tasks)).toMatchObject([
    {
      title: 'Yoga',
      dueDate: '2027-01-08',
      dueTime: '18:00',
      durationMin: 60,
      priority: 'high',
      urgent: true,
      categoryId: category.id,
      tagIds: [tag.id],
    },
  ]);
});

test('a typed reminder says when it lacks a date', async () => {
  await renderQuickAdd('Remind me to call Mum');
  expect(await screen.findByText('Needs a date to ring')).toBeOnTheScreen();
});

test('a chosen reminder replaces a typed one', async () => {
  await renderQuickAdd('Remind me to call Mum tomorrow 3pm');

  await pressControl(/^Reminder.*At the due time/);
  await pressControl(/^10 min/);
  await submitAndWaitFor(/^Added/);

  expect(await listRows(reminders)).toMatchObject([{ offsetMin: 10 }]);
});

test('the reminder chip stores a reminder', async () => {
  await renderQuickAdd('Dentist tomorrow 3pm');

  await pressControl('Reminder');
  await pressControl(/^10 min/);
  await submitAndWaitFor(/^Added/);

  expect(await listRows(reminders)).toMatchObject([{ offsetMin: 10, tone: 'chime' }]);
});

test('each task starts with the category of the list that opened the sheet', async () => {
  const ids = await database.runCommand((transaction) =>
    findOrCreateCategories(transaction, ['Work']),
  );
  await renderQuickAdd('Send invoice', { categoryId: ids.get('Work') });

  await submitAndWaitFor('Added to Work');

  expect(screen.getByLabelText('Category: Work')).toBeOnTheScreen();
});

test('pasted lines become one task each', async () => {
  await renderQuickAdd('Milk\nEggs\nTea');

  await pressControl('Add 3 tasks');

  await screen.findByText('Added 3 tasks to Inbox');
  expect((await listRows(tasks)).map((task) => task.title).sort()).toEqual(['Eggs', 'Milk', 'Tea']);
});

test('a title that is too long stays in the field with a message', async () => {
  const title = 'a'.repeat(201);
  await renderQuickAdd(title);

  await submitAndWaitFor('Use 200 characters or fewer.');

  expect(getField()).toHaveDisplayValue(title);
});

test('a failed write keeps the text and the chips', async () => {
  await renderQuickAdd('Buy milk tomorrow');
  await pressControl('Priority');
  await pressControl('High');
  await database.read(() => database.driver.runScript('PRAGMA query_only = ON'));

  await submitAndWaitFor(/could not be saved/);

  expect(await screen.findByDisplayValue('Buy milk tomorrow')).toBeOnTheScreen();
  expect(screen.getByLabelText('Priority: High')).toBeOnTheScreen();
});

describe('the draft', () => {
  async function restartApp() {
    await act(() => database.read(async () => undefined));
    screen.unmount();
    takeDraft();
    await renderApp(database);
    await act(() => database.read(async () => undefined));
  }

  test('survives a restart', async () => {
    await renderQuickAdd('Buy milk');

    await restartApp();

    expect(getField()).toHaveDisplayValue('Buy milk');
  });

  test('does not return after its task was added', async () => {
    await renderQuickAdd('Buy milk');
    await submitAndWaitFor('Added to Inbox');

    await restartApp();

    expect(getField()).toHaveDisplayValue('');
  });

  test('is erased with the tasks', async () => {
    await renderQuickAdd('Buy milk');

    await act(() => getSyncClient({ database }).session.signOut('erase'));

    expect(getField()).toHaveDisplayValue('');
    await restartApp();
    expect(getField()).toHaveDisplayValue('');
  });
});
