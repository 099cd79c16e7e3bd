import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { SpaceBetween } from './Row';
import { Note, Text } from './Text';
import { Touchable } from './Touchable';

interface CollapsibleProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  summary: string;
  /** Whether it is open until the person says otherwise. */
  openAtFirst?: boolean;
}

export function Collapsible({ icon, title, summary, openAtFirst = false, children }: CollapsibleProps) {
  const [toggled, setToggled] = useState<boolean>();
  const open = toggled ?? openAtFirst;
  return (
    <View>
      <Touchable
        aria-expanded={open}
        onPress={() => setToggled(!open)}
        className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-banner p-2"
      >
        <Icon name={icon} />
        <SpaceBetween className="flex-1">
          <Text strong>{title}</Text>
          <Note>{summary}</Note>
        </SpaceBetween>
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
