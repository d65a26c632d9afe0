import { expect, expectNoAccessibilityViolations, getTaskCard, openApp, test } from './support';
import { getButton, getRadio } from './support/controls';

const TODAY = '2027-01-07';
const now = `${TODAY}T08:00`;
const tasks = [
  { title: 'Sort the post', dueDate: TODAY },
  { title: 'Write the report', dueDate: TODAY, durationMin: 120, urgent: true },
  { title: 'Workshop', dueDate: TODAY, dueTime: '11:00', durationMin: 330 },
  { title: 'Paint the hall', dueDate: TODAY, durationMin: 180 },
];

const getTimelineEntries = (page) =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

test('a plan opened from Today is previewed, applied and undone', async ({ page }) => {
  await openApp(page, { now, tasks });
  await getButton(page, 'Plan my day').click();
  await expect(page.getByText('8 h planned, 1 h free')).toBeVisible();
  await expect(getTimelineEntries(page)).toHaveText([
    /^0?9:00Write the report/,
    /^11:00Workshop/,
    /^16:30Sort the post/,
    /^17:001 h free/,
  ]);
  await expectNoAccessibilityViolations(page);

  await page.getByRole('switch', { name: /^Move to tomorrow/ }).click();
  await getButton(page, 'Apply').click();
  await expect(getTaskCard(page, 'Sort the post')).toContainText('16:30');
  await expect(getTaskCard(page, 'Paint the hall')).toBeHidden();

  await getButton(page, 'Undo').click();
  await expect(getTaskCard(page, 'Paint the hall')).toBeVisible();
  await expect(getTaskCard(page, 'Sort the post')).not.toContainText('16:30');
});

test('dropping a task and shortening another makes room for it', async ({ page }) => {
  await openApp(page, { url: '/plan', now, tasks });
  await getButton(page, 'Leave out Write the report').click();
  await getButton(page, '3 h, duration of Paint the hall').click();
  await getRadio(page, '2 h').click();
  await expect(getTimelineEntries(page).first()).toContainText('Paint the hall');

  await getButton(page, 'Put back Write the report').click();
  await expect(getTimelineEntries(page).first()).toContainText('Write the report');
});

test("after the planning hours, today's tasks can be planned for tomorrow", async ({ page }) => {
  await openApp(page, {
    url: '/plan',
    now: `${TODAY}T21:00`,
    tasks,
  });
  await expect(page.getByText('No time left today')).toBeVisible();
  await expect(getButton(page, 'Apply')).toBeDisabled();

  await getButton(page, 'Plan tomorrow').click();
  await expect(getTimelineEntries(page).first()).toContainText('Write the report');
});
