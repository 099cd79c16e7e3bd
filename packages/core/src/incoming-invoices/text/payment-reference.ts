import { rightOf, type Cell } from './cells';
import { agreed, containing, exactly, keyOf } from './labels';

const NAMES = [
  'payment (reference|ref|communication), (reference|communication) for your payment',
  'verwendungszweck, zahlungs referenz',
  'reference (de|du) (paiement|virement), communication (structuree|de paiement)',
  'referencia (de|del|para su) pago',
  'betalings (kenmerk|referentie), (gestructureerde)? mededeling',
];
const LABEL = exactly(...NAMES);
const ENDS_AS_LABEL = new RegExp(`${containing(...NAMES).source}$`);
/** Belgium's structured reference needs no label. */
const STRUCTURED = /[+*]{3} ?\d{3}\/\d{4}\/\d{5} ?[+*]{3}/;

/** An instruction such as "please quote invoice 12" is no reference. */
const isReference = (text: string) => text.length <= 40 && /\d/.test(text) && !/(?:^| )\p{Ll}{3}/u.test(text);

function referenceAt(cell: Cell): string | undefined {
  const [label = ''] = cell.folded.split(':');
  if (!(label === cell.folded ? LABEL : ENDS_AS_LABEL).test(keyOf(label))) return STRUCTURED.exec(cell.text)?.[0];
  return cell.text.slice(label.length + 1).trim() || rightOf(cell)?.text;
}

export const paymentReferenceOf = (cells: readonly Cell[]): string | null =>
  agreed(cells.flatMap((cell) => referenceAt(cell) ?? []).filter(isReference));
