import { matchGaps, type Decimal } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showLineCount } from '@/components/order/order-labels';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/context/theme';
import { showAmount, showMoney } from '@/i18n/format';
import { notVoided } from '@/queries/request-selectors';
import type { FinanceProps } from './InvoicesAndPayments';
import { showShortfall } from './finance-labels';

/** Ordered, received and invoiced side by side, with any gap in amber. */
export function ThreeWayMatch({ request, finance }: FinanceProps) {
  const { t } = useTranslation();
  const { stacked, roomy } = useLayout();
  const { fill } = useTheme();
  const { undelivered, overInvoiced } = matchGaps(finance);
  const show = (amount: Decimal) => showAmount({ amount, currency: finance.currency });
  const invoiceCount = notVoided(finance.invoices).filter(({ paymentId }) => !paymentId).length;
  const documents = invoiceCount > 0 ? t('finance.documents', { count: invoiceCount }) : t('detail.none');

  const cells = [
    {
      icon: 'cart-outline',
      label: t('finance.ordered'),
      value: show(finance.approved),
      note: showLineCount(request),
      gap: null,
    },
    {
      icon: 'truck-outline',
      label: t('finance.received'),
      value: finance.canBeValued ? show(finance.received) : t('finance.inPart'),
      note: t('finance.inFull'),
      gap: finance.canBeValued ? undelivered && showShortfall(request, undelivered) : t('finance.valueUnknown'),
    },
    {
      icon: 'receipt-text-outline',
      label: t('finance.invoiced'),
      value: show(finance.invoiceAmount),
      note: Number(finance.discounts) > 0 ? t('finance.saved', { amount: show(finance.discounts) }) : documents,
      gap: overInvoiced && t('finance.over', { amount: showMoney(overInvoiced) }),
    },
  ] as const;
  const inRow = !stacked && (roomy || cells.every(({ value }) => value.length <= 11));

  return (
    <Card className={`overflow-hidden ${inRow ? 'flex-row' : ''}`}>
      {cells.map(({ icon, label, value, note, gap }, index) => (
        <View
          key={label}
          className={`items-center border-line ${inRow ? 'flex-1 px-1 py-3' : 'flex-row flex-wrap justify-between gap-x-3 px-4 py-2'}`}
          style={[
            index > 0 && (inRow ? { borderLeftWidth: 1 } : { borderTopWidth: 1 }),
            gap !== null && { backgroundColor: fill('amber') },
          ]}
        >
          <View className="flex-row items-center gap-1">
            <Icon name={gap ? 'alert-outline' : icon} size={14} colour={gap ? 'amber' : 'muted'} />
            <Text variant="caption" colour={gap ? 'amber' : 'muted'}>
              {label}
            </Text>
          </View>
          <Text strong colour={gap ? 'amber' : 'text'}>
            {value}
          </Text>
          <Text
            variant="caption"
            strong={gap !== null}
            colour={gap ? 'amber' : 'muted'}
            className={inRow ? 'text-center' : 'w-full text-right'}
          >
            {gap ?? note}
          </Text>
        </View>
      ))}
    </Card>
  );
}
