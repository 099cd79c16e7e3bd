import Big from 'big.js';
import { daysBetween, type Day } from '../calendar';
import { FINE_DECIMALS } from '../money/format';
import { money, scale, toBig, type Decimal, type Money } from '../money/money';
import type { OrderView } from '../orders/schemas';
import { addMonths, daysOfMonths, monthOf } from '../periods';
import { lineTotal } from '../requests/estimate';
import type { LineInput } from '../requests/request-validation';
import type { LineView } from '../requests/schemas';

const USUAL_TERMS = [1, 3, 6, 12, 24, 36, 48, 60];
const DAYS_IN_MONTH = 365 / 12;

/** The shortest usual term that fits, since a contract is often bought after its term began. It may be needed a little early. */
function termInMonths(neededBy: Day, renewsOn: Day): number {
  const months = daysBetween(neededBy, renewsOn) / DAYS_IN_MONTH;
  return (months > 0 && USUAL_TERMS.find((term) => months <= term + Math.min(term / 4, 3))) || 12;
}

/** The last day of a month leads to the last day of the other. */
function monthsLater(day: Day, months: number): Day {
  const month = addMonths(monthOf(day), months);
  const [sameDay, lastDay] = [month + day.slice(7), daysOfMonths(month).to];
  return day === daysOfMonths(monthOf(day)).to || sameDay > lastDay ? lastDay : sameDay;
}

/** The dates to suggest for the request that renews a contract. */
export function nextTerm({ neededBy, renewsOn }: Record<'neededBy' | 'renewsOn', Day>, today: Day) {
  const term = termInMonths(neededBy, renewsOn);
  let months = term;
  while (monthsLater(renewsOn, months) <= today) months += term;
  return { neededBy: renewsOn < today ? today : renewsOn, renewsOn: monthsLater(renewsOn, months) };
}

/** The unit price with the fewest decimals that gives this total. */
function priceFor(total: Money, quantity: Decimal): Decimal {
  const exact = toBig(total).div(quantity);
  const prices = Array.from({ length: FINE_DECIMALS }, (_, decimals) => exact.round(decimals).toFixed());
  const fits = (estUnitPrice: Decimal) => lineTotal({ quantity, estUnitPrice }, total.currency).minor === total.minor;
  return prices.find(fits) ?? exact.round(FINE_DECIMALS).toFixed();
}

/** What was ordered, at the agreed prices. Where only a total was agreed, the lines share it as they shared the estimate. */
export function linesAsAgreed(lines: readonly LineView[], price: OrderView['price']): LineInput[] {
  const { currency } = price;
  const ordered = lines.filter(({ orderedQty }) => orderedQty !== '0');
  const net = money(new Big(price.amount).minus(price.recoverableTax ?? 0), currency);
  const hasEstimate = ordered.some(({ estUnitPrice }) => Number(estUnitPrice) > 0);
  const weights = ordered.map(({ orderedQty, estUnitPrice }) =>
    new Big(orderedQty).times(hasEstimate ? estUnitPrice : 1),
  );
  const weightOfFirst = (count: number) => weights.slice(0, count).reduce((all, each) => all.plus(each), new Big(0));
  // Rounding the running total, and not each share, makes the shares add up.
  const shareOfFirst = (count: number) => scale(net, weightOfFirst(count).div(weightOfFirst(ordered.length))).minor;

  return ordered.map(({ description, orderedQty: quantity, unit, link, unitPrice }, index) => {
    const estUnitPrice =
      unitPrice ?? priceFor({ minor: shareOfFirst(index + 1) - shareOfFirst(index), currency }, quantity);
    return { description, quantity, unit, estUnitPrice, link };
  });
}
