import type { Day } from '../calendar';
import { discountsTaken } from '../finance/open-invoices';
import { isInvoicedInFull } from '../finance/uninvoiced';
import type { ReceivedLine } from '../model/delivery-records';
import { notVoided } from '../model/entry';
import { selectedOffer, type Purchase } from '../model/purchase';
import { valueOfGoods } from '../orders/goods-received';
import { asReceipts, totalReceipts } from '../orders/line-progress';

/** A run of days on which a purchase had the same closing balances, in minor units of its own currency. */
export interface BalancePeriod {
  since: Day;
  /** The first day on which it no longer held. */
  until: Day | null;
  /** Received, not invoiced. */
  uninvoiced: number;
  /** Invoiced, not paid. Below 0 when more was paid than invoiced. */
  unpaid: number;
}

const sumUpTo = (entries: { day: Day; minor: number }[], last: Day) =>
  entries.reduce((total, { day, minor }) => (day <= last ? total + minor : total), 0);

/**
 * Every entry counts from its own date. A voided entry was a mistake, so it counts on no day.
 * From `settledOn`, when the Finance stage ended, no invoice is expected for a rest within the tolerance.
 */
export function balancePeriods(purchase: Purchase): BalancePeriod[] {
  const { invoicingClosedOn: closedOn, settledOn, tolerancePercent } = purchase;
  const movements = [
    ...notVoided(purchase.deliveries).map(({ deliveredOn, lines }) => ({ day: deliveredOn, lines })),
    ...notVoided(purchase.returns).map((each) => ({ day: each.returnedOn, lines: asReceipts(each) })),
  ];
  // A change to the order revalues the goods from its own day on, and leaves earlier months as they were.
  const goodsDays = new Set([
    ...movements.map(({ day }) => day),
    ...purchase.orderChanges.map(({ appliedOn }) => appliedOn),
  ]);
  const invoices = notVoided(purchase.invoices).map((each) => ({ ...each.amount, day: each.issuedOn }));
  const payments = notVoided(purchase.payments).map((each) => ({ ...each.amount, day: each.paidOn }));
  const moneyDays = [...invoices, ...payments].map(({ day }) => day);
  const days = [...new Set([...goodsDays, ...moneyDays, settledOn, closedOn])].filter((day) => day !== null).sort();

  const periods: BalancePeriod[] = [];
  let receipts: ReceivedLine[] = [];
  let received = { ...selectedOffer(purchase).amount, minor: 0 };
  const issuedBy = (day: Day) => purchase.invoices.filter(({ issuedOn }) => issuedOn <= day);
  function expectsInvoice(day: Day): boolean {
    if (closedOn && closedOn <= day) return false;
    if (!settledOn || day < settledOn) return true;
    return !isInvoicedInFull(received, { invoices: issuedBy(day), tolerancePercent });
  }
  for (const [index, since] of days.entries()) {
    if (goodsDays.has(since)) {
      const thatDay = movements.filter(({ day }) => day === since);
      receipts = totalReceipts([receipts, ...thatDay.map(({ lines }) => lines)]);
      received = valueOfGoods(purchase, receipts, since).value;
    }
    const invoiced = sumUpTo(invoices, since);
    // `invoiced` is negative if a credit note is dated before its invoice. That must not raise the uninvoiced value.
    const billed = Math.max(0, invoiced + discountsTaken(issuedBy(since)));
    const uninvoiced = expectsInvoice(since) ? Math.max(0, received.minor - billed) : 0;
    const unpaid = invoiced - sumUpTo(payments, since);
    periods.push({ since, until: days[index + 1] ?? null, uninvoiced, unpaid });
  }
  return periods.filter(({ uninvoiced, unpaid }) => uninvoiced !== 0 || unpaid !== 0);
}
