import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { registerForegroundHandler } from '@/lib/platform/notifications/register-foreground-handler';
import { updateSettings } from '@/lib/settings/settings';
import { completeTasks } from '@/lib/tasks/complete-tasks';
import { deleteTasks } from '@/lib/tasks/delete-tasks';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { fireNextRequest, listPendingRequests, system } from '@test/phone/fake-notifications';
import {
  createTestPhone,
  listPendingTimes,
  restartAndroidPhone,
  restartProcess,
} from '@test/phone/test-phone';

import { refreshReminders, useReminderStatus } from './refresh-reminders';

const DAILY = { freq: 'daily', interval: 1 };

let clock, database, services;

beforeEach(async () => {
  ({ clock, database, services } = await createTestPhone());
});

async function scheduleTask(draft = {}) {
  const taskId = await database.addTask({
    title: 'Dentist',
    dueDate: '2027-01-07',
    dueTime: '11:00',
    reminders: [{ offsetMin: 0 }],
    ...draft,
  });
  await refreshReminders(services);
  return taskId;
}

async function writeAndRefresh(command) {
  await database.write(command);
  await refreshReminders(services);
}

const moveToThe20th = (transaction, [id]) =>
  rescheduleTasks(transaction, [{ id, dueDate: '2027-01-20' }]);

describe('the request', () => {
  test('of an ordinary reminder has the short tone at the active level', async () => {
    await scheduleTask({ reminders: [{ offsetMin: 10, tone: 'marimba' }] });
    expect(listPendingRequests()).toMatchObject([
      {
        content: {
          title: 'Dentist',
          body: 'Due: Today, 11:00',
          sound: 'marimba.wav',
          interruptionLevel: 'active',
        },
        trigger: { date: Date.parse('2027-01-07T10:50Z'), channelId: 'reminder-marimba-v1' },
      },
    ]);
  });

  test('falls back to the default for a tone of a newer release', async () => {
    await scheduleTask({ reminders: [{ offsetMin: 0, tone: 'harp' }] });
    expect(listPendingRequests()[0].content.sound).toBe('chime.wav');
  });

  test('is not lost when its time passes during scheduling', async () => {
    Date.now.mockReturnValue(Date.parse('2027-01-07T11:00:01Z'));
    await scheduleTask();
    expect(listPendingTimes()).toEqual(['2027-01-07T11:00']);
  });

  test('of a projected occurrence has no Done button', async () => {
    await scheduleTask({ repeat: DAILY });
    const { categoryIdentifier } = listPendingRequests()[1].content;
    expect(system.categories.get(categoryIdentifier)).toMatchObject([{ identifier: 'snooze' }]);
  });

  test('holds no title once the app lock is on', async () => {
    await scheduleTask();
    await updateSettings({ appLock: true });
    await refreshReminders(services);
    expect(listPendingRequests()).toMatchObject([{ content: { title: 'You have a reminder' } }]);
    expect(JSON.stringify(listPendingRequests())).not.toContain('Dentist');
  });

  test('in 60th position asks for the app to be opened', async () => {
    await scheduleTask({ repeat: DAILY });
    const bodies = listPendingRequests().map(({ content }) => content.body);
    expect(bodies).toHaveLength(60);
    expect(bodies.findIndex((body) => body.includes('Open Fernday'))).toBe(59);
  });
});

describe('the system configuration', () => {
  test('has buttons that open the app on iOS only', async () => {
    await scheduleTask();
    const options = { opensAppToForeground: Platform.OS === 'ios' };
    expect(system.categories.get(listPendingRequests()[0].content.categoryIdentifier)).toEqual([
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'snooze', buttonTitle: 'Snooze 10 min', options },
    ]);
  });

  test('presents a notification with sound while the app is open', async () => {
    registerForegroundHandler();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  if (Platform.OS === 'android') {
    test('has a channel that plays the long tone on the alarm stream', async () => {
      await scheduleTask({ reminders: [{ offsetMin: 0, tone: 'bell', alarm: true }] });
      expect(system.channels.get(listPendingRequests()[0].trigger.channelId)).toMatchObject({
        sound: 'bell_alarm.wav',
        importance: Notifications.AndroidImportance.HIGH,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      });
    });
  }
});

describe('reconciliation', () => {
  test('changes nothing when it runs again', async () => {
    await scheduleTask();
    await Promise.all([
      refreshReminders(services),
      refreshReminders(services),
      refreshReminders(services),
    ]);
    expect(system.scheduleCount).toBe(1);
  });

  test('re-arms the same request at launch', async () => {
    await scheduleTask();
    restartProcess();
    await refreshReminders(services);
    expect(system.scheduleCount).toBe(2);
    expect(listPendingTimes()).toEqual(['2027-01-07T11:00']);
  });

  test('acceptance 10: moves the reminder with its task', async () => {
    const taskId = await scheduleTask();
    await writeAndRefresh((transaction) => moveToThe20th(transaction, [taskId]));
    expect(listPendingTimes()).toEqual(['2027-01-20T11:00']);
  });

  test('replaces a full plan after a change of time zone', async () => {
    await scheduleTask({ repeat: DAILY });
    clock.setTimeZone('America/New_York');
    await refreshReminders(services);
    expect(listPendingTimes()).toHaveLength(60);
    expect(listPendingTimes()[0]).toBe('2027-01-07T16:00');
  });

  test('fires a reminder once, immediately, when travel eastward skips its time', async () => {
    await scheduleTask({ reminders: [{ offsetMin: 0, ringAgain: true }, { offsetMin: 10 }] });
    clock.setTimeZone('Asia/Tokyo');
    await refreshReminders(services);
    await refreshReminders(services);
    expect(listPendingTimes()).toEqual(['2027-01-07T10:00']);
  });

  test('keeps the instant of a snooze after travel eastward', async () => {
    const snoozedUntil = Date.parse('2027-01-07T10:08Z');
    await scheduleTask({ dueTime: '09:55', reminders: [{ offsetMin: 0, snoozedUntil }] });
    clock.setTimeZone('Asia/Tokyo');
    await refreshReminders(services);
    expect(listPendingTimes()).toEqual(['2027-01-07T10:08']);
  });

  test('fires a reminder at launch when a force stop dropped its alarm', async () => {
    await scheduleTask();
    clock.setLocalTime('2027-01-07T11:20');
    restartProcess();
    await refreshReminders(services);
    expect(listPendingTimes()).toEqual(['2027-01-07T11:20']);
  });

  test('keeps a request that the system is late to deliver', async () => {
    await scheduleTask();
    clock.setLocalTime('2027-01-07T11:05');
    await refreshReminders(services);
    expect(listPendingTimes()).toEqual(['2027-01-07T11:00']);
  });

  test('cancels the follow-ups of a completed task', async () => {
    const taskId = await scheduleTask({ reminders: [{ offsetMin: 0, ringAgain: true }] });
    expect(listPendingTimes()).toHaveLength(4);
    await writeAndRefresh((transaction) => completeTasks(transaction, [taskId]));
    expect(listPendingTimes()).toEqual([]);
  });

  test('schedules the rest when one request is rejected', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Rejected'));
    await scheduleTask({ repeat: DAILY });
    expect(listPendingTimes()).toHaveLength(59);
    expect(useReminderStatus.getState().hasFailed).toBe(true);
  });

  test('recovers from a rejected request at the next refresh', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Rejected'));
    await scheduleTask();
    await refreshReminders(services);
    expect(listPendingTimes()).toEqual(['2027-01-07T11:00']);
    expect(useReminderStatus.getState().hasFailed).toBe(false);
  });
});

