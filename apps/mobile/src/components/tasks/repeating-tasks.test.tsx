import { screen } from '@testing-library/react-native';

import { openTestDatabase } from '@test/device/test-database';
import { pressControl } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

async function renderWeeklyLecture(dueDate, url = '/') {
  const database = await openTestDatabase();
  await database.addTask({ title: 'Lecture', dueDate, repeat: { freq: 'weekly', interval: 1 } });
  await renderApp(database, url);
}

test('deleting one occurrence names the next', async () => {
  await renderWeeklyLecture('2027-01-07');

  await pressControl('Actions for Lecture');
  await pressControl('Delete');

  expect(await screen.findByText(/^Deleted\. Next: Thu,? 14 Jan$/)).toBeOnTheScreen();
});

test('the question before a delete names the date of the occurrence', async () => {
  await renderWeeklyLecture('2027-01-07');

  await pressControl('Lecture, Repeats');
  await pressControl('Delete task');

  expect(await screen.findByText(/the one on Thursday,? 7 January/)).toBeOnTheScreen();
});

test('a future repeat says that it opened the current occurrence', async () => {
  await renderWeeklyLecture('2026-12-31', '/calendar');

  await pressControl(/^Lecture/);

  expect(await screen.findByText(/^This is the one due first/)).toBeOnTheScreen();
});

test('the menu of a missed occurrence skips to the current one', async () => {
  await renderWeeklyLecture('2026-12-24');

  await pressControl('Actions for Lecture');
  await pressControl('Skip missed');

  expect(await screen.findByText('Skipped to Today')).toBeOnTheScreen();
});
