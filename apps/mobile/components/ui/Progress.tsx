import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Bar } from 'react-native-progress';
import { useTheme } from '@/context/theme';
import type { Colour } from '@/theme/theme';

/** Whatever holds it says that it is busy. */
export function Spinner({ size = 20, colour = 'ink' }: { size?: number; colour?: Colour }) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={theme.colour(colour)} />
    </View>
  );
}

export function ProgressBar({ label, share, onAccent }: { label: string; share: number; onAccent?: boolean }) {
  const { colours } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Bar
        progress={share}
        width={null}
        height={onAccent ? 10 : 6}
        borderWidth={0}
        borderRadius={5}
        animated={false}
        color={onAccent ? colours.white : colours.start}
        unfilledColor={onAccent ? `${colours.white}4D` : colours.line}
      />
    </View>
  );
}
