import {
  advanceLabel,
  formatAmount,
  formatDay,
  formatNumber,
  type Instant,
  type PurchaseOrder,
} from '@countersign/core';
import { t } from '../../platform/messages';
import {
  fields,
  prose,
  quiet,
  strong,
  table,
  title,
  titleAndFooter,
  type Content,
} from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';

export function orderDocument(order: PurchaseOrder, madeAt: Instant): Content {
  const { number, company, supplier, contact } = order;
  const taxNumber = supplier.taxNumber && t('orderPdf.taxNumber', { number: isolated(supplier.taxNumber) });
  const advance = advanceLabel({ ...order.total, advancePercent: order.advancePercent });
  return {
    ...titleAndFooter(t('orderPdf.name'), number),
    company,
    madeAt,
    blocks: [
      fields(
        [
          [t('orderPdf.supplier'), [strong(supplier.name), supplier.email, taxNumber]],
          [t('orderPdf.deliverTo'), order.deliverTo && [strong(company.name), order.deliverTo]],
          [t('orderPdf.contact'), contact && [strong(contact.name), contact.email]],
        ],
        { across: 3 },
      ),
      fields(
        [
          [t('orderPdf.date'), formatDay(order.date)],
          [t('orderPdf.deliverBy'), strong(formatDay(order.deliverBy))],
          [t('orderPdf.paymentTerms'), [advance && t('orderPdf.advance', { advance }), order.paymentTerms]],
          [t('orderPdf.quotation'), order.quoteReference],
        ],
        { boxed: true },
      ),
      prose(quiet(t('orderPdf.quoteNumber', { number }))),
      title(order.title),
      table(
        order.lines,
        [
          { title: t('pdf.column.number'), width: 6, cell: (_, index) => String(index + 1) },
          { title: t('pdf.column.description'), width: 64, cell: (line) => line.description },
          { title: t('pdf.column.quantity'), width: 17, align: 'right', cell: (line) => formatNumber(line.quantity) },
          { title: t('pdf.column.unit'), width: 13, cell: (line) => line.unit },
        ],
        {
          label: t('orderPdf.total', { currency: order.total.currency }),
          note: t('orderPdf.totalNote'),
          amount: formatAmount(order.total),
        },
      ),
    ],
  };
}
