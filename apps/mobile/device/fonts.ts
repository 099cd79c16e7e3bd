import { useFonts, type FontSource } from 'expo-font';

/** Loads fonts, and says when drawing may begin. A phone does not redraw text once its font arrives. */
export function useFontsReady(fonts: Record<string, FontSource>): boolean {
  const [loaded, failure] = useFonts(fonts);
  return loaded || failure !== null;
}
