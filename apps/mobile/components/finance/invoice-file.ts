import { isWorthRetrying } from '@countersign/client';
import {
  checkFileSize,
  checkUpload,
  FILE_TYPES,
  invoiceFormValues,
  type AddedInvoice,
  type RequestDetail,
} from '@countersign/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useUploads } from '@/components/files/uploads';
import type { LocalFile } from '@/device/types';
import { fromTyped, toTyped } from '@/i18n/format';
import { useInvoiceReading } from '@/queries/invoice-files';
import { suggestedDueDate } from './DueDateField';
import type { InvoiceValues } from './DuplicateQuestion';

const isXml = ({ name }: LocalFile) => /\.xml$/i.test(name);

const isReadable = ({ mimeType }: LocalFile) => mimeType === FILE_TYPES.pdf || mimeType.startsWith('image/');

export type InvoiceFile = ReturnType<typeof useInvoiceFile>;

/** An invoice form's files. One is the invoice itself: the XML file if there is one, or else the first PDF or picture. */
export function useInvoiceFile(request: RequestDetail) {
  const uploads = useUploads({
    request,
    check: (file, others) => (isXml(file) && !others.some(isXml) ? checkFileSize(file) : checkUpload(file)),
  });
  const picked = uploads.files.find(isXml) ?? uploads.files.find(isReadable);
  const reading = useInvoiceReading(request.id, picked);
  const unreadable = reading.isError && !isWorthRetrying(reading.error);
  // A PDF that cannot be read, such as a locked one, is attached like any other file. XML cannot be.
  const file = picked && (!unreadable || isXml(picked)) ? picked : undefined;
  return { uploads, reading, file };
}

type Filling = Partial<InvoiceValues>;

/** What was read, in groups of fields that make sense only together. */
function fillingsOf(invoice: AddedInvoice, typedAmount: string): Filling[] {
  const read = invoiceFormValues(invoice);
  const ofThisAmount = typedAmount === '' || Number(fromTyped(typedAmount)) === Number(read.invoiceAmount);
  const fillings: (Filling | false | '' | null)[] = [
    read.credit && { kind: 'credit' },
    !read.credit && read.invoiceAmount && { kind: 'invoice' },
    read.creditsInvoiceId && { creditsInvoiceId: read.creditsInvoiceId },
    read.invoiceNumber && { invoiceNumber: read.invoiceNumber },
    read.issuedOn && { issuedOn: read.issuedOn, backdated: read.backdated },
    read.dueDate && { dueDate: read.dueDate },
    read.invoiceAmount && { invoiceAmount: toTyped(read.invoiceAmount) },
    ofThisAmount && read.recoverableTax && { recoverableTax: toTyped(read.recoverableTax) },
    read.sharedTotal && { sharedInvoice: true, sharedTotal: toTyped(read.sharedTotal) },
    { alreadyPaid: read.alreadyPaid, directDebit: read.directDebit },
    read.discountPercent && { discountPercent: toTyped(read.discountPercent), discountUntil: read.discountUntil ?? '' },
  ];
  return fillings.flatMap((filling) => filling || []);
}

const namesIn = (filling: Filling) => Object.keys(filling) as (keyof InvoiceValues)[];

/** Fills the fields in which nothing was entered. When the file is removed, those that still hold its values are emptied. */
export function useFillFromFile(
  form: UseFormReturn<InvoiceValues>,
  invoice: AddedInvoice | null | undefined,
  paymentDays: number | null,
): void {
  const filled = useRef<Filling>({});
  const fill = useEffectEvent(() => {
    const start = { ...form.getValues(), ...form.formState.defaultValues };
    const untouched = (): InvoiceValues => ({
      ...start,
      dueDate: suggestedDueDate(form.getValues('issuedOn'), paymentDays),
    });
    for (const name of namesIn(filled.current))
      if (form.getValues(name) === filled.current[name]) form.setValue(name, untouched()[name], { shouldDirty: true });
    form.setValue('prepaid', false);

    const [typed, empty] = [form.getValues(), untouched()];
    const isFree = (name: keyof InvoiceValues) => typed[name] === '' || typed[name] === empty[name];
    const fillings = invoice
      ? fillingsOf(invoice, typed.invoiceAmount).filter((each) => namesIn(each).every(isFree))
      : [];
    filled.current = fillings.reduce((all, each) => ({ ...all, ...each }), {});
    const values = { ...typed, ...filled.current };
    for (const name of namesIn(filled.current)) {
      form.setValue(name, values[name], { shouldDirty: true });
      form.clearErrors(name);
    }
  });
  useEffect(() => fill(), [invoice]);
}
