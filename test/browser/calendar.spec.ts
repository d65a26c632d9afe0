import {
  dragPointer,
  expect,
  expectNoAccessibilityViolations,
  getCenter,
  getTaskCard,
  listTaskTitles,
  LONG_PRESS_MS,
  openApp,
  test,
} from './support';

const TODAY = '2027-01-07';
const DENTIST = { title: 'Dentist', dueDate: TODAY, dueTime: '14:30' };
const LECTURE = {
  title: 'Lecture',
  dueDate: '2027-01-06',
  repeat: { freq: 'weekly', interval: 1 },
};
const MANY_TASKS = Array.from({ length: 120 }, (_, index) => ({
  title: `Task ${index}`,
  dueDate: TODAY,
}));
const MOVED_TO_20TH = /Task moved to Wed,? 20 Jan/;

function getDateCell(page, dayAndMonth) {
  return page.getByRole('button', { name: new RegExp(`^\\w+,? ${dayAndMonth}`) });
}

async function longPressDrag(page, pointerType, source, target) {
  await dragPointer(
    page,
    pointerType,
    await getCenter(source),
    await getCenter(target),
    LONG_PRESS_MS,
  );
}

test('acceptance 10: a touch drag to the 20th moves the task and its reminder, and keeps its time', async ({
  page,
}) => {
  const task = { ...DENTIST, reminders: [{ fireAt: `${TODAY}T13:00` }] };
  await openApp(page, { url: '/calendar', tasks: [task] });

  await longPressDrag(page, 'touch', getTaskCard(page, 'Dentist'), getDateCell(page, '20 January'));

  await expect(page.getByText(MOVED_TO_20TH)).toBeVisible();
  await getDateCell(page, '20 January').click();
  await getTaskCard(page, 'Dentist').click();
  await expect(page.getByRole('button', { name: /^Date, .*20 Jan/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Time, 14:30' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Remove reminder: .*20 Jan, 13:00/ }),
  ).toBeVisible();
});

test('a mouse drag moves a task to another day of the week list', async ({ page }) => {
  await openApp(page, { url: '/calendar?view=week', tasks: [DENTIST] });
  await expectNoAccessibilityViolations(page);
  const friday = page.getByRole('heading', { name: /^Friday/ });

  await longPressDrag(page, 'mouse', getTaskCard(page, 'Dentist'), friday);

  await expect(getDateCell(page, '8 January')).toHaveAccessibleName(/1 task/);
  await expect(page).toHaveURL(/\/calendar/);
});

test('a touch on a task scrolls the agenda', async ({ page }) => {
  await openApp(page, { url: '/calendar', tasks: MANY_TASKS });
  const start = await getCenter(getTaskCard(page, 'Task 1'));
  // Stopping the page's timers keeps a slow machine from turning the touch into a long press.
  await page.clock.pauseAt(`${TODAY}T10:30Z`);

  await dragPointer(page, 'touch', start, { x: start.x, y: start.y - 450 });

  await expect(getDateCell(page, '7 January')).not.toBeInViewport();
});

test('a task at the end of a long agenda can be dropped on the floating month', async ({
  page,
}) => {
  await openApp(page, { url: '/calendar', tasks: MANY_TASKS });
  const target = await getCenter(getDateCell(page, '20 January'));
  const lastCard = getTaskCard(page, 'Task 119');
  await expect(async () => {
    await page.getByTestId('agenda').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(lastCard).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });

  await dragPointer(page, 'touch', await getCenter(lastCard), target, LONG_PRESS_MS);

  await expect(page.getByText(MOVED_TO_20TH)).toBeVisible();
});

test('a task added from the agenda is due on the chosen day', async ({ page }) => {
  await openApp(page, { url: '/calendar', tasks: [LECTURE] });
  await getDateCell(page, '20 January').click();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('textbox', { name: 'Task title' }).pressSequentially('Haircut\n');

  await expect.poll(() => listTaskTitles(page)).toEqual(['Haircut']);
});

test('the view and the date survive back, forward and a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(page).toHaveURL(/view=week/);

  await page.goBack();
  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await page.goForward();
  await expect(page.getByText('1 Feb – 7 Feb')).toBeVisible();
  await page.reload();

  await expect(page.getByText('1 Feb – 7 Feb')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, colorScheme: 'dark' });

  for (const [hasTouch, expectedHeight] of [
    [true, 44],
    [false, 24],
  ] as const) {
    test.describe(hasTouch ? 'with a touch screen' : 'with only a mouse', () => {
      test.use({ hasTouch });

      test(`a title in the month is ${expectedHeight} tall`, async ({ page }) => {
        await openApp(page, { url: '/calendar', tasks: [DENTIST] });
        const chip = page.getByTestId('date-grid').getByRole('button', { name: /^Dentist/ });

        expect(await chip.boundingBox()).toMatchObject({ height: expectedHeight });
      });
    });
  }

  test('a mouse drags a title between month cells without holding', async ({ page }) => {
    await openApp(page, { url: '/calendar', tasks: [DENTIST, LECTURE] });
    const title = page.getByTestId('date-grid').getByText('Dentist');
    await title.hover();
    await expectNoAccessibilityViolations(page);

    await dragPointer(
      page,
      'mouse',
      await getCenter(title),
      await getCenter(getDateCell(page, '20 January')),
    );

    await expect(page.getByRole('button', { name: /^Dentist, .*20 January, 14:30/ })).toBeVisible();
  });
});
