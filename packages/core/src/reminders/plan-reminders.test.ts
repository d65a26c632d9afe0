import { planReminders } from './plan-reminders';

const DAILY = { freq: 'daily', interval: 1 };

function createSource({
  id = 'a',
  dueDate = '2027-07-05',
  dueTime = '08:00',
  repeat = null,
  ...reminder
} = {}) {
  return {
    reminder: {
      id,
      offsetMin: reminder.fireAt ? null : 0,
      fireAt: null,
      tone: 'chime',
      alarm: false,
      ringAgain: false,
      snoozedUntil: null,
      ...reminder,
    },
    task: {
      id,
      title: 'Task',
      dueDate,
      dueTime,
      seriesId: null,
      occurrenceIndex: 0,
      skippedCount: 0,
    },
    rule: repeat && { startDate: dueDate, dueTime, ...repeat },
  };
}

function createPlan(
  sources,
  { now = '2027-07-01T00:00', timeZone = 'UTC', allDayReminderTime = '09:00' } = {},
) {
  return planReminders(sources, { now: Date.parse(`${now}Z`), timeZone, allDayReminderTime });
}

/** Returns the UTC times of the alerts of one reminder. */
function listTimes(source, options = {}) {
  const { alerts } = createPlan([createSource(source)], options);
  return alerts.map(({ timestamp }) => new Date(timestamp).toISOString().slice(0, 16));
}

describe('a single reminder', () => {
  test('fires its offset before the due time', () => {
    expect(listTimes({ offsetMin: 10 })).toEqual(['2027-07-05T07:50']);
  });

  test('counts from the all-day time when the task has no time', () => {
    expect(listTimes({ dueTime: null, offsetMin: 60 }, { allDayReminderTime: '07:30' })).toEqual([
      '2027-07-05T06:30',
    ]);
  });

  test('fires at a fixed time on an undated task', () => {
    expect(listTimes({ dueDate: null, fireAt: '2027-07-02T12:00' })).toEqual(['2027-07-02T12:00']);
  });

  test('does not fire by offset on an undated task', () => {
    expect(listTimes({ dueDate: null })).toEqual([]);
  });

  test('does not fire again once its time has come', () => {
    expect(listTimes({}, { now: '2027-07-05T08:00' })).toEqual([]);
  });
});

describe('clock changes in New York', () => {
  const timeZone = 'America/New_York';

  test('a skipped time fires an hour later', () => {
    const times = listTimes(
      { dueDate: '2027-03-13', dueTime: '02:30', repeat: DAILY },
      { now: '2027-03-13T00:00', timeZone },
    );
    expect(times.slice(0, 3)).toEqual(['2027-03-13T07:30', '2027-03-14T07:30', '2027-03-15T06:30']);
  });

  test('a repeated time fires once, the first time', () => {
    const times = listTimes(
      { dueDate: '2027-11-06', dueTime: '01:30', repeat: DAILY },
      { timeZone },
    );
    expect(times.slice(0, 3)).toEqual(['2027-11-06T05:30', '2027-11-07T05:30', '2027-11-08T06:30']);
  });

  test('an offset of one day keeps the local time', () => {
    expect(listTimes({ dueDate: '2027-11-07', offsetMin: 1440 }, { timeZone })).toEqual([
      '2027-11-06T12:00',
    ]);
  });
});

describe('a series', () => {
  test('keeps firing when it is never completed', () => {
    const times = listTimes({ repeat: DAILY }, { now: '2027-07-05T12:00' });
    expect(times.slice(0, 2)).toEqual(['2027-07-06T08:00', '2027-07-07T08:00']);
  });

  test('stops at its count', () => {
    expect(listTimes({ repeat: { ...DAILY, endType: 'count', count: 3 } })).toHaveLength(3);
  });

  test('is not projected when it is anchored to completion', () => {
    expect(listTimes({ repeat: { ...DAILY, anchor: 'completion' } })).toEqual(['2027-07-05T08:00']);
  });

  test('returns to the time of its rule after a moved occurrence', () => {
    const times = listTimes({ dueTime: '14:00', repeat: { ...DAILY, dueTime: '09:00' } });
    expect(times.slice(0, 2)).toEqual(['2027-07-05T14:00', '2027-07-06T09:00']);
  });

  test.each(['2027-06-20T20:00', '2027-07-15T20:00'])(
    'shifts the fixed time %s with each occurrence',
    (fireAt) => {
      const times = listTimes({ fireAt, repeat: DAILY }, { now: '2027-08-01T00:00' });
      expect(times.slice(0, 2)).toEqual(['2027-08-01T20:00', '2027-08-02T20:00']);
    },
  );
});

describe('ring again and snooze', () => {
  const snoozedUntil = Date.parse('2027-07-05T08:12Z');

  test('ring again adds three alerts at 10-minute intervals', () => {
    expect(listTimes({ ringAgain: true })).toEqual([
      '2027-07-05T08:00',
      '2027-07-05T08:10',
      '2027-07-05T08:20',
      '2027-07-05T08:30',
    ]);
  });

  test('a projected occurrence rings again after midnight', () => {
    const [firstTime] = listTimes(
      { dueTime: '23:50', ringAgain: true, repeat: DAILY },
      { now: '2027-08-01T00:05' },
    );
    expect(firstTime).toBe('2027-08-01T00:10');
  });

  test('a snooze fires after the original time has passed', () => {
    expect(listTimes({ snoozedUntil }, { now: '2027-07-05T08:02' })).toEqual(['2027-07-05T08:12']);
  });

  test('a snooze restarts the follow-ups', () => {
    expect(listTimes({ snoozedUntil, ringAgain: true }, { now: '2027-07-05T08:02' })).toEqual([
      '2027-07-05T08:12',
      '2027-07-05T08:22',
      '2027-07-05T08:32',
      '2027-07-05T08:42',
    ]);
  });
});

describe('the plan', () => {
  test('prefers the alarm when two reminders of a task coincide', () => {
    const plain = createSource();
    const alarm = { ...plain, reminder: { ...plain.reminder, id: 'b', alarm: true } };
    expect(createPlan([plain, alarm]).alerts.map(({ source }) => source.reminder.id)).toEqual([
      'b',
    ]);
  });

  test.each([
    [60, false],
    [61, true],
  ])('of %i alerts has isTruncated %s', (count, isTruncated) => {
    const plan = createPlan([createSource({ repeat: { ...DAILY, endType: 'count', count } })]);
    expect(plan.alerts).toHaveLength(60);
    expect(plan.isTruncated).toBe(isTruncated);
  });
});
