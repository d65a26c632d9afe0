import type { Page } from '@playwright/test';

import { expect, getTaskCheckbox, openApp, test } from './support';
import { getButton } from './support/controls';

const TASKS = Array.from({ length: 24 }, (_, index) => ({ title: `Task ${index}` }));
/** The checkbox, the title and the menu. */
const CONTROLS_PER_TASK = 3;

test.use({ viewport: { width: 390, height: 480 } });

test.beforeEach(async ({ page }) => {
  await openApp(page, { url: '/list/inbox', tasks: TASKS });
});

async function tabToTask(page: Page, title: string) {
  await getTaskCheckbox(page, title).waitFor();
  for (let count = 0; count < CONTROLS_PER_TASK; count++) await page.keyboard.press('Tab');
}

test('Tab visits every task in order although their rows are recycled', async ({ page }) => {
  await getTaskCheckbox(page, 'Task 0').focus();

  for (const { title } of TASKS.slice(1)) {
    await tabToTask(page, title);
    await expect(getTaskCheckbox(page, title)).toBeFocused();
  }
});

test('a focused task scrolls clear of the floating Add button', async ({ page }) => {
  await getTaskCheckbox(page, 'Task 4').focus();

  await tabToTask(page, 'Task 5');

  const checkbox = await getTaskCheckbox(page, 'Task 5').boundingBox();
  const addButton = await getButton(page, 'Add task').boundingBox();
  expect(checkbox.y + checkbox.height).toBeLessThan(addButton.y);
});
