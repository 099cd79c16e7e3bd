import { shortened, type IncomingInvoice } from '@countersign/core';

export const LIST_PATH = '/incoming-invoices';

/** Without an id, the list. */
export const invoicePath = (id: string | undefined) => (id ? `${LIST_PATH}/${id}` : LIST_PATH);

export const nameOf = ({ read, file }: IncomingInvoice) => shortened(read.invoiceNumber ?? file.name, 80);

export function sellerOf({ supplier, read, order }: IncomingInvoice): string | undefined {
  const name = supplier?.name ?? read.sellerName ?? order?.supplier.name ?? read.mentions.names[0];
  return name && shortened(name, 80);
}
