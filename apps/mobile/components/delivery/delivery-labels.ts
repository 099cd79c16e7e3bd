import type { LineView, RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { dotted, showNumber, showQuantity } from '@/i18n/format';
import { notVoided } from '@/queries/request-selectors';
import { awaitedReplacements, type GoodsLine, type LineQuantity } from './ordered-lines';

/** "2 pcs · Vice", one to a line. Quantities of 0 are left out. */
export function showItems(lines: GoodsLine[], quantities: LineQuantity[]): string {
  return quantities
    .flatMap(({ lineId, quantity }) => {
      const line = lines.find(({ id }) => id === lineId);
      return line && quantity !== '0' ? dotted(showQuantity(quantity, line.unit), line.description) : [];
    })
    .join('\n');
}

export const showReturned = ({ returnedQty }: Pick<LineView, 'returnedQty'>) =>
  returnedQty !== '0' && t('returns.returned', { quantity: showNumber(returnedQty) });

/** "20 here · 5 returned". */
export const showReceived = (line: GoodsLine) =>
  dotted(t('delivery.here', { quantity: showNumber(line.receivedQty) }), showReturned(line));

/** Undefined until something is delivered or the order is ended. */
export function showDeliveryStatus({ deliveries, returns, orderState }: RequestDetail): string | undefined {
  if (orderState === 'ended') return t('status.ended');
  if (awaitedReplacements(returns).length > 0) return t('returns.awaited');
  const last = notVoided(deliveries).at(-1);
  const count = notVoided(returns).length;
  return last && dotted(t(`status.${last.status}`), count > 0 && t('returns.count', { count }));
}
