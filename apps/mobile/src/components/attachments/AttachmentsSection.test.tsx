import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioPlayer } from 'expo-audio';
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Image } from 'react-native';

import { getSyncClient } from '@/lib/sync/app-sync-client';
import { createMemoryBackend, refuseRequest } from '@dev/backend';
import { openTestDatabase } from '@test/device/test-database';
import { resetAppState, setAppState } from '@test/phone/app-state';
import { player, recorder } from '@test/phone/fake-audio';
import { renderApp } from '@test/phone/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  resetAppState();
});

async function openTask(backend?) {
  const database = await openTestDatabase();
  const getBackend = backend && (async () => backend);
  if (backend) await getSyncClient({ database, getBackend }).session.signIn(await backend.signIn());
  await renderApp(database, `/task/${await database.addTask()}`, { getBackend });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

/** Makes the next image decode at this size, and returns the manipulator's context. */
function mockDecodedImage(width, height) {
  const saveAsync = async () => ({ uri: createCacheFile('encoded.jpg', 'encoded') });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

async function pickImage() {
  const asset = { uri: createCacheFile('picked.heic', 'original'), fileName: 'Fern.heic' };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  await pressButton('Add image');
  await screen.findByText('Fern.jpg');
}

async function pickFile(name, content) {
  const asset = { uri: createCacheFile('picked', content), name, mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
  await pressButton('Add file');
}

async function readThumbnail() {
  const thumbnail = await screen.findByTestId('attachment-thumbnail', { hidden: true });
  return new File(thumbnail.props.source.uri).text();
}

async function startRecording() {
  await pressButton('Add voice memo');
  await pressButton('Record');
  await screen.findByText('Stop and attach');
}

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('re-encodes a %d x %d library image within 2048 px', async (width, height, expectedCalls) => {
  const context = mockDecodedImage(width, height);
  await openTask();
  await pickImage();
  expect([await readThumbnail(), context.resize.mock.calls]).toEqual(['encoded', expectedCalls]);
});

test('opens an image in the viewer', async () => {
  jest
    .spyOn(Image, 'getSizeWithHeaders')
    .mockImplementation((_uri, _headers, onSize) => onSize(800, 600));
  mockDecodedImage(800, 600);
  await openTask();
  await pickImage();
  await readThumbnail();
  await pressButton(/^View Fern.jpg/);
  expect(await screen.findByRole('button', { name: 'Close image' })).toBeOnTheScreen();
});

test('re-encodes a photo from the camera', async () => {
  mockDecodedImage(4000, 3000);
  CameraView.prototype.takePictureAsync.mockResolvedValue({ uri: createCacheFile('a.jpg', 'raw') });
  await openTask();
  await pressButton('Use camera');
  await pressButton('Take photo');
  expect(await readThumbnail()).toBe('encoded');
});

test('records a voice memo and plays it back', async () => {
  await openTask();
  await startRecording();
  recorder.durationMillis = 7200;
  await screen.findByText('0:07');
  await pressButton('Stop and attach');
  await screen.findByText('0:07 · On this device');

  await waitFor(() => {
    fireEvent.press(screen.getByLabelText(/^Play Voice memo/));
    expect(useAudioPlayer).toHaveBeenCalled();
  });
  expect(useAudioPlayer.mock.lastCall[0]).toMatch(/document\/attachments\/.+\.m4a$/);
  expect(useAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(1);
});

test('a recording ends by itself at 10 minutes', async () => {
  await openTask();
  await startRecording();
  recorder.durationMillis = 600_900;
  expect(await screen.findByText('10:00 · On this device')).toBeOnTheScreen();
  expect(recorder.isRecording).toBe(false);
});

test('the screen stays on during a recording', async () => {
  await openTask();
  await startRecording();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a recording that a call interrupts is attached', async () => {
  await openTask();
  await startRecording();
  Object.assign(recorder, { isRecording: false, durationMillis: 7000 });
  expect(await screen.findByText('0:07 · On this device')).toBeOnTheScreen();
});

test('a recording is attached when the app enters the background', async () => {
  await openTask();
  await startRecording();
  recorder.isRecording = false;
  await setAppState('background');
  expect(await screen.findByText('0:01 · On this device')).toBeOnTheScreen();
});

test('playback that the system refuses shows a message', async () => {
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  await openTask();
  await startRecording();
  await pressButton('Stop and attach');
  await waitFor(() => {
    fireEvent.press(screen.getByLabelText(/^Play Voice memo/));
    expect(player.play).toHaveBeenCalled();
  });
  expect(await screen.findByText('The recording cannot be played just now.')).toBeOnTheScreen();
});

test.each([
  ['Add voice memo', requestRecordingPermissionsAsync],
  ['Use camera', Camera.requestCameraPermissionsAsync],
])('"%s" links to Settings when its permission is denied', async (buttonName, requestAccess) => {
  requestAccess.mockResolvedValueOnce({ granted: false });
  await openTask();
  await pressButton(buttonName);
  await pressButton('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
});

test('opens a document in the share sheet under a valid file name', async () => {
  await openTask();
  await pickFile('Tickets 1/2.pdf', '%PDF');
  await waitFor(() => {
    fireEvent.press(screen.getByLabelText(/^Open Tickets/));
    expect(shareAsync).toHaveBeenCalled();
  });
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['Tickets 1_2.pdf', '%PDF']);
});

test('Retry uploads a failed file from its URI', async () => {
  const uploadFile = jest.fn().mockImplementationOnce(refuseRequest(403));
  await openTask({ ...createMemoryBackend(), uploadFile });
  await pickFile('Tickets.pdf', '%PDF');
  await pressButton('Retry uploading Tickets.pdf');

  await screen.findByText('1 KB · Uploaded');
  expect(await new File(uploadFile.mock.lastCall[2].uri).text()).toBe('%PDF');
});

test('a decomposed file name is stored in NFC, which search expects', async () => {
  await openTask();
  await pickFile('Résumé.pdf'.normalize('NFD'), '%PDF');
  expect(await screen.findByText('Résumé.pdf'.normalize('NFC'))).toBeVisible();
});
