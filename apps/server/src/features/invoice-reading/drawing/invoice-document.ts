import { addressLines, formatDay, NO_ADDRESS, type Instant, type ReadInvoice } from '@countersign/core';
import { t } from '../../../platform/messages';
import {
  fields,
  heading,
  prose,
  quiet,
  strong,
  titleAndFooter,
  type Block,
  type Content,
  type Passage,
} from '../../documents/typesetting/content';
import { isolated } from '../../documents/typesetting/direction';
import { readXml } from '../xml/read-xml';
import { linesAndTotal, taxByRate } from './amounts';
import { amountText, excerpt, listed, percentText } from './wording';

const MOST_IDENTIFIERS = 4;

const vatLine = (number: string | null) => number && t('invoicePdf.id.vat', { number: isolated(number) });

/** By their codes in UNTDID 1001. */
const KINDS = new Map<string | null, 'partial' | 'corrected' | 'advance' | 'selfBilled' | 'final'>([
  ['326', 'partial'],
  ['384', 'corrected'],
  ['386', 'advance'],
  ['389', 'selfBilled'],
  ['875', 'partial'],
  ['876', 'partial'],
  ['877', 'final'],
]);

const titleOf = ({ creditNote, typeCode }: ReadInvoice) =>
  t(`invoicePdf.title.${creditNote ? 'creditNote' : (KINDS.get(typeCode) ?? 'invoice')}`);

function letterheadOf(read: ReadInvoice): Content['company'] {
  const lines = [
    read.sellerTradingName !== read.sellerName && read.sellerTradingName,
    ...addressLines(read.sellerAddress ?? NO_ADDRESS),
    read.sellerEmail,
    vatLine(read.sellerTaxNumber),
    ...read.sellerIdentifiers
      .slice(0, MOST_IDENTIFIERS)
      .map(({ kind, id }) => t(`invoicePdf.id.${kind}`, { number: isolated(id) })),
  ];
  return { name: read.sellerName ?? '', address: lines.filter(Boolean).join('\n') };
}

function buyerAndReferences(read: ReadInvoice): Block {
  const { buyerName, buyerAddress, buyerTaxNumber, deliveredOn, deliveryNote, periodFrom, periodTo } = read;
  const delivery = [
    deliveredOn && formatDay(deliveredOn),
    periodFrom && t('invoicePdf.periodFrom', { day: periodFrom }),
    periodTo && t('invoicePdf.periodTo', { day: periodTo }),
    deliveryNote && t('invoicePdf.deliveryNote', { number: isolated(deliveryNote) }),
  ];
  const earlier = listed(read.earlierInvoices, ({ invoiceNumber, issuedOn }) => [
    invoiceNumber,
    quiet(issuedOn && formatDay(issuedOn)),
  ]);
  return fields(
    [
      [t('invoicePdf.buyer'), [strong(buyerName), addressLines(buyerAddress ?? NO_ADDRESS), vatLine(buyerTaxNumber)]],
      [t('invoicePdf.delivery'), delivery],
      [t('invoicePdf.earlierInvoices'), earlier],
    ],
    { across: 3 },
  );
}

const datesAndOrder = ({ issuedOn, dueDate, orderReference, buyerReference }: ReadInvoice) =>
  fields(
    [
      [t('invoicePdf.issuedOn'), issuedOn && formatDay(issuedOn)],
      [t('invoicePdf.dueDate'), strong(dueDate && formatDay(dueDate))],
      [t('invoicePdf.order'), strong(orderReference)],
      [t('invoicePdf.buyerReference'), buyerReference],
    ],
    { boxed: true },
  );

function payment(read: ReadInvoice): Block {
  const accounts = listed(read.accounts, ({ number, isIban, holder, bic }) => [
    isIban ? number.replace(/.{4}(?=.)/g, '$& ') : number,
    quiet([holder, bic].filter(Boolean).join(' · ')),
  ]);
  const discounts = listed(read.discounts, ({ percent, until, base }): Passage => [
    until ? t('invoicePdf.discountUntil', { percent, until }) : percentText(percent),
    quiet(base && t('invoicePdf.discountBase', { amount: amountText(read, base) })),
  ]);
  const status = [read.alreadyPaid && t('invoicePdf.alreadyPaid'), read.directDebit && t('invoicePdf.directDebit')];
  return fields(
    [
      [t('invoicePdf.payee'), strong(read.payeeName)],
      [t('invoicePdf.account'), accounts],
      [t('invoicePdf.paymentReference'), read.paymentReference],
      [t('invoicePdf.paymentTerms'), [status.map(strong), excerpt(read.paymentTerms)]],
      [t('invoicePdf.discount'), discounts],
    ],
    { across: 2 },
  );
}

const unlessEmpty = (block: Block, title?: string): Block[] => {
  const parts = block.kind === 'fields' ? block.fields : block.kind === 'prose' ? block.paragraphs : [block];
  return parts.length === 0 ? [] : [...(title ? [heading(title)] : []), block];
};

export function invoiceDocument(xml: Uint8Array, madeAt: Instant): Content {
  const read = readXml(xml);
  return {
    ...titleAndFooter(titleOf(read), excerpt(read.invoiceNumber, 60) ?? ''),
    company: letterheadOf(read),
    madeAt,
    attachment: { name: 'invoice.xml', mimeType: 'application/xml', description: t('invoicePdf.original'), bytes: xml },
    blocks: [
      ...unlessEmpty(buyerAndReferences(read)),
      ...unlessEmpty(datesAndOrder(read)),
      prose(quiet(t('invoicePdf.madeFromXml'))),
      ...linesAndTotal(read),
      ...taxByRate(read),
      ...unlessEmpty(payment(read), t('invoicePdf.payment')),
      ...unlessEmpty(prose(listed(read.notes, (note) => excerpt(note))), t('invoicePdf.notes')),
      ...unlessEmpty(prose(listed(read.attachmentNames, (file) => file)), t('invoicePdf.attachments')),
    ],
  };
}
