import { Text as NativeText, View } from 'react-native';
import { useTheme } from '@/context/theme';
import { cachedStyles } from '@/theme/style-cache';
import type { Colour } from '@/theme/theme';
import IconSet, { type IconName } from './icon-set';
import type { TonedIcon } from './status-icons';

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

interface IconTileProps extends TonedIcon {
  size?: number;
  square?: boolean;
  /** Replaces the tone's own fill. */
  background?: Colour;
}

export function IconTile({ icon, tone, size = 40, square, background }: IconTileProps) {
  const { fill, colour } = useTheme();
  return (
    <View
      className={`items-center justify-center ${square ? 'rounded-banner' : 'rounded-full'}`}
      style={{ width: size, height: size, backgroundColor: background ? colour(background) : fill(tone) }}
    >
      <Icon name={icon} colour={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
