import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = 'app.fernday';
const BRAND_COLOR = '#2C5745';
const IMAGES = './assets/images';

const TONE_FILES = ['chime', 'marimba', 'bell', 'pulse'].flatMap((tone) => [
  `./assets/tones/${tone}.wav`,
  `./assets/tones/${tone}_alarm.wav`,
]);

// Several plugins write each of these keys, so each of them receives the same text.
const cameraPermission = 'Fernday uses the camera to take photos that you attach to a task.';
const microphonePermission = 'Fernday uses the microphone to record voice memos for a task.';
const photosPermission = 'Fernday opens your photos so that you can attach one to a task.';
const faceIDPermission = 'Fernday uses Face ID to unlock your tasks when app lock is on.';

const TODAY_WIDGET = { name: 'TodayWidget', description: 'Your next tasks for today.' };
const PROGRESS_WIDGET = { name: 'ProgressWidget', description: 'How much of today is done.' };
/** Android's minimum. It has no midnight event, so this update brings in the new day. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60_000;

const widgetPlugins: Plugins = [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: [
        {
          ...TODAY_WIDGET,
          displayName: 'Today',
          ios: { supportedFamilies: ['systemMedium', 'systemLarge'] },
        },
        {
          ...PROGRESS_WIDGET,
          displayName: 'Progress',
          ios: { supportedFamilies: ['systemSmall'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...TODAY_WIDGET,
          label: 'Today',
          minWidth: '180dp',
          minHeight: '110dp',
          targetCellWidth: 4,
          targetCellHeight: 3,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
        },
        {
          ...PROGRESS_WIDGET,
          label: 'Progress',
          minWidth: '110dp',
          minHeight: '110dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
        },
      ],
    },
  ],
  // The app loads its fonts at run time, but the Android widgets read them from the native assets.
  [
    'expo-font',
    {
      android: {
        fonts: [
          '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
          '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
        ],
      },
    },
  ],
];

const config: ExpoConfig = {
  name: 'Fernday',
  slug: 'fernday',
  scheme: 'fernday',
  version: '1.1.0',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGES}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-icon.png`,
      monochromeImage: `${IMAGES}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    // WorkManager holds a wake lock while it runs the background refresh and the widget updates.
    permissions: ['android.permission.WAKE_LOCK'],
    // Libraries declare these for features that the app does not use. DETECT_SCREEN_CAPTURE must
    // stay: on Android 14 and later, expo-screen-capture needs it as soon as it loads.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: `${IMAGES}/favicon.png` },
  plugins: [
    // Mods run in reverse order, so this one must be first in order to run last.
    './plugins/with-unused-capabilities-removed',
    './plugins/with-android-resources',
    './plugins/with-exact-alarms',
    './plugins/with-optional-firebase',
    'expo-router',
    'expo-sqlite',
    // The text is English, and swipes and drags assume a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: `${IMAGES}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: '#E9ECE7',
        dark: { image: `${IMAGES}/splash-icon-dark.png`, backgroundColor: '#111512' },
      },
    ],
    [
      'expo-notifications',
      { icon: `${IMAGES}/notification-icon.png`, color: BRAND_COLOR, sounds: TONE_FILES },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    // Its own backup rules would leave out the database.
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-quick-actions', { iosActions: [{ id: 'add', title: 'Add task', icon: 'add' }] }],
    ...widgetPlugins,
  ],
};

export default config;
