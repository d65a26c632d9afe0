import { findOrCreateCategories } from '@/lib/categories/find-or-create';

import {
  createPointer,
  dragPointer,
  expect,
  expectNoAccessibilityViolations,
  getCenter,
  getTaskCard,
  listTaskTitles,
  LONG_PRESS_MS,
  openApp,
  POINTER_TYPES,
  test,
} from './support';
import { getButton, getRadio, getTextField } from './support/controls';

const INBOX_URL = '/list/inbox';

function createDrafts(taskCount: number) {
  return Array.from({ length: taskCount }, (_, index) => ({ title: `Task ${index}` }));
}

async function seedCategories(database) {
  const idsByName = await database.runCommand((transaction) =>
    findOrCreateCategories(transaction, ['Work', 'Home']),
  );
  await database.addTask({ title: 'Send report', categoryId: idsByName.get('Work') });
}

test('a new category gets the tasks that are added from its list', async ({ page }) => {
  await openApp(page, { url: '/lists' });
  await getButton(page, 'New category').click();
  await getTextField(page, 'Name').fill('Garden');
  await getRadio(page, 'Leaf').click();
  await expectNoAccessibilityViolations(page);
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Garden').click();
  await getButton(page, 'Add task').click();
  await getTextField(page, 'Task title').fill('Plant bulbs');
  await page.keyboard.press('Enter');
  await expect(getTaskCard(page, 'Plant bulbs')).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Garden, 1 open')).toBeVisible();
});

test('deleting a category can move its tasks to the Inbox', async ({ page }) => {
  await openApp(page, { url: '/lists', seed: seedCategories });
  await expect(getButton(page, 'Work, 1 open')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Actions for Work').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Move tasks to Inbox').click();
  await getButton(page, /^Inbox/).click();

  await expect(getButton(page, 'Send report')).toBeVisible();
});

test('dragging a category reorders it', async ({ page }) => {
  await openApp(page, { url: '/lists', seed: seedCategories });
  const list = page.getByTestId('categories');
  // The list accepts a drag once it has measured its rows and positioned them absolutely.
  await expect(list.locator('[style*="position: absolute"]')).toHaveCount(2);
  const start = await getCenter(list.getByTestId('drag-handle').first());

  await dragPointer(page, 'touch', start, { x: start.x, y: start.y + 60 });

  await expect(list).toHaveText(/Home.*Work/);
});

for (const pointerType of POINTER_TYPES) {
  test(`a ${pointerType} drag reorders a task`, async ({ page }) => {
    await openApp(page, { url: INBOX_URL, tasks: createDrafts(4) });
    const from = await getCenter(getTaskCard(page, 'Task 0'));
    const to = await getCenter(getTaskCard(page, 'Task 2'));

    await dragPointer(page, pointerType, from, to, pointerType === 'touch' ? LONG_PRESS_MS : 0);
    // Writes run in order, so this toast also shows that the reorder is stored.
    await page.getByRole('checkbox', { name: 'Task 3' }).click();
    await expect(page.getByText('Task completed')).toBeVisible();
    await page.reload();

    await expect.poll(() => listTaskTitles(page)).toEqual(['Task 1', 'Task 2', 'Task 0']);
  });

  test(`a ${pointerType} swipe deletes a task in a reorderable list`, async ({ page }) => {
    await openApp(page, { url: INBOX_URL, tasks: createDrafts(2) });
    const start = await getCenter(getTaskCard(page, 'Task 0'));

    await dragPointer(page, pointerType, start, { x: start.x - 140, y: start.y });

    await expect.poll(() => listTaskTitles(page)).toEqual(['Task 1']);
  });
}

test('a touch without a long press scrolls a reorderable list', async ({ page }) => {
  await openApp(page, { url: INBOX_URL, tasks: createDrafts(30) });
  const start = await getCenter(getTaskCard(page, 'Task 8'));

  await dragPointer(page, 'touch', start, { x: start.x, y: start.y - 400 });

  await expect(getTaskCard(page, 'Task 0')).not.toBeInViewport();
});

test('a drag at the edge scrolls, and continues after its row is recycled', async ({ page }) => {
  await openApp(page, { url: INBOX_URL, tasks: createDrafts(45) });
  const start = await getCenter(getTaskCard(page, 'Task 0'));
  // On a laptop with a touch screen, the mouse can rest over the list during a touch.
  await page.mouse.move(start.x, start.y);
  const pointer = await createPointer(page, 'touch');

  await pointer.press(start);
  await expect(page.getByTestId('lifted-card')).toBeVisible();
  await pointer.move({ x: start.x, y: 400 });
  await pointer.move({ x: start.x, y: 830 });
  await expect
    .poll(async () => (await getCenter(getTaskCard(page, 'Task 44'))).y)
    .toBeLessThan(700);
  await pointer.release();

  await expect
    .poll(async () => (await listTaskTitles(page)).slice(-2))
    .toEqual(['Task 44', 'Task 0']);
});

test('one Undo reverts completing every task of a list longer than a page', async ({ page }) => {
  await openApp(page, { url: '/lists', tasks: createDrafts(120) });
  await getButton(page, /^Inbox/).click();
  await getButton(page, 'Select tasks').click();
  await getButton(page, 'Select all').click();
  await expect(page.getByText('120 selected')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Complete').click();
  await expect(page.getByText('Your Inbox is clear')).toBeVisible();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Inbox, 120 open')).toBeVisible();
});

test('search shows why a task matched, and survives a reload', async ({ page }) => {
  const tasks = [
    { title: 'Plan trip', subTasks: [{ title: 'Book the Café' }] },
    { title: 'Other' },
  ];
  await openApp(page, { url: '/lists', tasks });
  await getButton(page, 'Search').click();
  await expect(getTextField(page, 'Search tasks')).toBeFocused();

  await page.keyboard.type('cafe');
  await expect(page).toHaveURL('/search?q=cafe');
  await page.reload();

  await expect(page.getByText('Sub-task: Book the Café')).toBeVisible();
  expect(await listTaskTitles(page)).toEqual(['Plan trip']);
  await expectNoAccessibilityViolations(page);
});

test('search keeps URL syntax in its text across a reload', async ({ page }) => {
  const text = '50% & a+b #1';
  await openApp(page, { url: '/search', tasks: [{ title: text }] });

  await getTextField(page, 'Search tasks').fill(text);
  await expect(page).toHaveURL(/\?q=/);
  await page.reload();

  await expect(getTextField(page, 'Search tasks')).toHaveValue(text);
});

test('a deleted task is restored from Trash with its sub-tasks', async ({ page }) => {
  const tasks = [{ title: 'Pack', subTasks: [{ title: 'Passport' }] }];
  await openApp(page, { url: '/lists', tasks });
  await getButton(page, /^Inbox/).click();
  await getButton(page, 'Actions for Pack').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Dismiss message').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Trash').click();
  await expect(page.getByRole('heading', { name: '30 days left' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Restore Pack').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Inbox/).click();

  await expect(getButton(page, 'Pack, 0 of 1 sub-task done')).toBeVisible();
});
