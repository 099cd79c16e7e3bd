import type { ColourMode } from '@countersign/design';
import { setBackgroundColorAsync } from 'expo-system-ui';

/** What stands before every screen's address. */
export const BASE_PATH: string = '';

/** Undefined is the system's font. */
export const FONT_FAMILY: string | undefined = undefined;

export const ALWAYS_HAS_TOUCH: boolean = true;

/** Colours what lies behind the app, which shows while it rotates or overscrolls. */
export function paintShell(look: { page: string; mode: ColourMode }): void {
  void setBackgroundColorAsync(look.page);
}

/** A phone shows no address that the next person could start from. */
export const resetAddress: () => void = () => undefined;

/** A phone's keyboard presses every kind of control by itself. */
export const pressOnSpace: (press: () => void) => object = () => ({});
