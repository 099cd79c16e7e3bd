import { cssInterop } from 'nativewind';
import type { ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '@/context/theme';
import { pressOnSpace } from '@/device/shell';
import type { Colour } from '@/theme/theme';
import { useGuardedPress } from './TapGuard';

const Ripple = cssInterop(TouchableRipple, { className: 'style' });

export interface TouchableProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  /** The ripple's colour. With `none` it fades instead, which suits what is smaller than its touch area. */
  ripple?: Colour | 'none';
  /** It takes each of several quick taps, as radios, check boxes and tabs do. */
  repeatable?: boolean;
}

export function Touchable({
  role = 'button',
  ripple = 'ink',
  repeatable = role !== 'button',
  className = '',
  onPress,
  children,
  ...props
}: TouchableProps) {
  const theme = useTheme();
  const press = useGuardedPress(onPress, repeatable);
  const fades = ripple === 'none';
  return (
    <Ripple
      role={role}
      onPress={press}
      borderless={!fades}
      rippleColor={fades ? 'transparent' : theme.ripple(ripple)}
      className={fades ? `active:opacity-70 ${className}` : className}
      {...(role === 'button' || props.disabled ? {} : pressOnSpace(onPress))}
      {...props}
    >
      {/* Paper takes one child. */}
      <>{children}</>
    </Ripple>
  );
}
