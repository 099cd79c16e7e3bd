import { addDays, field } from '@countersign/core';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import type { InvoiceValues } from './DuplicateQuestion';

/** Empty if the supplier has no payment days, or the invoice no date. */
export function suggestedDueDate(issuedOn: string, paymentDays: number | null): string {
  return paymentDays !== null && field.day().safeParse(issuedOn).success ? addDays(issuedOn, paymentDays) : '';
}

interface DueDateFieldProps {
  form: UseFormReturn<InvoiceValues>;
  paymentDays: number | null;
  /** It goes on following the invoice's date while it is hidden. */
  hidden: boolean;
  /** The day that the invoice's file states. */
  stated?: string;
}

/** It follows the invoice's date until the person picks another day. */
export function DueDateField({ form, paymentDays, hidden, stated }: DueDateFieldProps) {
  const { control, getValues, setValue } = form;
  const suggested = suggestedDueDate(useWatch({ control, name: 'issuedOn' }), paymentDays);
  const lastSuggested = useRef(suggested);
  useEffect(() => {
    if (suggested === '' || suggested === lastSuggested.current) return;
    if (getValues('dueDate') === lastSuggested.current && stated !== lastSuggested.current)
      setValue('dueDate', suggested);
    lastSuggested.current = suggested;
  }, [suggested, stated, getValues, setValue]);

  if (hidden) return null;
  const usual = paymentDays ? t('invoice.dueAfter', { count: paymentDays }) : t('invoice.dueAtOnce');
  return (
    <DateField
      form={form}
      name="dueDate"
      label={t('invoice.dueDate')}
      hint={paymentDays === null ? undefined : usual}
    />
  );
}
