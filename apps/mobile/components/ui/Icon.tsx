import { Text as NativeText, View } from 'react-native';
import { useTheme } from '@/context/theme';
import type { Mark } from '@/theme/marks';
import { cachedStyles } from '@/theme/style-cache';
import type { Colour } from '@/theme/theme';
import IconSet from './icon-set';

/** `icon-set.ts` says how to add one. */
export type IconName = keyof typeof IconSet.glyphMap;

const glyphOfSize = cachedStyles((size: number) => ({
  fontFamily: IconSet.getFontFamily(),
  fontSize: size,
  lineHeight: size,
  width: size,
  height: size,
}));

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({ name, size = 20, colour = 'ink' }: { name: IconName; size?: number; colour?: Colour }) {
  const { textColour } = useTheme();
  return (
    <NativeText aria-hidden selectable={false} allowFontScaling={false} style={[glyphOfSize(size), textColour(colour)]}>
      {String.fromCodePoint(Number(IconSet.glyphMap[name]))}
    </NativeText>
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
