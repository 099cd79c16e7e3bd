import { formatAmount, formatNumber, type DeliveryView, type RequestDetail } from '@countersign/core';
import { facts, heading, quiet, strong, struck, table, warning, type Block } from '../typesetting/content';
import { phrase } from '../typesetting/direction';
import { shortDay, statusName, whoActed } from './wording';

interface Voidable {
  id: string;
  voided: boolean;
}

const unlessVoided = ({ voided }: Voidable, text: string) => (voided ? struck(text) : text);

/** Voiding is the last thing that can happen to an entry. */
function whyVoided({ timeline }: RequestDetail, { id, voided }: Voidable) {
  const entry = voided && timeline.findLast(({ itemId }) => itemId === id);
  return entry && warning(phrase`Voided by ${whoActed(entry)}: ${entry.comment ?? ''}`);
}

function received({ lines }: RequestDetail, delivery: DeliveryView): string {
  const quantities = new Map(delivery.lines.map(({ lineId, receivedQty }) => [lineId, receivedQty]));
  const arrived = lines.flatMap(({ id, unit }, index) => {
    const quantity = quantities.get(id) ?? '0';
    return Number(quantity) > 0 ? [phrase`Line ${String(index + 1)}: ${formatNumber(quantity)} ${unit}`.trim()] : [];
  });
  return arrived.join('; ') || 'Nothing';
}

export function deliveries(request: RequestDetail): Block[] {
  if (request.deliveries.length === 0) return [];
  return [
    heading('Deliveries'),
    table(request.deliveries, [
      { title: 'Delivered', width: 15, cell: (each) => unlessVoided(each, shortDay(each.deliveredOn)) },
      { title: 'Delivery note', width: 20, cell: (each) => unlessVoided(each, each.noteNumber) },
      {
        title: 'Received',
        width: 51,
        cell: (each) => [unlessVoided(each, received(request, each)), quiet(each.comment), whyVoided(request, each)],
      },
      { title: 'Status', width: 14, cell: ({ voided, status }) => (voided ? 'Voided' : statusName(status)) },
    ]),
  ];
}

export function finance(request: RequestDetail): Block[] {
  if (!request.finance?.invoices.length) return [];
  const { currency, invoices, payments, approved, invoiceAmount, paid, outstanding, held } = request.finance;
  const money = (amount: string) => formatAmount({ amount, currency });

  const invoiceTable = table(invoices, [
    {
      title: 'Invoice',
      width: 55,
      cell: (each) => [
        unlessVoided(each, each.invoiceNumber),
        quiet(Number(each.invoiceAmount) < 0 && 'Credit note'),
        quiet(each.sharedInvoice && 'One invoice, several orders'),
        whyVoided(request, each),
      ],
    },
    { title: 'Due', width: 15, cell: (each) => unlessVoided(each, shortDay(each.dueDate)) },
    {
      title: 'Amount',
      width: 30,
      align: 'right',
      cell: (each) => [
        unlessVoided(each, money(each.invoiceAmount)),
        quiet(each.recoverableTax && `${money(each.recoverableTax)} recoverable tax`),
      ],
    },
  ]);
  const paymentTable = table(payments, [
    {
      title: 'Payment',
      width: 55,
      cell: (each) => [
        unlessVoided(each, each.reference),
        quiet(Number(each.amount) < 0 && 'Refund'),
        whyVoided(request, each),
      ],
    },
    { title: 'Paid', width: 15, cell: (each) => unlessVoided(each, shortDay(each.paidOn)) },
    { title: 'Amount', width: 30, align: 'right', cell: (each) => unlessVoided(each, money(each.amount)) },
  ]);
  const balance = {
    Approved: money(approved),
    Invoiced: money(invoiceAmount),
    Paid: money(paid),
    Outstanding: [strong(money(outstanding)), warning(held && 'Payments are held')],
  };
  return [
    heading('Invoices and payments'),
    invoiceTable,
    ...(payments.length > 0 ? [paymentTable] : []),
    facts(balance, { boxed: true }),
  ];
}

export function evaluation({ evaluation: scores }: RequestDetail): Block[] {
  if (!scores) return [];
  return [
    heading('Evaluation'),
    facts(
      {
        Quality: `${scores.quality} of 5`,
        Timeliness: `${scores.timeliness} of 5`,
        Price: `${scores.price} of 5`,
        Communication: `${scores.communication} of 5`,
        Average: strong(scores.average),
      },
      { across: 5 },
    ),
    facts({ Comment: scores.comment }, { across: 1 }),
  ];
}
