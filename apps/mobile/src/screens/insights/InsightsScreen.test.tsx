import { screen } from '@testing-library/react-native';

import { completeTasks } from '@/lib/tasks/complete-tasks';
import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

test('the empty state shows until a task is completed', async () => {
  await renderApp(await openTestDatabase(), '/insights');

  expect(await screen.findByText('Complete tasks to see insights')).toBeOnTheScreen();
});

test.each([
  ['the bar chart', /^Completed per day\..*Thursday,? 7 January: 1$/],
  ['the grid of a routine', 'Done on 1 day in the last 12 weeks'],
])('%s has a text equivalent', async (_, name) => {
  const database = await openTestDatabase();
  const taskId = await database.addTask({ repeat: { freq: 'daily', interval: 1 } });
  await database.write((transaction) => completeTasks(transaction, [taskId]));

  await renderApp(database, '/insights');

  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});
