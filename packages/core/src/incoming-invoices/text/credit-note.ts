import { rightOf, type Cell } from './cells';
import { hasAmount } from './find-amounts';
import { withoutDates } from './find-dates';
import { CREDIT_NOTE, exactly, keyOf, NUMBER, phrases } from './labels';

const TITLE = exactly(`(${NUMBER} (de l|de|d)?)? ${CREDIT_NOTE} s? ${NUMBER}? ((for|to|zur?|sur|voor) .*)?`);
/** In German, an invoice that the buyer writes for the seller is a "Gutschrift" too. */
const SELF_BILLING = phrases(
  'self.?bill(ed|ing), gutschrifts?verfahren, selbst ?(ausgestellte|fakturierung), abrechnungsgutschrift',
);

/** Its title or the label of its number says so. A line with an amount only deducts an earlier credit. */
export function isCreditNote(cells: readonly Cell[]): boolean {
  const isTitle = (cell: Cell) =>
    cell.page === cells[0]?.page &&
    (cell.folded.split(/(?:^| )\S*\d/)[0] ?? '').split(/[/(]/).some((words) => TITLE.test(keyOf(words))) &&
    ![cell, rightOf(cell)].some((each) => each && hasAmount(withoutDates(each)));
  return cells.some(isTitle) && !cells.some(({ folded }) => SELF_BILLING.test(folded));
}
