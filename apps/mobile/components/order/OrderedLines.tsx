import { money, priceTimesQuantity, type LineView } from '@countersign/core';
import { t } from 'i18next';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { useAppNavigation } from '@/components/routes';
import { LinkButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LabelledValue, Row, SpaceBetween } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n';
import { showAmount, showMoney } from '@/i18n/format';
import { showOrderLine, type OrderProps } from './order-labels';

const LINES_SHOWN_AT_FIRST = 3;

/** The lines, and how they add up to the total. A long list starts short, so that the terms stay within reach. */
export const OrderedLines = memo(function OrderedLines({ request: { id, lines }, order }: OrderProps) {
  useLanguage();
  const navigation = useAppNavigation();
  const [showAll, setShowAll] = useState(lines.length <= LINES_SHOWN_AT_FIRST + 1);
  const { price } = order;
  const { currency, recoverableTax } = price;
  const freight = money(price.freight ?? '0', currency);
  return (
    <Section
      title={t('detail.lines')}
      aside={
        availabilityOf(order, 'change_order').enabled && (
          <LinkButton
            icon={ACTIONS.change_order.icon}
            label={t('action.change_order.label')}
            onPress={() => navigation.navigate('ChangeOrder', { id })}
          />
        )
      }
    >
      <RowsCard>
        {lines.slice(0, showAll ? undefined : LINES_SHOWN_AT_FIRST).map((line) => (
          <OrderedLineRow key={line.id} line={line} currency={currency} />
        ))}
        {!showAll && (
          <LinkButton
            icon="unfold-more-horizontal"
            label={t('order.showAllLines', { count: lines.length })}
            onPress={() => setShowAll(true)}
          />
        )}
        <View className="py-1.5">
          {freight.minor > 0 && <LabelledValue label={t('order.freight')} value={showMoney(freight)} />}
          {freight.minor < 0 && <LabelledValue label={t('order.discount')} value={showMoney(freight)} />}
          {recoverableTax && (
            <LabelledValue label={t('common.tax')} value={showAmount({ amount: recoverableTax, currency })} />
          )}
          <SpaceBetween className="py-1">
            <Text strong>{t('order.total')}</Text>
            <Text variant="title">{showAmount(price)}</Text>
          </SpaceBetween>
        </View>
      </RowsCard>
    </Section>
  );
});

interface OrderedLineRowProps {
  line: LineView;
  currency: string;
  onEdit?: () => void;
}

export function OrderedLineRow({ line, currency, onEdit }: OrderedLineRowProps) {
  const { description, orderedQty: quantity, unitPrice, unit } = line;
  const removed = quantity === '0';
  return (
    <Row
      title={description}
      note={showOrderLine({ quantity, unitPrice }, unit, currency)}
      value={
        unitPrice === null || removed ? undefined : showMoney(priceTimesQuantity({ quantity, unitPrice }, currency))
      }
      struck={removed}
      trailing={onEdit && <Icon name="pencil-outline" />}
      onPress={onEdit}
    />
  );
}
