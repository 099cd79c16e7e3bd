import type { Cell } from './cells';
import { withoutDates } from './find-dates';
import {
  agreed,
  anyOf,
  containing,
  CORRECTION,
  CREDIT_NOTE,
  exactly,
  headsLines,
  INVOICE,
  keyOf,
  labelsOf,
  NUMBER,
  type Label,
} from './labels';
import { requestNumbersIn } from './request-numbers';

const numberOf = (document: string) =>
  anyOf(
    `${document} s? (${NUMBER}{1,2}|ref|reference)`,
    `(${NUMBER}|ref|reference|folio) (de la|de l|del|de|d|of)? ${document}`,
  );

const CREDIT = anyOf(CREDIT_NOTE, CORRECTION);
const TITLE = exactly(`(your|ihre|votre|su|uw)? (${INVOICE}|${CREDIT}){1,2}`);
const CREDIT_TITLE = exactly(CREDIT);
const CREDIT_NUMBER = exactly(numberOf(CREDIT));
const INVOICE_NUMBER = exactly(
  `(your|our|ihre|unsere|votre|uw|${INVOICE})? ${numberOf(INVOICE)}{1,2}`,
  `(inv|rech|rechn|re|rg|fact|fra) ${NUMBER}`,
);
const DOCUMENT_NUMBER = exactly(
  numberOf(
    anyOf('document, bill, receipt, beleg, dokument, quittung, piece, recu, documento, comprobante, recibo, nota'),
  ),
);
const IN_A_SENTENCE = containing(`${numberOf(INVOICE)}$`);
const BARE_NUMBER = exactly(NUMBER, 'folio, serie y? (numero|folio)');
const REFERENCE = exactly(`(ref|reference|referenz|referencia|referentie|kenmerk) ${NUMBER}?`);
const OTHER_NUMBER = containing(
  'order, customer, client, account, phone, previous, original, against, vat, tax (id|n)',
  'kunde, auftrag, bestell, liefer, steuer, ustid, konto, ursprung, bezug, zur? rechnung, ^tel, fax',
  'commande, devis, siret, tva, origine, precedente, sur (la)? facture',
  'pedido, albaran, anterior, rectifica(da|la|a), ^[cn]if, klant, debiteur, btw, kvk, iban',
);

/** A word with a digit, which may follow a few capitals as in `RE 1042`. */
const CANDIDATE =
  /(?<=^|[\s:#°(]|\b[Nn](?:[OoRr]|ro|[uú]m)?\.)(?!N(?:[OoRr]|ro|[uú]m)?\.)(?:(?!(?:N[OR]?|NRO|NUM|ID|REF|BILL) )[A-Z]{1,4} (?:- )?)?(?=[\p{L}_./-]{0,20}\d)[\p{L}\d][\p{L}\d_./-]{0,50}/gu;
/** The rest of a number that is printed in groups, such as `2027 / 15`. */
const MORE_GROUPS = /^(?: (?:[/-] ?)?[A-Z]{0,3}\d[A-Z\d/-]*){1,4}(?=$| (?:vom|du|del?|van|of|dated) )/;

interface Candidate {
  number: string;
  label: Label;
  cell: Cell;
  /** Nothing follows it but a date, so it is no house number or quantity. */
  standsAlone: boolean;
}

const isTitle = (cell: Cell | undefined) => cell !== undefined && TITLE.test(keyOf(cell.folded));
const isNearTitle = ({ left, above }: Cell) => [left, above, above?.above].some(isTitle);

/** Beside or below a title stand addresses and page numbers too. */
function followsTitle({ number, label, cell, standsAlone }: Candidate): boolean {
  if (label.place === 'before') return standsAlone || number.length > 3;
  if (label.cell.text.endsWith(':') || cell.text.startsWith('#')) return standsAlone;
  return standsAlone && number.length > 2 && !/\d \d/.test(number);
}

/** From the surest sign to the weakest. A credit note also names the invoice that it credits, so its own number is first. */
const SIGNS: [label: RegExp, holds?: (candidate: Candidate) => boolean][] = [
  [CREDIT_NUMBER],
  [CREDIT_TITLE, followsTitle],
  [INVOICE_NUMBER, ({ label, standsAlone }) => label.place === 'before' || (label.place === 'left' && standsAlone)],
  [INVOICE_NUMBER, ({ number, standsAlone }) => standsAlone || /\D|\d{6}/.test(number)],
  [BARE_NUMBER, ({ label, standsAlone }) => standsAlone && isNearTitle(label.cell)],
  [TITLE, (candidate) => candidate.label.place === 'before' && followsTitle(candidate)],
  [DOCUMENT_NUMBER],
  [TITLE, followsTitle],
  [IN_A_SENTENCE, ({ label }) => label.place !== 'above' && !OTHER_NUMBER.test(label.key)],
  [BARE_NUMBER, ({ number, label, standsAlone }) => standsAlone && label.key !== 'id' && number.length > 2],
  [REFERENCE, ({ label, standsAlone }) => standsAlone && isNearTitle(label.cell)],
];

const isKnown = ({ key }: Label) => OTHER_NUMBER.test(key) || SIGNS.some(([label]) => label.test(key));

function candidatesIn(cell: Cell): Candidate[] {
  const undated = withoutDates(cell);
  return Array.from(cell.text.matchAll(CANDIDATE)).flatMap(({ 0: word, index }) => {
    const groups = MORE_GROUPS.exec(cell.text.slice(index + word.length))?.[0] ?? '';
    const hasMore = undated.startsWith(groups.toLowerCase(), index + word.length);
    const number = (hasMore ? word + groups : word).replace(/[_./-]+$/, '');
    const rest = undated.slice(index + number.length);
    const isDate = !/\d/.test(undated.slice(index, index + word.length));
    const isAmount = /^\d+\.\d\d$/.test(number) || /^(,\d| ?[%\p{Sc}])/u.test(rest);
    if (isDate || isAmount || requestNumbersIn(number).length > 0) return [];

    const standsAlone = /^\W*$|^ ([-/|·•(]|(vo[mn]|du|del?|van|of|dated?|datum|fecha|issued)\b(?! [a-z\d]{3}))/.test(
      rest,
    );
    const known = labelsOf(cell, index).filter(isKnown);
    const label = known.find(({ key }) => !TITLE.test(key)) ?? known[0];
    return label && !headsLines(label) ? { number, label, cell, standsAlone } : [];
  });
}

export function invoiceNumberOf(cells: readonly Cell[]): string | null {
  const candidates = cells.flatMap(candidatesIn);
  for (const [label, holds = () => true] of SIGNS) {
    const found = candidates.filter((candidate) => label.test(candidate.label.key) && holds(candidate));
    const onOnePage = found.filter(({ cell }) => cell.page === found[0]?.cell.page);
    if (found.length > 0) return agreed(onOnePage.map(({ number }) => number));
  }
  return null;
}
