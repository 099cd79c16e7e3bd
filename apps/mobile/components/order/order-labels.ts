import {
  convert,
  money,
  toDecimal,
  type Amount,
  type LineView,
  type OrderLine,
  type OrderView,
  type RequestDetail,
} from '@countersign/core';
import { t } from 'i18next';
import { showConverted } from '@/components/offers/offer-labels';
import { dotted, showAmount, showQuantity } from '@/i18n/format';
import { selectedOfferOf } from '@/queries/request-selectors';

export interface OrderProps {
  request: RequestDetail;
  order: OrderView;
}

/** "3 pcs × €250.00", or the quantity alone where only a total was agreed. */
export function showOrderLine({ quantity, unitPrice }: Omit<OrderLine, 'lineId'>, unit: string, currency: string) {
  if (quantity === '0') return t('order.lineRemoved');
  const shown = showQuantity(quantity, unit);
  return unitPrice === null ? shown : `${shown} ×\u00a0${showAmount({ amount: unitPrice, currency })}`;
}

export const showLineCount = ({ lines }: RequestDetail) =>
  t('finance.lines', { count: lines.filter(({ orderedQty }) => orderedQty !== '0').length });

/** An order's total in the company's currency, at the selected offer's rate. */
export function showConvertedTotal(request: RequestDetail, { amount, currency }: Amount, companyCurrency: string) {
  const offer = selectedOfferOf(request);
  if (!offer?.rate) return undefined;
  const converted = convert(money(amount, currency), companyCurrency, {
    [companyCurrency]: '1',
    [currency]: offer.rate,
  });
  return showConverted({ ...offer, converted: converted && toDecimal(converted) }, companyCurrency);
}

/** An ended order keeps its total, so this says how much of that arrived. */
export function showEnding({ orderState, finance }: RequestDetail): string | undefined {
  if (orderState !== 'ended' || !finance?.canBeValued) return undefined;
  return t('orderEnd.endedAt', { amount: showAmount({ amount: finance.received, currency: finance.currency }) });
}

const ROWS_IN_BRIEF = 4;

/** One text to a row, with a count in place of the rest of a long list. */
export function inBrief(rows: string[]): string {
  if (rows.length <= ROWS_IN_BRIEF + 1) return rows.join('\n');
  return [...rows.slice(0, ROWS_IN_BRIEF), t('order.moreLines', { count: rows.length - ROWS_IN_BRIEF })].join('\n');
}

export const showGoods = (lines: Pick<LineView, 'quantity' | 'unit' | 'description'>[]) =>
  inBrief(lines.map(({ quantity, unit, description }) => dotted(showQuantity(quantity, unit), description)));
