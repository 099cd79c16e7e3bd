import { RADII } from '@countersign/design';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Divided } from './Card';
import { MarkIcon, type IconName } from './Icon';
import { Spinner } from './Progress';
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
  return (
    <TouchableRipple
      role="button"
      aria-busy={busy}
      borderless
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={styles.item}
    >
      <View className="min-h-[52px] flex-row items-center gap-3 px-2 py-1.5">
        <MarkIcon
          icon={icon}
          size={36}
          {...(danger && !disabled ? { tone: 'red' } : { tone: 'grey', ground: 'field' })}
        />
        <View className="flex-1">
          <Text colour={disabled ? 'outline' : colour}>{label}</Text>
          {note && <Note>{note}</Note>}
        </View>
        {busy ? <Spinner /> : trailing}
      </View>
    </TouchableRipple>
  );
}

export function Menu({ children }: PropsWithChildren) {
  return (
    <View>
      <Divided>{children}</Divided>
    </View>
  );
}

const styles = StyleSheet.create({ item: { marginHorizontal: -8, borderRadius: RADII.banner } });
