import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.kilopaw';
const SPLASH_IMAGE = './assets/app/splash-icon.png';

const config: ExpoConfig = {
  name: 'Kilopaw',
  slug: 'kilopaw',
  scheme: 'kilopaw',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Signing in restores an account, so routes need not also go to the phone maker's cloud.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
      backgroundColor: '#ffd772',
    },
    permissions: [
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_DISTANCE',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 200,
        backgroundColor: '#ffffff',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#161616' },
      },
    ],
    './plugins/with-recording',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Kilopaw reads your running workouts and their distance, so that runs from other apps and watches grow your pet.',
        NSHealthUpdateUsageDescription:
          'Kilopaw saves the runs that you record on Apple Watch as workouts.',
      },
    ],
    '@bacons/apple-targets',
    './plugins/with-wear',
  ],
};

export default config;
