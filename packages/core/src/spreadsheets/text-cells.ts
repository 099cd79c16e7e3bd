import Big from 'big.js';
import { fold } from '../text-matching';
import { unguardFormula } from './formats';
import type { Cell } from './sheet';

export const tidyText = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u00a0\u202f\0]/g, ' ')
    .trim();

export function cellText(cell: Cell = ''): string {
  // Spreadsheets keep 15 digits; beyond them lies the noise of binary fractions.
  return typeof cell === 'number' ? new Big(cell).prec(15).toFixed() : tidyText(unguardFormula(cell));
}

/** What databases and people write for "nothing". */
export const meansNothing = (text: string) => /^(|NULL|null|[nN]\/[aA]|[-–—])$/.test(text);

/** A word as it is recognised: without case, accents, spaces or punctuation. */
export const matchKey = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');
