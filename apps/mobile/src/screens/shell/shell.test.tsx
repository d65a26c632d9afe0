import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { showToast } from '@/lib/feedback/toast';
import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

describe('a toast', () => {
  const reportHeight = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });

  beforeEach(async () => {
    const database = await openTestDatabase();
    await database.addTask({ title: 'Report', dueDate: '2027-01-07' });
    await renderApp(database);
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
