import {
  field,
  invoiceFormValues,
  taxInProportion,
  type IncomingInvoice,
  type InvoiceFormValues,
} from '@countersign/core';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Until the person edits the tax, it follows the amount, so that a share of the invoice gets its share of the tax. */
export function useTaxInProportion(
  invoice: IncomingInvoice,
  typed: Partial<Omit<InvoiceFormValues, 'coding'>>,
  setTax: (tax: string) => void,
) {
  const amount = field.positive('').safeParse(typed.invoiceAmount).data;
  const tax =
    amount && invoice.order && taxInProportion(invoiceFormValues(invoice), amount, invoice.order.total.currency);
  const last = useRef(tax);
  const follow = useEffectEvent((next: string) => {
    if (typed.recoverableTax === last.current) setTax(next);
    last.current = next;
  });
  useEffect(() => {
    if (tax) follow(tax);
  }, [tax]);
}
