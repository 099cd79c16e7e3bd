import { countsOn, dayIn, isBackdated, type Day, type EntryDays, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useController, useWatch, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Checkbox } from '@/components/ui/Choices';
import { Note } from '@/components/ui/Text';
import { useToday, useUser } from '@/context/account';
import { showDay } from '@/i18n/format';
import type { FieldProps } from './Field';

export function useEntryDays({ createdAt }: Pick<RequestDetail, 'createdAt'>): EntryDays {
  return { submittedOn: dayIn(useUser().company.timeZone, Date.parse(createdAt)), today: useToday() };
}

/** Appears only while the field `of` holds a day in a closed month. */
export function LateEntryHint<Values extends FieldValues>({
  form,
  of,
}: Pick<ConfirmEarlyDateProps<Values>, 'form' | 'of'>) {
  const day: Day = useWatch({ control: form.control, name: of });
  const firstOpen = countsOn(day, useUser().company.closedThrough);
  return day && firstOpen !== day ? <Note className="px-1">{t('ledger.lateEntry', { firstOpen })}</Note> : null;
}

interface ConfirmEarlyDateProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'form'> {
  name: FieldPathByValue<Values, boolean>;
  /** The field that holds the date. */
  of: FieldProps<Values>['name'];
  days: EntryDays;
}

/** Appears only while the date of a delivery, an invoice or a payment is long before the request. */
export function ConfirmEarlyDate<Values extends FieldValues>({ form, name, of, days }: ConfirmEarlyDateProps<Values>) {
  const day: Day = useWatch({ control: form.control, name: of });
  const { value, onChange } = useController({ control: form.control, name, rules: { deps: of } }).field;
  if (!isBackdated(day, days)) return null;
  return (
    <Checkbox label={t('common.confirmEarlyDate', { day: showDay(day) })} on={value} onPress={() => onChange(!value)} />
  );
}
