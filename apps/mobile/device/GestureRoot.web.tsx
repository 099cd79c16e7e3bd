import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Only phones swipe back through the stack, so a browser's script leaves the gesture library out. */
export function GestureRoot({ children }: PropsWithChildren) {
  return <View className="flex-1">{children}</View>;
}
