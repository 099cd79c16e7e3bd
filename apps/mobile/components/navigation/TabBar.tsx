import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useTheme } from '@/context/theme';
import { TabButton, TABS } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { shadows, mode } = useTheme();
  return (
    <View
      role="navigation"
      className={`rounded-t-sheet bg-card ${mode === 'dark' ? 'border-t border-line' : ''}`}
      style={{ ...shadows.bar, paddingBottom: Math.max(insets.bottom, 6) }}
    >
      <View role="tablist" className="w-full max-w-readable flex-row justify-around self-center px-2 pt-1.5">
        {TABS.map((tab) => (
          <TabButton
            key={tab}
            tab={tab}
            active={tab === state.routes[state.index]?.name}
            onPress={() => navigation.navigate(tab, undefined, { merge: true })}
          />
        ))}
      </View>
    </View>
  );
}
