import { createApi } from '@countersign/client';
import { LANGUAGES } from '@countersign/messages';
import * as server from '@countersign/messages/en/server';
import * as shared from '@countersign/messages/en/shared';
import { readServerCatalogue } from '@countersign/messages/server-catalogue';

/** The same person, on a device that shows this language. */
export function speaking({ url }, person, language) {
  const api = createApi({ serverUrl: () => url, token: () => person.token, language: () => language });
  const fetch = (method, path, body) => person.fetch(method, path, body, { 'accept-language': language });
  return { ...person, ...api, fetch, language };
}

const sentencesOf = (tree) =>
  Object.values(tree).flatMap((each) => (typeof each === 'string' ? each : sentencesOf(each)));

const wordsOf = (text) => text.toLowerCase().match(/\p{L}{4,}/gu) ?? [];

function vocabularyOf(language) {
  const catalogue = language === 'en' ? { ...shared, ...server } : readServerCatalogue(language);
  const monthName = new Intl.DateTimeFormat(language, { month: 'long' });
  const months = Array.from({ length: 12 }, (_, month) => monthName.format(new Date(2031, month, 15)));
  return new Set(wordsOf([...sentencesOf(catalogue), ...months].join(' ').replace(/{{.*?}}/g, ' ')));
}

const VOCABULARIES = Object.fromEntries(LANGUAGES.map((language) => [language, vocabularyOf(language)]));

/** The words of a text that another language's catalogue has, and this language's does not. */
export function foreignWords(text, language) {
  const { [language]: own, ...others } = VOCABULARIES;
  return [...new Set(wordsOf(text))].filter(
    (word) => !own.has(word) && Object.values(others).some((other) => other.has(word)),
  );
}
