import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';

import { showDialog } from '@/lib/feedback/dialog';
import { openAppSettings } from '@/lib/platform/app-settings';
import { runWithSystemScreen } from '@/lib/platform/system-screen';

const PERMISSIONS = {
  camera: { requestAccess: Camera.requestCameraPermissionsAsync, purpose: 'take a photo' },
  microphone: { requestAccess: requestRecordingPermissionsAsync, purpose: 'record a voice memo' },
};

/** Resolves with true when access is granted. Otherwise it explains how to grant it. */
export async function requestPermission(name: keyof typeof PERMISSIONS): Promise<boolean> {
  const { requestAccess, purpose } = PERMISSIONS[name];
  if ((await runWithSystemScreen(requestAccess)).granted) return true;

  const location = openAppSettings ? 'Settings' : 'your browser’s settings for this site';
  const choice = await showDialog({
    title: `Fernday cannot use the ${name}`,
    message: `To ${purpose}, allow ${name} access in ${location}.`,
    choices: openAppSettings ? [{ value: 'settings', label: 'Open Settings' }] : [],
    cancelLabel: openAppSettings ? 'Not now' : 'OK',
  });
  if (choice) await openAppSettings?.();
  return false;
}
