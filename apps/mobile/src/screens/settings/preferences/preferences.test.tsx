import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { useSettings } from '@/lib/settings/settings';
import { openTestDatabase } from '@test/device/test-database';
import { renderApp } from '@test/phone/render-app';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

beforeEach(async () => renderApp(await openTestDatabase(), '/settings'));

test('the dark theme reaches the status bar and the window background', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#111512');
});

test('the week start is stored', async () => {
  fireEvent.press(screen.getByText('Week starts on'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Sunday' }));

  expect(JSON.parse(await AsyncStorage.getItem('fernday.settings')).weekStart).toBe(0);
});

test('planning hours that end before they start are not stored', () => {
  const row = screen
    .UNSAFE_getAllByType(DateTimeRow)
    .find(({ props }) => props.label === 'Plan until');

  fireEvent(row, 'change', '08:00');

  expect(screen.getByText('Your planning hours must end after they start.')).toBeOnTheScreen();
  expect(useSettings.getState().planningEndTime).toBe('18:00');
});
