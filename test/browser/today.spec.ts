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
  waitForApp,
} from './support';

const TODAY = '2027-01-07';
const tasks = [{ title: 'Buy milk', dueDate: TODAY }];

async function swipeTask(page, pointerType, title, distance) {
  const start = await getCenter(getTaskCard(page, title));
  await dragPointer(page, pointerType, start, { x: start.x + distance, y: start.y });
}

test('acceptance 2: ticking a task due today moves the ring from 0/1 to 1/1', async ({ page }) => {
  await openApp(page, { tasks: [{ title: 'Stand-up', dueDate: TODAY, dueTime: '09:00' }] });
  await expect(page.getByText('0/1')).toBeVisible();

  await getTaskCheckbox(page, 'Stand-up').click();

  await expect(page.getByText('1/1')).toBeVisible();
});

test('a tick survives a restart', async ({ page }) => {
  await openApp(page, { tasks });
  await getTaskCheckbox(page, 'Buy milk').click();
  await expect(page.getByText('Task completed')).toBeVisible();

  await page.reload();

  await expect(getTaskCheckbox(page, 'Buy milk')).toBeChecked();
});

for (const pointerType of POINTER_TYPES) {
  test(`a ${pointerType} swipe to the right postpones to tomorrow`, async ({ page }) => {
    await openApp(page, { tasks });

    await swipeTask(page, pointerType, 'Buy milk', 140);

    await expect(page.getByText('Task moved to Tomorrow')).toBeVisible();
    await expect(page.getByText('Nothing planned today')).toBeVisible();
  });

  test(`a ${pointerType} swipe to the left deletes, and Undo restores`, async ({ page }) => {
    await openApp(page, { tasks });

    await swipeTask(page, pointerType, 'Buy milk', -140);
    await expect(page.getByText('Nothing planned today')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getTaskCard(page, 'Buy milk')).toBeVisible();
  });
}

test('a vertical touch on a card scrolls the list', async ({ page }) => {
  const manyTasks = Array.from({ length: 30 }, (_, index) => ({
    title: `Task ${index}`,
    dueDate: TODAY,
  }));
  await openApp(page, { tasks: manyTasks });

  const start = await getCenter(getTaskCard(page, 'Task 6'));
  await dragPointer(page, 'touch', start, { x: start.x, y: start.y - 400 });

  await expect(page.getByRole('heading', { name: 'Today' })).not.toBeInViewport();
});

test('the menu moves a task to a typed date', async ({ page }) => {
  await openApp(page, { tasks });

  await page.getByRole('button', { name: 'Actions for Buy milk' }).click();
  await page.getByRole('button', { name: 'Move to…' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-20');
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Set date' }).click();

  await expect(page.getByText(/Task moved to Wed,? 20 Jan/)).toBeVisible();
});

test('Escape closes a sheet and returns the focus', async ({ page }) => {
  await openApp(page, { tasks });
  const menuButton = page.getByRole('button', { name: 'Actions for Buy milk' });
  await menuButton.click();
  await expect(page.getByRole('button', { name: 'Move to…' })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(menuButton).toBeFocused();
});

test('opening and closing a sheet does not prolong a toast', async ({ page }) => {
  await openApp(page, { tasks });
  await getTaskCheckbox(page, 'Buy milk').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await page.clock.fastForward(6000);

  await page.getByRole('button', { name: 'Actions for Buy milk' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.clock.fastForward(4000);

  // A restarted timer would also expire within the default timeout.
  await expect(page.getByTestId('toast')).toBeHidden({ timeout: 4000 });
});

test('Move all to today brings earlier tasks into the ring', async ({ page }) => {
  await openApp(page, { tasks: [...tasks, { title: 'Post letter', dueDate: '2027-01-04' }] });
  await expect(page.getByText('1 overdue')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Move all to today' }).click();

  await expect(page.getByText('0/2')).toBeVisible();
});

test('an open screen notices a passing due time', async ({ page }) => {
  await openApp(page, { tasks: [{ title: 'Call back', dueDate: TODAY, dueTime: '10:30' }] });
  await expect(page.getByRole('heading', { name: 'To do' })).toBeVisible();

  await page.clock.fastForward('32:00');

  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
});

test.describe('a long day', () => {
  const tasks = Array.from({ length: 70 }, (_, index) => ({
    title: `Task ${index}`,
    dueDate: TODAY,
  }));

  test.beforeEach(async ({ page }) => {
    await openApp(page, { tasks });
    await getTaskCard(page, 'Task 3').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(getTaskCard(page, 'Task 69')).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test('keeps its scroll position as the minutes pass', async ({ page }) => {
    await page.clock.fastForward('32:00');
    await getTaskCheckbox(page, 'Task 68').click();
    await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();

    await expect(getTaskCard(page, 'Task 69')).toBeInViewport();
  });

  test('keeps its scroll position while another screen covers it', async ({ page }) => {
    await getTaskCard(page, 'Task 69').click();
    await expect(page.getByRole('textbox', { name: 'Task title' })).toHaveValue('Task 69');
    await page.goBack();

    await expect(getTaskCard(page, 'Task 69')).toBeInViewport();
    expect(await page.getByTestId('task-card').count()).toBeLessThan(30);
  });
});

test('an open screen notices midnight', async ({ page }) => {
  await openApp(page, {
    now: `${TODAY}T23:50`,
    tasks: [{ title: 'Bins out', dueDate: '2027-01-08' }],
  });
  await expect(page.getByText('Nothing planned today')).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect.poll(() => listTaskTitles(page)).toEqual(['Bins out']);
});

test('a second tab takes over from the first', async ({ page, context }) => {
  await openApp(page, { tasks });
  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await secondPage.getByRole('button', { name: 'Use Fernday here' }).click();

  await waitForApp(secondPage);
  await expect(getTaskCard(secondPage, 'Buy milk')).toBeVisible();
  await expect(page.getByText('Fernday is open in another tab')).toBeVisible();
});

test('a tap before the router has loaded opens the task afterwards', async ({ page }) => {
  await openApp(page, { tasks });
  const html = await (await page.request.get('/')).text();
  const blockedRoutes = [];
  await page.route('**/index-*.js', (route) =>
    html.includes(new URL(route.request().url()).pathname)
      ? route.continue()
      : blockedRoutes.push(route),
  );
  await page.reload({ waitUntil: 'commit' });

  await getTaskCard(page, 'Buy milk').click();
  await expect.poll(() => blockedRoutes).toHaveLength(1);
  await blockedRoutes[0].continue();

  await expect(page.getByLabel('Task title')).toHaveValue('Buy milk');
});
