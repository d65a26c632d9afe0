const { unionBy } = require('es-toolkit');
const { withAndroidManifest } = require('expo/config-plugins');

// Android 13 and later grant USE_EXACT_ALARM at install. Android 12 grants SCHEDULE_EXACT_ALARM.
const PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

/** Without these, expo-notifications falls back to alarms that can be an hour late. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = unionBy(
      PERMISSIONS,
      manifest['uses-permission'],
      (permission) => permission.$['android:name'],
    );
    return mod;
  });
};
