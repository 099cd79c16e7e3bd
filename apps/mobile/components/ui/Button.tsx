import { RADII } from '@countersign/design';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/context/theme';
import type { Colour } from '@/theme/theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Spinner } from './Progress';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonLook = 'primary' | 'outline' | 'danger' | 'destructive' | 'quiet' | 'tint';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  icon?: IconName;
  /** Says more than the label, where several buttons share one. */
  spokenLabel?: string;
  small?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

const LOOKS: Record<ButtonLook | 'disabled', { text: Colour; fill?: Colour; border?: Colour }> = {
  primary: { text: 'white', fill: 'end' },
  outline: { text: 'ink', border: 'ink' },
  danger: { text: 'red', border: 'red' },
  destructive: { text: 'white', fill: 'destructive' },
  quiet: { text: 'text', fill: 'field' },
  tint: { text: 'ink', fill: 'tint' },
  disabled: { text: 'outline', fill: 'line' },
};

/** Paper's own `Button` cuts its label off after one line, and cannot say that it is busy. */
export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  spokenLabel,
  small,
  disabled = false,
  busy = false,
}: ButtonProps) {
  const { colour, shadows } = useTheme();
  const { text, fill, border } = LOOKS[disabled ? 'disabled' : look];
  const glowing = look === 'primary' && !disabled;
  const iconSize = small ? 16 : 20;
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      // A busy button is not disabled, or it would lose the keyboard's focus.
      onPress={() => !busy && onPress()}
      ripple={small ? 'none' : text}
      className="min-h-touch max-w-full justify-center rounded-sheet"
      style={glowing && !small && shadows.accent}
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-sheet py-1.5 ${small ? 'min-h-9 px-3.5' : 'min-h-12 px-4'}`}
        style={{
          ...(fill && { backgroundColor: colour(fill) }),
          ...(border && { borderWidth: 1, borderColor: colour(border) }),
          ...(glowing && small && shadows.accent),
        }}
      >
        {glowing && <Gradient radius={RADII.sheet} />}
        {busy ? <Spinner size={iconSize} colour={text} /> : icon && <Icon name={icon} size={iconSize} colour={text} />}
        <Text strong variant={small ? 'small' : 'body'} colour={text} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface LinkButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'disabled' | 'spokenLabel'> {
  colour?: Colour;
  underlined?: boolean;
}

export function LinkButton({ label, spokenLabel, icon, colour = 'ink', underlined, ...press }: LinkButtonProps) {
  const shown = press.disabled ? 'outline' : colour;
  return (
    <Touchable
      {...press}
      aria-label={spokenLabel}
      ripple="none"
      className="min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1 rounded-banner"
    >
      {icon && <Icon name={icon} size={18} colour={shown} />}
      <Text strong variant="small" colour={shown} className={`shrink ${underlined ? 'underline' : ''}`}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons share a row while they fit. Beyond that the last, which is the main one, gets a row of its own. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <View className="max-w-full grow">{button}</View>)}
    </View>
  );
}
