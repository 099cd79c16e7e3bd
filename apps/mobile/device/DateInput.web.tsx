import { useState } from 'react';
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
  const [typing, setTyping] = useState(false);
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
        onKeyUp={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          onFocusChange(false);
        }}
        className={`absolute inset-0 h-full w-full cursor-pointer rounded-full bg-card px-4 ${typing ? '' : 'opacity-0'}`}
        style={inputFont}
      />
    </View>
  );
}
