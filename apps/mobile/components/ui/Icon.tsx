import { View } from 'react-native';
import { useTheme } from '@/context/theme';
import type { Mark } from '@/theme/marks';
import type { Colour } from '@/theme/theme';
import IconSet from './icon-set';

/** `icon-set.ts` says how to add one. */
export type IconName = keyof typeof IconSet.glyphMap;

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({ name, size = 20, colour = 'ink' }: { name: IconName; size?: number; colour?: Colour }) {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <IconSet name={name} size={size} color={theme.colour(colour)} />
    </View>
  );
}

interface MarkIconProps extends Mark {
  size?: number;
  square?: boolean;
  /** Replaces the tone's own fill. */
  ground?: Colour;
}

export function MarkIcon({ icon, tone, size = 40, square, ground }: MarkIconProps) {
  const { fill, colour } = useTheme();
  return (
    <View
      className={`items-center justify-center ${square ? 'rounded-banner' : 'rounded-full'}`}
      style={{ width: size, height: size, backgroundColor: ground ? colour(ground) : fill(tone) }}
    >
      <Icon name={icon} colour={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
