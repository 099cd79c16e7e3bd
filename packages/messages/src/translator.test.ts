import { expect, onTestFinished, test, vi } from 'vitest';
import * as shared from './en/shared';
import { fieldError, fromFieldError } from './field-errors';
import { msg, verbatim } from './message';
import { createTranslator } from './translator';

const sample = {
  lines_one: '{{count, number}} line for {{total, money}}',
  lines_other: '{{count, number}} lines for {{total, money}}',
  signed: '{{title}} was signed by {{name}}',
  roles: '{{roles, list}}; {{roles, and}}; {{roles, or}}',
  help: 'Ask {{name}}, or read {{link}} first.',
};
const formats = { money: ({ amount }) => `€${amount}`, number: (value) => value.toLocaleString('de'), day: String };
const t = createTranslator({ ...shared, sample }, () => formats);

test('a count chooses the plural, and figures take the region’s formats', () => {
  const total = { amount: '5', currency: 'EUR' };
  expect(t('sample.lines', { count: 1, total })).toBe('1 line for €5');
  expect(t('sample.lines', { count: 1200, total })).toBe('1.200 lines for €5');
});

test('a plural category that the catalogue leaves out reads like the general one', () => {
  const sample = { lines_one: '{{count}} ligne', lines_other: '{{count}} lignes' };
  const french = createTranslator({ general: { language: 'fr-FR' }, sample }, () => formats);
  const lines = [0, 2, 1_000_000].map((count) => french('sample.lines', { count }));
  expect(lines).toEqual(['0 ligne', '2 lignes', '1000000 lignes']);
});

test('a list may hold messages', () => {
  const roles = [msg('role.buyer'), msg('role.finance'), 'Other'];
  expect(t('sample.roles', { roles })).toBe('Buyer, Finance, Other; Buyer, Finance and Other; Buyer, Finance or Other');
});

test('lists read the same on phones, which have no Intl.ListFormat', () => {
  vi.stubGlobal('Intl', { PluralRules: Intl.PluralRules });
  onTestFinished(() => vi.unstubAllGlobals());
  expect(t('sample.roles', { roles: ['A', 'B', 'C'] })).toBe('A, B, C; A, B and C; A, B or C');
  expect(t('sample.roles', { roles: ['A'] })).toBe('A; A; A');
});

test.for(['{{name}}', '{{- name}}', '$t(role.buyer)', '$& $1 $$', '<b>&amp;</b>', 'role.buyer', ''])(
  'what a user typed stays as it is: %s',
  (title) => expect(t('sample.signed', { title: verbatim(title), name: 'Ada' })).toBe(`${title} was signed by Ada`),
);

test('a message reads the same after it was stored, or passed through a schema', () => {
  const message = msg('stuck.cause.nobodyHasRole', { role: msg('role.buyer') });
  expect(t(JSON.parse(JSON.stringify(message)))).toBe('Nobody has the role Buyer.');
  expect(t(fromFieldError(fieldError('field.tooLong', { max: 80 })))).toBe('Use at most 80 characters');
  expect(t(fromFieldError('Invalid input'))).toBe('Invalid input');
});

test('an element takes its place inside the sentence', () => {
  const link = { href: '/guide' };
  expect(t.parts('sample.help', { link }, { name: 'link' })).toEqual(['Ask link, or read ', link, ' first.']);
});

test('a value that its format cannot write is an error', () => {
  expect(() => t('sample.roles', { roles: 7 })).toThrow(TypeError);
  expect(t('sample.roles', { roles: ['Buyer'] })).toBe('Buyer; Buyer; Buyer');
});
