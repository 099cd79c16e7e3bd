import { View } from 'react-native';
import { useTheme } from '@/context/theme';
import type { DateInputProps } from './types';

/** The browser's own date field lies over ours, and shows itself while it is being typed in. */
export function DateInput({
  label,
  value,
  earliest,
  latest,
  invalid,
  onChange,
  onFocusChange,
  children,
}: DateInputProps) {
  const { inputFont } = useTheme();
  return (
    <View className="flex-1">
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={earliest}
        max={latest ?? '9999-12-31'}
        onChange={({ target }) => onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        className="absolute inset-0 h-full w-full cursor-pointer rounded-full bg-card px-4 opacity-0 focus-within:opacity-100"
        style={inputFont}
      />
    </View>
  );
}
