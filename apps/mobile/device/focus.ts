import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  type GestureResponderEvent,
  type HostInstance,
  type View,
} from 'react-native';

/** For a view that is tapped without taking the focus from a field. On a phone no view takes it. */
export const TAKES_NO_FOCUS: object = {};

/** A phone does not tell where its screen reader is, so the control that was pressed last stands in for that. */
let lastPressed: HostInstance | undefined;

export function notePress({ currentTarget }: GestureResponderEvent): void {
  lastPressed = currentTarget;
}

/** Gives a layer the focus when it appears, and gives it back to where it was when the layer is uncovered. */
export function useLayerFocus(layer: RefObject<View | null>, covered: boolean): void {
  const opener = useRef<HostInstance>(undefined);
  useLayoutEffect(() => {
    if (!covered) return;
    opener.current = lastPressed;
    Keyboard.dismiss();
  }, [covered]);
  useEffect(() => {
    const target = opener.current?.isConnected ? opener.current : layer.current;
    if (!covered && target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
  }, [covered, layer]);
}

/** Android's back button closes the dialog that is on top. */
export function useDialogKeys(_dialog: RefObject<View | null>, onTop: boolean, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!onTop) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [onTop]);
}
