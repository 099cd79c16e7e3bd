import { expect, test } from 'vitest';
import { planTransfers } from './plan-transfers';
import { structuredReference } from './references';

const ACCOUNT = { iban: 'DE02120300000000202051', bic: null, holder: 'Birch', sepaName: 'Birch' };
const PAYER = { ...ACCOUNT, hasAddress: true };
const RF = 'RF18 5390 0754 7034';

function invoice(number, { supplier = 'Birch', minor = 100, currency = 'EUR', account, shared, ...rest } = {}) {
  return {
    invoice: { id: Math.random(), number, shared },
    amount: { minor, currency },
    supplier: { id: supplier, name: supplier },
    account: { ...ACCOUNT, ...account },
    paymentReference: null,
    ...rest,
  };
}

test('a supplier gets one transfer in each currency, and one for each invoice with a structured reference', () => {
  const transfers = planTransfers(PAYER, [
    invoice('U-1', { currency: 'USD' }),
    invoice('C-1', { supplier: 'Cedar' }),
    invoice('B-1'),
    invoice('B-2', { paymentReference: 'Customer 77' }),
    invoice('B-3', { paymentReference: RF }),
    invoice('B-4', { paymentReference: RF }),
    invoice('B-5', { paymentReference: 'RF712348231', shared: true }),
    invoice('B-5', { paymentReference: 'RF712348231', shared: true }),
  ]);
  expect(
    transfers.map(({ amount, reference, texts, byHand }) => [amount.minor, reference?.value ?? texts, byHand]),
  ).toEqual([
    [200, ['B-1', 'B-2 Customer 77'], null],
    [100, 'RF18539007547034', null],
    [100, 'RF18539007547034', null],
    [200, 'RF712348231', null],
    [100, ['C-1'], null],
    [100, ['U-1'], 'currency'],
  ]);
});

const SWISS = { iban: 'CH9300762011623852957' };

test.each([
  ['country', { account: { iban: 'TR330006100519786457841326' } }],
  ['country', {}, { iban: 'AE070331234567890123456' }],
  ['qr_account', { account: { iban: 'CH4431999123000889012', bic: 'POFICHBEXXX' } }],
  ['no_bic', { account: SWISS }],
  ['no_address', { account: { ...SWISS, bic: 'UBSWCHZH80A' } }, { hasAddress: false }],
  [null, { account: { ...SWISS, bic: 'UBSWCHZH80A' } }],
  [null, { minor: 99_999_999_999 }, { hasAddress: false }],
  ['amount', { minor: 100_000_000_000 }],
  ['name', { account: { sepaName: '' } }],
])('why SEPA cannot carry a transfer: %s', (reason, fields, payer = {}) => {
  expect(planTransfers({ ...PAYER, ...payer }, [invoice('R-1', fields)])[0].byHand).toBe(reason);
});

test('a reference is structured only with the right check digits, and an account of its country', () => {
  const belgian = '+++090/9337/55493+++';
  expect([
    structuredReference(RF.toLowerCase(), 'DE'),
    structuredReference(belgian, 'BE68'),
    structuredReference('21 00000 00003 13947 14300 09017', 'CH4431999'),
  ]).toEqual([
    { scheme: 'iso', value: 'RF18539007547034' },
    { scheme: 'belgian', value: '090933755493' },
    { scheme: 'swiss', value: '210000000003139471430009017' },
  ]);
  const others = [
    ['RF19 5390 0754 7034', 'DE'],
    [belgian, 'DE'],
    ['+++090/9337/55494+++', 'BE68'],
  ];
  expect(others.map(([text, iban]) => structuredReference(text, iban))).toEqual([null, null, null]);
});
