const { version } = require('./package.json');
const { readAppSettings } = require('./scripts/appSettings.mjs');

// The Edge Functions' index.ts files would make Expo set the project up for TypeScript.
process.env.EXPO_NO_TYPESCRIPT_SETUP = '1';

const BLUE = '#006BE0';
const CAMERA_WORDING = 'Hamperline uses the camera to photograph tags, pickups and deliveries.';

module.exports = () => {
  const appId = process.env.APP_ID || 'app.hamperline';

  return {
    name: 'Hamperline',
    slug: 'hamperline',
    scheme: 'hamperline',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'light',
    ios: { bundleIdentifier: appId, supportsTablet: true },
    android: {
      package: appId,
      // The offline cache holds customers' details, which must not reach a cloud backup.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLUE },
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 220, backgroundColor: BLUE },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_WORDING,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_WORDING,
          photosPermission: 'Hamperline attaches the photos that you choose to orders.',
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: 'Hamperline uses Face ID to unlock.' }],
      ['expo-notifications', { icon: './assets/mark.png', color: BLUE }],
    ],
    extra: { ...readAppSettings(process.env), eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
};
