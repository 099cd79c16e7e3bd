import { fold, referenceKey } from '../text-matching';
import { requestNumber } from './request-number';

/** One word of a search, as the spellings that count as a match. */
export type SearchWord = readonly [typed: string, ...others: string[]];

/** A request number without all of its leading zeros. */
const SHORT_NUMBER = /^pr-(\d{4})-(\d{1,3})$/;

const wordsIn = (text: string) => [...new Set(text.match(/\S+/g))];

function spellingsOf(word: string): SearchWord {
  const [, year, serial] = SHORT_NUMBER.exec(word) ?? [];
  return serial ? [word, fold(requestNumber(Number(year), Number(serial)))] : [word];
}

/** Splits a query that is already folded. A text matches when it contains every word, anywhere and in any order. */
export const searchWords = (query: string): SearchWord[] => wordsIn(query).map(spellingsOf);

/** Whether a folded text matches a query as it was typed. */
export function matchesSearch(text: string, query: string): boolean {
  return searchWords(fold(query)).every((word) => word.some((spelling) => text.includes(spelling)));
}

/** What a request is found by. Add only what everyone who sees the request can read on it. */
export interface SearchedFields {
  number: string;
  title: string;
  requesterName: string;
  /** The supplier of the selected offer. */
  supplierName?: string | null;
  lineDescriptions?: readonly string[];
  invoiceNumbers?: readonly string[];
}

/** The folded words of a request, sorted and each once. An invoice number is found with or without its spaces. */
export function requestSearchText(fields: SearchedFields): string {
  const { number, title, requesterName, supplierName, lineDescriptions = [], invoiceNumbers = [] } = fields;
  const invoices = [...invoiceNumbers, ...invoiceNumbers.map(referenceKey)];
  const text = [number, title, requesterName, supplierName ?? '', ...lineDescriptions, ...invoices].join(' ');
  return wordsIn(fold(text)).sort().join(' ');
}
