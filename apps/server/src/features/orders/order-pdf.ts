import {
  addressLines,
  formatAmount,
  formatDay,
  formatMoney,
  formatNumber,
  priceTimesQuantity,
  type Instant,
  type PurchaseOrder,
} from '@countersign/core';
import { t } from '../../platform/messages';
import {
  fields,
  notice,
  prose,
  quiet,
  strong,
  table,
  title,
  titleAndFooter,
  type Block,
  type Content,
  type FilledColumn,
} from '../documents/typesetting/content';
import { isolated } from '../documents/typesetting/direction';
import { changesOf, numberedLines, paymentTermsOf, sumsOf } from './order-wording';
import type { OrderRevision } from './revisions';

const taxLine = (number: string) => number && t('orderPdf.taxNumber', { number: isolated(number) });

function notices({ unsent, endedOn }: OrderRevision): Block[] {
  return [
    ...(endedOn ? [notice(t('orderPdf.ended.title'), t('orderPdf.ended.text', { endedOn }))] : []),
    ...(unsent ? [notice(t(`orderPdf.unsent.${unsent}.title`), t(`orderPdf.unsent.${unsent}.text`))] : []),
  ];
}

function linesTable(order: PurchaseOrder): Block {
  const lines = numberedLines(order);
  const { currency } = order.total;
  const priceColumns: FilledColumn<(typeof lines)[number]>[] = [
    {
      title: t('orderPdf.unitPrice'),
      width: 22,
      align: 'right',
      cell: ({ unitPrice }) => unitPrice && formatAmount({ amount: unitPrice, currency }),
    },
    {
      title: t('orderPdf.lineTotal'),
      width: 24,
      align: 'right',
      cell: ({ quantity, unitPrice }) =>
        unitPrice && formatMoney(priceTimesQuantity({ quantity, unitPrice }, currency)),
    },
  ];
  return table(
    lines,
    [
      { title: t('pdf.column.number'), width: 6, cell: (line) => String(line.position) },
      { title: t('pdf.column.description'), width: 64, cell: (line) => line.description },
      { title: t('pdf.column.quantity'), width: 17, align: 'right', cell: (line) => formatNumber(line.quantity) },
      { title: t('pdf.column.unit'), width: 13, cell: (line) => line.unit },
      ...(lines.some(({ unitPrice }) => unitPrice) ? priceColumns : []),
    ],
    {
      sums: sumsOf(order),
      label: t('orderPdf.total', { currency }),
      note: t('orderPdf.totalNote'),
      amount: formatAmount(order.total),
    },
  );
}

export function orderDocument(stored: OrderRevision, madeAt: Instant): Content {
  const { order } = stored;
  const { number, revision, revisedOn, company, supplier, contact } = order;
  const changed = changesOf(stored);
  return {
    ...titleAndFooter(t('orderPdf.name'), revision > 1 ? t('orderPdf.revised', { number, revision }) : number),
    company: { name: company.name, address: [company.address, taxLine(company.taxNumber)].filter(Boolean).join('\n') },
    madeAt,
    blocks: [
      ...notices(stored),
      fields(
        [
          [
            t('orderPdf.supplier'),
            [strong(supplier.name), addressLines(supplier.address), supplier.email, taxLine(supplier.taxNumber)],
          ],
          [t('orderPdf.deliverTo'), order.deliverTo && [strong(company.name), order.deliverTo]],
          [t('orderPdf.contact'), contact && [strong(contact.name), contact.email]],
        ],
        { across: 3 },
      ),
      fields(
        [
          [t('orderPdf.date'), [formatDay(order.date), revision > 1 && quiet(t('orderPdf.revisedOn', { revisedOn }))]],
          [t('orderPdf.deliverBy'), strong(formatDay(order.deliverBy))],
          [t('orderPdf.paymentTerms'), paymentTermsOf(order)],
          [t('orderPdf.quotation'), order.quoteReference],
        ],
        { boxed: true },
      ),
      prose(quiet(t('orderPdf.quoteNumber', { number }))),
      ...(changed ? [prose([strong(changed.heading), changed.changes])] : []),
      title(order.title),
      linesTable(order),
    ],
  };
}
