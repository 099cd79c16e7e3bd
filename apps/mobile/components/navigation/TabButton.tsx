import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Badge as CountBadge } from 'react-native-paper';
import type { TabRoutes } from '@/components/routes';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/context/layout';
import { useHome } from '@/queries/home';

export const TABS = ['Home', 'Requests', 'Notifications', 'Profile'] as const;

const ICONS = { Home: 'home', Requests: 'clipboard-text', Notifications: 'bell', Profile: 'account' } as const;

export function TabButton({ tab, active, onPress }: { tab: keyof TabRoutes; active: boolean; onPress: () => void }) {
  const { stacked } = useLayout();
  const unread = useHome().data?.unread ?? 0;
  const count = tab === 'Notifications' ? unread : 0;
  const name = t(`tabs.${tab}`);
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? t('tabs.withUnread', { name, count }) : name}
      onPress={onPress}
      ripple="none"
      className={`max-w-[120px] shrink items-center gap-0.5 rounded-banner py-1 ${stacked ? 'min-w-touch grow' : 'min-w-[72px]'}`}
    >
      <View className="h-10 w-10 items-center justify-center">
        {active && <Gradient radius={20} />}
        <Icon name={active ? ICONS[tab] : `${ICONS[tab]}-outline`} size={24} colour={active ? 'white' : 'muted'} />
        {count > 0 && (
          <CountBadge size={18} style={styles.count}>
            {count > 99 ? '99+' : count}
          </CountBadge>
        )}
      </View>
      <Text
        variant="caption"
        strong={active}
        colour={active ? 'ink' : 'muted'}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', left: 26, top: -2, fontSize: 11, fontWeight: '700' },
  name: { maxWidth: '100%', textAlign: 'center' },
});
