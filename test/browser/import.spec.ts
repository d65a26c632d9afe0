import { strToU8, zipSync } from 'fflate';

import { expect, expectNoAccessibilityViolations, getTaskCard, openApp, test } from './support';
import { chooseImportFile } from './support/import';

const PROJECT =
  'TYPE,CONTENT,PRIORITY,INDENT,DATE\ntask,Water plants @outside,1,1,every day\ntask,Order seeds,4,1,irgendwann';
const BACKUP = {
  name: 'backup.zip',
  buffer: Buffer.from(zipSync({ 'Garden [7].csv': strToU8(PROJECT) })),
};

async function importBackup(page) {
  await chooseImportFile(page, BACKUP);
  await page.getByRole('button', { name: 'Import 2 tasks' }).click();
  await expect(page.getByRole('heading', { name: '2 tasks imported' })).toBeVisible();
}

test('a fresh install offers an import, whose tasks then show on Today', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Import tasks' }).click();

  await importBackup(page);
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getTaskCard(page, 'Water plants')).toContainText(/High.*Garden.*outside/);
});

test('Settings leads to the export steps of each app', async ({ page }) => {
  await openApp(page, { url: '/settings' });
  await page.getByRole('button', { name: 'Import tasks' }).click();

  await page.getByRole('button', { name: 'Google Tasks' }).click();

  await expect(page.getByRole('dialog', { name: 'Google Tasks' })).toContainText(
    'takeout.google.com',
  );
  await expectNoAccessibilityViolations(page);
});

test('the preview names the file, line and reason of an adjustment', async ({ page }) => {
  await openApp(page, { url: '/import' });

  await chooseImportFile(page, BACKUP);

  await expect(page.getByText('A date could not be read')).toBeVisible();
  await expect(page.getByText('Garden [7].csv · Line 3 · Order seeds')).toBeVisible();
});

test('an ambiguous date must be answered before the import', async ({ page }) => {
  await openApp(page, { url: '/import' });
  await chooseImportFile(page, {
    name: 'sheet.csv',
    buffer: Buffer.from('Task;Due\nRenew passport;01/07/2027'),
  });
  await expect(page.getByRole('button', { name: 'Answer the date question first' })).toBeDisabled();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('radio', { name: 'Month first' }).click();

  await expect(page.getByText('Today · Inbox')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 1 task' })).toBeEnabled();
});

test('the same file adds nothing a second time', async ({ page }) => {
  await openApp(page, { url: '/import' });
  await importBackup(page);
  await page.reload();

  await chooseImportFile(page, BACKUP);

  await expect(page.getByRole('heading', { name: 'Nothing new to import' })).toBeVisible();
  await expect(page.getByText('Adjusted to fit')).toBeHidden();
});

test('an import can be undone after a restart', async ({ page }) => {
  await openApp(page, { url: '/import' });
  await importBackup(page);
  await page.reload();

  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('button', { name: 'Remove 2 tasks' }).click();
  await expect(page.getByRole('heading', { name: 'Last import' })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing planned today')).toBeVisible();
});

test('cancelling a large import adds nothing', async ({ page }) => {
  await openApp(page, { url: '/import' });
  await chooseImportFile(page, {
    name: 'large.csv',
    buffer: Buffer.from(`title,due\n${'Sweep,2027-01-07\n'.repeat(30_000)}`),
  });
  await page.getByRole('button', { name: 'Import 30,000 tasks' }).click();

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: 'Import 30,000 tasks' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing planned today')).toBeVisible();
});
