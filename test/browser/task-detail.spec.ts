import { DAY_MS } from '@fernday/core/dates';

import { completeTasks } from '@/lib/tasks/complete-tasks';

import {
  dragPointer,
  expect,
  expectNoAccessibilityViolations,
  getCenter,
  getTaskCard,
  getTaskCheckbox,
  listTaskTitles,
  openApp,
  POINTER_TYPES,
  test,
} from './support';
import { getButton, getRadio, getTextField, listSubTaskTitles } from './support/controls';

const MONDAY = '2027-01-04';
const YESTERDAY = '2027-01-06';
const TODAY = '2027-01-07';
const DAILY = { freq: 'daily', interval: 1 };

async function openTaskDetail(page, draft = {}, now = undefined) {
  await openApp(page, { now, tasks: [{ title: 'Report', dueDate: TODAY, ...draft }] });
  await getButton(page, /^Report/).click();
  await expect(getTextField(page, 'Task title')).toHaveValue('Report');
}

test('acceptance 3: completing a Monday and Thursday task due Monday creates one on Thursday', async ({
  page,
}) => {
  const draft = { dueDate: MONDAY, subTasks: [{ title: 'Figures', done: true }] };
  await openTaskDetail(page, draft, `${MONDAY}T10:00`);
  await getButton(page, /^Repeat/).click();
  await getRadio(page, 'Weekly').click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await expect(
    page.getByText(/Next: Thu,?\s7\sJan · Mon,?\s11\sJan · Thu,?\s14\sJan/),
  ).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Repeat, Every week on Monday and Thursday')).toBeVisible();

  await getTaskCheckbox(page, 'Done').click();
  await expect(page.getByTestId('toast')).toContainText(/Next: Thu,? 7 Jan/);

  await getButton(page, 'Close').click();
  await expect(getTaskCheckbox(page, 'Report')).toBeChecked();
  await page.clock.fastForward(3 * DAY_MS);
  await expect(getTaskCheckbox(page, 'Report')).not.toBeChecked();
  await getButton(page, /^Report/).click();
  await expect(getButton(page, 'Date, Today')).toBeVisible();
  await expect(getTaskCheckbox(page, 'Figures')).not.toBeChecked();
});

test('acceptance 4: completing the second of two occurrences creates no third', async ({
  page,
}) => {
  await openApp(page, {
    async seed(database) {
      const repeat = { ...DAILY, endType: 'count', count: 2 };
      const taskId = await database.addTask({ title: 'Eye drops', dueDate: YESTERDAY, repeat });
      await database.write((transaction) => completeTasks(transaction, [taskId]));
    },
  });

  await page.getByRole('checkbox', { name: 'Eye drops', checked: false }).click();
  await expect(page.getByTestId('toast')).toContainText('Task completed');

  await page.clock.fastForward(DAY_MS);
  await expect(page.getByText('Nothing planned today')).toBeVisible();
});

