import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { pressOnSpace } from '@/device/shell';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'onPress' | 'children'>, Pick<ViewProps, 'style' | 'children'> {
  onPress: () => void;
}

export function Touchable({ role = 'button', className = '', onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
      {...(role === 'button' || props.disabled ? {} : pressOnSpace(onPress))}
      {...props}
    />
  );
}
