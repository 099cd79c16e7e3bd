// Built on Paper's ripple. Its own chip, check box and segments do not tell a browser whether they are checked.
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/context/layout';
import { Icon } from './Icon';
import { Note, Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  on: boolean;
  onPress: () => void;
}

export function Chip({ label, on, onPress }: ToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      onPress={onPress}
      ripple="none"
      className="min-h-touch justify-center rounded-full"
    >
      <View
        className={`min-h-[34px] flex-row items-center gap-1 rounded-full border px-3.5 ${on ? 'border-end bg-end pl-2.5' : 'border-ink'}`}
      >
        {on && <Icon name="check" size={16} colour="white" />}
        <Text variant="small" strong={on} colour={on ? 'white' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function CheckMark({ on }: Pick<ToggleProps, 'on'>) {
  return <Icon name={on ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} colour={on ? 'ink' : 'outline'} />;
}

interface CheckboxProps extends ToggleProps, PropsWithChildren {
  note?: string;
  disabled?: boolean;
}

export function Checkbox({ label, note, on, disabled, onPress, children }: CheckboxProps) {
  return (
    <Touchable
      disabled={disabled}
      role="checkbox"
      aria-checked={on}
      onPress={onPress}
      className="-mx-2 min-h-touch flex-row items-center gap-2.5 rounded-banner px-2 py-1.5"
    >
      <CheckMark on={on} />
      <View className="flex-1">
        <Text colour={disabled ? 'muted' : 'text'}>{label}</Text>
        {note ? <Note>{note}</Note> : null}
        {children}
      </View>
    </Touchable>
  );
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, nameOf, value, onChange }: SegmentedProps<Value>) {
  // Where room is short, a long word takes it from a shorter one.
  const { stacked } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-field p-0.5">
      {options.map((option) => {
        const on = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(option)}
            className={`rounded-full p-0.5 ${stacked ? 'shrink grow' : 'flex-1'}`}
          >
            <View
              className={`min-h-10 grow flex-row items-center justify-center gap-1.5 rounded-full px-2 ${on ? 'bg-end' : ''}`}
            >
              {on && <Icon name="check" size={18} colour="white" />}
              <Text strong={on} colour={on ? 'white' : 'text'} className="shrink text-center">
                {nameOf(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
