import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getSyncClient } from '@/lib/sync/app-sync-client';
import { createMemoryBackend, dropRequest } from '@dev/backend';
import { openTestDatabase } from '@test/device/test-database';
import { pressControl } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function openSignedInSettings() {
  const database = await openTestDatabase();
  const backend = createMemoryBackend({ getNow: database.clock.getNow });
  const getBackend = async () => backend;
  await getSyncClient({ database, getBackend }).session.signIn(
    await backend.signIn(),
    async () => null,
  );
  await renderApp(database, '/settings', { getBackend });
  return backend;
}

async function createLink() {
  await openSignedInSettings();
  await pressControl(/^Calendar feed/);
  await pressControl('Create private link');
  return (await screen.findByText(/fernday\.ics$/)).props.children;
}

test('signed out, the calendar file goes to the share sheet', async () => {
  await renderApp(await openTestDatabase(), '/settings');
  await pressControl(/^Calendar feed/);
  await pressControl(/^Save as an \.ics file/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringContaining('fernday-calendar-2027-01-07.ics'),
      expect.objectContaining({ mimeType: 'text/calendar' }),
    ),
  );
});

test('Share hands the link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = await createLink();
  await pressControl('Share');
  expect(share).toHaveBeenCalledWith({ message: url });
});

test('Subscribe opens the link with the webcal scheme', async () => {
  const url = await createLink();
  await pressControl('Subscribe');
  expect(openURL).toHaveBeenCalledWith(url.replace('https:', 'webcal:'));
});

test('after a failed request, Try again loads the state of the link', async () => {
  const backend = await openSignedInSettings();
  backend.setFault(dropRequest);
  await pressControl(/^Calendar feed/);
  await screen.findByText('Your link could not be checked');
  backend.setFault(null);
  await pressControl('Try again');
  expect(await screen.findByText('Create private link')).toBeOnTheScreen();
});
