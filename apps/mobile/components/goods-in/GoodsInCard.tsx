import { fold, matchesSearch, type ExpectedDelivery } from '@countersign/core';
import { t } from 'i18next';
import { memo } from 'react';
import { expectsGoods, type GoodsLine } from '@/components/delivery/ordered-lines';
import { useAppNavigation } from '@/components/routes';
import { StatusBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SpaceBetween } from '@/components/ui/Row';
import { ShrinkToFitText } from '@/components/ui/ShrinkToFitText';
import { Note, Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n';
import { dotted, showNumber, showQuantity } from '@/i18n/format';
import { showTiming } from './goods-in-labels';

const ITEMS_SHOWN = 3;

function showItem({ quantity, unit, description, outstandingQty }: GoodsLine, moreMayCome: boolean): string {
  const partlyHere = outstandingQty !== '0' && outstandingQty !== quantity;
  return dotted(
    showQuantity(quantity, unit),
    description,
    partlyHere && moreMayCome && t('delivery.toCome', { quantity: showNumber(outstandingQty) }),
  );
}

/** The items that were searched for come first, then those that are still to come. */
function firstItems(lines: GoodsLine[], search: string): GoodsLine[] {
  const rank = ({ description, outstandingQty }: GoodsLine) =>
    (search && matchesSearch(fold(description), search) ? 0 : 2) + (outstandingQty === '0' ? 1 : 0);
  const ranked = [...lines].sort((a, b) => rank(a) - rank(b));
  // One more item takes no more room than the note that would count it.
  return ranked.length > ITEMS_SHOWN + 1 ? ranked.slice(0, ITEMS_SHOWN) : ranked;
}

interface GoodsInCardProps {
  order: ExpectedDelivery;
  search?: string;
}

export const GoodsInCard = memo(function GoodsInCard({ order, search = '' }: GoodsInCardProps) {
  useLanguage();
  const navigation = useAppNavigation();
  const lines = order.lines.filter(({ quantity }) => quantity !== '0');
  const items = firstItems(lines, search).map((line) => showItem(line, expectsGoods(order)));
  const count = lines.length - items.length;
  return (
    <Card onPress={() => navigation.navigate('GoodsInOrder', { orderId: order.id })} className="gap-0.5 px-4 py-3">
      <SpaceBetween>
        <Note>{order.number}</Note>
        <StatusBadge status={order.orderState ?? 'arrived'} />
      </SpaceBetween>
      <ShrinkToFitText strong>{order.supplier.name}</ShrinkToFitText>
      <Text variant="small">{items.join('\n')}</Text>
      {count > 0 && <Note>{t('goodsIn.moreItems', { count })}</Note>}
      <SpaceBetween className="pt-1">
        <Note className="shrink">{t('goodsIn.forPerson', { name: order.requester.name })}</Note>
        <Text strong variant="small" colour={order.orderState === 'late' ? 'red' : 'text'}>
          {showTiming(order)}
        </Text>
      </SpaceBetween>
    </Card>
  );
});
