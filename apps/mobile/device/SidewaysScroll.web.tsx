import type { PropsWithChildren } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

export function SidewaysScroll(props: Pick<ScrollViewProps, 'children' | 'onLayout'>) {
  return <ScrollView {...props} horizontal tabIndex={0} />;
}

export function PinnedLeft({ width, children }: PropsWithChildren<{ width: number }>) {
  return (
    <View className="sticky left-0 z-10" style={{ width }}>
      {children}
    </View>
  );
}
