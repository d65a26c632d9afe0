import { parseRrule } from './rrule';

test.each([
  ['RRULE:FREQ=DAILY;INTERVAL=3', { freq: 'daily', interval: 3 }],
  ['FREQ=DAILY;BYDAY=MO,TU', { freq: 'weekly', weekdays: [1, 2] }],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', { weekdays: [0, 2], weekStart: 0 }],
  ['FREQ=WEEKLY;BYDAY=;COUNT=-1', { freq: 'weekly', endType: 'never' }],
  ['FREQ=MONTHLY;BYDAY=3SU', { nthWeekday: { n: 3, weekday: 0 } }],
  ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1', { nthWeekday: { n: -1, weekday: 5 } }],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', { monthDay: 31 }],
  ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', { monthDay: 30 }],
  ['FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=5', { freq: 'monthly', interval: 12, monthDay: 5 }],
  ['FREQ=DAILY;COUNT=4', { endType: 'count', count: 4 }],
  ['FREQ=DAILY;UNTIL=20270501T035959Z', { endType: 'onDate', endDate: '2027-04-30' }],
  ['FREQ=DAILY;FROM=COMPLETION', { anchor: 'completion' }],
])('parses %s', (text, expected) => {
  expect(parseRrule(text, 'America/New_York', '2027-04-05')).toMatchObject(expected);
});

test.each([
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;INTERVAL=100',
  'FREQ=DAILY;BYHOUR=9,17',
  'FREQ=MONTHLY;BYMONTHDAY=1,15',
  'FREQ=MONTHLY;BYDAY=5MO',
  'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1',
  'FREQ=YEARLY;BYMONTH=4,10',
  'ERULE:NAME=CUSTOM;BYDATE=20270405',
])('returns null for %s', (text) => {
  expect(parseRrule(text, 'UTC', '2027-04-05')).toBeNull();
});
