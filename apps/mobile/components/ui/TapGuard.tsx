import { TOUCH_AREA } from '@countersign/design';
import { createContext, useCallback, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useRequiredContext } from '@/context/required-context';
import { notePress, TAKES_NO_FOCUS } from '@/device/focus';

/** How long after one tap the next, in the same place, still belongs to a double tap. */
const DOUBLE_TAP_MS = 450;

/** How far from the first tap the second may land. */
const REACH = TOUCH_AREA;

interface Tap {
  x: number;
  y: number;
}

interface Patch extends Tap {
  /** A finger is on it. */
  touched?: boolean;
}

/** Returns whether a tap may act. */
const TapGuardContext = createContext<((tap: Tap) => boolean) | null>(null);

/**
 * Makes a double tap act once. For a moment after each press, an invisible patch lies under the finger, above every
 * screen and sheet, and takes the second tap. The rest of the window answers at once.
 */
export function TapGuard({ children }: PropsWithChildren) {
  const [patch, setPatch] = useState<Patch>();
  // On a busy phone, a second tap or an earlier patch's timer can come before React has drawn the newest patch.
  const newest = useRef<Patch>(undefined);

  const replacePatch = useCallback((next: Patch | undefined) => {
    newest.current = next;
    setPatch(next);
  }, []);

  const admit = useCallback(
    (tap: Tap) => {
      const last = newest.current;
      if (last && Math.abs(tap.x - last.x) < REACH && Math.abs(tap.y - last.y) < REACH) return false;
      replacePatch(tap);
      return true;
    },
    [replacePatch],
  );

  useEffect(() => {
    // A browser clicks what lies under a finger as it lifts, so the patch stays while one is on it.
    if (!patch || patch.touched) return;
    const timer = setTimeout(() => {
      if (newest.current === patch) replacePatch(undefined);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [patch, replacePatch]);

  return (
    <TapGuardContext value={admit}>
      {children}
      {patch && (
        <View aria-hidden style={styles.window}>
          <View
            {...TAKES_NO_FOCUS}
            collapsable={false}
            className="absolute web:cursor-pointer web:touch-manipulation"
            style={{ left: patch.x - REACH, top: patch.y - REACH, width: 2 * REACH, height: 2 * REACH }}
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => replacePatch({ ...patch, touched: true })}
            onResponderRelease={() => replacePatch({ ...patch, touched: false })}
            onResponderTerminate={() => replacePatch({ ...patch, touched: false })}
          />
        </View>
      )}
    </TapGuardContext>
  );
}

/**
 * The press handler of every control. A `repeatable` one, such as a stepper or a star, stays in its place and takes
 * each of several quick taps. A key or a screen reader presses at no place, and is never held back.
 */
export function useGuardedPress(onPress: () => void, repeatable = false) {
  const admit = useRequiredContext(TapGuardContext);
  return (event?: GestureResponderEvent) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (!repeatable && x && y && !admit({ x, y })) return;
    if (event) notePress(event);
    onPress();
  };
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
