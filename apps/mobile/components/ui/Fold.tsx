import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spread } from './Row';
import { Note, Text } from './Text';
import { Touchable } from './Touchable';

interface FoldProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  summary: string;
  /** Whether it is open until the person says otherwise. */
  openAtFirst?: boolean;
}

export function Fold({ icon, title, summary, openAtFirst = false, children }: FoldProps) {
  const [wish, setWish] = useState<boolean>();
  const open = wish ?? openAtFirst;
  return (
    <View>
      <Touchable
        aria-expanded={open}
        onPress={() => setWish(!open)}
        className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-banner p-2"
      >
        <Icon name={icon} />
        <Spread className="flex-1">
          <Text strong>{title}</Text>
          <Note>{summary}</Note>
        </Spread>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="outline" />
      </Touchable>
      {open && (
        <View role="group" aria-label={title} className="pb-2">
          {children}
        </View>
      )}
    </View>
  );
}
