import type { ComponentType } from 'react';
import { useLanguage } from '@/i18n';

const known = new Map<unknown, unknown>();

/**
 * A screen that is drawn again when the language changes, which a navigator would not do by itself. Each screen gets
 * the same wrapper every time, so it keeps its state.
 */
export function translated<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
  function Translated(props: Props) {
    useLanguage();
    return <Screen {...props} />;
  }
  if (!known.has(Screen)) known.set(Screen, Translated);
  return known.get(Screen) as ComponentType<Props>;
}
