import { bills, creditsByInvoice, unpaidInvoices } from '../../finance/open-invoices';
import { invoiceBalance } from '../../finance/outstanding-balance';
import { payableOf } from '../../finance/payable';
import { uninvoicedRest } from '../../finance/uninvoiced';
import type { FinanceView } from '../../finance/view-schemas';
import { orderPrice } from '../../model/purchase-total';
import { ITEM_ACTIONS } from '../../model/vocabulary';
import { toDecimal } from '../../money/money';
import { goodsReceived } from '../../orders/goods-received';
import { buttons, type ViewContext } from './buttons';
import { linkedTotalView } from './linked-view';
import { signaturesView } from './signatures-view';

export function financeView(context: ViewContext, financeId: string): FinanceView {
  const { purchase } = context;
  const { invoiced, paid, outstanding, status } = invoiceBalance(purchase);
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
    approved: toDecimal(orderPrice(purchase).amount),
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
      reason: context.t(excess.reason),
      amount: toDecimal(excess.amount),
      total: toDecimal(excess.total),
      signatures: signaturesView(context, excess),
      linkedTotal: linkedTotalView(context, excess.total),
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
      actions: buttons(ITEM_ACTIONS.invoices, { ...context, itemId: invoice.id }),
    })),
    payments: purchase.payments.map(({ id, paidOn, amount, reference, invoiceIds, voidedAt }) => ({
      id,
      financeId,
      paidOn,
      amount: toDecimal(amount),
      reference,
      invoiceIds: [...invoiceIds],
      voided: voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.payments, { ...context, itemId: id }),
    })),
  };
}
