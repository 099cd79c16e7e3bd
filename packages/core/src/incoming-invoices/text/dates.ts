import { addDays, type Day } from '../../calendar';
import { daysIn } from '../../schemas/written-days';
import { rowTexts, type Cell } from './cells';
import { dateOrderOf } from './date-order';
import { DISCOUNT } from './discounts';
import { datesIn } from './find-dates';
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
} from './labels';

const DOCUMENT = anyOf(INVOICE, CREDIT_NOTE, CORRECTION);
const ISSUED = containing(
  `(${DOCUMENT} s?|^inv|^bill|^document|^receipt|issue|issued|issuing) (date|datum)$, date (of)? (issue|issued|issuance|invoice|invoiced)$, ^(issued|invoiced) (on|at)?$`,
  '(beleg|ausstellungs|^re|^rg|dokument) datum$, ausgestellt am$, datum der rechnung$',
  `date (de la|de l|de|du|d)? (${DOCUMENT}|facturation|emission|document)$, (emise?|facturee?|etablie?) le$`,
  `(fecha (y hora)?|^f) (de la|de)? (${DOCUMENT}|facturacion|emision|expedicion)$, ^emision$, emitida (el)?$`,
  'datum (van)? (de)? (factuur|uitgifte)$, nota datum$',
);
const DUE = containing(
  'due (date|on|by|to)?$, (pay|payable|payment|paid|remit) (by|(on or)? before|until)$',
  'fallig, zahlbar bis, zahlungs (ziel|termin), (uberweise|zahlen|ohne abzug).* bis (zum|spatestens)?$',
  'echeance, date limite, (payer|regler|payable) (avant|d ici)? le$',
  'vencimiento, ^vence, (fecha|^f) vto$, fecha limite',
  'verval (datum|dag), (betalen|voldoen) (voor|uiterlijk)$, uiterste betaal',
);
const BARE = exactly('(date|dated|datum|fecha){1,2} (and time|time|y hora|et heure)?');
const MADE = exactly(
  `${DOCUMENT}? (created|generated) (on|at)?, (creation|billing|statement) date, date created, tax (point|date), erstellt am, erstell(ungs)? datum, date de creation, fecha de (venta|creacion)`,
);
const OTHER = containing(
  'date, datum, fecha, period, order, deliver, ship, paid, payment, liefer, leistung, zeitraum, bestell, auftrag',
  'livr, commande, pedido, entrega, albaran, lever',
);
const STARTS_AS_TITLE = containing(`^(your|ihre|votre|uw)? ${DOCUMENT}`);
const OF_DAY = exactly(`${DOCUMENT}? ${NUMBER}? (of|from|dated|vo[mn]|du|en date du|del?|de fecha|van|dd)`);
/** As letters are dated: `Berlin, den` or `Fait à Lyon le`. */
const PLACE = /^(?:[a-z][a-z .'/-]{2,30}, ?(?:den |le |am |a |op )?|(?:(?:fait )?a [a-z .'-]{2,30} |fait )?le:? )$/;
const TERM =
  /\b(?:net (\d\d?)\b(?![.,]\d)|(?:within|terms?|innerhalb(?: von)?|binnen|zahlungsziel|sous|(?:paiement|reglement):? +a|vencimiento (?:en|a)|betaa?l(?:ings)?termijn):? +(\d{1,3}) (?:days|tagen?|jours|dias|dagen)\b)/;
const PAYMENT = /pay|\bdue\b|terms|zahl|uberweis|paiement|regle|pago|beta|voldoen|over te maken/;

/** The kinds that can be the invoice's own date, from the surest to the weakest. */
const ISSUE_KINDS = ['issued', 'inTitle', 'bare', 'made', 'afterPlace', 'unlabelled'] as const;
type Kind = (typeof ISSUE_KINDS)[number] | 'due' | 'other';

function kindOf(cell: Cell, start: number, text: string): Kind {
  const isInTitle = [cell, cell.left, cell.left?.left, cell.left?.left?.left].some(
    (each) => each && STARTS_AS_TITLE.test(keyOf(each.folded)),
  );
  for (const label of labelsOf(cell, start)) {
    if (DUE.test(label.key)) return cell.row.some(({ folded }) => DISCOUNT.test(folded)) ? 'other' : 'due';
    if (ISSUED.test(label.key))
      return /next|previous|original|ursprung|prochaine|proxima/.test(label.key) ? 'other' : 'issued';
    if (headsLines(label)) return 'other';
    if (OF_DAY.test(label.key) && isInTitle) return 'inTitle';
    if (BARE.test(label.key)) return 'bare';
    if (MADE.test(label.key)) return 'made';
    if (OTHER.test(label.key)) return 'other';
  }
  if (!/^[ ,.]*(\d\d?:\d\d.{0,8})?$/.test(cell.folded.slice(start + text.length))) return 'other';
  if (PLACE.test(cell.folded.slice(0, start))) return 'afterPlace';
  return start === 0 && !cell.left?.text.endsWith(':') ? 'unlabelled' : 'other';
}

/** As in `Payable within 30 days`. */
function termOf(cells: readonly Cell[]): number | null {
  const clauses = rowTexts(cells, 'folded').filter((row) => PAYMENT.test(row) && !DISCOUNT.test(row));
  const terms = clauses.map((clause) => TERM.exec(clause)).filter((found) => found !== null);
  return agreed(terms.map(([, net, days]) => Number(net ?? days)));
}

export function datesOf(cells: readonly Cell[]): { issuedOn: Day | null; dueDate: Day | null } {
  const dates = cells.flatMap((cell) =>
    datesIn(cell.folded).map(({ text, start }) => ({ text, page: cell.page, kind: kindOf(cell, start, text) })),
  );
  /** Later pages may list earlier invoices or payments, so only the first page that has the kind counts. */
  const written = (wanted: Kind) => {
    const found = dates.filter(({ kind }) => kind === wanted);
    return found.filter(({ page }) => page === found[0]?.page).map(({ text }) => text);
  };
  const issued = ISSUE_KINDS.map(written).find((found) => found.length > 0) ?? [];
  const due = written('due');

  const order = dateOrderOf(cells, { all: dates.map(({ text }) => text), issued: issued[0], due: due[0] });
  const dayOf = (texts: string[]) => agreed(texts.flatMap((text) => daysIn(text, order)));
  const issuedOn = dayOf(issued);
  const term = due.length === 0 ? termOf(cells) : null;
  const dueDate = issuedOn && term ? addDays(issuedOn, term) : dayOf(due);
  return { issuedOn, dueDate: issuedOn && dueDate && dueDate < issuedOn ? null : dueDate };
}
