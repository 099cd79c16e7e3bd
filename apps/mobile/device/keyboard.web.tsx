// A browser makes room for its keyboard by itself. The library does nothing there, and would bring Reanimated along.
import { Fragment } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

export const KeyboardProvider = Fragment;

export const KeyboardAvoidingView = View;

export function KeyboardAwareScrollView(props: ScrollViewProps) {
  return <ScrollView {...props} scrollEventThrottle={16} />;
}
