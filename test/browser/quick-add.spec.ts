import { findOrCreateCategories } from '@/lib/categories/find-or-create';

import {
  expect,
  expectNoAccessibilityViolations,
  getTaskCard,
  listTaskTitles,
  openApp,
  test,
} from './support';
import { getButton } from './support/controls';

const PARSER_CHUNK = '**/parsers-*.js';

const getField = (page) => page.getByRole('textbox', { name: 'Task title' });

async function openSheet(page, options = {}) {
  await openApp(page, options);
  await getButton(page, 'Add task').click();
  await expect(getField(page)).toBeFocused();
}

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(getField(page)).toBeHidden();
}

test('acceptance 1: a task added with no date is in the Inbox and not in Today', async ({
  page,
}) => {
  await openSheet(page);

  await page.keyboard.type('Buy milk\n');

  await expect(page.getByText('Added to Inbox')).toBeVisible();
  await closeSheet(page);
  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await expect(getTaskCard(page, 'Buy milk')).toBeVisible();
});

test('ten titles typed without a pause make ten tasks', async ({ page }) => {
  const titles = Array.from({ length: 10 }, (_, index) => `Errand ${index}`);
  await openSheet(page);

  await page.keyboard.type(titles.map((title) => `${title} today\n`).join(''));

  await closeSheet(page);
  await expect.poll(async () => (await listTaskTitles(page)).sort()).toEqual(titles);
});

test('emoji, right-to-left text, quotes and markup come back as typed', async ({ page }) => {
  const titles = ['👩‍👩‍👧 picnic 🌿', 'اشترِ الحليب', `Say "hi" to O'Brien`, '<b>bold</b> &amp;'];
  await openSheet(page);
  for (const title of titles) {
    await getField(page).fill(`${title} today`);
    await getButton(page, 'Save task').click();
  }
  await expect(page.getByText('0/4')).toBeVisible();

  await page.reload();

  for (const title of titles) await expect(getTaskCard(page, title)).toBeVisible();
});

test('typing fills the chips', async ({ page }) => {
  await openSheet(page);

  await page.keyboard.type('Dentist Jan 20 at 2:15pm for 45 min #Health !high');

  await expect(getButton(page, /^Date: Wed,? 20 Jan, 14:15$/)).toBeVisible();
  await expect(getButton(page, 'Duration: 45 min')).toBeVisible();
  await expect(getButton(page, 'Category: Health (new)')).toBeVisible();
  await expect(getButton(page, 'Priority: High')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('removing a chip puts its words back in the title', async ({ page }) => {
  await openSheet(page);
  await page.keyboard.type('Post #throwback');

  await getButton(page, 'Remove throwback (new)').click();
  await page.keyboard.type(' today\n');

  await expect(getTaskCard(page, 'Post #throwback')).toBeVisible();
});

test('a date preset sets the chip and returns to the field', async ({ page }) => {
  await openSheet(page);
  await page.keyboard.type('Buy milk');

  await getButton(page, 'Date').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Set date').click();
  await expect(getField(page)).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByText('Added for Tomorrow')).toBeVisible();
});

test('a suggestion sets the category', async ({ page }) => {
  await openSheet(page, {
    seed: (database) =>
      database.write((transaction) => findOrCreateCategories(transaction, ['Home office', 'Work'])),
  });
  await page.keyboard.type('Order a lamp #ho');
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Home office').click();
  await page.keyboard.press('Enter');

  await expect(page.getByText('Added to Home office')).toBeVisible();
});

test('a blank title gets a message at the field', async ({ page }) => {
  await openSheet(page);

  await page.keyboard.type('  \n');

  await expect(page.getByText('Enter a title.')).toBeVisible();
  await expect(getField(page)).toHaveAttribute('aria-invalid', 'true');
});

test('typing continues where it stopped after the sheet is closed', async ({ page }) => {
  await openSheet(page);
  await page.keyboard.type('Half a');
  await closeSheet(page);

  await getButton(page, 'Add task').click();
  await expect(getField(page)).toBeFocused();
  await page.keyboard.type(' thought');

  await expect(getField(page)).toHaveValue('Half a thought');
});

test('pasted lines are offered as one task each', async ({ page }) => {
  await openSheet(page);

  await page.keyboard.insertText('- Milk today at 5pm\n- Eggs today at 4pm\n');
  await getButton(page, 'Add 2 tasks').click();

  await closeSheet(page);
  await expect.poll(() => listTaskTitles(page)).toEqual(['Eggs', 'Milk']);
});

test('a line submitted before the parser has loaded is still parsed', async ({ page }) => {
  const pendingRoute = new Promise((resolve) => page.route(PARSER_CHUNK, resolve));
  await openSheet(page);
  await page.keyboard.type('Buy milk tomorrow\n');
  await expect(getField(page)).toHaveValue('');

  await (await pendingRoute).continue();

  await expect(page.getByText('Added for Tomorrow')).toBeVisible();
});

test('a line is saved as typed when the parser cannot be downloaded', async ({ page }) => {
  await page.route(PARSER_CHUNK, (route) => route.abort());
  await openSheet(page);

  await page.keyboard.type('Buy milk tomorrow\n');

  await expect(page.getByText('Added to Inbox')).toBeVisible();
});
