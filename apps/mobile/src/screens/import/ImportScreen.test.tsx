import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

const mockFile = { size: 0, bytes: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn(() => mockFile),
}));

async function chooseFile(text, sizeBytes = text.length) {
  mockFile.size = sizeBytes;
  mockFile.bytes.mockReset().mockResolvedValue(new Uint8Array(Buffer.from(text, 'latin1')));
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'tasks.csv', uri: 'file:///cache/tasks.csv' }],
  });
  const database = await openTestDatabase();
  await renderApp(database, '/import');
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
  return database;
}

test('imports the file that the system picker returns', async () => {
  await chooseFile('title\nSow beans\nMend gate');

  fireEvent.press(await screen.findByRole('button', { name: 'Import 2 tasks' }));

  expect(await screen.findByText('2 tasks imported')).toBeOnTheScreen();
});

test('the preview limits the lines of a long title', async () => {
  const title = 'x'.repeat(200);
  await chooseFile(`title\n${title}`);

  // The test window has a `fontScale` of 2, which doubles the limit.
  expect(await screen.findByText(title)).toHaveProp('numberOfLines', 4);
});

test('refuses a file above 50 MB without reading it', async () => {
  await chooseFile('title', 51 * 1024 * 1024);

  expect(await screen.findByText(/more than 50 MB/)).toBeOnTheScreen();
  expect(mockFile.bytes).not.toHaveBeenCalled();
});

test('says how to save a file that is not UTF-8', async () => {
  await chooseFile('title\nCafé');

  expect(await screen.findByText(/CSV UTF-8/)).toBeOnTheScreen();
});

test('a failed write says so and returns to the preview', async () => {
  const database = await chooseFile('title\nSow beans');
  const importButton = await screen.findByRole('button', { name: 'Import 1 task' });
  await database.read(() => database.driver.runScript('PRAGMA query_only = ON'));

  fireEvent.press(importButton);

  expect(await screen.findByText(/Nothing was imported/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 task' })).toBeEnabled();
});

test('the offer on a fresh install can be dismissed', async () => {
  await renderApp(await openTestDatabase());

  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss: Coming from another app?' }));

  await waitForElementToBeRemoved(() => screen.queryByText('Coming from another app?'));
});
