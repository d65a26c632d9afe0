import {
  createPointer,
  dragPointer,
  expect,
  expectNoAccessibilityViolations,
  getCenter,
  LONG_PRESS_MS,
  openApp,
  POINTER_TYPES,
  test,
} from './support';

const TODAY = '2027-01-07';
const DAY_URL = '/calendar?view=day';
const tasks = [
  { title: 'Review', dueDate: TODAY, dueTime: '10:30', durationMin: 60 },
  { title: 'Buy milk', dueDate: TODAY },
];

function getChip(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

async function getHourY(page, label) {
  return (await getCenter(page.getByTestId('hour-grid').getByText(label, { exact: true }))).y;
}

async function dragByMinutes(page, pointerType, source, minuteCount, holdMs = 0) {
  const hourHeight = (await getHourY(page, '13:00')) - (await getHourY(page, '12:00'));
  const start = await getCenter(source);
  const end = { x: start.x, y: start.y + (minuteCount / 60) * hourHeight };
  await dragPointer(page, pointerType, start, end, holdMs);
}

for (const pointerType of POINTER_TYPES) {
  test(`a ${pointerType} drag gives an all-day task a time`, async ({ page }) => {
    await openApp(page, { url: DAY_URL, tasks });
    const start = await getCenter(getChip(page, 'Buy milk'));
    const end = { x: start.x, y: await getHourY(page, '12:00') };

    await dragPointer(page, pointerType, start, end, LONG_PRESS_MS);

    await expect(getChip(page, 'Buy milk')).toHaveAccessibleName(/12:00/);
  });

  test(`a ${pointerType} drag moves a block to the nearest quarter hour`, async ({ page }) => {
    await openApp(page, { url: DAY_URL, tasks });

    await dragByMinutes(page, pointerType, getChip(page, 'Review'), 78, LONG_PRESS_MS);

    await expect(getChip(page, 'Review')).toHaveAccessibleName(/11:45 – 12:45/);
  });

  test(`a ${pointerType} drag on the bottom edge resizes a block`, async ({ page }) => {
    await openApp(page, { url: DAY_URL, tasks });

    await dragByMinutes(page, pointerType, page.getByTestId('resize-handle'), 45);

    await expect(getChip(page, 'Review')).toHaveAccessibleName(/10:30 – 12:15/);
  });
}

test('a block held at the bottom edge scrolls the grid', async ({ page }) => {
  await openApp(page, { url: DAY_URL, tasks });
  await getChip(page, 'Review').hover();
  await expectNoAccessibilityViolations(page);
  const grid = await page.getByTestId('hour-grid').boundingBox();

  await page.mouse.down();
  await page.mouse.move(grid.x + grid.width / 2, grid.y + grid.height - 2, { steps: 10 });

  await expect(page.getByText('20:00', { exact: true })).toBeInViewport();
});

test('a tap on an empty slot adds a task at that time', async ({ page }) => {
  await openApp(page, { url: DAY_URL });

  await page.touchscreen.tap(200, (await getHourY(page, '13:00')) - 20);
  await page.getByRole('textbox', { name: 'Task title' }).pressSequentially('Walk\n');

  await expect(getChip(page, 'Walk')).toHaveAccessibleName(/7 January, 12:30/);
});

test('Plan my day opens the planner for the shown day', async ({ page }) => {
  await openApp(page, { url: `${DAY_URL}&date=2027-01-09` });

  await page.getByRole('button', { name: 'Plan my day' }).click();

  await expect(page).toHaveURL(/\/plan\?date=2027-01-09/);
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('a block dragged across the week changes its day', async ({ page }) => {
    await openApp(page, { url: '/calendar?view=week', tasks });
    const start = await getCenter(getChip(page, 'Review'));
    await expectNoAccessibilityViolations(page);
    const saturday = await getCenter(page.getByRole('button', { name: /^Saturday/ }));

    await dragPointer(page, 'touch', start, { x: saturday.x, y: start.y }, LONG_PRESS_MS);

    await expect(getChip(page, 'Review')).toHaveAccessibleName(/9 January, 10:30 – 11:30/);
  });

  test('a long press opens the menu of a block that has no menu button', async ({ page }) => {
    await openApp(page, { url: '/calendar?view=week', tasks });
    const pointer = await createPointer(page, 'touch');

    await pointer.press(await getCenter(getChip(page, 'Review')));
    await page.waitForTimeout(LONG_PRESS_MS);
    await pointer.release();
    await page.getByRole('button', { name: 'Start 15 min later' }).click();

    await expect(getChip(page, 'Review')).toHaveAccessibleName(/10:45 – 11:45/);
    await expect(page.getByLabel('Task title')).toBeHidden();
  });
});
