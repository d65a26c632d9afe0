import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { reopenTasks } from '@/lib/tasks/complete-tasks';
import { getTask } from '@/lib/tasks/queries';
import { rescheduleTasks } from '@/lib/tasks/reschedule-tasks';
import { createTestClock, openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

async function renderToday(draft = {}) {
  const database = await openTestDatabase();
  const taskId = await database.addTask({ title: 'Buy milk', dueDate: '2027-01-07', ...draft });
  await renderApp(database);
  await screen.findByText('Buy milk');
  return { database, readTask: () => database.read((orm) => getTask(orm, taskId)) };
}

function runAccessibilityAction(actionName) {
  fireEvent(screen.getByRole('button', { name: 'Buy milk' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function pickDate(label, date) {
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText(label), 'valueChange', {}, date);
  fireEvent.press(screen.getByLabelText(label));
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}

test('an empty day shows the empty state', async () => {
  await renderApp(await openTestDatabase());
  expect(await screen.findByText('Nothing planned today')).toBeOnTheScreen();
});

test('a tick fills the ring with haptic feedback', async () => {
  await renderToday();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Buy milk' }));

  expect(await screen.findByText('1/1')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalled();
});

test('a failed write shows a message and clears the tick', async () => {
  const { database } = await renderToday();
  await database.read(() => database.driver.runScript('PRAGMA query_only = ON'));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Buy milk' }));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

test('a screen reader action postpones the task', async () => {
  const { readTask } = await renderToday();

  runAccessibilityAction('Postpone to tomorrow');

  await screen.findByText('Nothing planned today');
  expect((await readTask()).dueDate).toBe('2027-01-08');
});

test('the native date picker moves the task', async () => {
  const { readTask } = await renderToday();
  runAccessibilityAction('Move to…');
  await screen.findByText('Set date');

  pickDate('Date', new Date('2027-01-20T12:00:00Z'));
  fireEvent.press(screen.getByText('Set date'));

  await screen.findByText('Nothing planned today');
  expect((await readTask()).dueDate).toBe('2027-01-20');
});

test('a late tick offers Skip missed, which advances the series to today', async () => {
  await renderToday({ dueDate: '2027-01-03', repeat: { freq: 'daily', interval: 1 } });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Buy milk' }));
  fireEvent.press(await screen.findByText('Skip missed'));

  expect(await screen.findByText('Skipped to Today')).toBeOnTheScreen();
});

test('a tick after a move to an earlier day offers Skip, which passes the original day', async () => {
  const database = await openTestDatabase({ clock: createTestClock('2027-05-05T10:00') });
  const repeat = { freq: 'weekly', interval: 2, weekdays: [4] };
  const id = await database.addTask({ title: 'Buy milk', dueDate: '2027-05-06', repeat });
  await database.write((transaction) =>
    rescheduleTasks(transaction, [{ id, dueDate: '2027-05-05' }]),
  );
  await renderApp(database);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Buy milk' }));
  fireEvent.press(await screen.findByText('Skip'));

  expect(await screen.findByText(/^Skipped to Thu,? 20 May$/)).toBeOnTheScreen();
});

test('a toast is announced to screen readers', async () => {
  await renderToday();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Buy milk' }));

  await screen.findByText('Task completed');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Task completed',
    { queue: true },
  );
});

test('a failed query reaches the crash reporter', async () => {
  const reportError = jest.fn();
  const database = await openTestDatabase();
  await database.addTask({ dueDate: '2027-01-07' });
  await database.read(() => database.driver.runScript('DROP TABLE attachments'));

  await renderApp(database, '/', { crashReporter: { reportError } });

  const expectedError = expect.objectContaining({
    message: expect.stringContaining('attachments'),
  });
  await waitFor(() => expect(reportError).toHaveBeenCalledWith(expectedError));
});

test('a failed query shows an error even when a sub-task is due', async () => {
  const database = await openTestDatabase();
  await database.addTask({ subTasks: [{ title: 'Pack', dueDate: '2027-01-07' }] });
  await database.read(() => database.driver.runScript('DROP TABLE attachments'));

  await renderApp(database);
  await act(() => database.write(async () => undefined));

  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
});

test('a task that is reopened before the list reloads shows as unticked', async () => {
  const { database, readTask } = await renderToday();
  const { id } = await readTask();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Buy milk' }));
  await act(() => database.write((transaction) => reopenTasks(transaction, [id])));

  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

function swipeTask(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { translationX: 0 },
      { translationX },
      { translationX },
    ]),
  );
}

test.each([
  [140, 'Task moved to Tomorrow'],
  [-140, 'Task deleted'],
])('a swipe of %i shows "%s"', async (translationX, message) => {
  await renderToday();

  swipeTask(translationX);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a tick works after a swipe that was too short to act', async () => {
  await renderToday();
  swipeTask(-40);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Buy milk' }));

  expect(await screen.findByText('1/1')).toBeOnTheScreen();
});
