import Big from 'big.js';
import { ROLES, type Role } from '../people/person';
import { fold } from '../text';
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
export const squash = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

const YES = /^(y|yes|true|1|x|on|active|activated|enabled|ja|wahr|aktiv|oui|vrai)$/i;
const NO = /^(n|no|false|0|off|inactive|deactivated|disabled|suspended|terminated|left|nein|falsch|inaktiv|non|faux)$/i;

export function readFlag(text: string): boolean | undefined {
  if (YES.test(text)) return true;
  return NO.test(text) ? false : undefined;
}

const ROLE_WORDS = new Map<string, Role>([
  ['administrator', 'admin'],
  ['requestor', 'requester'],
  ['purchaser', 'buyer'],
  ['financeuser', 'finance'],
  ...ROLES.map((role) => [squash(role), role] as const),
]);
const ROLE_WORD = new RegExp([...ROLE_WORDS.keys(), 'and'].join('|'), 'g');

/** Undefined if anything in the cell is not a role. */
export function readRoles(text: string): Role[] | undefined {
  const squashed = squash(text);
  const words = squashed.match(ROLE_WORD) ?? [];
  return words.join('') === squashed ? words.flatMap((word) => ROLE_WORDS.get(word) ?? []) : undefined;
}
