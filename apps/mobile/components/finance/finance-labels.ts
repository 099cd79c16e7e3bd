import {
  amountToSettle,
  daysBetween,
  isPastFinance,
  isRefundDue,
  type Day,
  type ExcessView,
  type FinanceView,
  type Money,
} from '@countersign/core';
import { t } from 'i18next';
import { showAmount, showMoney } from '@/i18n/format';
import type { FinanceProps } from './InvoicesAndPayments';

/** The order ended with nothing received, invoiced or paid, so no invoice is awaited. */
export function hasNothingToPay({ request, finance }: FinanceProps): boolean {
  const nothingCame = request.orderState === 'ended' && request.lines.every(({ receivedQty }) => receivedQty === '0');
  return nothingCame && finance.status === 'awaiting_invoice' && Number(finance.paid) === 0;
}

export function showFinanceStatus({ request, finance }: FinanceProps): string {
  if (hasNothingToPay({ request, finance })) return t('finance.nothingToPay');
  return isRefundDue(finance) ? t('finance.refundDue') : t(`status.${finance.status}`);
}

/** What is still to be paid, or to come back. */
export function balanceOf(finance: FinanceView): { label: string; value: string } {
  return {
    label: isRefundDue(finance) ? t('finance.refundDue') : t('finance.outstanding'),
    value: showMoney(amountToSettle(finance)),
  };
}

/** The amount that can be paid now, if that is only part of what is outstanding. */
export function showPayable({ payable, outstanding, currency }: FinanceView): string | false {
  const isPart = Number(payable) > 0 && payable !== outstanding;
  return isPart && t('finance.payable', { amount: showAmount({ amount: payable, currency }) });
}

export function showExcess({ kind, amount }: ExcessView, { currency }: FinanceView): string {
  return t(`finance.excess.${kind}.title`, { amount: showAmount({ amount, currency }) });
}

/** Before the first invoice, the Finance stage itself says that one is awaited. */
export function showUninvoiced({ request, finance: { uninvoiced, status, currency } }: FinanceProps): string | false {
  const isNews = Number(uninvoiced) > 0 && (status !== 'awaiting_invoice' || isPastFinance(request));
  return isNews && t('finance.uninvoiced', { amount: showAmount({ amount: uninvoiced, currency }) });
}

/** How far the goods fall short of the order, and why. */
export function showShortfall({ orderState, lines }: FinanceProps['request'], undelivered: Money): string {
  const amount = showMoney(undelivered);
  if (orderState === 'ended') return t('finance.notComing', { amount });
  const hasReturns = lines.some(
    ({ returnedQty, receivedQty, orderedQty }) => returnedQty !== '0' && Number(receivedQty) < Number(orderedQty),
  );
  return t(hasReturns ? 'finance.shortAfterReturns' : 'finance.short', { amount });
}

export function showDue({ nextDueDate }: FinanceView, today: Day): string | undefined {
  if (!nextDueDate) return undefined;
  const days = daysBetween(today, nextDueDate);
  if (days === 0) return t('finance.dueToday');
  return days > 0 ? t('finance.dueIn', { count: days }) : t('finance.overdue', { count: -days });
}
