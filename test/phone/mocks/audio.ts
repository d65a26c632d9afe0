jest.mock('expo-audio', () => {
  const player = { replace: jest.fn(), play: jest.fn() };
  return { useAudioPlayer: () => player, setAudioModeAsync: jest.fn(async () => undefined) };
});
