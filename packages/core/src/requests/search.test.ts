import { expect, test } from 'vitest';
import { matchesSearch, requestSearchText } from './search';

const text = requestSearchText({
  number: 'PR-2027-0023',
  title: 'Standing desk, oak',
  requesterName: 'Zoë Müller',
  supplierName: '東京家具',
  lineDescriptions: ['Frame', 'Top 160×80'],
  invoiceNumbers: ['INV 77/A'],
});

test.each([
  '',
  'oak desk',
  ' DESK,  tand ',
  'k o',
  'PR-2027-23',
  'pr-2027-023 oak',
  'zoe 家',
  '0×8',
  'inv77/a',
  '77/A inv',
])('“%s” finds the request', (query) => expect(matchesSearch(text, query)).toBe(true));

test.each(['oak chair', 'oak,', 'deskoak', 'PR-2027-2', 'PR-2026-23', 'd%k'])('“%s” does not', (query) =>
  expect(matchesSearch(text, query)).toBe(false),
);
