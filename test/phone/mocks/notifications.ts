jest.mock('expo-notifications', () => jest.requireActual('../fake-notifications'));
