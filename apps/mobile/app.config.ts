import type * as english from '@countersign/messages/en/app';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { require as requireSource } from 'tsx/cjs/api';

/** Also the URL scheme, which the server knows as `APP_SCHEME`. */
const APP_ID = 'app.countersign.mobile';
const PURPLE = '#6E3DD1';
const image = (name: string) => `./assets/images/${name}.png`;

declare const __filename: string;

// Expo compiles no TypeScript but this file.
const MESSAGES = '../../packages/messages/src';
const { LANGUAGES } = requireSource(`${MESSAGES}/languages.ts`, __filename) as { LANGUAGES: string[] };

function permissionsIn(language: string) {
  const file = language === 'en' ? 'en/app/permissions.ts' : `${language}/app.json`;
  return (requireSource(`${MESSAGES}/${file}`, __filename) as Pick<typeof english, 'permissions'>).permissions;
}

const { camera: cameraPermission, photos: photosPermission, localNetwork } = permissionsIn('en');

/** Android words its permission questions by itself. */
function systemTexts(language: string) {
  const permissions = permissionsIn(language);
  return {
    ios: {
      NSCameraUsageDescription: permissions.camera,
      NSPhotoLibraryUsageDescription: permissions.photos,
      NSLocalNetworkUsageDescription: permissions.localNetwork,
    },
  };
}

/** Android's template and the libraries ask for these. Files and photos come through the system's pickers. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications brings the rest, to put a count on the app's icon. The app sets none.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Countersign',
  slug: 'countersign',
  version: '0.2.0',
  scheme: APP_ID,
  icon: image('icon'),
  primaryColor: PURPLE,
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, systemTexts(language)])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: localNetwork,
      CFBundleAllowMixedLocalizations: true,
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
    // On iOS, modules/backup-exclusion does the same.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: image('favicon') },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.COUNTERSIGN_SERVER_URL },
  plugins: [
    './plugins/company-certificates',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    'expo-sqlite',
    'expo-web-browser',
    // An app built with the iOS 27 SDK does not launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        photosPermission,
        microphonePermission: false,
      },
    ],
  ],
};

/** expo-notifications always asks for Apple's push service, which alerts raised on the phone do not need. */
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-task-manager always asks for background fetch, while background checks run in the mode `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (app) =>
  withInfoPlist(app, (info) => {
    info.modResults.UIBackgroundModes = info.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return info;
  });

export default withoutPush(withoutBackgroundFetch(config));
