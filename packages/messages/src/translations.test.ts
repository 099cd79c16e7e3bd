import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import * as app from './en/app';
import * as consolePages from './en/console';
import * as imports from './en/imports';
import * as server from './en/server';
import * as shared from './en/shared';
import { LANGUAGES, preferredLanguage } from './languages';

const ENGLISH = { shared, app, console: consolePages, server };
const PLURAL = /_(zero|one|two|few|many|other)$/;

const read = (language, part) => JSON.parse(readFileSync(join(import.meta.dirname, language, `${part}.json`), 'utf8'));

const entriesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

/** A plural form may say "one line" without its count. */
const placeholdersOf = (code, text) =>
  [...new Set(text.match(/{{.*?}}|{{|}}/g))]
    .filter((each) => !(PLURAL.test(code) && /^{{count(, number)?}}$/.test(each)))
    .sort()
    .join(' ');

function faultsOf(translation, original, locale) {
  const [texts, english] = [new Map(entriesOf(translation)), new Map(entriesOf(original))];
  const categories = new Intl.PluralRules(locale).resolvedOptions().pluralCategories;
  const isSpoken = (code) => categories.includes(PLURAL.exec(code)?.[1]);
  const missing = [...english.keys()].filter((code) => !texts.has(code) && (!code.endsWith('_one') || isSpoken(code)));
  const faults = missing.map((code) => `${code} is missing`);
  for (const [code, text] of texts) {
    const source = english.get(code) ?? (isSpoken(code) ? english.get(code.replace(PLURAL, '_other')) : undefined);
    if (source === undefined) faults.push(`${code} is unknown`);
    else if (source !== '' && text.trim() === '') faults.push(`${code} is empty`);
    else if (placeholdersOf(code, text) !== placeholdersOf(code, source)) faults.push(`${code} has other parameters`);
  }
  return faults;
}

test('each language in the list has a folder, and each folder is in the list', () => {
  const folders = readdirSync(import.meta.dirname, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  expect(folders.map(({ name }) => name).sort()).toEqual(LANGUAGES.toSorted());
});

test.for(LANGUAGES.slice(1))('%s has every message of the English catalogue, with the same parameters', (language) => {
  const locale = read(language, 'shared').general.language;
  expect(new Intl.Locale(locale).language).toBe(language);
  const faults = Object.entries(ENGLISH).flatMap(([part, original]) =>
    faultsOf(read(language, part), original, locale).map((fault) => `${part}: ${fault}`),
  );
  expect(faults).toEqual([]);
});

test.for(LANGUAGES.slice(1))('%s has every list of the words that imports recognise', (language) => {
  const listsOf = ({ headers, roles, words }) =>
    entriesOf({ headers, roles, words })
      .map(([code]) => code)
      .sort();
  const catalogue = read(language, 'imports');
  expect(listsOf(catalogue)).toEqual(listsOf(imports));
  expect(catalogue.spellings).toBeTypeOf('object');
});

test.for(LANGUAGES)('%s has the patterns for lists that the library would use, since phones go by them', (language) => {
  const { general } = language === 'en' ? shared : read(language, 'shared');
  const byLibrary = (type) => new Intl.ListFormat(general.language, { type }).format(['{{others, list}}', '{{last}}']);
  expect(general.lists).toEqual({ and: byLibrary('conjunction'), or: byLibrary('disjunction') });
});

test('the comparison names each kind of fault, and allows the plural forms that a language has', () => {
  const original = { a: 'A', b: 'For {{total, money}}', c: 'C', n_one: '{{count}} day', n_other: '{{count}} days' };
  const polish = {
    b: 'Za {{total}}',
    c: ' ',
    d: 'D',
    n_one: 'Dzień',
    n_few: '{{count}} dni',
    n_other: '{{count}} dni',
  };
  expect(faultsOf({ ...polish, n_two: 'Dwa dni' }, original, 'pl')).toEqual([
    'a is missing',
    'b has other parameters',
    'c is empty',
    'd is unknown',
    'n_two is unknown',
  ]);
});

test('a device gets the first of its languages that there is a catalogue for', () => {
  expect(preferredLanguage(['it-CH', 'de-CH', 'en-US'])).toBe('de');
  expect(preferredLanguage(['tlh', 'fry'])).toBeUndefined();
});
