import { isDeepStrictEqual } from 'node:util';
import { sealedCodings } from '@countersign/core';
import { msg } from '../../platform/messages';
import { itemName, type Check } from './check';

/** The rows decide where an invoice is booked. */
export const checkCodings: Check = function* ({ purchase }, entries) {
  const sealed = new Map(entries.flatMap(({ codings = [] }) => codings).map((each) => [each.invoiceId, each]));
  for (const [index, invoice] of purchase.invoices.entries())
    if (!isDeepStrictEqual(sealedCodings([invoice]).codings?.[0], sealed.get(invoice.id)))
      yield msg('verify.item.otherCoding', { item: itemName('invoice', index, invoice.number) });
};
