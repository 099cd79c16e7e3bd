import { advanceLabel, orderDifferences, priceBreakdown, pricedLines, type PurchaseOrder } from '@countersign/core';
import type { Translator } from '../../platform/messages';
import { isolated } from '../documents/typesetting/direction';
import type { OrderRevision } from './revisions';

// What an order's PDF, mail and page have in common.

/** A line keeps its number in every revision, also when others are taken off the order. */
export const numberedLines = ({ lines }: PurchaseOrder) =>
  lines.map((line, index) => ({ ...line, position: index + 1 })).filter(({ quantity }) => quantity !== '0');

/** The rows between the lines and the total. */
export function sumsOf(t: Translator, order: PurchaseOrder): { label: string; amount: string }[] {
  const priced = pricedLines(numberedLines(order));
  const rows = priced ? priceBreakdown(order.total, order.recoverableTax, priced) : [];
  return rows.map(({ label, amount }) => ({ label: t(label), amount: t.money(amount) }));
}

export function paymentTermsOf(t: Translator, { total, advancePercent, paymentTerms }: PurchaseOrder): string[] {
  const advance = advanceLabel({ ...total, advancePercent });
  return [advance ? t('orderPdf.advance', { advance }) : '', paymentTerms].filter(Boolean);
}

export function changesOf(
  t: Translator,
  { order, replaced }: OrderRevision,
): { heading: string; changes: string[] } | undefined {
  if (!replaced) return undefined;
  const changes = Array.from(orderDifferences(replaced, order, isolated), (change) => t(change));
  return {
    heading: t('orderPdf.changedSince', { revision: replaced.revision }),
    changes: changes.length > 0 ? changes : [t('orderPdf.nothingChanged')],
  };
}
