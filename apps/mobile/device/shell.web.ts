import { declarePageLanguage } from '@countersign/client';
import type { ColourMode } from '@countersign/design';
import { t } from 'i18next';
import './shell.css';

export const BASE_PATH: string = '/app';

export const FONT_FAMILY: string | undefined = 'var(--font)';

export const ALWAYS_HAS_TOUCH: boolean = false;

export function paintShell({ page, mode }: { page: string; mode: ColourMode }): void {
  Object.assign(document.documentElement.style, { backgroundColor: page, colorScheme: mode });
}

export const declareLanguage = declarePageLanguage;

export function resetAddress(): void {
  history.replaceState(null, '', `${BASE_PATH}/`);
  document.title = t('common.product');
}

/** react-native-web lets Space press buttons only, while people expect it of radios and check boxes too. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
