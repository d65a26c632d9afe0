import { screen } from '@testing-library/react-native';

import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

test('Today shows a missed sub-task as overdue', async () => {
  const database = await openTestDatabase();
  const subTasks = [{ title: 'Outline', dueDate: '2027-01-06' }];
  await database.addTask({ title: 'Essay', dueDate: '2027-01-15', subTasks });

  await renderApp(database, '/');

  const name = 'Outline, Overdue, Yesterday, Sub-task of Essay';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
