import { amountToSettle, daysBetween, isRefundDue, type Day, type FinanceView } from '@countersign/core';
import { t } from 'i18next';
import { showMoney } from '@/i18n/format';

export function showFinanceStatus(finance: FinanceView): string {
  return isRefundDue(finance) ? t('finance.refundDue') : t(`status.${finance.status}`);
}

/** What is still to be paid, or to come back. */
export function balanceOf(finance: FinanceView): { label: string; value: string } {
  return {
    label: isRefundDue(finance) ? t('finance.refundDue') : t('finance.outstanding'),
    value: showMoney(amountToSettle(finance)),
  };
}

export function showDue({ nextDueDate }: FinanceView, today: Day): string | undefined {
  if (!nextDueDate) return undefined;
  const days = daysBetween(today, nextDueDate);
  if (days === 0) return t('finance.dueToday');
  return days > 0 ? t('finance.dueIn', { count: days }) : t('finance.overdue', { count: -days });
}
