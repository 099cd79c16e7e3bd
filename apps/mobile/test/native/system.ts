import { randomBytes } from 'node:crypto';
import { AppState, BackHandler, Dimensions, Linking, Platform, ReactNativeVersion } from 'react-native';
import config from '../../app.config';
import { listen, phone } from './phone';

// The preset names no real release, and libraries choose their calls by it.
Platform.constants.reactNativeVersion = ReactNativeVersion;

const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });

Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
AppState.addEventListener = (event, listener) => listen(`app ${event}`, listener);
BackHandler.addEventListener = listen;
Linking.addEventListener = listen;
Linking.getInitialURL = async () => phone.launchLink;

/** Those of a store build. */
export const constants = () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    get expoConfig() {
      return { ...config, extra: { serverUrl: phone.builtFor } };
    },
  },
});

export const crypto = { getRandomBytes: (count) => Uint8Array.from(randomBytes(count)) };

export const webBrowser = {
  async openAuthSessionAsync(pageUrl, redirectUri) {
    const url = await phone.browse(pageUrl);
    return url?.startsWith(redirectUri) ? { type: 'success', url } : { type: 'cancel' };
  },
};
