import { ACCENT_NAMES, TEXT_SIZES } from '@countersign/design';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const KEY = 'preferences';

export const THEME_MODES = ['light', 'dark', 'system'] as const;

const Stored = z.object({
  themeMode: z.enum(THEME_MODES).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('purple'),
  textSize: z.enum(TEXT_SIZES).catch('normal'),
});
export type Preferences = z.infer<typeof Stored>;

export async function loadPreferences(): Promise<Preferences> {
  try {
    return Stored.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
  } catch {
    return Stored.parse({});
  }
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(preferences));
}
