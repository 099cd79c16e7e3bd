import type { ExpoConfig } from 'expo/config';

/** Also the URL scheme, which the server knows as `APP_SCHEME`. */
const APP_ID = 'app.countersign.mobile';
const cameraPermission = 'Countersign uses the camera to photograph deliveries and documents.';

const config: ExpoConfig = {
  name: 'Countersign',
  slug: 'countersign',
  version: '0.1.0',
  scheme: APP_ID,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.COUNTERSIGN_SERVER_URL },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-localization',
    'expo-sqlite',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { cameraPermission, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Countersign attaches the photos that you choose.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
