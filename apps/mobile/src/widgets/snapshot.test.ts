import '@test/phone/mocks/device';

import { openTestDatabase } from '@test/device/test-database';

import { getWidgetTimeline } from './ios/timeline';
import { getWidgetSnapshot } from './snapshot';

const TODAY = '2027-01-07';
const SETTINGS = { accent: 'fern', appLock: false };

async function createSnapshot(drafts, settings = SETTINGS) {
  const database = await openTestDatabase();
  for (const draft of drafts) await database.addTask({ dueDate: TODAY, ...draft });
  return database.read((orm) => getWidgetSnapshot(orm, { date: TODAY, time: '10:00' }, settings));
}

test('tasks are in the order of the Today screen', async () => {
  const { tasks } = await createSnapshot([
    { title: 'Timed', dueTime: '15:00' },
    { title: 'Urgent', urgent: true },
    { title: 'Late', dueDate: '2027-01-05' },
    { title: 'Tomorrow', dueDate: '2027-01-08' },
  ]);
  expect(tasks.map(({ title, detail }) => [title, detail])).toEqual([
    ['Late', 'Overdue'],
    ['Urgent', ''],
    ['Timed', '15:00'],
  ]);
});

test('a finished day has a full ring', async () => {
  const snapshot = await createSnapshot([{ completion: { completedAt: 1, completedOn: TODAY } }]);
  expect(snapshot).toMatchObject({
    message: 'All done for today',
    progress: { fraction: 1, text: '1/1' },
  });
});

test('the app lock leaves a count in place of the titles', async () => {
  const snapshot = await createSnapshot([{ title: 'Dentist' }], { ...SETTINGS, appLock: true });
  expect(snapshot).toMatchObject({ tasks: [], message: 'Unlock Fernday to see 1 task' });
});

test('a snapshot holds no null', async () => {
  expect(JSON.stringify(await createSnapshot([{ title: 'Dentist' }]))).not.toContain('null');
});

test('the timeline shows the new day from local midnight', async () => {
  const database = await openTestDatabase();
  database.clock.setTimeZone('Europe/Paris');
  await database.addTask({ title: 'Dentist', dueDate: '2027-01-08' });

  const [today, tomorrow] = await getWidgetTimeline(database, SETTINGS);

  expect(today.props.snapshot.tasks).toEqual([]);
  expect(tomorrow).toMatchObject({
    date: new Date('2027-01-07T23:00Z'),
    props: { snapshot: { tasks: [{ title: 'Dentist' }] } },
  });
});
