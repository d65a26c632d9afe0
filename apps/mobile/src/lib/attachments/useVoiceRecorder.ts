import { LIMITS } from '@fernday/core/constants';
import { clamp } from 'es-toolkit';
import {
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/lib/feedback/toast';

import type { FileSource } from './local-files';

type VoiceRecorder = {
  phase: 'idle' | 'starting' | 'recording';
  elapsedSec: number;
  startRecording(): Promise<void>;
  /** Does nothing unless a recording is in progress. */
  stopRecording(): Promise<void>;
};

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  // iOS cannot play WebM, which is what a browser records unless it can encode AAC.
  web: { mimeType: 'audio/mp4;codecs=mp4a.40.2' },
};

/** `onRecorded` receives the memo when it is stopped, interrupted, at the time limit or unmounted. */
export function useVoiceRecorder(onRecorded: (source: FileSource) => void): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const { isRecording, durationMillis } = useAudioRecorderState(recorder, 250);
  const elapsedSec = durationMillis / 1000;
  const [phase, setPhase] = useState<VoiceRecorder['phase']>('idle');
  const isRecordingRef = useRef(false);
  const isMountedRef = useRef(true);
  // A phone pauses the recorder when its screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function startRecording(): Promise<void> {
    setPhase('starting');
    try {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      // A browser frees the microphone only when a started recording stops.
      if (!isMountedRef.current) return await recorder.stop();
      isRecordingRef.current = true;
      setPhase('recording');
    } catch {
      setPhase('idle');
      showToast({ message: 'The microphone could not be started.', isError: true });
    }
  }

  async function stopRecording(): Promise<void> {
    if (!isRecordingRef.current) return;
    isRecordingRef.current = false;
    try {
      // Stopping resets the duration.
      const recordedSec = Math.round(recorder.getStatus().durationMillis / 1000);
      // A phone knows the URI in advance, and releases an unmounted recorder before it has stopped.
      const preparedUri = recorder.uri;
      await recorder.stop();
      const uri = preparedUri ?? recorder.uri;
      if (!uri) throw new Error('recorder.uri is null after stop().');
      const durationSec = clamp(recordedSec, 1, LIMITS.voiceDurationSec);
      onRecorded({ kind: 'voice', uri, name: null, durationSec });
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    } catch {
      showToast({ message: 'The recording could not be finished.', isError: true });
    }
    setPhase('idle');
  }

  // The recorder's own `forDuration` is lost on iOS when the app leaves the foreground.
  const stopAutomatically = useEffectEvent(() => void stopRecording());
  const hasReachedLimit = elapsedSec >= LIMITS.voiceDurationSec;
  // iOS pauses the recorder for a call or an alarm, and does not always resume it.
  const isInterrupted = !isRecording && elapsedSec > 0;
  useEffect(() => {
    if (hasReachedLimit || isInterrupted) stopAutomatically();
  }, [hasReachedLimit, isInterrupted]);

  // Polling stops in the background, and a paused recording is lost if the system ends the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      if (!recorder.isRecording) stopAutomatically();
    });
    return () => subscription.remove();
  }, [recorder]);

  // A layout effect is cleaned up before `useAudioRecorder` releases the recorder.
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      stopAutomatically();
    };
  }, []);

  return { phase, elapsedSec, startRecording, stopRecording };
}
