import { toDecimal } from '../../money/money';
import type { FinanceView } from '../../schemas/request-views';
import { isHeld, ledgerOf, receivedValue, uncoveredInvoices } from '../ledger';
import { buttons } from '../permission';
import { selectedOffer } from '../purchase';
import type { Situation } from '../situation';
import { ITEM_ACTIONS } from '../vocabulary';

export function financeView(situation: Situation, financeId: string): FinanceView {
  const { purchase, facts } = situation;
  const { invoiced, paid, outstanding, status } = ledgerOf(purchase);
  const uncovered = uncoveredInvoices(purchase);
  const nothing = { ...invoiced, minor: 0 };
  const latest = purchase.invoices.filter(({ voidedAt, amount }) => voidedAt === null && amount.minor > 0).at(-1);
  return {
    id: financeId,
    requestId: purchase.id,
    invoiceNumber: latest?.number ?? null,
    invoiceAmount: toDecimal(invoiced),
    dueDate: latest?.dueDate ?? null,
    nextDueDate: uncovered[0]?.invoice.dueDate ?? null,
    status,
    currency: invoiced.currency,
    approved: toDecimal(selectedOffer(purchase).amount),
    received: toDecimal(receivedValue(purchase)),
    paid: toDecimal(paid),
    outstanding: toDecimal(outstanding),
    held: isHeld(purchase, facts.invoiceTolerancePercent),
    invoices: purchase.invoices.map((invoice) => ({
      id: invoice.id,
      invoiceNumber: invoice.number,
      invoiceAmount: toDecimal(invoice.amount),
      recoverableTax: invoice.recoverableTax && toDecimal(invoice.recoverableTax),
      dueDate: invoice.dueDate,
      outstanding: toDecimal(uncovered.find((open) => open.invoice === invoice)?.outstanding ?? nothing),
      sharedInvoice: invoice.shared,
      voided: invoice.voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.invoices, { ...situation, itemId: invoice.id }),
    })),
    payments: purchase.payments.map(({ id, paidOn, amount, reference, voidedAt }) => ({
      id,
      financeId,
      paidOn,
      amount: toDecimal(amount),
      reference,
      voided: voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.payments, { ...situation, itemId: id }),
    })),
  };
}
