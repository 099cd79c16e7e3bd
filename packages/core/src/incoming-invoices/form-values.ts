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
  };
}