test('every field survives a reload without being saved by a button', async ({ page }) => {
  await openTaskDetail(page);

  await getTextField(page, 'Task title').fill('🌿 <b>"תקציב"</b>');
  await getTextField(page, 'Notes').pressSequentially('Two lines\nof notes');
  await getTaskCheckbox(page, 'Urgent').click();
  await getButton(page, /^Priority/).click();
  await expect(getRadio(page, 'High')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getRadio(page, 'High').click();
  await getButton(page, /^Duration/).click();
  await expect(getRadio(page, '45 min')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getRadio(page, '45 min').click();
  await getButton(page, /^Category/).click();
  await expect(getTextField(page, 'New category')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getTextField(page, 'New category').pressSequentially('Work\n');
  await getButton(page, /^Tags/).click();
  await getTextField(page, 'New tag').pressSequentially('focus\n');
  await expect(getTaskCheckbox(page, 'focus')).toBeChecked();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Done').click();
  await getTaskCheckbox(page, 'All day').click();
  await getRadio(page, 'Tomorrow').click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Set date').click();
  await expect(getButton(page, 'Date, Tomorrow')).toBeVisible();
  await page.reload();

  await expect(getTextField(page, 'Task title')).toHaveValue('🌿 <b>"תקציב"</b>');
  await expect(getTextField(page, 'Notes')).toHaveValue('Two lines\nof notes');
  await expect(getTaskCheckbox(page, 'Urgent')).toBeChecked();
  const rowNames = [
    'Priority, High',
    'Time, 09:00',
    'Duration, 45 min',
    'Category, Work',
    'Tags, focus',
  ];
  for (const name of rowNames) await expect(getButton(page, name)).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('the browser’s Back button keeps a title that is being typed', async ({ page }) => {
  await openTaskDetail(page);

  await getTextField(page, 'Task title').press('End');
  await page.keyboard.type(' for the board');
  await page.goBack();

  await expect(getTaskCard(page, 'Report for the board')).toBeVisible();
});

test('the browser’s Back button asks before it drops a title that is too long', async ({
  page,
}) => {
  await openTaskDetail(page);
  await getTextField(page, 'Task title').fill('x'.repeat(201));

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(getTextField(page, 'Task title')).toHaveValue('x'.repeat(201));
});

test('the browser’s Back button dismisses a sheet and stays on its screen', async ({ page }) => {
  await openTaskDetail(page);
  await getButton(page, /^Repeat/).click();
  await getRadio(page, 'Weekly').click();

  // `goBack` waits for a navigation, which the app cancels.
  page.goBack().catch(() => undefined);
  await getButton(page, 'Discard changes').click();

  await expect(getButton(page, 'Repeat, Never')).toBeFocused();
});

test('closing the page asks before it drops an edit', async ({ page }) => {
  await openTaskDetail(page);
  await getTextField(page, 'Task title').fill('x'.repeat(201));
  await page.getByText('Use 200 characters or fewer.').waitFor();

  const dialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('the screen takes the keyboard focus, and returns it on Escape', async ({ page }) => {
  await openTaskDetail(page);
  await expect(page.locator(':focus').getByLabel('Task title')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getButton(page, /^Report/)).toBeFocused();
});

test('the window title names the screen and not the task', async ({ page }) => {
  await openTaskDetail(page);

  await expect(page).toHaveTitle('Task · Fernday');
});

test('Close asks once before it drops a title that is too long', async ({ page }) => {
  await openTaskDetail(page);
  await getTextField(page, 'Task title').fill('x'.repeat(201));

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard changes').click();

  await expect(getTaskCard(page, 'Report')).toBeVisible();
});

test('sub-tasks typed in quick succession or pasted are all added in order', async ({ page }) => {
  await openTaskDetail(page);
  const titles = ['A1', 'B2', 'C3', 'D4', 'E5', 'F6'];

  await getTextField(page, 'New sub-task').pressSequentially(`${titles.join('\n')}\n`);
  await page.keyboard.insertText('- G7\n- H8');
  await page.keyboard.press('Enter');

  await expect.poll(() => listSubTaskTitles(page)).toEqual([...titles, 'G7', 'H8']);
});

test('a sub-task is renamed and dated in its sheet', async ({ page }) => {
  await openTaskDetail(page, { subTasks: [{ title: 'Figures' }] });

  await getButton(page, 'Edit Figures').click();
  await getTextField(page, 'Sub-task title').fill('Final figures');
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Date, None').click();
  await getRadio(page, 'Tomorrow').click();
  await getButton(page, 'Set date').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Edit Final figures, Tomorrow')).toBeVisible();
});

for (const pointerType of POINTER_TYPES) {
  test(`a ${pointerType} drag reorders sub-tasks`, async ({ page }) => {
    await openTaskDetail(page, { subTasks: [{ title: 'A' }, { title: 'B' }, { title: 'C' }] });
    const list = page.getByTestId('sub-tasks');
    const handles = list.getByTestId('drag-handle');
    // The list accepts a drag once it has measured its rows and positioned them absolutely.
    await expect(list.locator('[style*="position: absolute"]')).toHaveCount(3);

    await dragPointer(
      page,
      pointerType,
      await getCenter(handles.first()),
      await getCenter(handles.last()),
    );

    await expect.poll(() => listSubTaskTitles(page)).toEqual(['B', 'C', 'A']);
  });
}

test('Duplicate opens a copy that is edited apart from the original', async ({ page }) => {
  await openTaskDetail(page);
  const originalUrl = page.url();

  await getButton(page, 'Duplicate').click();
  await expect(page).not.toHaveURL(originalUrl);
  await getTextField(page, 'Task title').fill('Second report');
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL(originalUrl);
  await getButton(page, 'Close').click();

  await expect.poll(() => listTaskTitles(page)).toEqual(['Report', 'Second report']);
});

test('deleting "This one" leaves the next occurrence', async ({ page }) => {
  await openTaskDetail(page, { dueDate: YESTERDAY, repeat: DAILY });

  await getButton(page, 'Delete task').click();
  await getButton(page, 'This one').click();

  await expect(page.getByText('0/1')).toBeVisible();
  await expect.poll(() => listTaskTitles(page)).toEqual(['Report']);
});

test('deleting "All future" ends the series', async ({ page }) => {
  await openTaskDetail(page, { dueDate: YESTERDAY, repeat: DAILY });

  await getButton(page, 'Delete task').click();
  await getButton(page, 'All future').click();

  await expect(page.getByText('Nothing planned today')).toBeVisible();
});
