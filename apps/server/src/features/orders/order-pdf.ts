import {
  advanceLabel,
  formatAmount,
  formatDay,
  formatNumber,
  type Instant,
  type PurchaseOrder,
} from '@countersign/core';
import { t } from '../../platform/messages';
import { facts, prose, quiet, strong, table, title, type Content } from '../documents/typesetting/content';
import { phrase } from '../documents/typesetting/direction';

export function orderDocument(order: PurchaseOrder, madeAt: Instant): Content {
  const { number, company, supplier, contact } = order;
  const taxNumber = supplier.taxNumber && phrase`Tax number ${supplier.taxNumber}`;
  const advanceTerms = advanceLabel({ ...order.total, advancePercent: order.advancePercent });
  const advance = advanceTerms && t(advanceTerms);
  return {
    name: 'Purchase order',
    number,
    company,
    madeAt,
    blocks: [
      facts(
        {
          Supplier: [strong(supplier.name), supplier.email, taxNumber],
          'Deliver to': order.deliverTo && [strong(company.name), order.deliverTo],
          'Your contact': contact && [strong(contact.name), contact.email],
        },
        { across: 3 },
      ),
      facts(
        {
          'Order date': formatDay(order.date),
          'Deliver by': strong(formatDay(order.deliverBy)),
          'Payment terms': [advance && `${advance} in advance`, order.paymentTerms],
          'Your quotation': order.quoteReference,
        },
        { boxed: true },
      ),
      prose(quiet(`Please quote ${number} on your delivery notes and invoices.`)),
      title(order.title),
      table(
        order.lines,
        [
          { title: 'No.', width: 6, cell: (_, index) => String(index + 1) },
          { title: 'Description', width: 64, cell: (line) => line.description },
          { title: 'Quantity', width: 17, align: 'right', cell: (line) => formatNumber(line.quantity) },
          { title: 'Unit', width: 13, cell: (line) => line.unit },
        ],
        {
          label: `Agreed total (${order.total.currency})`,
          note: 'Tax and freight included',
          amount: formatAmount(order.total),
        },
      ),
    ],
  };
}
