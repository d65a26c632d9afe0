const { hasFirebase } = require('./plugins/firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

// The native Firebase modules fail to build or start without the Firebase files.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
