import { outstandingQty, surplusQty } from '@countersign/core';
import { t } from 'i18next';
import { Badge } from '@/components/ui/Badge';
import { showNumber } from '@/i18n/format';
import type { GoodsLine } from './ordered-lines';

export interface RemainderProps {
  line: GoodsLine;
  moreMayCome: boolean;
}

/** How a line stands against what is expected of it. */
export function RemainderBadge({ line, moreMayCome }: RemainderProps) {
  const [missing, surplus] = [outstandingQty(line), surplusQty(line)];
  // Fewer are expected than were ordered once goods have gone back for good, or the order was ended.
  const expectsAll = line.expectedQty === line.quantity;
  if (missing !== '0' && moreMayCome)
    return <Badge tone="amber" icon="clock-outline" label={t('delivery.toCome', { quantity: showNumber(missing) })} />;
  if (surplus !== '0') {
    const label = t(expectsAll ? 'delivery.surplus' : 'delivery.unexpected', { quantity: showNumber(surplus) });
    return <Badge tone="amber" icon="alert-outline" label={label} />;
  }
  if (expectsAll && missing === '0' && line.quantity !== '0')
    return <Badge tone="green" icon="check" label={t('delivery.allHere')} />;
  return <Badge tone="grey" icon="cancel" label={t('delivery.noMore')} />;
}
