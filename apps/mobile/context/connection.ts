import type { ApiError, Connection } from '@countersign/client';
import { languages } from '@/i18n';

type Listener = (error?: ApiError) => void;

/** What the API client reads before each call and reports to after it. The app sets the address and the token. */
export interface AppConnection extends Required<Connection> {
  setServerUrl: (url: string) => void;
  setToken: (token: string | null) => void;
  /** The listener is told how each call ended. Returns the function that stops listening. */
  subscribe: (listener: Listener) => () => void;
}

export function createConnection(): AppConnection {
  const listeners = new Set<Listener>();
  let serverUrl = '';
  let token: string | null = null;
  return {
    serverUrl: () => serverUrl,
    token: () => token,
    language: languages.current,
    onOutcome: (error) => listeners.forEach((listener) => listener(error)),
    setServerUrl(url) {
      serverUrl = url;
    },
    setToken(next) {
      token = next;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
