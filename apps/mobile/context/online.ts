import { hasStatus } from '@countersign/client';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services';

const PROBE_EVERY_MS = 5000;

// Only our own server's answer counts, and by default the library would ask Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

/** False while the device has no network or the server cannot be reached. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

export const onForeground = (onChange: () => void) => focusManager.subscribe(onChange);

export function useForeground(): boolean {
  return useSyncExternalStore(onForeground, () => focusManager.isFocused());
}

/** Tells the queries when the server is lost or back, and when the app returns to the foreground. */
export function useConnectionWatch(): void {
  const { api, connection } = useServices();
  const online = useOnline();

  // Its outcome reaches the listener below, like that of any call.
  const probe = useEffectEvent(() => {
    if (connection.serverUrl() && focusManager.isFocused()) api.installation().catch(() => undefined);
  });

  useEffect(() => {
    // A proxy may break one kind of call alone, so the app goes offline only if a second call gets no answer either.
    let pendingCheck: Promise<unknown> | undefined;
    const stopCalls = connection.subscribe((error) => {
      if (!hasStatus(error, 0)) {
        pendingCheck = undefined;
        onlineManager.setOnline(true);
      } else if (!pendingCheck && onlineManager.isOnline()) {
        const check = api.installation().catch(() => {
          if (pendingCheck !== check) return;
          pendingCheck = undefined;
          onlineManager.setOnline(false);
        });
        pendingCheck = check;
      }
    });
    const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!onlineManager.isOnline()) probe();
    });
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
      pendingCheck = undefined;
      stopCalls();
      stopNetwork();
      foreground.remove();
    };
  }, [api, connection]);

  useEffect(() => {
    if (online) return undefined;
    const timer = setInterval(() => probe(), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
