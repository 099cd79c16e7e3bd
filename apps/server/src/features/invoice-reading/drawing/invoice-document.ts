import { addressLines, NO_ADDRESS, type Instant, type ReadInvoice } from '@countersign/core';
import { translatorFor, type Reader, type Translator } from '../../../platform/messages';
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

const vatLine = (t: Translator, number: string | null) =>
  number && t('invoicePdf.id.vat', { number: isolated(number) });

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

const titleOf = (t: Translator, { creditNote, typeCode }: ReadInvoice) =>
  t(`invoicePdf.title.${creditNote ? 'creditNote' : (KINDS.get(typeCode) ?? 'invoice')}`);

function letterheadOf(t: Translator, read: ReadInvoice): Content['company'] {
  const lines = [
    read.sellerTradingName !== read.sellerName && read.sellerTradingName,
    ...addressLines(read.sellerAddress ?? NO_ADDRESS),
    read.sellerEmail,
    vatLine(t, read.sellerTaxNumber),
    ...read.sellerIdentifiers
      .slice(0, MOST_IDENTIFIERS)
      .map(({ kind, id }) => t(`invoicePdf.id.${kind}`, { number: isolated(id) })),
  ];
  return { name: read.sellerName ?? '', address: lines.filter(Boolean).join('\n') };
}

function buyerAndReferences(t: Translator, read: ReadInvoice): Block {
  const { buyerName, buyerAddress, buyerTaxNumber, deliveredOn, deliveryNote, periodFrom, periodTo } = read;
  const delivery = [
    deliveredOn && t.day(deliveredOn),
    periodFrom && t('invoicePdf.periodFrom', { day: periodFrom }),
    periodTo && t('invoicePdf.periodTo', { day: periodTo }),
    deliveryNote && t('invoicePdf.deliveryNote', { number: isolated(deliveryNote) }),
  ];
  const earlier = listed(t, read.earlierInvoices, ({ invoiceNumber, issuedOn }) => [
    invoiceNumber,
    quiet(issuedOn && t.day(issuedOn)),
  ]);
  return fields(
    [
      [
        t('invoicePdf.buyer'),
        [strong(buyerName), addressLines(buyerAddress ?? NO_ADDRESS), vatLine(t, buyerTaxNumber)],
      ],
      [t('invoicePdf.delivery'), delivery],
      [t('invoicePdf.earlierInvoices'), earlier],
    ],
    { across: 3 },
  );
}

const datesAndOrder = (t: Translator, { issuedOn, dueDate, orderReference, buyerReference }: ReadInvoice) =>
  fields(
    [
      [t('invoicePdf.issuedOn'), issuedOn && t.day(issuedOn)],
      [t('invoicePdf.dueDate'), strong(dueDate && t.day(dueDate))],
      [t('invoicePdf.order'), strong(orderReference)],
      [t('invoicePdf.buyerReference'), buyerReference],
    ],
    { boxed: true },
  );

function payment(t: Translator, read: ReadInvoice): Block {
  const accounts = listed(t, read.accounts, ({ number, isIban, holder, bic }) => [
    isIban ? number.replace(/.{4}(?=.)/g, '$& ') : number,
    quiet([holder, bic].filter(Boolean).join(' · ')),
  ]);
  const discounts = listed(t, read.discounts, ({ percent, until, base }): Passage => [
    until ? t('invoicePdf.discountUntil', { percent, until }) : percentText(t, percent),
    quiet(base && t('invoicePdf.discountBase', { amount: amountText(t, read, base) })),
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

export function invoiceDocument(xml: Uint8Array, madeAt: Instant, reader: Reader): Content {
  const t = translatorFor(reader);
  const read = readXml(xml);
  return {
    ...titleAndFooter(t, titleOf(t, read), excerpt(read.invoiceNumber, 60) ?? ''),
    company: letterheadOf(t, read),
    madeAt,
    attachment: { name: 'invoice.xml', mimeType: 'application/xml', description: t('invoicePdf.original'), bytes: xml },
    blocks: [
      ...unlessEmpty(buyerAndReferences(t, read)),
      ...unlessEmpty(datesAndOrder(t, read)),
      prose(quiet(t('invoicePdf.madeFromXml'))),
      ...linesAndTotal(t, read),
      ...taxByRate(t, read),
      ...unlessEmpty(payment(t, read), t('invoicePdf.payment')),
      ...unlessEmpty(prose(listed(t, read.notes, (note) => excerpt(note))), t('invoicePdf.notes')),
      ...unlessEmpty(prose(listed(t, read.attachmentNames, (file) => file)), t('invoicePdf.attachments')),
    ],
  };
}
