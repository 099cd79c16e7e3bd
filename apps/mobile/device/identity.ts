import type { SessionInput } from '@countersign/core';
import * as Device from 'expo-device';
import { t } from 'i18next';
import { Platform } from 'react-native';

/** How this device is listed among the person's sessions. */
export function deviceIdentity(): Pick<SessionInput, 'deviceName' | 'platform'> {
  return { deviceName: Device.modelName ?? t('sessions.unnamedPhone'), platform: Platform.OS };
}
