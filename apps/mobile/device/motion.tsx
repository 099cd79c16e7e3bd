import { MOTION_MS } from '@countersign/design';
import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type CSSAnimationProperties,
  type SharedValue,
} from 'react-native-reanimated';
import type { Drop } from './types';

export { useReducedMotion };

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

export function Pulsing({ children }: PropsWithChildren) {
  const reducedMotion = useReducedMotion();
  return <Animated.View style={!reducedMotion && PULSE}>{children}</Animated.View>;
}

export const MovingView = Animated.View;

const rise = (drop: SharedValue<number>) => drop.set(withTiming(0, { duration: MOTION_MS }));

/** A `MovingView` with this style starts `start` points below its place, and rises. */
export function useDrop(start: number): Drop {
  const drop = useSharedValue(start);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => rise(drop), [drop]);
  return { style, pullTo: (points) => drop.set(points), rise: () => rise(drop) };
}
