import {
  matchGaps,
  type Dispute,
  type FinanceView,
  type InvoiceView,
  type PaymentView,
  type RequestDetail,
} from '@countersign/core';
import type { Translator } from '../../platform/messages';
import {
  fields,
  heading,
  prose,
  quiet,
  strong,
  table,
  warning,
  type Block,
  type Field,
} from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { shortDay } from './labels';
import { wasChanged } from './order-changes';
import { unlessVoided, whyVoided } from './voided';

const amountIn = (t: Translator, { currency }: FinanceView, amount: string) => t.money({ amount, currency });

function forInvoices(t: Translator, { invoices }: FinanceView, ids: (string | null)[]): string {
  const numbers = invoices.filter(({ id }) => ids.includes(id)).map(({ invoiceNumber }) => isolated(invoiceNumber));
  return numbers.length > 0 ? t('dossier.finance.forInvoices', { numbers }) : '';
}

function notesOn(t: Translator, invoice: InvoiceView, { timeline }: RequestDetail, finance: FinanceView) {
  const { id, invoiceAmount, creditsInvoiceId, sharedInvoice, sharedTotal, discountPercent, discountUntil } = invoice;
  const isDifferent = timeline.some(({ itemId, differentInvoice }) => itemId === id && differentInvoice);
  const shared = sharedTotal
    ? t('dossier.finance.sharedWithTotal', { total: amountIn(t, finance, sharedTotal) })
    : t('dossier.finance.shared');
  return [
    Number(invoiceAmount) < 0 && t(invoice.paymentId ? 'dossier.finance.discountTaken' : 'dossier.finance.creditNote'),
    forInvoices(t, finance, [creditsInvoiceId]),
    sharedInvoice && shared,
    invoice.sentToBank && t('timelineTitle.sent_to_bank'),
    invoice.directDebit && t('dossier.finance.directDebit'),
    discountPercent &&
      discountUntil &&
      t('dossier.finance.discountTerms', { percent: discountPercent, until: shortDay(t, discountUntil) }),
    isDifferent && t('dossier.finance.notADuplicate'),
  ].map(quiet);
}

function invoiceTable(t: Translator, request: RequestDetail, finance: FinanceView): Block {
  return table(finance.invoices, [
    {
      title: t('dossier.finance.invoice'),
      width: 46,
      cell: (each) => [
        unlessVoided(each, each.invoiceNumber),
        notesOn(t, each, request, finance),
        whyVoided(t, request, each),
      ],
    },
    { title: t('dossier.finance.issuedOn'), width: 15, cell: (each) => unlessVoided(each, shortDay(t, each.issuedOn)) },
    { title: t('dossier.finance.dueOn'), width: 15, cell: (each) => unlessVoided(each, shortDay(t, each.dueDate)) },
    {
      title: t('dossier.amount'),
      width: 24,
      align: 'right',
      cell: (each) => [
        unlessVoided(each, amountIn(t, finance, each.invoiceAmount)),
        quiet(
          each.recoverableTax &&
            t('dossier.recoverableTax', { tax: { amount: each.recoverableTax, currency: finance.currency } }),
        ),
      ],
    },
  ]);
}

function notesOnPayment(
  t: Translator,
  { id, discount }: PaymentView,
  { timeline }: RequestDetail,
  finance: FinanceView,
) {
  const recording = timeline.find(({ itemId, payment }) => (payment?.id ?? itemId) === id);
  return [
    quiet(recording?.payment !== undefined && t('dossier.finance.alreadyPaid')),
    quiet(discount && t('dossier.finance.withDiscount', { amount: amountIn(t, finance, discount) })),
    ...(recording?.despite ?? []).map((cause) => warning(t(`paying.despite.${cause}`))),
  ];
}

function disputes(t: Translator, { supplierDispute, invoices }: FinanceView): string[] {
  const about = ({ reason, heldOn }: Dispute) => ({ reason: isolated(reason), day: shortDay(t, heldOn) });
  return [
    ...(supplierDispute ? [t('dossier.finance.supplierHeld', about(supplierDispute))] : []),
    ...invoices.flatMap(({ dispute, invoiceNumber }) =>
      dispute ? t('dossier.finance.invoiceHeld', { ...about(dispute), number: isolated(invoiceNumber) }) : [],
    ),
  ];
}

function paymentTable(t: Translator, request: RequestDetail, finance: FinanceView): Block {
  return table(finance.payments, [
    {
      title: t('dossier.finance.payment'),
      width: 61,
      cell: (each) => [
        unlessVoided(each, each.reference),
        quiet(Number(each.amount) < 0 ? t('dossier.finance.refund') : forInvoices(t, finance, each.invoiceIds)),
        notesOnPayment(t, each, request, finance),
        whyVoided(t, request, each),
      ],
    },
    { title: t('dossier.finance.paidOn'), width: 15, cell: (each) => unlessVoided(each, shortDay(t, each.paidOn)) },
    {
      title: t('dossier.amount'),
      width: 24,
      align: 'right',
      cell: (each) => unlessVoided(each, amountIn(t, finance, each.amount)),
    },
  ]);
}

function balance(t: Translator, request: RequestDetail, finance: FinanceView): Block[] {
  const { approved, invoiceAmount, uninvoiced, paid, outstanding, payable, excesses } = finance;
  const shown = (amount: string) => amountIn(t, finance, amount);
  const figures: Field[] = [
    [t('dossier.finance.approved'), shown(approved)],
    [
      t('dossier.finance.invoiced'),
      [
        shown(invoiceAmount),
        quiet(Number(uninvoiced) > 0 && t('dossier.finance.uninvoiced', { amount: shown(uninvoiced) })),
      ],
    ],
    [t('dossier.finance.paid'), shown(paid)],
    [
      t('dossier.finance.outstanding'),
      [
        strong(shown(outstanding)),
        quiet(Number(payable) < Number(outstanding) && t('dossier.finance.payable', { amount: shown(payable) })),
      ],
    ],
  ];
  const isOverpaid =
    wasChanged(request) || request.returns.some(({ voided }) => !voided) || matchGaps(finance).overInvoiced !== null;
  const reasons = excesses.map(({ kind, amount, reason }) =>
    t(`dossier.finance.excess.${kind === 'loss' && isOverpaid ? 'overpaid' : kind}`, { amount: shown(amount), reason }),
  );
  return [
    fields(figures, { boxed: true }),
    ...[...reasons, ...disputes(t, finance)].map((reason) => prose(warning(reason))),
  ];
}

export function invoicesAndPayments(t: Translator, request: RequestDetail): Block[] {
  const finance = request.finance;
  if (!finance?.invoices.length) return [];
  return [
    heading(t('dossier.finance.title')),
    invoiceTable(t, request, finance),
    ...(finance.payments.length > 0 ? [paymentTable(t, request, finance)] : []),
    ...balance(t, request, finance),
  ];
}
