import { otherSumsOf, type ReadInvoice, type ReadLine } from '@countersign/core';
import type { Translator } from '../../../platform/messages';
import { heading, notice, prose, quiet, table, type Block, type Passage } from '../../documents/typesetting/content';
import { isolated } from '../../documents/typesetting/direction';
import { amountText, excerpt, leftOut, MOST_LISTED, percentText, unitName } from './wording';

const MOST_LINES = 300;
const LONGEST_LINE_TEXT = 600;

interface Row extends Partial<Pick<ReadLine, 'quantity' | 'unit' | 'unitPrice' | 'taxRate' | 'net'>> {
  position?: string;
  text: Passage;
}

function lineRow(t: Translator, read: ReadInvoice, line: ReadLine, index: number): Row {
  const references = (['itemNumber', 'orderReference', 'orderLine'] as const).flatMap((name) => {
    const number = excerpt(line[name], 100);
    return number ? t(`invoicePdf.line.${name}`, { number: isolated(number) }) : [];
  });
  const charges = line.charges.slice(0, MOST_LISTED).map(({ reason, net }) =>
    t('invoicePdf.lineCharge', {
      reason: isolated(excerpt(reason, 100) ?? t('invoicePdf.allowanceOrCharge')),
      amount: amountText(t, read, net),
    }),
  );
  const text = [
    excerpt(line.description, LONGEST_LINE_TEXT),
    quiet(excerpt(line.details, LONGEST_LINE_TEXT)),
    quiet(references.join(' · ')),
    quiet(excerpt(charges.join('\n'), LONGEST_LINE_TEXT)),
  ];
  return { ...line, position: String(index + 1), text };
}

function rowsOf(t: Translator, read: ReadInvoice): Row[] {
  const { lines, charges } = read;
  const rows: Row[] = [
    { text: lines.length === 0 && quiet(t('invoicePdf.noLines')) },
    ...lines.slice(0, MOST_LINES).map((line, index) => lineRow(t, read, line, index)),
    { text: lines.length > MOST_LINES && quiet(t('invoicePdf.more', { count: lines.length - MOST_LINES })) },
    ...charges.slice(0, MOST_LISTED).map(({ reason, net, taxRate }) => ({
      text: excerpt(reason, LONGEST_LINE_TEXT) ?? t('invoicePdf.allowanceOrCharge'),
      net,
      taxRate,
    })),
    { text: leftOut(t, charges) },
  ];
  return rows.filter(({ text }) => text);
}

function totalOf(t: Translator, read: ReadInvoice) {
  const { net, tax, total, prepaid, rounding, payable } = read;
  const adjustments = { prepaid, rounding, otherSums: otherSumsOf(read) };
  const adjusted = (['prepaid', 'rounding', 'otherSums'] as const).filter((name) => Number(adjustments[name]) !== 0);
  const last = payable !== null && (adjusted.length > 0 || total === null) ? 'payable' : 'total';
  const amounts = { net, tax, total, payable, ...adjustments };
  const row = (name: keyof typeof amounts) => ({
    label: t(`invoicePdf.sum.${name}`),
    amount: amountText(t, read, amounts[name]),
  });
  const above = (['net', 'tax', 'total', ...adjusted] as const).filter(
    (name) => name !== last && amounts[name] !== null,
  );
  return { ...row(last), sums: above.map(row) };
}

export function linesAndTotal(t: Translator, read: ReadInvoice): Block[] {
  const counts = { shown: MOST_LINES, all: read.lines.length };
  const cutShort = notice(t('invoicePdf.firstLines.title', counts), t('invoicePdf.firstLines.text'));
  const right = { align: 'right' } as const;
  const lines = table(
    rowsOf(t, read),
    [
      { title: t('pdf.column.number'), width: 7, cell: (row) => row.position },
      { title: t('pdf.column.description'), width: 58, cell: (row) => row.text },
      {
        title: t('pdf.column.quantity'),
        width: 15,
        ...right,
        cell: (row) => row.quantity && t.number(row.quantity),
      },
      { title: t('pdf.column.unit'), width: 13, cell: (row) => unitName(t, row.unit ?? null) },
      {
        title: t('invoicePdf.unitPrice'),
        width: 20,
        ...right,
        cell: (row) => amountText(t, read, row.unitPrice ?? null),
      },
      { title: t('invoicePdf.taxRate'), width: 13, ...right, cell: (row) => percentText(t, row.taxRate ?? null) },
      { title: t('invoicePdf.net'), width: 22, ...right, cell: (row) => amountText(t, read, row.net ?? null) },
    ],
    totalOf(t, read),
  );
  return counts.all > counts.shown ? [cutShort, lines] : [lines];
}

/** The codes of UNTDID 5305 that EN 16931 allows. */
const TAX_CATEGORIES = ['S', 'Z', 'E', 'AE', 'K', 'G', 'O', 'L', 'M', 'B'] as const;

function categoryName(t: Translator, code: string | null): string | null {
  const known = TAX_CATEGORIES.find((category) => category === code);
  return known ? t(`invoicePdf.taxCategory.${known}`) : code;
}

export function taxByRate(t: Translator, read: ReadInvoice): Block[] {
  if (read.taxRates.length === 0) return [];
  const rates = table(read.taxRates.slice(0, MOST_LISTED), [
    {
      title: t('invoicePdf.category'),
      width: 88,
      cell: ({ category, exemptionReason }) => [categoryName(t, category), quiet(excerpt(exemptionReason))],
    },
    { title: t('invoicePdf.taxRate'), width: 14, align: 'right', cell: ({ rate }) => percentText(t, rate) },
    { title: t('invoicePdf.net'), width: 24, align: 'right', cell: ({ net }) => amountText(t, read, net) },
    { title: t('invoicePdf.sum.tax'), width: 22, align: 'right', cell: ({ tax }) => amountText(t, read, tax) },
  ]);
  const more = leftOut(t, read.taxRates);
  return [heading(t('invoicePdf.taxByRate')), rates, ...(more ? [prose(more)] : [])];
}
