import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { showToast } from '@/lib/feedback/toast';
import { useIsWideLayout } from '@/theme/useIsWideLayout';
import { openTestDatabase } from '@test/device/test-database';
import { pressControl } from '@test/phone/interactions';
import { renderApp } from '@test/phone/render-app';

async function renderToday() {
  const database = await openTestDatabase();
  await database.addTask({ title: 'Report', dueDate: '2027-01-07' });
  await renderApp(database);
}

beforeEach(() => useIsWideLayout.setState(false));

describe('a toast', () => {
  const reportHeight = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });

  beforeEach(async () => {
    await renderToday();
    reportHeight(screen.getByRole('tab', { name: 'Today' }), 61);
    reportHeight(screen.getByRole('button', { name: 'Add task' }), 56);
  });

  test('is drawn above the tab bar and the Add button', () => {
    act(() => showToast({ message: 'Undone' }));

    expect(screen.getByTestId('toast-position')).toHaveStyle({ bottom: 61 + 12 + 56 + 12 });
  });

  test('is drawn at the bottom edge of a screen that covers them', async () => {
    await act(async () => router.navigate('/search'));

    act(() => showToast({ message: 'Undone' }));

    expect(screen.getByTestId('toast-position')).toHaveStyle({ bottom: 12 });
  });
});

test('the Back key closes the detail pane of a tablet', async () => {
  useIsWideLayout.setState(true);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderToday();
  await pressControl(/^Report/);
  await screen.findByLabelText('Task title');

  const [, pressBackKey] = addListener.mock.lastCall;
  await act(async () => pressBackKey());

  expect(screen.queryByTestId('task-pane')).toBeNull();
});
