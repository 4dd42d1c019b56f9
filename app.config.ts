import type { ExpoConfig } from 'expo/config';

import { firebaseFiles, hasFirebase } from './firebase.config';
import { version } from './package.json';

const applicationId = 'app.baton.mobile';

const cameraPermission = 'Baton uses the camera to take the photos and videos that you send.';
const microphonePermission = 'Baton uses the microphone to record your voice and video messages.';
const photosPermission =
  'Baton opens your photos so that you can send one or add it to your profile.';

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase resolves its iOS SDK with Swift Package Manager, which requires dynamic linkage.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Baton',
  slug: 'baton',
  scheme: 'baton',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // The cache holds the team's messages, and the server restores it after sign-in.
    allowBackup: false,
    // Expo's template requests this permission, which the app does not use.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        // These are the `background` tokens of src/design/palette.ts.
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash.png', backgroundColor: '#111827' },
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-localization',
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { apiUrl: process.env.API_URL, hasFirebase },
};

export default config;
