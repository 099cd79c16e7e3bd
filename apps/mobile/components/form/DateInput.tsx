import type { Day } from '@countersign/core';
import { formatISO } from 'date-fns/formatISO';
import { t } from 'i18next';
import { useState, type PropsWithChildren } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/theme';
import { datePicker } from '@/device/date-picker';
import type { BrowserDateInputProps } from '@/device/types';
import { currentLocale } from '@/i18n';
import { showDay } from '@/i18n/format';

type DateInputProps = PropsWithChildren<Omit<BrowserDateInputProps, 'font'>>;

/** Opens the device's date picker when its children are pressed. `value` is empty until a day is chosen. */
export function DateInput({ children, ...props }: DateInputProps) {
  const { label, value, earliest, latest, onChange } = props;
  const { mode, colour, inputFont } = useTheme();
  const [dayInSheet, setDayInSheet] = useState<Day>();

  if (datePicker.kind === 'input') {
    return (
      <View className="flex-1">
        <View aria-hidden>{children}</View>
        <datePicker.Input {...props} font={inputFont} />
      </View>
    );
  }

  function open() {
    Keyboard.dismiss();
    const fallback = latest ?? formatISO(new Date(), { representation: 'date' });
    const start = earliest && value < earliest ? earliest : value || fallback;
    if (datePicker.kind === 'dialog') datePicker.open({ value: start, earliest, latest, onChange });
    else setDayInSheet(start);
  }

  function choose(day: Day) {
    setDayInSheet(undefined);
    onChange(day);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value && showDay(value)} onPress={open} className="flex-1">
        {children}
      </Touchable>
      {dayInSheet && datePicker.kind === 'calendar' && (
        <Sheet
          title={label}
          onClose={() => setDayInSheet(undefined)}
          footer={<Button label={t('common.done')} onPress={() => choose(dayInSheet)} />}
        >
          <View className="items-center">
            <datePicker.Calendar
              value={dayInSheet}
              earliest={earliest}
              latest={latest}
              mode={mode}
              locale={currentLocale()}
              accentColour={colour('ink')}
              onChange={setDayInSheet}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
