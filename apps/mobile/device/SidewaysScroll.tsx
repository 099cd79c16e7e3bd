import { createContext, use, useState, type PropsWithChildren } from 'react';
import { Animated, type ScrollViewProps } from 'react-native';

const OffsetContext = createContext<Animated.Value | number>(0);

export function SidewaysScroll(props: Pick<ScrollViewProps, 'children' | 'onLayout'>) {
  const [offset] = useState(() => new Animated.Value(0));
  const [onScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], { useNativeDriver: true }),
  );
  return (
    <OffsetContext value={offset}>
      <Animated.ScrollView {...props} horizontal tabIndex={0} onScroll={onScroll} />
    </OffsetContext>
  );
}

/** Stays at the left edge of the `SidewaysScroll` around it. */
export function PinnedLeft({ width, children }: PropsWithChildren<{ width: number }>) {
  const translateX = use(OffsetContext);
  return <Animated.View style={{ width, transform: [{ translateX }] }}>{children}</Animated.View>;
}
