import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/** Also the URL scheme, which the server knows as `APP_SCHEME`. */
const APP_ID = 'app.countersign.mobile';
const PURPLE = '#6E3DD1';
const image = (name: string) => `./assets/images/${name}.png`;
const cameraPermission = 'Countersign uses the camera to photograph deliveries and documents.';

const config: ExpoConfig = {
  name: 'Countersign',
  slug: 'countersign',
  version: '0.2.0',
  scheme: APP_ID,
  icon: image('icon'),
  primaryColor: PURPLE,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Countersign connects to your company’s server on this network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: image('adaptive-foreground'),
      monochromeImage: image('adaptive-foreground'),
      backgroundImage: image('adaptive-background'),
    },
    // The cache holds the company's purchases, which do not belong in a personal cloud account.
    allowBackup: false,
    // The template and the libraries ask for these. Files and photos come through the system's pickers.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: image('favicon') },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.COUNTERSIGN_SERVER_URL },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
    'expo-web-browser',
    ['expo-notifications', { icon: image('notification'), color: PURPLE }],
    ['expo-splash-screen', { image: image('splash'), imageWidth: 104, backgroundColor: PURPLE }],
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

// expo-notifications always asks for Apple's push service, which alerts raised on the phone do not need.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
