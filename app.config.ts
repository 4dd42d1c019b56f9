import type { ExpoConfig } from 'expo/config';

import { firebaseFiles, hasFirebase } from './firebase.config';
import { version } from './package.json';

const applicationId = 'app.baton.mobile';

const cameraPermission =
  'Baton uses the camera for the photos and videos that you send, and for your profile photo.';
const microphonePermission = 'Baton uses the microphone to record your voice and video messages.';
const photosPermission =
  'Baton opens your library so that you can send a photo or a video, or choose a profile photo.';
const savePhotosPermission = 'Baton adds the photos and videos that you save to your library.';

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
    // The share sheet's "Save Image" and "Save Video" run with the app's permissions.
    infoPlist: { NSPhotoLibraryAddUsageDescription: savePhotosPermission },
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
    // Expo's template, NetInfo and expo-secure-store's androidx.biometric declare these unused ones.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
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
    // Android would mirror the English interface on a phone with a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { apiUrl: process.env.API_URL, hasFirebase },
};

export default config;
