import { dayIn, type Day } from '../calendar';
import { receivedValue } from '../purchase/ledger';
import { standing, type Purchase } from '../purchase/purchase';

/** A stretch of days at whose ends a purchase's balances were the same, in minor units of its own currency. */
export interface BalanceSpell {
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
 * An invoice counts from the day on which it was recorded. A voided entry was a mistake, so it counts on no day.
 * From `settledOn`, when the finance step ended, no further invoice is expected.
 */
export function balanceSpells(purchase: Purchase, timeZone: string, settledOn: Day | null): BalanceSpell[] {
  const deliveries = standing(purchase.deliveries);
  const deliveryDays = new Set(deliveries.map(({ deliveredOn }) => deliveredOn));
  const invoices = standing(purchase.invoices).map((each) => ({
    ...each.amount,
    day: dayIn(timeZone, each.recordedAt),
  }));
  const payments = standing(purchase.payments).map((each) => ({ ...each.amount, day: each.paidOn }));
  const moneyDays = [...invoices, ...payments].map(({ day }) => day);
  const days = [...new Set([...deliveryDays, ...moneyDays, ...(settledOn ? [settledOn] : [])])].sort();

  const spells: BalanceSpell[] = [];
  let received = 0;
  for (const [index, since] of days.entries()) {
    if (deliveryDays.has(since)) {
      const soFar = deliveries.filter(({ deliveredOn }) => deliveredOn <= since);
      received = receivedValue({ ...purchase, deliveries: soFar }).minor;
    }
    const invoiced = sumUpTo(invoices, since);
    const uninvoiced = settledOn && settledOn <= since ? 0 : Math.max(0, received - invoiced);
    const unpaid = invoiced - sumUpTo(payments, since);
    spells.push({ since, until: days[index + 1] ?? null, uninvoiced, unpaid });
  }
  return spells.filter(({ uninvoiced, unpaid }) => uninvoiced !== 0 || unpaid !== 0);
}
