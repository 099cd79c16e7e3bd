import { ledgerOf } from '../../finance/ledger';
import { bills, creditsByInvoice, unpaidInvoices } from '../../finance/open-invoices';
import { payableOf } from '../../finance/payable';
import { uninvoicedRest } from '../../finance/uninvoiced';
import { toDecimal } from '../../money/money';
import type { FinanceView } from '../../schemas/finance-views';
import { buttons } from '../permission';
import { selectedOffer } from '../purchase';
import { goodsReceived } from '../receipts';
import type { Situation } from '../situation';
import { ITEM_ACTIONS } from '../vocabulary';
import { signaturesView } from './signatures';

export function financeView(situation: Situation, financeId: string): FinanceView {
  const { purchase } = situation;
  const { invoiced, paid, outstanding, status } = ledgerOf(purchase);
  const { amount: payable, excesses } = payableOf(purchase);
  const goods = goodsReceived(purchase);
  const unpaid = unpaidInvoices(purchase);
  const credits = creditsByInvoice(purchase.invoices);
  const nothing = { ...invoiced, minor: 0 };
  const latest = bills(purchase.invoices).at(-1);
  return {
    id: financeId,
    requestId: purchase.id,
    invoiceNumber: latest?.number ?? null,
    invoiceAmount: toDecimal(invoiced),
    dueDate: latest?.dueDate ?? null,
    nextDueDate: unpaid[0]?.invoice.dueDate ?? null,
    status,
    currency: invoiced.currency,
    approved: toDecimal(selectedOffer(purchase).amount),
    received: toDecimal(goods.value),
    canBeValued: goods.canBeValued,
    tolerancePercent: purchase.tolerancePercent,
    paid: toDecimal(paid),
    outstanding: toDecimal(outstanding),
    payable: toDecimal(payable),
    uninvoiced: toDecimal(uninvoicedRest(purchase)),
    held: excesses.some(({ kind }) => kind === 'overrun'),
    excesses: excesses.map((excess) => ({
      ...excess,
      amount: toDecimal(excess.amount),
      total: toDecimal(excess.total),
      signatures: signaturesView(situation, excess),
    })),
    invoices: purchase.invoices.map((invoice) => ({
      id: invoice.id,
      invoiceNumber: invoice.number,
      invoiceAmount: toDecimal(invoice.amount),
      recoverableTax: invoice.recoverableTax && toDecimal(invoice.recoverableTax),
      issuedOn: invoice.issuedOn,
      dueDate: invoice.dueDate,
      creditsInvoiceId: invoice.creditsInvoiceId,
      credited: toDecimal({ ...invoiced, minor: credits.get(invoice.id) ?? 0 }),
      outstanding: toDecimal(unpaid.find((open) => open.invoice === invoice)?.outstanding ?? nothing),
      sharedInvoice: invoice.shared,
      sharedTotal: invoice.sharedTotal && toDecimal(invoice.sharedTotal),
      voided: invoice.voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.invoices, { ...situation, itemId: invoice.id }),
    })),
    payments: purchase.payments.map(({ id, paidOn, amount, reference, invoiceIds, voidedAt }) => ({
      id,
      financeId,
      paidOn,
      amount: toDecimal(amount),
      reference,
      invoiceIds: [...invoiceIds],
      voided: voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.payments, { ...situation, itemId: id }),
    })),
  };
}
