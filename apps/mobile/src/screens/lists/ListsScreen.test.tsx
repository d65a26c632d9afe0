import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listCategories } from '@/lib/categories/queries';
import { createCategory } from '@/lib/lists/commands';
import { getUpcomingSection, INBOX_SECTION } from '@/lib/lists/sections';
import { findOrCreateTags } from '@/lib/tags/find-or-create';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { listSectionTitles } from '@test/device/section-titles';
import { openTestDatabase } from '@test/device/test-database';
import { pressControl, typeText } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

function addCategory(name) {
  return database.runCommand((transaction) =>
    createCategory(transaction, { name, color: '#1F5BA8', icon: 'folder-outline' }),
  );
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function runAccessibilityAction(name, actionName) {
  const control = await findButton(name);
  await act(async () => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}

describe('the Lists tab', () => {
  test('one tap adds a starter category', async () => {
    await renderApp(database, '/lists');
    await pressControl('Add Shopping');
    expect(await findButton('Actions for Shopping')).toBeOnTheScreen();
  });

  test('two categories with the same name are merged', async () => {
    await database.addTask({ categoryId: await addCategory('Work') });
    const id = await addCategory('Other');
    await database.addTask({ categoryId: id });
    await database.write((transaction) =>
      transaction.updateRecords('category', [{ id, name: 'work' }]),
    );
    await renderApp(database, '/lists');

    await pressControl('Actions for work');
    await pressControl('Merge duplicates, Another category has this name');

    expect(await findButton('Work, 2 open')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Actions for work' })).toBeNull();
  });

  test('a category is renamed, recolored and given an icon', async () => {
    await addCategory('Work');
    await renderApp(database, '/lists');

    await pressControl('Actions for Work');
    await pressControl(/^Edit/);
    await typeText('Name', 'Office');
    await pressControl('Red', 'radio');
    await pressControl('Briefcase', 'radio');
    await pressControl('Save');

    await findButton('Office');
    expect(await database.read(listCategories)).toMatchObject([
      { name: 'Office', color: '#AB2B22', icon: 'briefcase-outline' },
    ]);
  });

  test.each([
    ['', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    [' work ', 'You already have a category with this name.'],
  ])('the name %j is refused at the field', async (name, message) => {
    await addCategory('Work');
    await renderApp(database, '/lists');

    await pressControl('New category');
    await typeText('Name', name);
    await pressControl('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('Undo restores a category that was deleted with its tasks', async () => {
    await database.addTask({ categoryId: await addCategory('Work') });
    await renderApp(database, '/lists');
    await pressControl('Actions for Work');
    await pressControl('Delete');
    await pressControl('Delete tasks too');
    await findButton('Add Work');

    await pressControl('Undo');

    expect(await findButton('Work, 1 open')).toBeOnTheScreen();
  });

  test('deleting a tag keeps its tasks', async () => {
    const tagIds = await database.runCommand((transaction) =>
      findOrCreateTags(transaction, ['errand']),
    );
    await database.addTask({ tagIds: [tagIds.get('errand')] });
    await renderApp(database, '/lists');

    await pressControl('Actions for errand');
    await pressControl('Delete');
    await pressControl('Delete tag');

    await screen.findByText('“errand” deleted');
    expect(await listSectionTitles(database, INBOX_SECTION)).toEqual(['Task']);
  });
});

describe('a task list', () => {
  beforeEach(async () => {
    await database.addTask({ title: 'First', sortOrder: 0 });
    await database.addTask({ title: 'Second', sortOrder: 1024 });
  });

  async function selectWholeInbox() {
    await renderApp(database, '/list/inbox');
    await pressControl('Select tasks');
    await pressControl('Select all');
    await screen.findByText('2 selected');
  }

  test('an unknown id says that the list no longer exists', async () => {
    await renderApp(database, '/list/unknown');
    expect(await screen.findByText('This list no longer exists')).toBeOnTheScreen();
  });

  test('Completed has a heading for tasks without a completion date', async () => {
    await database.addTask({ completion: { completedOn: null, completedAt: null } });
    await renderApp(database, '/list/completed');
    expect(await screen.findByRole('heading', { name: 'Date unknown' })).toBeOnTheScreen();
  });

  test('an accessibility action reorders a task', async () => {
    await renderApp(database, '/lists');
    await pressControl('Inbox, 2 open');

    await runAccessibilityAction('First', 'Move down');

    expect(await listSectionTitles(database, INBOX_SECTION)).toEqual(['Second', 'First']);
  });

  test('the Select action starts a selection with that task', async () => {
    await renderApp(database, '/list/inbox');
    await runAccessibilityAction('Second', 'Select');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Select Second');
  });

  test('selected tasks move to a category', async () => {
    await addCategory('Work');
    await selectWholeInbox();

    await pressControl('Organise');
    await pressControl('Move to a category…');
    await pressControl('Work');

    expect(await findButton('First, Work')).toBeOnTheScreen();
    expect(await findButton('Second, Work')).toBeOnTheScreen();
  });

  test('selected tasks get a priority', async () => {
    await selectWholeInbox();

    await pressControl('Organise');
    await pressControl('Set the priority…');
    await pressControl('High');

    expect(await findButton('First, High priority')).toBeOnTheScreen();
    expect(await findButton('Second, High priority')).toBeOnTheScreen();
  });

  test('a tag is added to the tags that a selected task has', async () => {
    const tagIds = await database.runCommand((transaction) =>
      findOrCreateTags(transaction, ['call', 'errand']),
    );
    await database.addTask({ title: 'Third', tagIds: [tagIds.get('call')] });
    await renderApp(database, '/list/inbox');
    await runAccessibilityAction('Third, Tag call', 'Select');

    await pressControl('Organise');
    await pressControl('Add a tag…');
    await pressControl('errand');

    expect(await findButton('Third, Tag call, Tag errand')).toBeOnTheScreen();
  });

  test('selected tasks are rescheduled', async () => {
    await selectWholeInbox();

    await pressControl('Reschedule');
    await pressControl('Tomorrow', 'radio');
    await pressControl('Set date');

    await findButton('Select tasks');
    expect(await listSectionTitles(database, getUpcomingSection('2027-01-07'))).toEqual([
      'First',
      'Second',
    ]);
  });

  test('a failed write keeps the selection', async () => {
    await selectWholeInbox();
    await database.read(() => database.driver.runScript('PRAGMA query_only = ON'));

    await pressControl('Delete');

    await screen.findByText(/could not be saved/);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('changing the search text ends the selection', async () => {
    await renderApp(database, '/search?q=first');
    await runAccessibilityAction('First', 'Select');

    await typeText('Search tasks', 'second');

    await waitFor(() => expect(screen.getByRole('checkbox')).toHaveAccessibleName('Second'));
  });
});

describe('the list of a category', () => {
  beforeEach(async () => {
    const categoryId = await addCategory('Shopping');
    await database.addTask({ title: 'Milk', categoryId });
    await renderApp(database, `/list/${categoryId}`);
  });

  test('its cards omit the name of the category', async () => {
    expect(await findButton(/^Milk/)).toHaveAccessibleName('Milk');
  });

  test('a ticked task stays, under Done today', async () => {
    await pressControl('Milk', 'checkbox');

    await screen.findByRole('heading', { name: 'Done today' });
    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });
});

test('Search opens a category by its name', async () => {
  await database.addTask({ title: 'Budget', categoryId: await addCategory('Finance') });
  await renderApp(database, '/search?q=fin');

  await pressControl('Open the list Finance');

  expect(await findButton('Budget')).toBeOnTheScreen();
});

test('Trash restores several tasks at once', async () => {
  const taskIds = [await database.addTask(), await database.addTask()];
  await database.write((transaction) => deleteTasks(transaction, taskIds));
  await renderApp(database, '/trash');
  await pressControl('Select tasks');
  await pressControl('Select all');
  await screen.findByText('2 selected');

  await pressControl('Restore');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});
