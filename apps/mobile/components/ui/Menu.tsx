import { RADII } from '@countersign/design';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { useTheme } from '@/context/theme';
import { Divided } from './Card';
import { IconTile } from './Icon';
import type { IconName } from './icon-set';
import { Spinner } from './Progress';
import { useGuardedPress } from './TapGuard';
import { Note, Text } from './Text';

interface MenuItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Under the label, such as why it is disabled. */
  note?: string;
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function MenuItem({
  icon,
  label,
  onPress,
  note,
  trailing,
  danger,
  disabled = false,
  busy = false,
}: MenuItemProps) {
  const colour = danger ? 'red' : 'text';
  const { ripple } = useTheme();
  const press = useGuardedPress(onPress);
  const tonedIcon = danger && !disabled ? ({ tone: 'red' } as const) : ({ tone: 'grey', background: 'field' } as const);
  return (
    <List.Item
      role="button"
      aria-busy={busy}
      borderless
      disabled={disabled || busy}
      onPress={press}
      rippleColor={ripple('ink')}
      left={() => <IconTile icon={icon} size={36} {...tonedIcon} />}
      title={() => <Text colour={disabled ? 'outline' : colour}>{label}</Text>}
      description={note && (() => <Note>{note}</Note>)}
      right={() => (busy ? <Spinner /> : trailing)}
      style={styles.item}
      containerStyle={styles.row}
      contentStyle={styles.content}
    />
  );
}

export function Menu({ children }: PropsWithChildren) {
  return (
    <View>
      <Divided>{children}</Divided>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: -8, paddingLeft: 8, paddingRight: 8, paddingVertical: 0, borderRadius: RADII.banner },
  row: { minHeight: 40, alignItems: 'center', gap: 12 },
  content: { flexBasis: 0, paddingLeft: 0 },
});
