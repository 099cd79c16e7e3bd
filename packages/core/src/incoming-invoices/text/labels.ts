import type { Cell } from './cells';

/** The words that say what a value is. */
export interface Label {
  /** Its letters alone, so that `Rechnungs-Nr.:` and `R e c h n u n g s n r` are both `rechnungsnr`. */
  key: string;
  place: 'before' | 'left' | 'above';
  cell: Cell;
}

/** A pattern for a label's key, from lists of folded phrases. Their spaces are only there to be read. */
export const anyOf = (...lists: string[]) => `(?:${lists.join('|').replaceAll(', ', '|').replaceAll(' ', '')})`;
export const exactly = (...lists: string[]) => new RegExp(`^${anyOf(...lists)}$`);
export const containing = (...lists: string[]) => new RegExp(anyOf(...lists));

/** A pattern for whole words in folded text, from lists of phrases. */
export const phrases = (...lists: string[]) => new RegExp(`\\b(?:${lists.join('|').replaceAll(', ', '|')})\\b`);

export const INVOICE = anyOf(
  '(tax|vat|sales|commercial|retail|final|service)? invoice',
  '(waren|schluss|teil|abschlags|anzahlungs|kosten|sammel|honorar|handels)? rechnung',
  'facture (d acompte|de solde|client)?',
  'factura (electronica|simplificada)? (de venta)?',
  '(verkoop|voorschot)? factuur',
);
export const CREDIT_NOTE = anyOf(
  '(tax)? credit (note|memo|invoice)',
  '(rechnungs|kaufmannische|storno)? gutschrift, storno rechnung',
  '(facture d?)? avoir, note de credit',
  'nota de (credito|abono), factura de abono',
  'credit (nota|factuur)',
);
export const CORRECTION = anyOf(
  'correct(ed|ive) invoice, rechnungs korrektur, korrektur rechnung, facture rectificative, factura rectificativa',
);
export const NUMBER = anyOf('(number, nummer, numero, num, nro, no, nr, n, id, #) #?');

/** A heading that only the table of an invoice's lines has. */
const LINES_HEADING = containing(
  '^(description, qty, quantity, unit price, hours)',
  '^(beschreibung, bezeichnung, menge, anzahl, einzelpreis, stunden)',
  '^(designation, libelle, quantite, qte, prix unitaire)',
  '^(descripcion, concepto, cantidad, precio)',
  '^(omschrijving, beschrijving, aantal, prijs)',
);

export const keyOf = (folded: string) => folded.replace(/[^a-z#]/g, '');

export const isLinesHeading = ({ row }: Cell) => row.some(({ folded }) => LINES_HEADING.test(keyOf(folded)));
export const headsLines = ({ place, cell }: Label) => place === 'above' && isLinesHeading(cell);

/** The label with which a text ends. One in two languages, such as `Datum / Date`, also counts as each of its halves. */
export function labelsIn(folded: string, place: Label['place'], cell: Cell): Label[] {
  const words =
    folded
      .replace(/\(\d+\)/g, '')
      .split(/\d\S*|[|·•;]|(?:,| -) (?=[a-z])/)
      .at(-1) ?? '';
  const keys = new Set([words, ...words.split(/[/(]/)].map(keyOf).filter(Boolean));
  return [...keys].map((key) => ({ key, place, cell }));
}

/** Headings that stand close together arrive as one text. This guesses which of its words stand over the cell. */
function wordsOver(cell: Cell, { x, end }: Cell, text: string): string[] {
  const under = cell.row.filter((other) => other.x < end && other.end > x);
  if (under.length < 2) return [];
  const words = Array.from(text.matchAll(/\S+/g)).filter(({ 0: word, index }) => {
    const middle = x + ((end - x) * (index + word.length / 2)) / text.length;
    const distanceTo = (other: Cell) => Math.max(other.x - middle, middle - other.end);
    return under.every((other) => distanceTo(other) >= distanceTo(cell));
  });
  return [words.join(' ')];
}

/** A heading can run over two lines. */
export function labelsAbove(cell: Cell, textOf = ({ folded }: Cell) => folded): Label[] {
  const { above } = cell;
  if (!above) return [];
  const upper = above.above;
  const isWrapped = upper && above.y - upper.y < 1.5 * above.height;
  const texts = [
    ...wordsOver(cell, above, textOf(above)),
    ...(isWrapped ? [`${textOf(upper)} ${textOf(above)}`] : []),
    textOf(above),
  ];
  return texts.flatMap((text) => labelsIn(text, 'above', above));
}

/** What could label the value that starts at this position of a cell, the likeliest first. */
export function labelsOf(cell: Cell, start: number): Label[] {
  const before = cell.folded.slice(0, start);
  if (/[a-z\d]/.test(before)) return labelsIn(before, 'before', cell);
  const left = cell.left ? labelsIn(cell.left.folded, 'left', cell.left) : [];
  return [...left, ...labelsAbove(cell), ...labelsIn(before, 'before', cell)];
}

/** The value on which all agree. Where they differ it is in doubt, and a wrong value is worse than none. */
export const agreed = <Value>(values: readonly Value[]): Value | null =>
  new Set(values).size === 1 ? (values[0] ?? null) : null;
