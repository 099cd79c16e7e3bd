import { useEffect } from 'react';
import { useOnline } from '@/context/online';
import { useServices } from '@/context/services';
import { deviceIdentity } from '@/device/identity';

/** Tells the server this install's token. A try that fails is made again when the server is back. */
export function useDeviceRegistration(): void {
  const { api, push } = useServices();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    push
      .register()
      .then((token) => api.sessions.saveDeviceToken({ token, platform: deviceIdentity().platform }))
      .catch(() => undefined);
  }, [api, push, online]);
}
