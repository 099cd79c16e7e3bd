import { statementWarnings, toDecimal } from '@countersign/core';
import { expect, test } from 'vitest';
import { camt } from '../../../../../test/support/camt';
import { zip } from '../../../../../test/support/sample-files';
import { t } from '../../platform/english';
import { readStatements } from './read-statements';

const OURS = { account: 'DE89370400440532013000', day: '2031-03-10' };

const read = (content) => readStatements({ name: 'statement', bytes: Buffer.from(content) });
const bookingsOf = async (entries, fields) => (await read(camt({ ...OURS, ...fields }, entries))).bookings;
const brief = ({ bookings }) =>
  bookings.map(({ amount, endToEndIds }) => [toDecimal(amount), ...endToEndIds].join(' '));
const briefOf = async (entries, fields) => brief({ bookings: await bookingsOf(entries, fields) });
const warningsOf = async (content) =>
  statementWarnings((await read(content)).statements, [OURS.account]).map(({ code }) => code);

const DETAILS = [
  { amount: '100', id: 'A' },
  { amount: '200', id: 'B' },
];

test.each(['053', '054'].flatMap((kind) => ['02', '04', '08'].map((version) => ({ kind, version }))))(
  'camt.$kind in version .$version is read, with or without prefixes',
  async (fields) => {
    const debit = {
      amount: '12.5',
      id: '00384068',
      name: 'Müller & Söhne',
      iban: 'de02 1203 0000 0000 2020 51',
      text: 'R-7',
      charges: '0.50',
    };
    const xml = camt({ ...OURS, ...fields }, [
      debit,
      { amount: '300', details: DETAILS },
      { amount: '5', status: 'PDNG' },
      { amount: '9', credit: true },
    ]);
    const { bookings } = await read(xml);
    expect(bookings).toMatchObject([
      {
        booked: true,
        bookedOn: OURS.day,
        endToEndIds: ['00384068'],
        name: 'Müller & Söhne',
        iban: 'DE02120300000000202051',
        text: 'R-7',
        ordered: [{ minor: 1250 }, { minor: 1200 }],
      },
      { amount: { minor: 10000 }, endToEndIds: ['A'] },
      { amount: { minor: 20000 }, endToEndIds: ['B'] },
      { booked: false },
    ]);
    expect((await read(xml.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:').replace('xmlns=', 'xmlns:ns2='))).bookings).toEqual(
      bookings,
    );
  },
);

test('amounts and days count as the bank wrote them, and an entry that cannot be read is reported', async () => {
  const days = ['2031-03-09+01:00', '2031-03-09T23:30:00-05:00', '2031-03-09Z', ''];
  const bookings = await bookingsOf(
    ['7', '7.5', '01.00', '.850'].map((amount, index) => ({ amount, day: days[index], id: 'NOTPROVIDED' })),
  );
  expect(brief({ bookings })).toEqual(['7.00', '7.50', '1.00', '0.85']);
  expect(bookings.map(({ bookedOn }) => bookedOn)).toEqual(['2031-03-09', '2031-03-09', '2031-03-09', OURS.day]);

  const { statements } = await read(
    camt(OURS, [{ amount: '1,5' }, { amount: '1', day: '2031-02-30' }, { amount: '1', currency: 'EURO' }]),
  );
  expect(statements).toMatchObject([{ unreadable: 3 }]);
});

test('a batch counts by its details only if they add up, and a lone detail has its entry’s amount', async () => {
  expect(await briefOf([{ amount: '250', details: DETAILS }])).toEqual(['250.00 A B']);
  expect(await briefOf([{ amount: '300', details: [{ id: 'A' }, { id: 'B' }] }])).toEqual(['300.00 A B']);
  expect(await briefOf([{ amount: '90', details: [DETAILS[0]] }])).toEqual(['90.00 A']);
  expect(await briefOf([{ amount: '301', details: [DETAILS[0], { ...DETAILS[1], charges: '1' }] }])).toEqual([
    '100.00 A',
    '200.00 B',
  ]);
  const netted = await bookingsOf([{ amount: '100', details: [{ ...DETAILS[0], credit: true }, DETAILS[1]] }]);
  expect(netted.map(({ direction }) => direction)).toEqual(['in', 'out']);
});

test('either mark makes a reversal, which keeps its direction', async () => {
  const bookings = await bookingsOf([
    { amount: '1', credit: true, reversal: true },
    { amount: '2', credit: true, returned: 'AC04' },
    { amount: '3', reversal: true },
    { amount: '4', reversal: false },
  ]);
  expect(bookings.map(({ direction, reversal }) => [direction, reversal?.code])).toEqual([
    ['in', null],
    ['in', 'AC04'],
    ['out', null],
    ['out', undefined],
  ]);
});

test('the same money counts once, however many files of a ZIP show it', async () => {
  const twins = [{ amount: '40' }, { amount: '40' }];
  const statement = camt(OURS, [{ amount: '300', details: [] }, ...twins]);
  const inZip = async (...files) =>
    brief(await read(zip(Object.fromEntries(files.map((xml, index) => [`${index}.xml`, xml])))));
  const notification = (entries) => camt({ ...OURS, kind: '054' }, entries);
  const page = (number) =>
    camt({ ...OURS, page: [number, number === 2] }, [
      { amount: '300', reference: 'X', details: [DETAILS[number - 1]] },
    ]);

  expect(await inZip(statement, statement, notification([{ amount: '300', details: DETAILS }]))).toEqual([
    '100.00 A',
    '200.00 B',
    '40.00',
    '40.00',
  ]);
  expect(await inZip(statement, notification(DETAILS))).toEqual(['40.00', '40.00', '100.00 A', '200.00 B']);
  expect(await inZip(page(1), page(2))).toEqual(['100.00 A', '200.00 B']);
  expect(await inZip(...['1', '2'].map((id) => camt({ ...OURS, id }, [twins[0]])))).toEqual(['40.00', '40.00']);
});

test('a statement that is odd is read with a warning', async () => {
  const entries = [{ amount: '40' }, { amount: '5', status: 'INFO' }];
  expect(await warningsOf(camt({ ...OURS, account: '0532013000', balances: ['100', '60'] }, entries))).toEqual([]);
  expect(await warningsOf(camt({ ...OURS, balances: ['100', '55'] }, entries))).toEqual(['unbalanced']);
  expect(await warningsOf(camt({ ...OURS, account: 'NL00BANK1', page: [2, true] }, []))).toEqual([
    'other_account',
    'missing_page',
  ]);

  const two = camt(OURS, entries).replace(/<Stmt>.*<\/Stmt>/s, (one) => one + one.replace(OURS.day, 'next'));
  const { statements, leftOut } = await read(zip({ 'a.xml': two, 'a.pdf': '%PDF-1.4', '__MACOSX/._a.xml': '' }));
  expect([statements.length, leftOut.map(({ name }) => name)]).toEqual([2, ['a.pdf']]);
});

test('other encodings give the same names', async () => {
  const xml = camt(OURS, [{ amount: '1', name: 'Müller' }]);
  const files = [
    `\uFEFF${xml}`,
    Buffer.from(xml.replace('UTF-8', 'ISO-8859-15'), 'latin1'),
    Buffer.from(`\uFEFF${xml.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
  ];
  for (const file of files) expect((await read(file)).bookings).toMatchObject([{ name: 'Müller' }]);
});

const good = camt(OURS, [{ amount: '1', name: 'Müller' }]);

test.each([
  ['is empty', '', 'This file is empty'],
  ['is MT940', ':20:STARTUMS', 'download the statement as XML'],
  ['is cut off', good.slice(0, -30), 'cut off at line 3'],
  ['is not in the encoding that it names', Buffer.from(good, 'latin1'), 'in its encoding, UTF-8'],
  ['has a DTD', good.replace('<Document', '<!DOCTYPE Document><Document'), 'DOCTYPE'],
  ['is a payment file', '<Document><CstmrCdtTrfInitn/></Document>', 'holds no statement'],
  ['has too many entries', good.replace('<Ntry>', `${'<Ntry/>'.repeat(50_000)}<Ntry>`), 'for fewer days'],
  ['is a ZIP in a ZIP', zip({ 'inner.zip': zip({ 'a.xml': good }) }), 'ZIP inside a ZIP'],
])('a file that %s is refused with the cause', async (_, content, words) => {
  expect(await read(content).catch(({ problem }) => t(problem))).toContain(words);
});
