jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-device', () => ({
  ...jest.requireActual('expo-device'),
  getUptimeAsync: jest.fn(async () => 0),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }],
}));
