import { sharePaid, type Decimal } from '@countersign/core';
import { RADII } from '@countersign/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, StatusBadge } from '@/components/ui/Badge';
import { Gradient } from '@/components/ui/Gradient';
import { ProgressBar } from '@/components/ui/Progress';
import { SpaceBetween } from '@/components/ui/Row';
import { MainAmount, Text } from '@/components/ui/Text';
import { useToday } from '@/context/account';
import { showAmount } from '@/i18n/format';
import type { FinanceProps } from './InvoicesAndPayments';
import { balanceOf, hasNothingToPay, showDue } from './finance-labels';

export function Balance({ request, finance }: FinanceProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { label, value } = balanceOf(finance);
  const show = (amount: Decimal) => showAmount({ amount, currency: finance.currency });

  return (
    <View className="gap-2 rounded-card bg-end p-4">
      <Gradient radius={RADII.card} />
      <View>
        <View className="flex-row flex-wrap-reverse items-center justify-between gap-2">
          <Text strong variant="small" colour="white">
            {label}
          </Text>
          {hasNothingToPay({ request, finance }) ? (
            <Badge tone="grey" icon="cancel" label={t('finance.nothingToPay')} />
          ) : (
            <StatusBadge status={finance.status} />
          )}
        </View>
        <MainAmount colour="white">{value}</MainAmount>
      </View>
      {finance.status !== 'awaiting_invoice' && (
        <>
          <ProgressBar look="onAccent" label={t('finance.paidSoFar')} share={sharePaid(finance)} />
          <SpaceBetween>
            <Text variant="small" colour="white">
              {t('finance.paidOf', { paid: show(finance.paid), invoiced: show(finance.invoiceAmount) })}
            </Text>
            <Text variant="small" colour="white">
              {showDue(finance, today)}
            </Text>
          </SpaceBetween>
        </>
      )}
    </View>
  );
}
