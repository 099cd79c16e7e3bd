import { useTheme } from '@/context/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Progress';
import { useBottomInset } from './Screen';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'plain' | 'grey' | 'tint' | 'onAccent';
  disabled?: boolean;
  busy?: boolean;
}

const GROUNDS = { plain: '', grey: 'bg-field', tint: 'bg-tint', onAccent: 'bg-white/20' };
const ICON_COLOURS = { plain: 'muted', grey: 'text', tint: 'ink', onAccent: 'white' } as const;

export function IconButton({ icon, label, onPress, look = 'plain', disabled, busy }: IconButtonProps) {
  const colour = disabled ? 'outline' : ICON_COLOURS[look];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={`min-h-touch w-touch items-center justify-center rounded-full ${GROUNDS[look]}`}
    >
      {busy ? <Spinner colour={colour} /> : <Icon name={icon} size={22} colour={colour} />}
    </Touchable>
  );
}

/** The round button that floats over a list. */
export function FloatingButton({ icon, label, onPress, disabled }: Omit<IconButtonProps, 'look' | 'busy'>) {
  const { shadows } = useTheme();
  const bottom = useBottomInset() + 16;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className="absolute right-4 h-14 w-14 items-center justify-center rounded-full bg-line"
      style={[{ bottom }, !disabled && shadows.accent]}
    >
      {!disabled && <Gradient radius={28} />}
      <Icon name={icon} size={28} colour={disabled ? 'outline' : 'white'} />
    </Touchable>
  );
}
