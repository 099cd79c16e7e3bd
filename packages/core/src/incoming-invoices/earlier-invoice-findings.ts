// Findings that keep money from being counted twice when an invoice refers to another, or was recorded before.
import { msg } from '@countersign/messages';
import { isSameNumber } from '../finance/duplicate-invoices';
import { billsInForce } from '../finance/open-invoices';
import { notVoided } from '../model/entry';
import type { Invoice } from '../model/finance-records';
import type { Purchase } from '../model/purchase';
import { shortened } from '../shortened';
import { invoicesNamedBy } from './amount-to-record';
import type { Check } from './invoice-context';
import { amountsOf } from './invoice-values';

/** The code of UNTDID 1001 for an invoice that takes an earlier one's place. */
const CORRECTED_INVOICE = '384';

/** Without this, the next click on the ready invoices would record it again. */
export const voidedBefore: Check = ({ read: { invoiceNumber }, order }) => {
  if (!order || !invoiceNumber) return undefined;
  const { invoices, number: request } = order.purchase;
  const last = invoices.findLast(({ number, paymentId }) => !paymentId && isSameNumber(number, invoiceNumber));
  return last?.voidedAt ? msg('finding.voided', { request, amount: last.amount }) : undefined;
};

export const correction: Check = ({ read, order }) => {
  if (!order) return undefined;
  const [recorded] = invoicesNamedBy(read, order.purchase);
  const number = shortened(read.earlierInvoices[0]?.invoiceNumber ?? '', 120);
  if (Number(read.total) <= 0) return number && !recorded ? msg('finding.creditsUnrecorded', { number }) : undefined;
  if (read.typeCode !== CORRECTED_INVOICE) return undefined;
  if (recorded) return msg('finding.replaces', { number: recorded.number, amount: recorded.amount });
  return number ? msg('finding.replacesUnrecorded', { number }) : msg('finding.replacesUnnamed');
};

export const advanceNotRecorded: Check = (context, values) => {
  const prepaid = context.order && values.prepaid ? amountsOf(context)?.prepaid : undefined;
  return prepaid && msg('finding.advanceNotRecorded', { prepaid });
};

export const advanceAssumed: Check = (context) => {
  const amounts = amountsOf(context);
  return amounts?.isCertain === false ? msg('finding.advanceAssumed', { deducted: amounts.deducted }) : undefined;
};

/** The payment for a part of an invoice that was recorded together with it. */
const advancePaidOn = (bill: Invoice, { payments }: Purchase) =>
  notVoided(payments).find(
    ({ invoiceIds, recordedAt, amount }) =>
      invoiceIds.includes(bill.id) && recordedAt === bill.recordedAt && amount.minor < bill.amount.minor,
  );

/** An advance invoice may come in after the final one, which was then recorded in full. */
export const advanceCounted: Check = (context) => {
  const { read, order } = context;
  const minor = amountsOf(context)?.amount.minor ?? 0;
  if (!order || minor <= 0) return undefined;
  const [message] = billsInForce(order.purchase.invoices).flatMap((bill) => {
    const prepaid = advancePaidOn(bill, order.purchase)?.amount;
    const isLater = bill.issuedOn >= (read.issuedOn ?? bill.issuedOn);
    return prepaid && isLater && minor <= prepaid.minor
      ? msg('finding.advanceCounted', { number: bill.number, prepaid })
      : [];
  });
  return message;
};
