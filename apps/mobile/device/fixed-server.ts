import Constants from 'expo-constants';

/** Set by `COUNTERSIGN_SERVER_URL` when a company builds the app for its own server. */
export function fixedServerAddress(): string | null {
  const address: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof address === 'string' && address ? new URL(address).origin : null;
}
