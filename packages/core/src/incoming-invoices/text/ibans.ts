import { isValidIban, normalIban } from '../../money/iban';
import { rowTexts, type Cell } from './cells';

const START = /(?:\b|(?<=iban))(?=([a-z]{2} ?\d\d(?:[ .-]{0,2}[a-z\d]){11,31}))/g;

/** Other words can follow an IBAN, so each of its groups could be the last. */
function ibanAtStartOf(text: string): string[] {
  const spellings = Array.from(text.matchAll(/[a-z\d]+/g), ({ 0: group, index }) =>
    text.slice(0, index + group.length),
  );
  return spellings.filter(isValidIban).map(normalIban);
}

/** Only those with the right check digits. */
export function ibansOf(cells: readonly Cell[]): string[] {
  const starts = rowTexts(cells, 'folded').flatMap((row) => Array.from(row.matchAll(START), ([, text = '']) => text));
  return [...new Set(starts.flatMap(ibanAtStartOf))];
}
