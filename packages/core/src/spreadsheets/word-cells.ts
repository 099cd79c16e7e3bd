import { msg, type Language } from '@countersign/messages';
import { ROLES, type Role } from '../people/person';
import { fold } from '../text-matching';
import type { ReadProblem } from './sheet';
import { matchKey } from './text-cells';
import type { FileWords, LanguageWords, Vocabulary } from './vocabulary';

/** What a word means in the file's own language, or else in the others. Several meanings leave it unclear. */
function meaningsOf<Meaning>({ own, languages }: FileWords, lookUp: (words: LanguageWords) => Meaning | undefined) {
  const among = (some: LanguageWords[]) => [...new Set(some.map(lookUp))].filter((each) => each !== undefined);
  const meanings = among(own);
  return meanings.length > 0 ? meanings : among(languages);
}

export function readFlag(text: string, words: FileWords): boolean | undefined {
  const key = matchKey(text);
  const [flag, other] = meaningsOf(words, ({ flags }) => flags.get(key));
  return other === undefined ? (flag ?? undefined) : undefined;
}

export const isUnlimited = (text: string, { unlimited }: Vocabulary) => text === '∞' || unlimited.has(matchKey(text));

/** The country in `de-CH` or `French (Canada)` makes no difference. */
export const readLanguage = (text: string, { languageNames }: Vocabulary): Language | undefined =>
  languageNames.get(matchKey(text.split(/[-_(/]/)[0] ?? ''));

const UNKNOWN_ROLE = { message: msg('sheetProblem.unknownRole', { roles: ROLES.map((role) => msg(`role.${role}`)) }) };

/** As in `Aprobador/a previo/a`. */
const MOST_WORDS_IN_A_ROLE = 4;

/** The longest run of words from `start` that some language has as a role. */
function roleAt(parts: string[], start: number, words: FileWords) {
  for (let length = Math.min(MOST_WORDS_IN_A_ROLE, parts.length - start); length > 0; length--) {
    const name = parts.slice(start, start + length);
    const key = matchKey(name.join(''));
    const [role] = words.languages.flatMap(({ roles }) => roles.get(key) ?? []);
    if (role) return { role, name, meanings: meaningsOf(words, ({ roles }) => roles.get(key)) };
  }
  return undefined;
}

/** Anything may stand between two roles, except a word that is neither a role nor “and”. */
export function readRoles(text: string, words: FileWords): { value: Role[] } | ReadProblem {
  const parts = text.match(/[\p{L}\p{N}]+/gu) ?? [];
  const value: Role[] = [];
  for (let at = 0; at < parts.length;) {
    const found = roleAt(parts, at, words);
    if (found) {
      const { role, name, meanings } = found;
      const [meant, other] = meanings;
      if (!meant || other !== undefined)
        return {
          message: msg('sheetProblem.unclearRole', { text: name.join(' '), role: msg(`role.${role}`), word: role }),
        };
      value.push(meant);
    } else if (!words.and.has(matchKey(parts[at] ?? ''))) return UNKNOWN_ROLE;
    at += found?.name.length ?? 1;
  }
  return { value };
}

const DISCOUNT_FIRST = /^[\d.,]+ ?[%/]+ ?\d+,? (?=n)/;

/** With a leading zero, such as `0001`, it is a ledger's key for some terms and not a number of days. */
const DAYS_AMONG_WORDS = /^([\p{L} /]*)(0|[1-9]\d*)(?:[.,]0+)?([\p{L} /.]*)$/u;

/** The days in terms such as `30`, `Net 30` or `2/10 net 30`. Terms that count from the month's end have none. */
export function readPaymentDays(text: string, { atOnce, besideDays }: Vocabulary): string | undefined {
  if (atOnce.has(matchKey(text))) return '0';
  const [, before = '', days, after = ''] = DAYS_AMONG_WORDS.exec(fold(text).replace(DISCOUNT_FIRST, '')) ?? [];
  const others = `${before} ${after}`.match(/\p{L}+/gu) ?? [];
  return others.every((word) => besideDays.has(word)) ? days : undefined;
}
