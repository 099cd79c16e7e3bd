import { codesInvoices } from '../../coding/access';
import { codingRowsOf, codingView } from '../../coding/invoice-coding';
import { isPaidInFull } from '../../finance/close-finance';
import { discountsOffered } from '../../finance/discounts';
import { supplierDispute } from '../../finance/disputes';
import {
  amountAtBank,
  bills,
  creditsByInvoice,
  discountsTaken,
  itemsAtBank,
  unpaidInvoices,
} from '../../finance/open-invoices';
import { invoiceBalance } from '../../finance/outstanding-balance';
import { payableOf } from '../../finance/payable';
import { uninvoicedRest } from '../../finance/uninvoiced';
import type { FinanceView } from '../../finance/view-schemas';
import type { Invoice } from '../../model/finance-records';
import { orderPrice } from '../../model/purchase-total';
import { ITEM_ACTIONS } from '../../model/vocabulary';
import { toDecimal, type Money } from '../../money/money';
import { goodsReceived } from '../../orders/goods-received';
import { buttons, type ViewContext } from './buttons';
import { linkedTotalView } from './linked-view';
import { signaturesView } from './signatures-view';

const optionalDecimal = (amount: Money | undefined) => (amount ? toDecimal(amount) : null);

function discountsByPayment(invoices: readonly Invoice[]): Map<string, Money> {
  const taken = new Map<string, Money>();
  for (const { paymentId, amount } of invoices)
    if (paymentId) taken.set(paymentId, { ...amount, minor: (taken.get(paymentId)?.minor ?? 0) - amount.minor });
  return taken;
}

export function financeView(context: ViewContext, financeId: string): FinanceView {
  const { purchase, data } = context;
  const { invoiced, paid, outstanding, status } = invoiceBalance(purchase);
  const { amount: payable, excesses } = payableOf(purchase, data);
  const goods = goodsReceived(purchase);
  const unpaid = unpaidInvoices(purchase);
  const credits = creditsByInvoice(purchase.invoices);
  const open = new Map(unpaid.map((each) => [each.invoice.id, each.outstanding]));
  const offered = discountsOffered(purchase);
  const taken = discountsByPayment(purchase.invoices);
  const sent = new Map(
    itemsAtBank(purchase).map(({ invoiceId, fileId, executeOn, amount }) => [
      invoiceId,
      { fileId, executeOn, amount: toDecimal(amount) },
    ]),
  );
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
    discounts: toDecimal({ ...invoiced, minor: discountsTaken(purchase.invoices) }),
    payable: toDecimal(payable),
    atBank: toDecimal({ ...invoiced, minor: amountAtBank(purchase) }),
    uninvoiced: toDecimal(uninvoicedRest(purchase)),
    paidInFull: isPaidInFull(purchase),
    held: excesses.some(({ kind }) => kind === 'overrun'),
    supplierDispute: supplierDispute(purchase, data),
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
      outstanding: toDecimal(open.get(invoice.id) ?? nothing),
      sharedInvoice: invoice.shared,
      sharedTotal: invoice.sharedTotal && toDecimal(invoice.sharedTotal),
      directDebit: invoice.directDebit,
      discountPercent: invoice.discountPercent,
      discountUntil: invoice.discountUntil,
      discount: optionalDecimal(offered.get(invoice.id)),
      paymentId: invoice.paymentId,
      dispute: open.has(invoice.id) ? invoice.dispute : null,
      sentToBank: sent.get(invoice.id) ?? null,
      coding: codesInvoices(data) ? codingView(codingRowsOf(invoice), data) : undefined,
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
      discount: optionalDecimal(taken.get(id)),
      voided: voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.payments, { ...context, itemId: id }),
    })),
  };
}
