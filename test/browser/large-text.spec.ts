import type { Page } from '@playwright/test';

import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { createSignInFlow } from '@test/api';

import { expect, openApp, test } from './support';
import { getButton } from './support/controls';

const TAB_NAMES = ['Today', 'Lists', 'Calendar', 'Insights', 'Settings'];
// The reminder adds the banner about notifications to Today.
const TASK = {
  title: 'Wednesday appointment',
  dueDate: '2027-01-07',
  dueTime: '11:00',
  reminders: [{ offsetMin: 0 }],
};

test.use({ viewport: { width: 320, height: 2400 } });

test.beforeEach(async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * 3.5 } });
});

/** Returns the visible words that are split between lines or cross a side of the viewport. */
function listUnreadableWords(page: Page) {
  return page.evaluate(() => {
    const words: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      if (!node.parentElement?.checkVisibility()) continue;
      for (const { 0: word, index } of node.data.matchAll(/\w+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (range.getClientRects().length > 1 || left < 0 || right > innerWidth) words.push(word);
      }
    }
    return words;
  });
}

test('every tab keeps its words whole and inside a narrow window', async ({ page }) => {
  await openApp(page, { tasks: [TASK] });
  await expect(page.locator('html')).toHaveCSS('font-size', '56px');
  await page.getByText('Notifications are off').waitFor();

  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect.soft(await listUnreadableWords(page), name).toEqual([]);
  }
});

test('the sign-in page keeps its words whole', async ({ page, server }) => {
  await page.goto(createSignInFlow(server.url).pageUrl);
  await page.getByRole('heading', { name: 'Fernday' }).waitFor();

  expect(await listUnreadableWords(page)).toEqual([]);
});

test('a list name without spaces leaves the actions of its bar in reach', async ({ page }) => {
  const name = 'w'.repeat(40);
  await openApp(page, {
    url: '/lists',
    seed: (database) =>
      database.runCommand((transaction) => findOrCreateCategories(transaction, [name])),
  });

  await getButton(page, name).click();

  await expect(getButton(page, 'List actions')).toBeInViewport({ ratio: 1 });
});
