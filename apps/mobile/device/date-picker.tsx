import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import type { CalendarProps, DatePicker, DatePickerProps } from './types';

const toNativeProps = ({ value, earliest, latest, onChange }: DatePickerProps) => ({
  value: parseISO(value),
  minimumDate: earliest ? parseISO(earliest) : undefined,
  maximumDate: latest ? parseISO(latest) : undefined,
  onValueChange: (_: unknown, date: Date) => onChange(formatISO(date, { representation: 'date' })),
});

function Calendar({ mode, accentColour, ...props }: CalendarProps) {
  return <DateTimePicker {...toNativeProps(props)} display="inline" themeVariant={mode} accentColor={accentColour} />;
}

export const datePicker: DatePicker =
  Platform.OS === 'ios'
    ? { kind: 'calendar', Calendar }
    : { kind: 'dialog', open: (props) => DateTimePickerAndroid.open(toNativeProps(props)) };
