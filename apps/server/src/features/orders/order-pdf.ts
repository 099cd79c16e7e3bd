import { addressLines, priceTimesQuantity, type Instant, type PurchaseOrder } from '@countersign/core';
import { translatorFor, type Translator } from '../../platform/messages';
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

const taxLine = (t: Translator, number: string) => number && t('orderPdf.taxNumber', { number: isolated(number) });

function notices(t: Translator, { unsent, endedOn }: OrderRevision): Block[] {
  return [
    ...(endedOn ? [notice(t('orderPdf.ended.title'), t('orderPdf.ended.text', { endedOn }))] : []),
    ...(unsent ? [notice(t(`orderPdf.unsent.${unsent}.title`), t(`orderPdf.unsent.${unsent}.text`))] : []),
  ];
}

function linesTable(t: Translator, order: PurchaseOrder): Block {
  const lines = numberedLines(order);
  const { currency } = order.total;
  const priceColumns: FilledColumn<(typeof lines)[number]>[] = [
    {
      title: t('orderPdf.unitPrice'),
      width: 22,
      align: 'right',
      cell: ({ unitPrice }) => unitPrice && t.money({ amount: unitPrice, currency }),
    },
    {
      title: t('orderPdf.lineTotal'),
      width: 24,
      align: 'right',
      cell: ({ quantity, unitPrice }) => unitPrice && t.money(priceTimesQuantity({ quantity, unitPrice }, currency)),
    },
  ];
  return table(
    lines,
    [
      { title: t('pdf.column.number'), width: 6, cell: (line) => String(line.position) },
      { title: t('pdf.column.description'), width: 64, cell: (line) => line.description },
      { title: t('pdf.column.quantity'), width: 17, align: 'right', cell: (line) => t.number(line.quantity) },
      { title: t('pdf.column.unit'), width: 13, cell: (line) => line.unit },
      ...(lines.some(({ unitPrice }) => unitPrice) ? priceColumns : []),
    ],
    {
      sums: sumsOf(t, order),
      label: t('orderPdf.total', { currency }),
      note: t('orderPdf.totalNote'),
      amount: t.money(order.total),
    },
  );
}

export function orderDocument(stored: OrderRevision, madeAt: Instant): Content {
  const { order } = stored;
  const { number, revision, revisedOn, company, supplier, contact } = order;
  const t = translatorFor({ language: order.language ?? 'en' });
  const changed = changesOf(t, stored);
  return {
    ...titleAndFooter(t, t('orderPdf.name'), revision > 1 ? t('orderPdf.revised', { number, revision }) : number),
    company: {
      name: company.name,
      address: [company.address, taxLine(t, company.taxNumber)].filter(Boolean).join('\n'),
    },
    madeAt,
    blocks: [
      ...notices(t, stored),
      fields(
        [
          [
            t('orderPdf.supplier'),
            [strong(supplier.name), addressLines(supplier.address), supplier.email, taxLine(t, supplier.taxNumber)],
          ],
          [t('orderPdf.deliverTo'), order.deliverTo && [strong(company.name), order.deliverTo]],
          [t('orderPdf.contact'), contact && [strong(contact.name), contact.email]],
        ],
        { across: 3 },
      ),
      fields(
        [
          [t('orderPdf.date'), [t.day(order.date), revision > 1 && quiet(t('orderPdf.revisedOn', { revisedOn }))]],
          [t('orderPdf.deliverBy'), strong(t.day(order.deliverBy))],
          [t('orderPdf.paymentTerms'), paymentTermsOf(t, order)],
          [t('orderPdf.quotation'), order.quoteReference],
        ],
        { boxed: true },
      ),
      prose(quiet(t('orderPdf.quoteNumber', { number }))),
      ...(changed ? [prose([strong(changed.heading), changed.changes])] : []),
      title(order.title),
      linesTable(t, order),
    ],
  };
}
