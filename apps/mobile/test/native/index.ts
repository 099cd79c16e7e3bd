// Everything that is Swift or Kotlin on a phone. None of the app's own files is replaced.
import 'react-native-gesture-handler/jestSetup';
import './files';
import './network';
import './storage';
import './system';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The app's configuration reads TypeScript through tsx, and here Jest does that itself.
jest.mock('tsx/cjs/api', () => ({ require: (path) => jest.requireActual(`../../${path}`) }));

jest.mock('expo/fetch', () => ({ fetch: require('./network').fetch }));
jest.mock('expo-sqlite', () => require('./storage').sqlite);
jest.mock('expo-secure-store', () => require('./storage').secureStore);
jest.mock('expo-constants', () => require('./system').constants());
jest.mock('expo-crypto', () => require('./system').crypto);
jest.mock('expo-device', () => ({ modelName: 'Test handset' }));
jest.mock('expo-web-browser', () => require('./system').webBrowser);
jest.mock('@react-native-community/datetimepicker', () => require('./pickers').datePicker);
jest.mock('expo-document-picker', () => require('./pickers').documentPicker);
jest.mock('expo-image-picker', () => require('./pickers').imagePicker);
jest.mock('expo-image-manipulator', () => require('./pickers').imageManipulator);
jest.mock('expo-camera', () => require('./pickers').camera);
jest.mock('expo-sharing', () => require('./files').sharing);
jest.mock('expo-print', () => require('./files').printing);
jest.mock('expo-notifications', () => require('./alerts').notifications);
jest.mock('expo-task-manager', () => require('./alerts').taskManager);
jest.mock('expo-background-task', () => require('./alerts').backgroundTask);
