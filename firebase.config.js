const { existsSync } = require('node:fs');
const path = require('node:path');

const firebaseFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Without either file, the app is built without Firebase and drops its crash reports. */
const hasFirebase = Object.values(firebaseFiles).some((filePath) =>
  existsSync(path.join(__dirname, filePath)),
);

module.exports = { firebaseFiles, hasFirebase };
