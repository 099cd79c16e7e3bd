// Reanimated would be the largest library in a browser's script, which needs only these two movements.
import { MOTION_MS } from '@countersign/design';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Easing, View } from 'react-native';
import type { Drop } from './types';

const REDUCED_MOTION = matchMedia('(prefers-reduced-motion: reduce)').matches;

export const useReducedMotion = () => REDUCED_MOTION;

export function Pulsing({ children }: PropsWithChildren) {
  return <View className="pulsing">{children}</View>;
}

export const MovingView = Animated.View;

function rise(drop: Animated.Value) {
  Animated.timing(drop, {
    toValue: 0,
    duration: REDUCED_MOTION ? 0 : MOTION_MS,
    easing: Easing.inOut(Easing.quad),
    // Lists would draw no further rows meanwhile.
    isInteraction: false,
    useNativeDriver: false,
  }).start();
}

export function useDrop(start: number): Drop {
  const [drop] = useState(() => new Animated.Value(REDUCED_MOTION ? 0 : start));
  const [style] = useState(() => ({ transform: [{ translateY: drop }] }));
  useEffect(() => rise(drop), [drop]);
  return { style, pullTo: (points) => drop.setValue(points), rise: () => rise(drop) };
}
