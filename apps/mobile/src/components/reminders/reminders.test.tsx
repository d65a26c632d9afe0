import { act, screen, waitFor } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';
import { openSettings, sendIntent } from 'expo-linking';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { refreshReminders } from '@/lib/reminders/refresh-reminders';
import { updateSettings, useSettings } from '@/lib/settings/settings';
import { getSyncClient } from '@/lib/sync/app-sync-client';
import { getTask } from '@/lib/tasks/queries';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { getWidgetSnapshot } from '@/widgets/snapshot';
import { setAppState } from '@test/phone/app-state';
import {
  DEFAULT_ACTION_IDENTIFIER,
  fireNextRequest,
  listPendingRequests,
  PERMISSIONS,
  sendResponse,
  system,
} from '@test/phone/fake-notifications';
import { pressControl } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';
import { createTestPhone, listPendingTimes } from '@test/phone/test-phone';
import { createSyncFixture, deleteTask, EMAIL, syncDevices } from '@test/sync/fixtures';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `fernday://${path}`,
  openSettings: jest.fn(async () => undefined),
  sendIntent: jest.fn(async () => undefined),
}));

const TASK = {
  title: 'Dentist',
  dueDate: '2027-01-07',
  dueTime: '11:00',
  reminders: [{ offsetMin: 0 }],
};

let clock, database, services;

beforeEach(async () => {
  ({ clock, database, services } = await createTestPhone());
});

async function expectPendingTimes(times) {
  await waitFor(() => expect(listPendingTimes()).toEqual(times));
}

async function fireReminderWhileClosed() {
  const taskId = await database.addTask(TASK);
  await refreshReminders(services);
  clock.setLocalTime('2027-01-07T11:00');
  return { taskId, request: fireNextRequest() };
}

describe('Task detail', () => {
  test('acceptance 5: an alarm one minute ahead is scheduled with the chosen tone', async () => {
    const taskId = await database.addTask({ ...TASK, dueTime: '10:01', reminders: [] });
    await renderApp(database, `/task/${taskId}`);

    await pressControl('Add reminder');
    await pressControl('At the due time', 'radio');
    await pressControl(/^Alarm/, 'switch');
    await pressControl('Bell', 'radio');

    await waitFor(() =>
      expect(listPendingRequests()).toEqual([
        {
          identifier: expect.any(String),
          content: {
            title: 'Dentist',
            body: 'Due: Today, 10:01',
            sound: 'bell_alarm.wav',
            interruptionLevel: 'timeSensitive',
            priority: 'high',
            categoryIdentifier: 'doneAndSnooze',
            data: expect.objectContaining({ taskId }),
          },
          trigger: {
            type: 'date',
            date: Date.parse('2027-01-07T10:01Z'),
            channelId: 'alarm-bell-v1',
          },
        },
      ]),
    );
  });

  test('giving a task a time adds the default reminder', async () => {
    await updateSettings({ defaultReminderMin: 30 });
    const id = await database.addTask();
    await renderApp(database, `/task/${id}`);
    await screen.findByText('Add reminder');

    await database.write((transaction) =>
      rescheduleTasks(transaction, [{ id, dueDate: '2027-01-08', dueTime: '12:00' }]),
    );

    await expectPendingTimes(['2027-01-08T11:30']);
  });
});

describe('the permission', () => {
  test('is requested when the first reminder appears', async () => {
    system.permission = PERMISSIONS.notRequested;
    await renderApp(database);
    await act(() => refreshReminders(services));
    expect(system.promptCount).toBe(0);

    await database.addTask(TASK);

    await waitFor(() => expect(system.promptCount).toBe(1));
  });

  test('acceptance 6: when denied, the task saves and the banner links to the settings', async () => {
    system.permission = PERMISSIONS.denied;
    await renderApp(database);

    await database.addTask(TASK);
    await pressControl('Open Settings');

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
    expect(screen.getByText(/allow notifications for Fernday/)).toBeOnTheScreen();
    expect(Platform.OS === 'ios' ? openSettings : sendIntent).toHaveBeenCalled();
  });

  test('granted in the settings removes the banner on return', async () => {
    system.permission = PERMISSIONS.denied;
    await database.addTask(TASK);
    await renderApp(database);
    await screen.findByText('Notifications are off');

    system.permission = PERMISSIONS.granted;
    await setAppState('active');

    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });
});

