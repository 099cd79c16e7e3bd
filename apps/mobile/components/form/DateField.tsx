import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '@/device/types';
import { showDay } from '@/i18n/format';
import { showChange } from './concurrent-changes';
import { DateInput } from './DateInput';
import { Field, PickedValue, type FieldProps } from './Field';

type DateFieldProps<Values extends FieldValues> = FieldProps<Values> & Pick<DatePickerProps, 'earliest' | 'latest'>;

export function DateField<Values extends FieldValues>({ form, name, label, hint, ...range }: DateFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });
  const [focused, setFocused] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      change={showChange(form.changes?.fields[name], showDay)}
      focused={focused}
    >
      <DateInput
        {...range}
        label={label}
        value={value}
        invalid={invalid}
        onChange={onChange}
        onFocusChange={setFocused}
      >
        <PickedValue
          value={value === '' ? '' : showDay(value)}
          placeholder={t('common.choose')}
          icon="calendar-month-outline"
        />
      </DateInput>
    </Field>
  );
}
