import { ActivityIndicator, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '@/context/theme';
import type { Colour } from '@/theme/theme';

/** Hidden from screen readers, since its parent announces the busy state. */
export function Spinner({ size = 20, colour = 'ink' }: { size?: number; colour?: Colour }) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={theme.colour(colour)} />
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  share: number;
  look?: 'thin' | 'onAccent' | 'onTint' | 'exceeded';
}

export function ProgressBar({ label, share, look = 'thin' }: ProgressBarProps) {
  const { colours, colour } = useTheme();
  const looks = {
    thin: { height: 6, color: colours.start, unfilledColor: colours.line },
    onAccent: { height: 10, color: colours.white, unfilledColor: `${colours.white}4D` },
    onTint: { height: 10, color: colours.start, unfilledColor: colours.card },
    exceeded: { height: 10, color: colour('red'), unfilledColor: colours.card },
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Bar progress={share} width={null} borderWidth={0} borderRadius={5} animated={false} {...looks[look]} />
    </View>
  );
}
