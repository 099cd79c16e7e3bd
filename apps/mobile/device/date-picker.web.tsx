import { useState } from 'react';
import type { BrowserDateInputProps, DatePicker } from './types';

/** It fills its parent, and is invisible until someone types in it. */
function Input({ label, value, earliest, latest, invalid, font, onChange, onFocusChange }: BrowserDateInputProps) {
  const [typing, setTyping] = useState(false);
  return (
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
      style={font}
    />
  );
}

export const datePicker: DatePicker = { kind: 'input', Input };
