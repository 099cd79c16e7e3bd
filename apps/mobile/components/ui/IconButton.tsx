import { TOUCH_AREA } from '@countersign/design';
import { IconButton as PaperIconButton } from 'react-native-paper';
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

const ICON_COLOURS = { plain: 'muted', grey: 'text', tint: 'ink', onAccent: 'white' } as const;

export function IconButton({ icon, label, onPress, look = 'plain', disabled, busy }: IconButtonProps) {
  const { colours } = useTheme();
  const grounds = { plain: 'transparent', grey: colours.field, tint: colours.tint, onAccent: `${colours.white}33` };
  const colour = disabled ? 'outline' : ICON_COLOURS[look];
  return (
    <PaperIconButton
      accessibilityLabel={label}
      icon={() => (busy ? <Spinner colour={colour} /> : <Icon name={icon} size={22} colour={colour} />)}
      onPress={() => onPress()}
      disabled={disabled}
      containerColor={grounds[look]}
      style={{ margin: 0, width: TOUCH_AREA, height: TOUCH_AREA, borderRadius: TOUCH_AREA / 2 }}
    />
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
