import type { Cell } from './cells';
import { hasAmount } from './find-amounts';
import { containing, CREDIT_NOTE, exactly, INVOICE, isLinesHeading, keyOf, NUMBER } from './labels';

const MAX_NAMES = 6;

const UP_TO_LEGAL_FORM =
  /^.{2,60}?[ ,](?:gmbh(?: & co\.? kg)?|mbh|ag|kg|ohg|ug|gbr|e\.k|ltda?|spa|limited|plc|llc|llp|inc|corp|corporation|s\.?a\.?r\.?l|s\.?a\.?s\.?u?|eurl|s\.?r\.?l|s\.?l\.?u?|s\.?a|b\.?v|n\.?v|v\.?o\.?f|bvba)(?: ltd)?\.?(?=$|[ ,])/;
const SELLER = exactly(
  '(invoice|bill|billed)? from, biller, seller, supplier, vendor, (sold|issued) by, verkaufer, lieferant, aussteller, rechnungssteller',
  'emetteur, vendeur, fournisseur, emisor, proveedor, leverancier, afzender',
);
const BUYER = exactly(
  '(invoice|bill|billed|sold|ship|deliver)? to, buyer, customer, recipient, kaufer, kunde, (rechnungs|waren)? empfanger, rechnung an',
  'client, destinataire, (adresse|facture|facturer) a, (datos del)? cliente, (facturar|enviar) a, klant, (factuur)? aan',
);
const NO_NAME = containing(
  INVOICE,
  CREDIT_NOTE,
  `^(page|seite|pagina|original|copy|receipt|summary|totals?|${NUMBER})$, ^date, date$, datum$, ^fecha, bank, ^your order`,
  SELLER.source,
  BUYER.source,
);

const isInTable = (cell: Cell) => isLinesHeading(cell) || cell.row.some(({ text }) => hasAmount(text));
const isUnder = ({ above }: Cell, label: RegExp) => above !== undefined && label.test(keyOf(above.folded));

/** A sender's line goes on with the address, as in `Nordlicht GmbH · Hafenweg 2`. */
function nameIn({ text, folded }: Cell): { name: string; hasLegalForm: boolean } | undefined {
  const start = /^[^:\d]{2,30}: /.exec(folded)?.[0].length ?? 0;
  const label = keyOf(folded.slice(0, start));
  const [words = ''] = folded.slice(start).split(/ [-|·•●] /);
  const company = /\d kg/.test(words) ? undefined : UP_TO_LEGAL_FORM.exec(words)?.[0];
  const name = company ?? words.split(',')[0] ?? '';
  const isName = company ?? (/^[^\d:@]{2,60}$/.test(name) && /\p{L}/u.test(name) && (!label || SELLER.test(label)));
  if (!isName || BUYER.test(label) || NO_NAME.test(keyOf(name)) || name.split(' ').length > 7) return undefined;
  return { name: text.slice(start, start + name.length), hasLegalForm: company !== undefined };
}

/** The few texts that could be the seller's name, the likeliest first. The buyer's can be among them. */
export function sellerNamesOf(cells: readonly Cell[]): string[] {
  const found = cells.flatMap((cell) => {
    const name = cell.page === cells[0]?.page && !isInTable(cell) ? nameIn(cell) : undefined;
    return name ? { ...name, cell } : [];
  });
  const buyers = new Set(found.filter(({ cell }) => isUnder(cell, BUYER)).map(({ name }) => name));
  const others = found.filter(({ name }) => !buyers.has(name));
  const likeliest = [
    ...others.filter(({ cell }) => isUnder(cell, SELLER)),
    ...others.filter(({ hasLegalForm }) => hasLegalForm),
    ...[...others].sort((a, b) => b.cell.height - a.cell.height).slice(0, 1),
    ...others.slice(0, 2),
  ];
  return [...new Set(likeliest.map(({ name }) => name))].slice(0, MAX_NAMES);
}
