const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** With only one of the files, prebuild fails for the other platform and names the missing file. */
const hasFirebase = Object.values(FIREBASE_FILES).some((file) =>
  existsSync(path.join(__dirname, '..', file)),
);

module.exports = { FIREBASE_FILES, hasFirebase };
