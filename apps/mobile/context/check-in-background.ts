import { hasStatus } from '@countersign/client';
import { tokenVault } from '@/device/token-vault';
import { loadServerAddress } from '@/environment/server-address';
import { languages } from '@/i18n';
import { forgetOnDevice, loadLastUser } from './account-store';
import { isSignOutPending } from './pending-sign-out';
import type { Services } from './services';
import { ALERT_WINDOW, updateAlerts } from './update-alerts';

/** Checks for notifications in the background. No screen may have started, so it loads what it needs itself. */
export async function checkInBackground({ api, connection }: Services): Promise<void> {
  if (await isSignOutPending()) return;
  if (!connection.serverUrl()) {
    const [address, token, user] = await Promise.all([loadServerAddress(), tokenVault.load(), loadLastUser()]);
    connection.setServerUrl(address ?? '');
    connection.setToken(token);
    await languages.follow(user);
  }
  const token = connection.token();
  if (!token && !tokenVault.usesCookie) return;

  try {
    const { items } = await api.notifications.list({ limit: ALERT_WINDOW });
    if (connection.token() === token) await updateAlerts(items);
  } catch (failure) {
    if (!hasStatus(failure, 401)) throw failure;
    connection.setToken(null);
    await forgetOnDevice();
  }
}
