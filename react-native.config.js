const { hasFirebase } = require('./firebase.config');

// The Xcode build phase of Crashlytics fails without its Firebase file. `null` disables linking.
const platforms = hasFirebase ? {} : { android: null, ios: null };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
