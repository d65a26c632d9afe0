import type { Download, Page } from '@playwright/test';

import { createEmailAddress } from '@test/api';
import { createBackupDocument, createTaskRecord } from '@test/backup/backup-files';

import {
  expect,
  expectNoAccessibilityViolations,
  getTaskCheckbox,
  listTaskTitles,
  openApp,
  test,
} from './support';
import { signInThroughPopup } from './support/account';
import { openTab } from './support/controls';
import { chooseFiles, readDownload } from './support/files';

const TASKS = [
  { title: 'Café, crème', dueDate: '2027-01-07', notes: 'One\nTwo' },
  { title: '=1+1' },
];

const EXPECTED_CSV = [
  '\uFEFFtitle,due,priority,category,status,notes',
  '"Café, crème",2027-01-07,none,,open,"One\nTwo"',
  `"'=1+1",,none,,open,`,
  '',
].join('\r\n');

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

function expectExportFiles([csv, json]: Buffer[]) {
  expect(String(csv)).toBe(EXPECTED_CSV);
  expect(JSON.parse(String(json))).toMatchObject({ format: 'fernday-backup', recordCount: 2 });
}

async function chooseBackupFile(page: Page, document: object) {
  await pressButton(page, /^Restore,/);
  const buffer = Buffer.from(JSON.stringify(document));
  await chooseFiles(page, 'Choose a file', {
    name: 'a.json',
    mimeType: 'application/json',
    buffer,
  });
}

test('acceptance 12: export downloads the CSV with 2 rows and the JSON backup', async ({
  page,
}) => {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await openApp(page, { url: '/settings', tasks: TASKS });
  await pressButton(page, 'Export by e-mail');

  await expect.poll(() => downloads.length).toBe(2);
  const files = await Promise.all(downloads.map(readDownload));
  const getContent = (name: string) => files.find((file) => file.name === name)!.buffer;
  expectExportFiles(
    ['fernday-tasks-2027-01-07.csv', 'fernday-backup-2027-01-07.json'].map(getContent),
  );
});

test("acceptance 12: the server mails both files to the account's address", async ({
  page,
  server,
}) => {
  const email = createEmailAddress();
  await openApp(page, { url: '/settings', tasks: TASKS });
  await signInThroughPopup(page, server, email);
  await pressButton(page, 'Send to my address');
  await page.getByText(`Sent to ${email}`).first().waitFor();

  const mail = server.smtp.messages.findLast(({ to }) => to === email)!;
  expectExportFiles(mail.attachments.map(({ content }) => content));
});

test('a listed backup is previewed and restored', async ({ page, server }) => {
  await openApp(page, { url: '/settings', tasks: TASKS });
  await signInThroughPopup(page, server, createEmailAddress());
  await pressButton(page, 'Backup now');
  await page.getByText('Last backup:').waitFor();
  await openTab(page, 'Today');
  await getTaskCheckbox(page, 'Café, crème').click();
  await page.getByText('1/1').waitFor();

  await openTab(page, 'Settings');
  await pressButton(page, /^Restore,/);
  await page.getByRole('button', { name: '2 tasks' }).waitFor();
  await expectNoAccessibilityViolations(page);
  await pressButton(page, '2 tasks');
  await expect(page.getByText('1 task will change')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Restore this backup');

  await openTab(page, 'Today');
  await expect(getTaskCheckbox(page, 'Café, crème')).not.toBeChecked();
});

test.describe('after a restore from a file', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { url: '/settings', tasks: TASKS });
    await chooseBackupFile(
      page,
      createBackupDocument([createTaskRecord({ dueDate: '2027-01-07' })]),
    );
    await pressButton(page, 'Restore this backup');
    await page.getByText('Undo last restore').waitFor();
  });

  test('the toast undoes it', async ({ page }) => {
    await pressButton(page, /^Undo$/);
    await openTab(page, 'Today');
    await expect.poll(() => listTaskTitles(page)).toEqual(['Café, crème']);
  });

  test('Settings undoes it after a restart', async ({ page }) => {
    await page.goto('/');
    await expect.poll(() => listTaskTitles(page)).toEqual(['Buy milk']);

    await openTab(page, 'Settings');
    await pressButton(page, 'Undo last restore');
    await pressButton(page, 'Restore this backup');
    await openTab(page, 'Today');
    await expect.poll(() => listTaskTitles(page)).toEqual(['Café, crème']);
  });
});

test('a backup from a newer release is refused with the cause', async ({ page }) => {
  await openApp(page, { url: '/settings' });
  await chooseBackupFile(page, createBackupDocument([], { version: 2 }));
  await expect(page.getByRole('dialog')).toContainText('made by a newer version of Fernday');
});
