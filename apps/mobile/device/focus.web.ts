import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

export const TAKES_NO_FOCUS: object = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

/** A browser moves the focus to what is pressed by itself. */
export const notePress: (event: GestureResponderEvent) => void = () => undefined;

/** In a browser a view is its element. */
const elementOf = (view: RefObject<View | null>) => view.current as unknown as HTMLElement;

export function useLayerFocus(layer: RefObject<View | null>, covered: boolean): void {
  const lastFocused = useRef<EventTarget>(null);
  useLayoutEffect(() => {
    const element = elementOf(layer);
    element.toggleAttribute('inert', covered);
    if (covered) return;

    for (const target of [lastFocused.current, element]) {
      if (target instanceof HTMLElement && !element.contains(document.activeElement))
        target.focus({ preventScroll: true });
    }
    const remember = ({ target }: FocusEvent) => (lastFocused.current = target);
    element.addEventListener('focusin', remember);
    return () => element.removeEventListener('focusin', remember);
  }, [covered, layer]);
}

/** Tab leads from a dialog's last control to its first, and Shift and Tab the other way. */
function wrapTab(dialog: HTMLElement, event: KeyboardEvent) {
  const stops = [...dialog.querySelectorAll<HTMLElement>(':not(:disabled)')].filter(({ tabIndex }) => tabIndex >= 0);
  if (event.shiftKey) stops.reverse();
  const focused = document.activeElement;
  if (focused !== stops.at(-1) && focused !== dialog && dialog.contains(focused)) return;
  event.preventDefault();
  stops[0]?.focus();
}

/** Escape closes the dialog that is on top, and Tab stays in it. */
export function useDialogKeys(dialog: RefObject<View | null>, onTop: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => {
    if (!onTop) return;
    function onKeyDown(event: KeyboardEvent) {
      if (event.key === 'Tab') wrapTab(elementOf(dialog), event);
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) close();
    }
    // In the capture phase, because a text field stops its key events from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [dialog, onTop]);
}
