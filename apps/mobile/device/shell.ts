import type { ColourMode } from '@countersign/design';
import { setBackgroundColorAsync } from 'expo-system-ui';

/** The prefix of every screen's URL. */
export const BASE_PATH: string = '';

/** Undefined is the system's font. */
export const FONT_FAMILY: string | undefined = undefined;

export const ALWAYS_HAS_TOUCH: boolean = true;

/** Colours what lies behind the app, which shows while it rotates or overscrolls. */
export function paintShell(look: { page: string; mode: ColourMode }): void {
  void setBackgroundColorAsync(look.page);
}

/** Tells a browser, and so its screen reader, which language the page is in. */
export const declareLanguage: (locale: string) => void = () => undefined;

/** Resets the address bar after signing out. A phone has none. */
export const resetAddress: () => void = () => undefined;

/** A phone's keyboard presses every kind of control by itself. */
export const pressOnSpace: (press: () => void) => object = () => ({});
