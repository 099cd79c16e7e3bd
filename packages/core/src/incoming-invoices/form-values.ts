import * as z from 'zod';
import type { rowsToEdit } from '../coding/form-rows';
import { TypedInvoice } from '../finance/form-schemas';
import type { IncomingInvoice } from './schemas';

const unsigned = (amount: string | undefined) => amount?.replace('-', '') ?? null;

/** Fills an invoice form, whose schema is `TypedInvoice`, from what was read. A field that was not read stays empty. */
export function invoiceFormValues({ read, values }: Pick<IncomingInvoice, 'read' | 'values'>) {
  return {
    credit: values.invoiceAmount?.startsWith('-') ?? read.creditNote,
    invoiceNumber: values.invoiceNumber ?? '',
    invoiceAmount: unsigned(values.invoiceAmount) ?? '',
    issuedOn: values.issuedOn ?? '',
    dueDate: values.dueDate ?? '',
    recoverableTax: unsigned(values.recoverableTax),
    creditsInvoiceId: values.creditsInvoiceId ?? null,
    sharedInvoice: values.sharedInvoice ?? false,
    sharedTotal: unsigned(values.sharedTotal),
    differentInvoice: false,
    alreadyPaid: values.alreadyPaid ?? false,
    prepaid: values.prepaid ?? null,
    directDebit: values.directDebit ?? false,
    discountPercent: values.discountPercent ?? null,
    discountUntil: values.discountUntil ?? null,
    backdated: values.backdated ?? false,
    /** Null leaves the rows to be filled in. */
    coding: null as ReturnType<typeof rowsToEdit> | null,
  };
}

export type InvoiceFormValues = ReturnType<typeof invoiceFormValues>;

/** Empty dates are left out, and so are the fields that the form's ticks hide. */
export const ReviewedInvoice = z
  .custom<InvoiceFormValues>()
  .transform((form): z.input<typeof TypedInvoice> => ({
    ...form,
    dueDate: form.dueDate || undefined,
    // A single row has no amount of its own.
    coding: form.coding?.map((row, _, { length }) => (length === 1 ? { ...row, amount: form.invoiceAmount } : row)),
    discountUntil: form.discountUntil === '' ? null : form.discountUntil,
    ...(!form.sharedInvoice && { sharedTotal: null }),
    ...(form.credit ? { alreadyPaid: false, directDebit: false } : { creditsInvoiceId: null }),
    ...((form.credit || form.alreadyPaid) && { prepaid: null, discountPercent: null, discountUntil: null }),
  }))
  .pipe(TypedInvoice);
