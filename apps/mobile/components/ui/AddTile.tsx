import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A dashed place for something that is yet to be added. */
export function AddTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[72px] items-center justify-center gap-1 rounded-card border border-dashed border-ink p-2"
    >
      <Icon name={icon} size={24} />
      <Text strong variant="small" colour="ink" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
