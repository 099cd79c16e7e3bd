import Big from 'big.js';
import { ROLES, type Role } from '../people/person';
import { fold } from '../text-matching';
import { unguardFormula } from './formats';
import type { Cell } from './sheet';
import type { SheetWords } from './words';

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

export const isWord = (text: string, word: string) =>
  text.length === word.length && text.toLowerCase() === word.toLowerCase();

const YES = /^(y|yes|true|1|x|on|active|activated|enabled|ja|wahr|aktiv|oui|vrai)$/i;
const NO = /^(n|no|false|0|off|inactive|deactivated|disabled|suspended|terminated|left|nein|falsch|inaktiv|non|faux)$/i;

export function readFlag(text: string, { yes, no }: SheetWords): boolean | undefined {
  if (YES.test(text)) return true;
  if (NO.test(text) || isWord(text, no)) return false;
  return isWord(text, yes) ? true : undefined;
}

const ROLE_WORDS = new Map<string, Role>([
  ['administrator', 'admin'],
  ['requestor', 'requester'],
  ['purchaser', 'buyer'],
  ['goodsreceiver', 'receiver'],
  ['goodsin', 'receiver'],
  ['receiving', 'receiver'],
  ['financeuser', 'finance'],
  ...ROLES.map((role) => [matchKey(role), role] as const),
]);
const ROLE_WORD = new RegExp([...ROLE_WORDS.keys(), 'and'].join('|'), 'g');

function englishRoles(text: string): Role[] | undefined {
  const key = matchKey(text);
  const words = key.match(ROLE_WORD) ?? [];
  return words.join('') === key ? words.flatMap((word) => ROLE_WORDS.get(word) ?? []) : undefined;
}

function exportedRoles(text: string, words: SheetWords): Role[] | undefined {
  const roles = text.split(/[,;]/).map((name) => words.roles.find(({ label }) => isWord(name.trim(), label))?.role);
  return roles.every((role) => role !== undefined) ? roles : undefined;
}

/** Undefined if anything in the cell is not a role. */
export const readRoles = (text: string, words: SheetWords) => englishRoles(text) ?? exportedRoles(text, words);
