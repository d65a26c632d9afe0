// Stands in for expo-audio, with one player and one recorder that enforce the native call order.
import { File, Paths } from 'expo-file-system';

let allowsRecording = false;
let isPrepared = false;

export const player = {
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
};

export const recorder = {
  id: 'recorder',
  uri: null as string | null,
  isRecording: false,
  /** A test sets this to let time pass. */
  durationMillis: 0,
  getStatus: () => ({ isRecording: recorder.isRecording, durationMillis: recorder.durationMillis }),
  async prepareToRecordAsync() {
    isPrepared = true;
  },
  record() {
    if (!allowsRecording || !isPrepared) {
      throw new Error('record() requires allowsRecording and prepareToRecordAsync().');
    }
    recorder.isRecording = true;
  },
  async stop() {
    const file = new File(Paths.cache, 'recording.m4a');
    file.write('audio');
    isPrepared = false;
    Object.assign(recorder, { uri: file.uri, isRecording: false, durationMillis: 0 });
  },
};

export const { useAudioRecorderState } = jest.requireActual(
  '../../node_modules/expo-audio/src/utils/useAudioRecorderState',
);
export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const useAudioRecorder = () => recorder;
export const useAudioPlayer = jest.fn(() => player);
export const useAudioPlayerStatus = () => ({ currentTime: 0 });
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = jest.fn(async (mode) => {
  allowsRecording = Boolean(mode.allowsRecording && mode.playsInSilentMode);
});
