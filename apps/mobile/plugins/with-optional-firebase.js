const { withPlugins } = require('expo/config-plugins');

const { FIREBASE_FILES, hasFirebase } = require('./firebase-files');

/** Adds Crashlytics when the Firebase files are present. react-native.config.js links it. */
module.exports = function withOptionalFirebase(config) {
  if (!hasFirebase) return config;

  config.android.googleServicesFile = FIREBASE_FILES.android;
  config.ios.googleServicesFile = FIREBASE_FILES.ios;
  config.extra = { ...config.extra, hasFirebase };
  return withPlugins(config, [
    // Firebase needs frameworks on iOS, and static ones link only through CocoaPods.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  ]);
};
