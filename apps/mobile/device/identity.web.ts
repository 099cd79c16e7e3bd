import type { SessionInput } from '@countersign/core';
import * as Device from 'expo-device';
import { t } from 'i18next';

// In this order, since each browser also names those that it descends from.
const BROWSERS = { Edg: 'Edge', OPR: 'Opera', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };

export function deviceIdentity(): Pick<SessionInput, 'deviceName' | 'platform'> {
  const known = Object.entries(BROWSERS).find(([token]) => navigator.userAgent.includes(token));
  const browser = known?.[1] ?? t('sessions.unnamedBrowser');
  const system = Device.osName;
  return { deviceName: system ? t('sessions.browserOn', { browser, system }) : browser, platform: 'web' };
}
