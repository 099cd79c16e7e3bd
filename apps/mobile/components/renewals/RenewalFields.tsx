import { checkNotPast, noticeDayOf, REMINDER_DAYS_BEFORE_NOTICE, RequestInput, type Day } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '@/components/form/DateField';
import type { FieldProps } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { LinkButton } from '@/components/ui/Button';
import { SideBySide } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useToday } from '@/context/account';
import { fromTyped, showDay } from '@/i18n/format';
import type { DraftValues } from '@/queries/drafts';

type TypedTerms = Pick<DraftValues, 'renewsOn' | 'noticeDays'>;

export const readRenewalTerms = ({ renewsOn, noticeDays }: TypedTerms) => ({
  renewsOn: renewsOn || null,
  noticeDays: noticeDays.trim() === '' ? null : Number(fromTyped(noticeDays)),
});

export const checkRenewalDay = ({ renewsOn }: RequestInput, today: Day) =>
  renewsOn ? checkNotPast('renewsOn', renewsOn, today) : undefined;

function hintFor(typed: TypedTerms): string {
  const terms = readRenewalTerms(typed);
  const renewsOn = RequestInput.shape.renewsOn.safeParse(terms.renewsOn).data;
  const noticeDays = RequestInput.shape.noticeDays.safeParse(terms.noticeDays).data;
  const days = REMINDER_DAYS_BEFORE_NOTICE;
  if (!renewsOn || noticeDays === undefined) return t('renewals.hint', { days });
  return t('renewals.hintWithDay', { days, day: showDay(noticeDayOf(renewsOn, noticeDays)) });
}

type RenewalFieldsProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'form'> &
  Record<'day' | 'notice', FieldPathByValue<Values, string>>;

/** They show as a link until that is pressed, or the request has a renewal day. */
export function RenewalFields<Values extends FieldValues>({ form, day, notice }: RenewalFieldsProps<Values>) {
  const today = useToday();
  const renewsOn = useController({ control: form.control, name: day }).field;
  const noticeDays = useController({ control: form.control, name: notice }).field;
  const typed: TypedTerms = { renewsOn: renewsOn.value, noticeDays: noticeDays.value };
  const filled = typed.renewsOn !== '' || typed.noticeDays !== '';
  const [open, setOpen] = useState(filled);
  if (filled && !open) setOpen(true);

  function remove() {
    renewsOn.onChange('');
    noticeDays.onChange('');
    setOpen(false);
  }

  if (!open) {
    return (
      <View className="-my-1.5 items-start px-1">
        <LinkButton icon="plus-circle-outline" label={t('renewals.add')} onPress={() => setOpen(true)} />
      </View>
    );
  }
  return (
    <View className="gap-1">
      <SideBySide shares={[4, 3]}>
        <DateField form={form} name={day} label={t('renewals.renewsOn')} earliest={today} />
        <TextField
          form={form}
          name={notice}
          label={t('renewals.notice')}
          unit={t('offer.dayUnit')}
          inputMode="numeric"
        />
      </SideBySide>
      <Note className="px-1">{hintFor(typed)}</Note>
      <View className="-my-1.5 items-start px-1">
        <LinkButton icon="close" label={t('renewals.remove')} onPress={remove} />
      </View>
    </View>
  );
}
