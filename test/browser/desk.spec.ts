import {
  expect,
  expectNoAccessibilityViolations,
  getTaskCard,
  getTaskCheckbox,
  openApp,
  test,
} from './support';

const tasks = ['Buy milk', 'Post letter'].map((title) => ({ title, dueDate: '2027-01-07' }));

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

const getPane = (page) => page.getByRole('complementary', { name: 'Task detail' });
const getPageHeading = (page, name) => page.getByRole('heading', { level: 1, name });

test('an edit in the pane shows in the list beside it', async ({ page }) => {
  await openApp(page, { tasks });
  await getTaskCard(page, 'Buy milk').click();

  await getPane(page).getByLabel('Task title').fill('Buy oat milk');

  await expect(getTaskCard(page, 'Buy oat milk')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a reload keeps the task in the pane', async ({ page }) => {
  await openApp(page, { tasks });
  await getTaskCard(page, 'Post letter').click();
  await expect(page).toHaveURL(/task=/);

  await page.reload();

  await expect(getPane(page).getByLabel('Task title')).toHaveValue('Post letter');
});

test('Back closes the pane without remounting the list, and Forward opens it', async ({ page }) => {
  await openApp(page, { url: '/list/inbox', tasks });
  await getTaskCard(page, 'Buy milk').click();
  await getPane(page).waitFor();
  await getTaskCard(page, 'Post letter').click();
  await getPane(page).getByLabel('Notes').focus();

  await page.goBack();
  await expect(getPane(page)).toBeHidden();
  await expect(page.getByRole('button', { name: /^Post letter/ })).toBeFocused();
  await page.goForward();

  await expect(getPane(page).getByLabel('Task title')).toHaveValue('Post letter');
});

test('a closed pane leaves no history entry', async ({ page }) => {
  await openApp(page, { url: '/settings', tasks });
  await page.getByRole('tab', { name: 'Today' }).click();
  await getTaskCard(page, 'Buy milk').click();
  await getPane(page).getByLabel('Close').click();
  await expect(getPane(page)).toBeHidden();

  await page.goBack();

  await expect(getPageHeading(page, 'Settings')).toBeVisible();
});

test('pressing the pane’s Close button twice stays on the screen', async ({ page }) => {
  await openApp(page, { url: '/settings', tasks });
  await page.getByRole('tab', { name: 'Today' }).click();
  await getTaskCard(page, 'Buy milk').click();
  await getPane(page).getByLabel('Task title').waitFor();

  await getPane(page)
    .getByLabel('Close')
    .evaluate((button) => {
      button.click();
      button.click();
    });

  await expect(getPane(page)).toBeHidden();
  await expect(page).toHaveURL('/');
});

test('opening another task asks before it drops an invalid edit in the pane', async ({ page }) => {
  await openApp(page, { tasks });
  await getTaskCard(page, 'Buy milk').click();
  await getPane(page).getByLabel('New sub-task').fill('x'.repeat(201));

  await getTaskCard(page, 'Post letter').click();
  await page.getByLabel('Keep editing').click();

  await expect(getPane(page).getByLabel('Task title')).toHaveValue('Buy milk');
  await expect(getPane(page).getByLabel('New sub-task')).toHaveValue('x'.repeat(201));
});

test('back and forward move between the visited screens', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getPageHeading(page, 'Settings')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  await page.goForward();

  await expect(getPageHeading(page, 'Settings')).toBeVisible();
});

test('the sidebar keeps a bounded number of screens mounted', async ({ page }) => {
  await openApp(page);

  for (const name of Array(4).fill(['Inbox', 'Insights']).flat()) {
    await page.getByRole('navigation').getByLabel(name).click();
    await getPageHeading(page, name).waitFor();
  }

  await expect(page.getByRole('heading', { level: 1, includeHidden: true })).toHaveCount(5);
});

test('the open task moves to its own screen when the window narrows', async ({ page }) => {
  await openApp(page, { tasks });
  await getTaskCard(page, 'Buy milk').click();
  await getPane(page).waitFor();

  await page.setViewportSize({ width: 800, height: 1280 });

  await expect(page.getByRole('main').getByLabel('Task title')).toHaveValue('Buy milk');
});

test('a day runs by keyboard alone', async ({ page }) => {
  await openApp(page, { tasks });
  const { keyboard } = page;

  await keyboard.press('q');
  await expect(page.getByLabel('Task title')).toBeFocused();
  await keyboard.type('Water plants today');
  await keyboard.press('Enter');
  await expect(page.getByText('0/3')).toBeVisible();
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await keyboard.press('ArrowDown');
  await keyboard.press('Space');
  await expect(page.getByText('1/3')).toBeVisible();
  await keyboard.press('Space');
  await expect(page.getByText('2/3')).toBeVisible();
  await keyboard.press('Control+z');
  await expect(getTaskCheckbox(page, 'Post letter')).not.toBeChecked();

  await keyboard.press('Enter');
  await expect(getPane(page).getByLabel('Task title')).toHaveValue('Water plants');
  await keyboard.press('ArrowRight');
  await keyboard.type(' twice');
  await keyboard.press('Escape');
  await expect(getPane(page)).toBeHidden();
  await expect(page.getByRole('button', { name: /^Water plants twice/ })).toBeFocused();

  await keyboard.press('/');
  await expect(page.getByLabel('Search tasks')).toBeFocused();
  await keyboard.type('letter');
  await getTaskCard(page, 'Post letter').waitFor();
  await keyboard.press('ArrowDown');
  await expect(page.getByRole('button', { name: /^Post letter/ })).toBeFocused();
});

test('the question mark lists the shortcuts', async ({ page }) => {
  await openApp(page);

  await page.keyboard.press('?');

  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toContainText(
    'Tick the task',
  );
  await expectNoAccessibilityViolations(page);
});

test('shortcut keys type normally in a text field', async ({ page }) => {
  await openApp(page, { tasks });
  await getTaskCard(page, 'Buy milk').click();

  await getPane(page).getByLabel('Notes').pressSequentially('q / ?');

  await expect(getPane(page).getByLabel('Notes')).toHaveValue('q / ?');
});
