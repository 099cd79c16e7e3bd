import { LOGO } from '@countersign/design';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/theme';
import type { Colour } from '@/theme/theme';

export function Logo({ size, colour = 'white' }: { size: number; colour?: Colour }) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO.viewBox} fill="none">
        <Path
          d={LOGO.path}
          stroke={theme.colour(colour)}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
