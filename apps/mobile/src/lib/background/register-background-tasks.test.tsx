import {
  BackgroundTaskResult,
  registerTaskAsync as registerRefreshTask,
} from 'expo-background-task';
import { registerTaskAsync as registerActionTask } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { tasks } from '@/lib/db/schema';
import { refreshReminders } from '@/lib/reminders/refresh-reminders';
import { updateSettings, useSettings } from '@/lib/settings/settings';
import { IS_DONE } from '@/lib/tasks/conditions';
import { fireNextRequest, listPendingRequests, system } from '@test/phone/fake-notifications';
import { createTestPhone, listPendingTimes, restartProcess } from '@test/phone/test-phone';

import { registerBackgroundTasks } from './register-background-tasks';

const mockSyncInBackground = jest.fn();

jest.mock('@/deferred/load', () => ({
  loadDeferredModule: async () => ({ syncInBackground: mockSyncInBackground }),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

const TASK = {
  title: 'Dentist',
  dueDate: '2027-01-07',
  dueTime: '11:00',
  reminders: [{ offsetMin: 0 }],
};
const DAILY = { freq: 'daily', interval: 1 };

let clock, database, services;

beforeEach(async () => {
  ({ clock, database, services } = await createTestPhone());
  await registerBackgroundTasks(services);
});

function runRegisteredTask(registerTask, data = undefined) {
  const [taskName] = registerTask.mock.lastCall;
  const [, runTask] = defineTask.mock.calls.findLast(([name]) => name === taskName);
  return runTask({ data });
}

async function fireReminder(draft = {}) {
  await database.addTask({ ...TASK, ...draft });
  await refreshReminders(services);
  clock.setLocalTime('2027-01-07T11:00');
  restartProcess();
  return fireNextRequest();
}

/** Sends the response as Android serializes it for a background task. */
function pressButton({ identifier, content }, actionIdentifier) {
  const request = { identifier, content: { dataString: JSON.stringify(content.data) } };
  return runRegisteredTask(registerActionTask, { actionIdentifier, notification: { request } });
}

if (Platform.OS === 'android') {
  describe('a button pressed while the app is closed', () => {
    test('Done delivered three times completes one occurrence', async () => {
      const request = await fireReminder({ repeat: DAILY });

      for (let count = 0; count < 3; count++) await pressButton(request, 'done');

      expect(await database.read((orm) => orm.$count(tasks, IS_DONE))).toBe(1);
      expect(listPendingTimes()[0]).toBe('2027-01-08T11:00');
    });

    test('Snooze delivered twice keeps the first time', async () => {
      const request = await fireReminder();

      await pressButton(request, 'snooze');
      clock.setLocalTime('2027-01-07T11:04');
      await pressButton(request, 'snooze');

      expect(listPendingTimes()).toEqual(['2027-01-07T11:10']);
    });

    test('Snooze survives a restart', async () => {
      await pressButton(await fireReminder(), 'snooze');

      system.pending.clear();
      restartProcess();
      await refreshReminders(services);

      expect(listPendingTimes()).toEqual(['2027-01-07T11:10']);
    });

    test('Snooze works again on the snoozed notification', async () => {
      await pressButton(await fireReminder(), 'snooze');
      clock.setLocalTime('2027-01-07T11:10');

      await pressButton(fireNextRequest(), 'snooze');

      expect(listPendingTimes()).toEqual(['2027-01-07T11:20']);
    });

    test.each(['done', 'snooze'])('%s clears the notification from the tray', async (action) => {
      await pressButton(await fireReminder(), action);
      expect(system.presented.size).toBe(0);
    });
  });
}

describe('the background refresh', () => {
  test('refills the plan', async () => {
    await fireReminder({ repeat: DAILY });
    expect(listPendingTimes()).toHaveLength(59);

    expect(await runRegisteredTask(registerRefreshTask)).toBe(BackgroundTaskResult.Success);

    expect(listPendingTimes()).toHaveLength(60);
  });

  test('schedules a reminder that its sync pulled', async () => {
    mockSyncInBackground.mockImplementationOnce(() => database.addTask(TASK));
    await runRegisteredTask(registerRefreshTask);
    expect(listPendingTimes()).toEqual(['2027-01-07T11:00']);
  });

  test('uses the stored settings', async () => {
    await database.addTask(TASK);
    await updateSettings({ appLock: true });
    useSettings.setState(useSettings.getInitialState());

    await runRegisteredTask(registerRefreshTask);

    expect(listPendingRequests()[0].content.title).toBe('You have a reminder');
  });
});
