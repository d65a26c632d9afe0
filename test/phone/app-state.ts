import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set<(appState: string) => void>();

/** Makes React Native's mocked `AppState` deliver events. Call it before each test. */
export function resetAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(appState) {
  await act(async () => {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  });
}
