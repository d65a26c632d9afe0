import { subscribeToAddShortcut } from './add-shortcut';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'add' },
  addListener: () => ({ remove() {} }),
}));

test('the shortcut that launched the app is delivered once', () => {
  const listener = jest.fn();

  subscribeToAddShortcut(listener);
  subscribeToAddShortcut(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
