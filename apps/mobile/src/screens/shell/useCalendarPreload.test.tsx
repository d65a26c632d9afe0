import { fireEvent, screen } from '@testing-library/react-native';

import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

jest.unmock('./useCalendarPreload');

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function renderPreloadedCalendar() {
  const database = await openTestDatabase();
  await database.addTask({ title: 'Dentist', dueDate: '2027-01-07' });
  await renderApp(database, '/insights');
  await screen.findByTestId('date-grid', INCLUDING_HIDDEN);
}

test('the preloaded Calendar reads no tasks', async () => {
  await renderPreloadedCalendar();
  await screen.findByText('Complete tasks to see insights');
  expect(screen.queryByText('Dentist', INCLUDING_HIDDEN)).toBeNull();
});

test('the preloaded Calendar shows its tasks once it is opened', async () => {
  await renderPreloadedCalendar();
  fireEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});
