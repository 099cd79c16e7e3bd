import { useFonts, type FontSource } from 'expo-font';

/** A browser redraws text once its font arrives, so nothing waits for it. */
export function useFontsReady(fonts: Record<string, FontSource>): boolean {
  useFonts(fonts);
  return true;
}
