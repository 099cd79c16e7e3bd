import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type PropsWithChildren } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/theme';
import { KeyboardAwareScrollView } from '@/device/keyboard';
import { PullToRefresh } from '@/device/PullToRefresh';
import { useRefresh } from '@/queries/offline-cache';
import { ScrollListenersContext, useScrollListeners } from './WindowedRows';

/** `onAccent` says that the gradient lies under the status bar. */
export function Screen({ children, onAccent }: PropsWithChildren<{ onAccent?: boolean }>) {
  const { mode } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      {focused && <StatusBar style={onAccent || mode === 'dark' ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

/** Keeps content inside the gutters, and to a readable width in a wide window. */
export function Column({ className = '', ...props }: ViewProps) {
  return <View {...props} className={`w-full max-w-readable self-center px-4 ${className}`} />;
}

/** The room that the home bar needs, unless the tab bar has already made it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarLayoutContext) === undefined ? bottom : 0;
}

export function usePullToRefresh() {
  const { colours } = useTheme();
  const { refresh, refreshing } = useRefresh();
  return <PullToRefresh refreshing={refreshing} onRefresh={refresh} tintColor={colours.ink} colors={[colours.end]} />;
}

/** A screen's scrolling content. */
export function Body({ children }: PropsWithChildren) {
  const paddingBottom = useBottomInset() + 24;
  const { listeners, scrollProps } = useScrollListeners();
  return (
    <ScrollView {...scrollProps} refreshControl={usePullToRefresh()} keyboardShouldPersistTaps="handled" tabIndex={0}>
      <Column className="gap-3 pt-1" style={{ paddingBottom }}>
        <ScrollListenersContext value={listeners}>{children}</ScrollListenersContext>
      </Column>
    </ScrollView>
  );
}

/** Keeps the field that is being typed in above the keyboard. */
export function FormBody({ children }: PropsWithChildren) {
  const { listeners, scrollProps } = useScrollListeners();
  return (
    <KeyboardAwareScrollView {...scrollProps} bottomOffset={48} keyboardShouldPersistTaps="handled">
      <Column className="gap-3 pb-6 pt-1">
        <ScrollListenersContext value={listeners}>{children}</ScrollListenersContext>
      </Column>
    </KeyboardAwareScrollView>
  );
}

/** Sticks to the bottom of a screen. */
export function ActionBar({ children }: PropsWithChildren) {
  const { shadows, mode } = useTheme();
  const bottom = useBottomInset();
  return (
    <View
      className={`rounded-t-sheet bg-card ${mode === 'dark' ? 'border-t border-line' : ''}`}
      style={{ ...shadows.bar, paddingBottom: Math.max(bottom, 14) }}
    >
      <Column className="gap-2 pt-3.5">{children}</Column>
    </View>
  );
}
