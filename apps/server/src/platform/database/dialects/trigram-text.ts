import type { SearchWord } from '@countersign/core';
import type { SearchText } from '../tables/search';

// A trigram index cannot look up fewer than three characters. PostgreSQL's also skips punctuation and, in a database with
// the C locale, all that is not ASCII. So texts and search words are spelled in ASCII letters and digits alone. Two words
// can share a spelling, so what the index finds are only candidates.

const OTHER_CHARACTERS = /[^a-z0-9 ]/gu;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** More words than this narrow the candidates down no further, and each takes time. */
const MOST_WORDS = 6;

const codeOf = (character: string) => character.codePointAt(0) ?? 0;

/** Replaces each other character with a letter: "кабель" becomes "qghlri". */
const toAscii = (text: string) =>
  text.replace(OTHER_CHARACTERS, (character) => LETTERS.charAt(codeOf(character) % LETTERS.length));

/** Makes trigrams of single letters and of pairs: "oak" becomes "ZoZaZkZ". */
const spreadOut = (ascii: string) => ascii.replaceAll('', 'Z');

/** Tells apart the characters that `toAscii` gives the same letter, which matters in short words such as "椅". */
const codesIn = (text: string) =>
  Array.from(new Set(text.match(OTHER_CHARACTERS)), (character) => `Q${codeOf(character).toString(36)}Q`);

/** What the index holds for a folded text. */
export function trigramRow({ seq, text }: SearchText): SearchText {
  const ascii = toAscii(text);
  return { seq, text: [ascii, spreadOut(ascii), ...codesIn(text)].join(' ') };
}

/** If a text has these words, its `trigramRow` has at least one term of each group. */
export function trigramTerms(words: readonly SearchWord[]): string[][] {
  const longest = words.toSorted(([a], [b]) => b.length - a.length).slice(0, MOST_WORDS);
  return longest.flatMap((word) => {
    const ascii = toAscii(word[0]);
    if (ascii.length >= 3) return [word.map(toAscii)];
    const trigram = ascii.length === 1 ? spreadOut(ascii) : spreadOut(ascii).slice(1, -1);
    return [trigram, ...codesIn(word[0])].map((term) => [term]);
  });
}
