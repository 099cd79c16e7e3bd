import { t } from 'i18next';
import { fixedServerAddress } from '@/device/fixed-server';
import { store } from '@/device/store';

const KEY = 'server-address';
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export async function loadServerAddress(): Promise<string | null> {
  return fixedServerAddress() ?? store.getItem(KEY);
}

export function saveServerAddress(address: string): Promise<void> {
  return store.setItem(KEY, address);
}

function parse(typed: string): URL {
  try {
    return new URL(/^https?:\/\//i.test(typed) ? typed : `https://${typed}`);
  } catch {
    throw new Error(t('server.malformed'));
  }
}

/** Takes a bare host, or any link into the installation. Throws an error fit to show. */
export function readServerAddress(typed: string): string {
  const { protocol, hostname, origin } = parse(typed.trim());
  if (protocol === 'https:' || LOOPBACK.includes(hostname) || __DEV__) return origin;
  throw new Error(t('server.insecure'));
}

/** The server that a link such as `app.countersign.mobile://connect?server=…` proposes. */
export function proposedServer(link: string | null): string | null {
  return new URLSearchParams(link?.split('?')[1]).get('server');
}
