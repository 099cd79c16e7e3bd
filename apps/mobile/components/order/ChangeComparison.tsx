import {
  changedLines,
  money,
  negate,
  orderedIn,
  subtract,
  type Decimal,
  type OrderContentView,
} from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge, Badges } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { Divided } from '@/components/ui/Card';
import { Note, Text } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { labelled, showAmount, showMoney } from '@/i18n/format';
import { showOrderLine, type OrderProps } from './order-labels';

const LINES_SHOWN_AT_FIRST = 5;

/** With large text, a longer amount does not fit in half of a phone's width. */
const LONGEST_AMOUNT_IN_COLUMN = 10;

/** The order and a proposed change side by side. What stays the same is left out, except for the total. */
export function ChangeComparison({ request, order, change }: OrderProps & { change: OrderContentView }) {
  const { stacked } = useLayout();
  const [showAll, setShowAll] = useState(false);
  const { price } = order;
  const { currency } = price;
  const show = (amount: Decimal | null) => showAmount({ amount: amount ?? '0', currency });
  const lines = changedLines(request.lines, orderedIn(request.lines, order).lines, change.lines);
  const shown = lines.slice(0, showAll ? undefined : LINES_SHOWN_AT_FIRST);
  const unchanged = request.lines.length - lines.length;
  const rise = subtract(money(change.amount, currency), money(price.amount, currency));
  const inColumns = !stacked || [price, change].every(({ amount }) => show(amount).length <= LONGEST_AMOUNT_IN_COLUMN);

  const figure = (name: 'freight' | 'recoverableTax' | 'amount', title: string) =>
    (name === 'amount' || Number(price[name]) !== Number(change[name])) && (
      <Pair inColumns={inColumns} title={title} before={show(price[name])} after={show(change[name])} />
    );
  const hasDiscount = Number(price.freight) < 0 || Number(change.freight) < 0;

  return (
    <View>
      {inColumns && (
        <View aria-hidden className="flex-row gap-3 border-b border-line pb-1.5">
          <Note strong variant="caption" className="flex-1">
            {t('orderChange.now')}
          </Note>
          <Note strong variant="caption" colour="ink" className="flex-1">
            {t('orderChange.proposed')}
          </Note>
        </View>
      )}
      <Divided>
        {shown.map(({ line, before, after }) => (
          <Pair
            key={line.id}
            inColumns={inColumns}
            title={line.description}
            before={showOrderLine(before, line.unit, currency)}
            after={showOrderLine(after, line.unit, currency)}
          />
        ))}
        {shown.length < lines.length && (
          <LinkButton
            icon="unfold-more-horizontal"
            label={t('orderChange.showAll', { count: lines.length })}
            onPress={() => setShowAll(true)}
          />
        )}
        {figure('freight', hasDiscount ? t('orderChange.freightOrDiscount') : t('order.freight'))}
        {figure('recoverableTax', t('common.tax'))}
        {figure('amount', t('order.total'))}
      </Divided>
      <Badges className="items-center">
        {rise.minor > 0 && (
          <Badge tone="amber" icon="trending-up" label={t('orderChange.more', { amount: showMoney(rise) })} />
        )}
        {rise.minor < 0 && (
          <Badge tone="green" icon="arrow-down" label={t('orderChange.less', { amount: showMoney(negate(rise)) })} />
        )}
        {unchanged > 0 && <Note variant="caption">{t('orderChange.unchanged', { count: unchanged })}</Note>}
      </Badges>
    </View>
  );
}

interface PairProps {
  title: string;
  before: string;
  after: string;
  inColumns: boolean;
}

function Pair({ title, before, after, inColumns }: PairProps) {
  const cell = inColumns ? 'flex-1' : '';
  return (
    <View
      accessible
      role="group"
      aria-label={labelled(title, t('orderChange.fromTo', { before, after }))}
      className="py-2"
    >
      <Text strong variant="small">
        {title}
      </Text>
      <View className={inColumns ? 'flex-row gap-3' : ''}>
        <Note className={cell}>{inColumns ? before : labelled(t('orderChange.now'), before)}</Note>
        <Note strong colour="ink" className={cell}>
          {inColumns ? after : labelled(t('orderChange.proposed'), after)}
        </Note>
      </View>
    </View>
  );
}