describe('a response that launches the app', () => {
  test('Done completes the task', async () => {
    const { taskId, request } = await fireReminderWhileClosed();
    sendResponse(request, 'done');

    await renderApp(database);

    await screen.findByText('Task completed');
    expect(await database.read((orm) => getTask(orm, taskId))).toMatchObject({ status: 'done' });
  });

  test('Snooze schedules the reminder again', async () => {
    sendResponse((await fireReminderWhileClosed()).request, 'snooze');
    await renderApp(database);
    await expectPendingTimes(['2027-01-07T11:10']);
  });

  test('a tap opens the task', async () => {
    sendResponse((await fireReminderWhileClosed()).request, DEFAULT_ACTION_IDENTIFIER);
    await renderApp(database);
    expect(await screen.findByText('At the due time')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('choosing a tone plays it', async () => {
    await renderApp(database, '/settings');
    useAudioPlayer().play.mockClear();

    await pressControl(/^Default tone/);
    await pressControl('Pulse', 'radio');

    await waitFor(() => expect(useAudioPlayer().play).toHaveBeenCalledTimes(1));
  });

  test('a new all-day time moves the reminder', async () => {
    await database.addTask({ ...TASK, dueDate: '2027-01-08', dueTime: null });
    await renderApp(database);
    await expectPendingTimes(['2027-01-08T09:00']);

    await act(() => updateSettings({ allDayReminderTime: '07:00' }));

    await expectPendingTimes(['2027-01-08T07:00']);
  });

  test('Reminder check names a setting that mutes reminders', async () => {
    system.permission = { ...PERMISSIONS.granted, ios: { allowsSound: false } };
    system.channels.set('alarm-bell-v1', {
      id: 'alarm-bell-v1',
      name: 'Bell alarm',
      importance: AndroidImportance.NONE,
    });

    await renderApp(database, '/reminder-check');

    const title = Platform.OS === 'ios' ? 'Sounds are off' : '“Bell alarm” is muted';
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('a test notification survives reconciliation', async () => {
    await renderApp(database, '/reminder-check');
    await screen.findByText('Notifications are allowed');

    await pressControl('Send a test');
    await act(() => refreshReminders(services));

    expect(listPendingRequests()).toMatchObject([{ content: { title: 'Test from Fernday' } }]);
  });
});

describe('a signed-in phone', () => {
  /** Resolves once the reminder of a task from another device is scheduled. */
  async function renderWithSharedTask(phoneServices = {}) {
    const { backend, deviceA, addSharedTask } = await createSyncFixture();
    const taskId = await addSharedTask(TASK);
    const getBackend = async () => backend;
    const client = getSyncClient({ database, getBackend });
    await client.session.signIn(await backend.signIn(EMAIL));
    await renderApp(database, '/', { getBackend, ...phoneServices });
    await act(() => client.syncNow());
    await expectPendingTimes(['2027-01-07T11:00']);
    return { client, otherDevice: deviceA, taskId };
  }

  test('cancels the reminder of a task that another device deleted', async () => {
    const { client, otherDevice, taskId } = await renderWithSharedTask();
    await deleteTask(otherDevice, taskId);
    await act(() => syncDevices(otherDevice));

    await act(() => client.syncNow());

    await expectPendingTimes([]);
  });

  test('keeps no notification or widget data after an erase', async () => {
    let widgetData = '';
    const { client } = await renderWithSharedTask({
      async updateWidgets() {
        const now = { date: TASK.dueDate, time: '10:00' };
        const snapshot = await database.read((orm) =>
          getWidgetSnapshot(orm, now, useSettings.getState()),
        );
        widgetData = JSON.stringify(snapshot);
      },
    });
    await waitFor(() => expect(widgetData).toContain('Dentist'));

    await act(() => client.session.signOut('erase'));

    await expectPendingTimes([]);
    await waitFor(() => expect(widgetData).not.toContain('Dentist'));
  });
});
