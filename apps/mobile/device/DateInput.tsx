import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/theme';
import { showDay } from '@/i18n/format';
import type { DateInputProps } from './types';

/** Android has a dialog of its own. On iOS the calendar goes in a sheet. */
export function DateInput({ label, value, earliest, latest, onChange, children }: DateInputProps) {
  const { t } = useTranslation();
  const { mode, colour } = useTheme();
  const [shown, setShown] = useState<Date>();
  const range = {
    minimumDate: earliest ? parseISO(earliest) : undefined,
    maximumDate: latest ? parseISO(latest) : undefined,
  };

  function choose(date: Date) {
    setShown(undefined);
    onChange(formatISO(date, { representation: 'date' }));
  }

  function open() {
    Keyboard.dismiss();
    const day = earliest && value < earliest ? earliest : value || latest;
    const start = day ? parseISO(day) : new Date();
    if (Platform.OS === 'ios') setShown(start);
    else DateTimePickerAndroid.open({ ...range, value: start, onValueChange: (_, date) => choose(date) });
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value && showDay(value)} onPress={open} className="flex-1">
        {children}
      </Touchable>
      {shown && (
        <Sheet
          title={label}
          onClose={() => setShown(undefined)}
          footer={<Button label={t('common.done')} onPress={() => choose(shown)} />}
        >
          <View className="items-center">
            <DateTimePicker
              {...range}
              value={shown}
              display="inline"
              themeVariant={mode}
              accentColor={colour('ink')}
              onValueChange={(_, date) => setShown(date)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
