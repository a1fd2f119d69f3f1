const {existsSync} = require('node:fs');
const path = require('node:path');

const hasFirebaseConfig = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

// Crashlytics' symbol upload phase fails the iOS build without GoogleService-Info.plist.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
};

module.exports = {
  dependencies: hasFirebaseConfig ? {} : withoutSymbolUpload,
};
