import { bareName } from '../incoming-invoices/match-parties';
import { fold } from '../text-matching';
import type { Booking } from './bookings';
import type { MatchReason } from './schemas';

// A booking and a record are compared by keys, so that each look-up takes the same time however many records there are.

const MOST_WORDS = 8;
const SHORTEST_KEY = 3;

/** Banks write ü as u or as ue, and change the signs between a number's parts. */
const wordsOf = (text: string) =>
  fold(text)
    .replace(/([aou])e/g, '$1')
    .match(/\p{L}+|\p{N}+/gu) ?? [];

const keysOf = (reason: MatchReason, texts: readonly string[]) =>
  texts
    .map((text) => wordsOf(text).slice(0, MOST_WORDS).join(''))
    .filter((key) => key.length >= SHORTEST_KEY)
    .map((key) => ({ reason, key }));

export function recordKeys(record: { ibans: readonly string[]; names: readonly string[]; numbers: readonly string[] }) {
  return [
    ...record.ibans.map((key) => ({ reason: 'iban' as const, key })),
    ...keysOf('name', record.names.map(bareName)),
    ...keysOf('number', record.numbers),
  ];
}

function runsOfWords(text: string): string[] {
  const words = wordsOf(text);
  const runs: string[] = [];
  for (let start = 0; start < words.length; start++) {
    let run = '';
    for (const word of words.slice(start, start + MOST_WORDS)) runs.push((run += word));
  }
  return runs;
}

export function bookingKeys({ iban, name, text, endToEndIds }: Booking): Record<MatchReason, string[]> {
  const inText = runsOfWords([text, ...endToEndIds.slice(0, 1)].join(' '));
  return { iban: iban === null ? [] : [iban], name: name ? runsOfWords(name) : inText, number: inText };
}
