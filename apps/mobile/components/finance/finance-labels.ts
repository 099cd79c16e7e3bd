import {
  amountToSettle,
  daysBetween,
  isPastFinance,
  isRefundDue,
  type Day,
  type ExcessView,
  type FinanceView,
  type InvoiceView,
  type Money,
} from '@countersign/core';
import { t } from 'i18next';
import { showAmount, showMoney, showShortDay } from '@/i18n/format';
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

export const showAtBank = ({ atBank, currency }: FinanceView) =>
  Number(atBank) > 0 && t('finance.atBank', { amount: showAmount({ amount: atBank, currency }) });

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

const isOpen = ({ outstanding }: InvoiceView) => Number(outstanding) > 0;

/** The invoices for which a payment can be recorded. A supplier can collect a direct debit even while it is on hold. */
export const invoicesToPay = ({ invoices, supplierDispute }: FinanceView) =>
  invoices.filter(
    (invoice) =>
      isOpen(invoice) && !invoice.sentToBank && (invoice.directDebit || !(invoice.dispute ?? supplierDispute)),
  );

/** Each hold that is in force: the supplier's, and then those of single invoices. */
export function disputesOf({ request, finance }: FinanceProps) {
  const title = t('dispute.supplierHeld', { supplier: request.supplier?.name ?? '' });
  const ofSupplier = finance.supplierDispute ? [{ ...finance.supplierDispute, title, invoiceId: undefined }] : [];
  const ofInvoices = finance.invoices.flatMap(({ id, invoiceNumber, dispute }) =>
    dispute ? { ...dispute, title: t('dispute.invoiceHeld', { number: invoiceNumber }), invoiceId: id } : [],
  );
  return [...ofSupplier, ...ofInvoices];
}

/** What paying in time still saves on an invoice that is not on hold. */
export function showSaving(
  { discount, discountUntil, dispute }: InvoiceView,
  { currency, supplierDispute }: FinanceView,
  today: Day,
): string | false {
  if (!discount || !discountUntil || discountUntil < today || (dispute ?? supplierDispute)) return false;
  return t('invoice.saving', { amount: showAmount({ amount: discount, currency }), day: showShortDay(discountUntil) });
}

/** When the next invoice is due. One that is on hold, at the bank or a direct debit is not called overdue. */
export function showDue({ invoices, supplierDispute }: FinanceView, today: Day): string | undefined {
  const open = invoices.filter(isOpen).sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  if (open.length === 0) return undefined;
  const undisputed = supplierDispute ? [] : open.filter(({ dispute, sentToBank }) => !dispute && !sentToBank);
  const next = undisputed.find(({ directDebit }) => !directDebit) ?? undisputed[0];
  if (!next) return t(open.some(({ sentToBank }) => sentToBank) ? 'invoice.sentToBank' : 'dispute.onHold');
  if (next.directDebit) return t('finance.debitOn', { day: showShortDay(next.dueDate) });
  const days = daysBetween(today, next.dueDate);
  if (days === 0) return t('finance.dueToday');
  return days > 0 ? t('finance.dueIn', { count: days }) : t('finance.overdue', { count: -days });
}
