import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { createTasks, type TaskDraft } from '@/lib/tasks/create-tasks';
import { openSqlJsDriver } from '@test/device/sql-js-driver';
import { createTestClock, openTestDatabase, type TestDatabase } from '@test/device/test-database';

import { writeDatabaseFile } from './database-file';

type OpenOptions = {
  url?: string;
  /** The local time in Europe/London at which the browser's clock starts. */
  now?: string;
  tasks?: TaskDraft[];
  /** Arranges further data through the app's own commands. */
  seed?: (database: TestDatabase) => Promise<unknown>;
};

/** Waits until the first screen is drawn and the deferred chunk has loaded. */
export async function waitForApp(page: Page) {
  await page.getByTestId('runtime').waitFor({ state: 'attached' });
}

/** Opens the production build, by default at 10:00 on Thursday 7 January 2027. */
export async function openApp(page: Page, { url = '/', now, tasks, seed }: OpenOptions = {}) {
  const clock = createTestClock(now);
  if (tasks || seed) {
    const driver = await openSqlJsDriver();
    const database = await openTestDatabase({ driver, clock });
    await database.write((transaction) => createTasks(transaction, tasks ?? []));
    await seed?.(database);
    await writeDatabaseFile(page, driver.exportFile());
    driver.close();
  }
  await page.clock.install({ time: clock.getNow() });
  await page.goto(url);
  await waitForApp(page);
}

export function getTaskCard(page: Page, title: string) {
  return page
    .getByTestId('task-card')
    .filter({ has: page.getByText(title, { exact: true }), visible: true });
}

export function getTaskCheckbox(page: Page, title: string) {
  return page.getByRole('checkbox', { name: title, exact: true });
}

/** Returns the titles of the visible task cards from top to bottom. Recycling reorders the DOM. */
export async function listTaskTitles(page: Page) {
  return page
    .getByTestId('task-card')
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

/** Inverts the system's color scheme, and waits until the page has been notified. */
async function toggleColorScheme(page: Page) {
  const scheme = await page.evaluateHandle(() => {
    const query = matchMedia('(prefers-color-scheme: dark)');
    const change = new Promise((resolve) => (query.onchange = () => resolve(null)));
    return { isDark: query.matches, change };
  });
  const isDark = await scheme.evaluate((state) => state.isDark);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await scheme.evaluate((state) => state.change);
}

/** Checks WCAG 2.2 AA, and then contrast alone in the other color scheme. */
export async function expectNoAccessibilityViolations(page: Page) {
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const results = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(tags)
    .setLegacyMode()
    .analyze();

  await toggleColorScheme(page);
  // Injecting axe is the slow part of `analyze`, so this run uses the copy that is in the page.
  const contrastViolations = await page.evaluate<typeof results.violations>(
    "axe.run({ runOnly: ['color-contrast'], resultTypes: ['violations'] }).then((run) => run.violations)",
  );
  await toggleColorScheme(page);

  const violations = [...results.violations, ...contrastViolations];
  expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual(
    [],
  );
}