if (Platform.OS === 'android') {
  test('deep sleep, which stops the uptime, does not fire a dismissed reminder again', async () => {
    await scheduleTask();
    system.pending.clear();
    clock.setLocalTime('2027-01-08T07:00');

    restartProcess();
    await refreshReminders(services);

    expect(listPendingTimes()).toEqual([]);
  });

  describe('after a restart of the phone', () => {
    function startPhoneAt(localDateTime) {
      clock.setLocalTime(localDateTime);
      restartAndroidPhone();
    }

    test('a reminder that fell due while it was off fires at once', async () => {
      await scheduleTask({ reminders: [{ offsetMin: 0, ringAgain: true }] });
      startPhoneAt('2027-01-08T07:00');
      await refreshReminders(services);
      expect(listPendingTimes()).toEqual(['2027-01-08T07:00']);
    });

    test('a later launch does not fire that reminder again', async () => {
      await scheduleTask();
      startPhoneAt('2027-01-08T07:00');
      await refreshReminders(services);
      system.pending.clear();

      restartProcess();
      await refreshReminders(services);

      expect(listPendingTimes()).toEqual([]);
    });

    test('a reminder that fired before the last refresh stays silent', async () => {
      await scheduleTask({ dueTime: '09:00' });
      startPhoneAt('2027-01-08T07:00');
      await refreshReminders(services);
      expect(listPendingTimes()).toEqual([]);
    });

    test('a reminder that is in the tray stays silent', async () => {
      await scheduleTask();
      startPhoneAt('2027-01-07T10:30');
      clock.setLocalTime('2027-01-07T12:00');
      fireNextRequest();
      await refreshReminders(services);
      expect(listPendingTimes()).toEqual([]);
    });
  });
}

describe('the tray', () => {
  async function fireAllRequests() {
    while (system.pending.size > 0) fireNextRequest();
    clock.setLocalTime('2027-01-07T12:00');
    await refreshReminders(services);
    return [...system.presented.values()].map(({ trigger }) => trigger.date);
  }

  test('holds only the latest notification of a task', async () => {
    await scheduleTask({ reminders: [{ offsetMin: 0, ringAgain: true }] });
    expect(await fireAllRequests()).toEqual([Date.parse('2027-01-07T11:30Z')]);
  });

  test('holds the latest 30 notifications, which leaves room for new ones', async () => {
    for (let minute = 10; minute < 50; minute++) await scheduleTask({ dueTime: `11:${minute}` });
    const timestamps = await fireAllRequests();
    expect([timestamps.length, timestamps[0]]).toEqual([30, Date.parse('2027-01-07T11:20Z')]);
  });

  const renameTask = (transaction, [id]) =>
    transaction.updateRecords('task', [{ id, title: 'Doctor' }]);

  test.each([
    [0, 'completed', completeTasks],
    [0, 'deleted', deleteTasks],
    [0, 'moved', moveToThe20th],
    [1, 'renamed', renameTask],
  ])('holds %i notifications after the task is %s', async (expectedCount, _change, command) => {
    const taskId = await scheduleTask();
    clock.setLocalTime('2027-01-07T11:00');
    fireNextRequest();

    await writeAndRefresh((transaction) => command(transaction, [taskId]));

    expect(system.presented.size).toBe(expectedCount);
  });

  test.each([
    [0, false],
    [1, true],
  ])(
    'holds %i notifications under app lock that fired with appLock %s',
    async (expectedCount, appLock) => {
      await updateSettings({ appLock });
      await scheduleTask();
      clock.setLocalTime('2027-01-07T11:00');
      fireNextRequest();

      await updateSettings({ appLock: true });
      await refreshReminders(services);

      expect(system.presented.size).toBe(expectedCount);
    },
  );
});
