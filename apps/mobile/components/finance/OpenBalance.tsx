import { amountToSettle, matchGaps, type Decimal } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/app/routes';
import { Card } from '@/components/ui/Card';
import { MarkIcon } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { useToday } from '@/context/account';
import { dotted, showAmount, showMoney } from '@/i18n/format';
import { useLayout } from '@/theme/layout';
import { STAGE_MARKS } from '@/theme/marks';
import type { Books } from './Entries';
import { balanceOf, showDue } from './finance-words';

/** On a request: what is left to settle or, while payments are held, why. It leads to the Finance screen. */
export function OpenBalance({ request: { id }, finance }: Books) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { stacked } = useLayout();
  const { held, currency } = finance;
  if (!held && amountToSettle(finance).minor === 0) return null;

  const show = (amount: Decimal) => showAmount({ amount, currency });
  const { label, value } = balanceOf(finance);
  const { undelivered } = matchGaps(finance);
  const words = held
    ? {
        title: t('finance.invoicedAmount', { amount: show(finance.invoiceAmount) }),
        note: dotted(
          t('invoice.approved', { amount: show(finance.approved) }),
          undelivered && t('finance.undelivered', { amount: showMoney(undelivered) }),
        ),
      }
    : { title: value, note: dotted(label, showDue(finance, today)) };
  return (
    <Card className="px-3.5 py-0.5" onPress={() => navigation.navigate('Finance', { id })}>
      <Row
        {...words}
        leading={
          !stacked && (
            <MarkIcon {...STAGE_MARKS.finance} {...(held && { icon: 'pause-circle-outline', tone: 'amber' })} />
          )
        }
        trailing={<Chevron />}
      />
    </Card>
  );
}
