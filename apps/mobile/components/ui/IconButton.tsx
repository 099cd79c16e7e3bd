import { TOUCH_AREA } from '@countersign/design';
import { StyleSheet, View } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { useTheme } from '@/context/theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Spinner } from './Progress';
import { useBottomInset } from './Screen';
import { useGuardedPress } from './TapGuard';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'plain' | 'grey' | 'tint' | 'onAccent';
  disabled?: boolean;
  busy?: boolean;
  /** It takes each of several quick taps, as a stepper must. */
  repeatable?: boolean;
}

const ICON_COLOURS = { plain: 'muted', grey: 'text', tint: 'ink', onAccent: 'white' } as const;

export function IconButton({ icon, label, onPress, look = 'plain', disabled, busy, repeatable }: IconButtonProps) {
  const { colours, ripple } = useTheme();
  const press = useGuardedPress(onPress, repeatable);
  const colour = disabled ? 'outline' : ICON_COLOURS[look];
  const backgrounds = { plain: 'transparent', grey: colours.field, tint: colours.tint, onAccent: `${colours.white}33` };
  return (
    <PaperIconButton
      icon={() => (busy ? <Spinner colour={colour} /> : <Icon name={icon} size={22} colour={colour} />)}
      accessibilityLabel={label}
      onPress={press}
      disabled={disabled}
      rippleColor={ripple(colour)}
      hitSlop={0}
      style={[styles.button, { backgroundColor: backgrounds[look] }]}
    />
  );
}

type FloatingButtonProps = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>;

/** The round button that floats over a list. */
export function FloatingButton({ icon, label, onPress, disabled }: FloatingButtonProps) {
  const { shadows, ripple } = useTheme();
  const press = useGuardedPress(onPress);
  const bottom = useBottomInset() + 16;
  return (
    <View className="absolute right-4 rounded-full bg-line" style={[{ bottom }, !disabled && shadows.accent]}>
      {!disabled && <Gradient radius={28} />}
      <PaperIconButton
        icon={() => <Icon name={icon} size={28} colour={disabled ? 'outline' : 'white'} />}
        accessibilityLabel={label}
        onPress={press}
        disabled={disabled}
        rippleColor={ripple('white')}
        hitSlop={0}
        style={styles.floating}
      />
    </View>
  );
}

const circle = (size: number) => ({ margin: 0, width: size, height: size, borderRadius: size / 2 });

const styles = StyleSheet.create({ button: circle(TOUCH_AREA), floating: circle(56) });
