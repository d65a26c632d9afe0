import { listDates } from '@fernday/core/dates';

import { expect, expectNoAccessibilityViolations, openApp, test } from './support';

const tasks = listDates('2027-01-01', 7).map((date) => ({
  title: 'Read',
  completion: { completedOn: date, completedAt: Date.parse(`${date}T09:00Z`) },
}));

const getChart = (page) => page.getByRole('img', { name: /^Completed per day/ });

test('acceptance 11: seven days of completions give a streak of 7 and 7 bars', async ({ page }) => {
  await openApp(page, { tasks });

  await page.getByRole('tab', { name: 'Insights' }).click();

  await expect(page.getByText('7 days', { exact: true })).toBeVisible();
  await expect(getChart(page).locator('rect[height="120"]')).toHaveCount(7);
  await expectNoAccessibilityViolations(page);
});

test('the 30-day period has a bar for each day', async ({ page }) => {
  await openApp(page, { tasks, url: '/insights' });

  await page.getByRole('radio', { name: 'Last 30 days' }).click();

  await expect(getChart(page).locator('rect')).toHaveCount(30);
});
