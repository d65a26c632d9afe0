import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import { tasks } from '@/lib/db/schema';
import { createTasks } from '@/lib/tasks/create-tasks';
import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

async function exportTwoTasks() {
  const database = await openTestDatabase();
  await database.write((transaction) =>
    createTasks(transaction, [
      { title: 'Café, crème', dueDate: '2027-01-08', dueTime: '09:30', priority: 'high' },
      { title: '=1+1' },
    ]),
  );
  await renderApp(database, '/settings');
  const row = await screen.findByLabelText(/^Export by e-mail/);
  await act(async () => fireEvent.press(row));
}

async function getDraftFiles() {
  await waitFor(() => expect(composeAsync).toHaveBeenCalled());
  return composeAsync.mock.lastCall[0].attachments.map((uri) => new File(uri));
}

test('acceptance 12: the mail draft has the CSV with 2 rows and the JSON backup', async () => {
  await exportTwoTasks();
  const [csvFile, backupFile] = await getDraftFiles();

  expect([csvFile.name, backupFile.name]).toEqual([
    'fernday-tasks-2027-01-07.csv',
    'fernday-backup-2027-01-07.json',
  ]);
  expect(Buffer.from(csvFile.bytesSync()).toString().split('\r\n')).toEqual([
    '\uFEFFtitle,due,priority,category,status,notes',
    '"Café, crème",2027-01-08 09:30,high,,open,',
    `"'=1+1",,none,,open,`,
    '',
  ]);
  expect(JSON.parse(backupFile.textSync())).toMatchObject({ version: 1, recordCount: 2 });
});

test('without a mail account, each file goes to the share sheet', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);
  await exportTwoTasks();

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const mimeTypes = shareAsync.mock.calls.map(([, options]) => options.mimeType);
  expect(mimeTypes).toEqual(['text/csv', 'application/json']);
});

test('the exported backup restores on a new phone that is signed out', async () => {
  await exportTwoTasks();
  const [, backupFile] = await getDraftFiles();
  screen.unmount();
  getDocumentAsync.mockResolvedValue({ assets: [{ name: backupFile.name, uri: backupFile.uri }] });

  const database = await openTestDatabase();
  await renderApp(database, '/settings');
  for (const label of [/^Restore,/, /^Choose a file/, 'Restore this backup']) {
    fireEvent.press(await screen.findByLabelText(label));
  }
  await screen.findByText('Backup restored');

  const rows = await database.read((orm) => orm.select().from(tasks).orderBy(tasks.title));
  expect(rows.map(({ title }) => title)).toEqual(['=1+1', 'Café, crème']);
});
