import type { Day } from '../calendar';
import { unpaidInvoices } from '../finance/open-invoices';
import type { Invoice, Payment } from '../model/finance-records';
import { itemOf, type Purchase } from '../model/purchase';
import { negate, type Money } from '../money/money';

export interface RemittanceLine {
  number: string;
  issuedOn: Day;
  orderNumber: string;
  paidOn: Day;
  amount: Money;
  discount: Money | null;
}

/** A payment that was voided and entered again is the same money, unless the bank gave it back in between. */
function wasPaidBefore({ payments, transferItems }: Purchase, payment: Payment, invoiceId: string): boolean {
  const isTransfer = ({ id }: Payment) => transferItems.some(({ paymentId }) => paymentId === id);
  const cameBack = ({ id }: Payment) =>
    transferItems.some(({ paymentId, status }) => paymentId === id && status !== 'paid');
  return (
    !isTransfer(payment) &&
    payments.some((other) => other.voidedAt !== null && other.invoiceIds.includes(invoiceId) && !cameBack(other))
  );
}

/** What a supplier is told of a payment that has just been recorded. It knows of its own direct debits. */
export function remittanceLines(purchase: Purchase, paymentId: string): RemittanceLine[] {
  const payment = itemOf(purchase.payments, paymentId);
  if (payment.voidedAt !== null) return [];
  const isItsDiscount = (invoice: Invoice) => invoice.paymentId === paymentId;
  const openBefore = unpaidInvoices({
    ...purchase,
    invoices: purchase.invoices.filter((invoice) => !isItsDiscount(invoice)),
    payments: purchase.payments.filter((other) => other !== payment),
  });

  return payment.invoiceIds.flatMap((invoiceId): RemittanceLine | [] => {
    const { number, issuedOn, directDebit } = itemOf(purchase.invoices, invoiceId);
    if (directDebit || wasPaidBefore(purchase, payment, invoiceId)) return [];
    const about = { number, issuedOn, orderNumber: purchase.number, paidOn: payment.paidOn };
    const item = purchase.transferItems.find((each) => each.paymentId === paymentId && each.invoiceId === invoiceId);
    if (item) return { ...about, amount: item.amount, discount: item.discount.minor > 0 ? item.discount : null };

    const credit = purchase.invoices.find((each) => isItsDiscount(each) && each.creditsInvoiceId === invoiceId)?.amount;
    const open = openBefore.find(({ invoice }) => invoice.id === invoiceId)?.outstanding;
    if (!open) return [];
    return {
      ...about,
      amount: { ...open, minor: open.minor + (credit?.minor ?? 0) },
      discount: credit ? negate(credit) : null,
    };
  });
}
