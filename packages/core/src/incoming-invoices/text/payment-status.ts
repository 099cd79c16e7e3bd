import { rightOf, rowTexts, type Cell } from './cells';
import { hasAmount } from './find-amounts';
import { exactly, keyOf, phrases } from './labels';

const STAMP = exactly(
  '((payment)? status|statut|estado)? (paid, bezahlt, payee?, acquittee?, pagad[ao], betaald, voldaan)',
);
const PAID = phrases(
  'paid in full, fully paid, (has been|was|already) paid, (?<!be )paid (with|by|via) (credit card|card|paypal)',
  'bezahlte rechnung, (bereits|wurde|ist) (bezahlt|beglichen), dankend erhalten',
  'facture (acquittee|payee|reglee), a ete (payee?|reglee?)',
  'factura (pagada|cobrada), ha sido (pagad|abonad)[ao]',
  '(reeds|is al|is) (betaald|voldaan), betaald (via|met) (ideal|creditcard|paypal)',
);
const DIRECT_DEBIT = phrases(
  'direct debit, will be debited',
  '(sepa.?)?(basis|firmen)?lastschrift(verfahren|einzug)?, bankeinzug, abgebucht, buchen wir, konto .{0,40}eingezogen',
  'prelevement (automatique|sepa|bancaire), par prelevement, (sera|serez) prelevee?',
  'domiciliacion, (recibo|pago) domiciliado, adeudo (directo|sepa)',
  '(automatische|sepa).incasso, (wordt|automatisch) .{0,40}(afgeschreven|geincasseerd), domiciliering',
);
/** With these a line only offers, supposes or denies. */
const HEDGE = phrases(
  'if, not, unless, until, once, can, could, may, or, set up, switch',
  'falls, sollten?, wenn, sofern, nicht, keine?, konnen, oder',
  'si, pas, non, pouvez, ou, no ha, puede, hasta, indien, als, mocht, niet, kunt, totdat',
);

const says = (rows: readonly string[], phrase: RegExp) => rows.some((row) => phrase.test(row) && !HEDGE.test(row));

/** Beside or above an amount, "paid" is a label, and the amount may be a part or nothing. */
export function saysPaid(cells: readonly Cell[]): boolean {
  const headings = new Set(cells.filter(({ text }) => hasAmount(text)).map(({ above }) => above));
  const isStamp = (cell: Cell) =>
    STAMP.test(keyOf(cell.folded)) && !/[\d?]|:$/.test(cell.text) && !rightOf(cell) && !headings.has(cell);
  const sentences = rowTexts(cells, 'folded').filter((row) => !hasAmount(row) && !/\p{Sc}/u.test(row));
  return cells.some(isStamp) || says(sentences, PAID);
}

export const saysDirectDebit = (cells: readonly Cell[]) => says(rowTexts(cells, 'folded'), DIRECT_DEBIT);
