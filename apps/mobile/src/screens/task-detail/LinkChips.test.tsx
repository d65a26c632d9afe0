import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTestDatabase } from '@test/device/test-database';
import { pressControl } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

async function pressLinkInNotes() {
  const database = await openTestDatabase();
  const id = await database.addTask({ notes: 'Join at https://www.example.com/call.' });
  await renderApp(database, `/task/${id}`);
  await pressControl('Open example.com/call');
}

test('a web address in the notes opens in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await pressLinkInNotes();
  expect(openUrl).toHaveBeenCalledWith('https://www.example.com/call');
});

test('an address that the system refuses shows a message', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found.'));
  await pressLinkInNotes();
  expect(await screen.findByText('That link could not be opened.')).toBeOnTheScreen();
});
