import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { CalendarProps, DatePicker, DatePickerProps } from './types';

const toNativeProps = ({ value, earliest, latest, onChange }: DatePickerProps) => ({
  value: parseISO(value),
  minimumDate: earliest ? parseISO(earliest) : undefined,
  maximumDate: latest ? parseISO(latest) : undefined,
  onValueChange: (_: unknown, date: Date) => onChange(formatISO(date, { representation: 'date' })),
});

function Calendar({ mode, accentColour, locale, ...props }: CalendarProps) {
  return (
    <DateTimePicker
      {...toNativeProps(props)}
      display="inline"
      locale={locale}
      themeVariant={mode}
      accentColor={accentColour}
    />
  );
}

/** Android draws the calendar in the phone's language, and lets an app word only the buttons. */
function openDialog(props: DatePickerProps) {
  DateTimePickerAndroid.open({
    ...toNativeProps(props),
    positiveButton: { label: t('common.done') },
    negativeButton: { label: t('common.goBack') },
  });
}

export const datePicker: DatePicker =
  Platform.OS === 'ios' ? { kind: 'calendar', Calendar } : { kind: 'dialog', open: openDialog };
