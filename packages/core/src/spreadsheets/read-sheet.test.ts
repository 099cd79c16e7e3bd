import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { read } from '../../../../test/support/sheet-reading';
import { guardFormula, unguardFormula } from './formats';

describe('headers', () => {
  test('are recognised whatever their case and punctuation, below a title, among unknown columns', () => {
    const lines = [
      'Company|Aldergate',
      'supplierID|contactName|companyName|VAT-No.|E-MAIL|Activated',
      '1|Kim|Birch|DE1|a@b.test|no',
    ];
    expect(read('suppliers', lines).values).toEqual([
      { name: 'Birch', taxNumber: 'DE1', email: 'a@b.test', active: false },
    ]);
  });

  test.each([
    ['First name|Last name', 'Kim|de Vries'],
    ['Vorname|Name', 'Kim|de Vries'],
    ['Name|Surname', 'Kim|de Vries'],
    ['Name|Surname', 'Kim de Vries|de Vries'],
    ['Display name|Given name|Family name', 'Kim de Vries|Kimberly|Vries'],
  ])('%s give the whole name from %s', (header, row) => {
    expect(read('users', [`${header}|Email`, `${row}|KIM@b.test`]).values).toEqual([
      { name: 'Kim de Vries', email: 'kim@b.test' },
    ]);
  });

  test('can be matched by hand, or left out', () => {
    const lines = ['Creditor|Group|Tax ID', 'Birch|A|DE1'];
    expect(read('suppliers', lines).problem.message).toContain('No column was found for “Name”');
    expect(read('suppliers', lines, { columns: { name: 'creditor', category: null } }).values).toEqual([
      { name: 'Birch', taxNumber: 'DE1' },
    ]);
    expect(read('suppliers', lines, { columns: { name: 'Firm' } }).problem.message).toBe(
      'The file has no column “Firm”',
    );
    expect(read('suppliers', lines, { columns: { title: 'Creditor' } }).problem.message).toContain(
      'There is no field “title”',
    );
  });
});

describe('numbers', () => {
  const budgets = (...cells) =>
    read('cost-centres', ['Code|Name|Budget 2027', ...cells.map((cell) => ['007', 'Lab', cell])]);

  test.each([
    [
      ['€1,234.50', '2,000', '3 000 EUR'],
      ['1234.5', '2000', '3000'],
    ],
    [
      ['1.234,50 €', '2.000', '3.000,-'],
      ['1234.5', '2000', '3000'],
    ],
    [
      ['1.200.000', '2.000', '1’500'],
      ['1200000', '2000', '1500'],
    ],
    [
      ['1.25E+04', 0.1 + 0.2, ''],
      ['12500', '0.3', null],
    ],
  ])('%j are read by what their column shows', (cells, expected) => {
    expect(budgets(...cells).values).toEqual(expected.map((budget) => ({ code: '007', name: 'Lab', budget })));
  });

  test('that could be read two ways are a problem that says so', () => {
    const twoWays = [2, 'Budget 2027', expect.stringMatching(/^1,234 could be read two ways.*write 1234 or 1.2340$/)];
    expect(budgets('1,234', '500').problems).toEqual([twoWays]);
    expect(budgets('1,234', '1.5', '1,5').problems).toEqual([twoWays]);
  });

  test('in another currency are not taken at face value', () => {
    expect(budgets('500 USD').problems).toEqual([[2, 'Budget 2027', 'Give this amount in EUR, not USD']]);
    expect(read('cost-centres', ['Code|Name|Budget (USD)', '1|Lab|500']).problems).toHaveLength(1);
  });

  test('only the word makes a limit unlimited', () => {
    const { values } = read('users', [
      'Name|Email|Limit',
      ...['', 'n/a', 'UNLIMITED'].map((limit) => `Kim|k@b.test|${limit}`),
    ]);
    expect(values.map(({ approvalLimit }) => approvalLimit)).toEqual(['0', '0', null]);
  });
});

describe('rows', () => {
  test('name each fault with its row and column', () => {
    const { values, problems } = read('users', [
      'Name|Mail|Role|Status',
      'Kim|k@b.test|Pre-approver; final_approver and Admin|Active',
      '|nobody|Welder|Maybe',
    ]);
    expect(values).toMatchObject([{ roles: ['pre_approver', 'final_approver', 'admin'], active: true }]);
    expect(problems).toEqual([
      [3, 'Role', expect.stringContaining('Use these roles: Requester')],
      [3, 'Status', 'Use Yes or No'],
      [3, 'Name', 'Enter a name'],
      [3, 'Mail', 'This is not an e-mail address'],
    ]);
  });

  test('with surplus cells are never shifted', () => {
    const { values, problems } = read('suppliers', ['Name|Category', 'Birch| Sons|Wood', 'Ash| Sons|', 'Elm|NULL']);
    expect(values).toEqual([{ name: 'Elm', category: '' }]);
    expect(problems).toEqual([2, 3].map((row) => [row, null, expect.stringContaining('more cells than the header')]));
  });

  test('that add up the others are skipped, but a supplier may be called Total', () => {
    expect(read('cost-centres', ['Code|Name|Budget', '1|Lab|5', 'Total||5'])).toMatchObject({
      values: [{ code: '1' }],
      problems: [],
    });
    expect(read('suppliers', ['Name', 'Total']).values).toEqual([{ name: 'Total' }]);
  });

  test('that repeat the header are skipped', () => {
    expect(read('suppliers', ['Name|VAT', 'Ash|1', 'Name|VAT', 'Elm|2']).values).toMatchObject([
      { name: 'Ash' },
      { name: 'Elm' },
    ]);
  });

  test('that a spreadsheet or an encoding has damaged are refused', () => {
    expect(read('suppliers', ['Name|VAT', 'Jos\ufffd|1', 'Birch|1.23457E+11', 'Ash|#N/A', '#REF!|2']).problems).toEqual(
      [
        [2, 'Name', expect.stringContaining('letters could not be read')],
        [3, 'VAT', expect.stringContaining('cut digits off')],
        [4, 'VAT', expect.stringContaining('A formula has failed')],
        [5, 'Name', expect.stringContaining('A formula has failed')],
      ],
    );
  });
});

describe('a bank’s rates', () => {
  const lines = ['Date| USD| GBP| CZK| CYP|', '12 April 2026|9|9|9|N/A|', '13 April 2026| 1.25| 0.8| 24.378|N/A|'];
  const rates = (currency) =>
    read('exchange-rates', lines, { company: { currency } }).values.map((each) => `${each.currency} ${each.rate}`);

  test('run across, and the newest day counts', () => {
    expect(rates('EUR')).toEqual(['USD 1.25', 'GBP 0.8', 'CZK 24.378']);
  });

  test('become cross rates for a company in another currency, which must be among them', () => {
    expect(rates('GBP')).toEqual(['USD 1.5625', 'CZK 30.4725', 'EUR 1.25']);
    expect(read('exchange-rates', lines, { company: { currency: 'AED' } }).problem.message).toContain(
      'without a clear rate for AED',
    );
  });
});

describe('lines', () => {
  test.each([
    [['Qty|Item|Price each', '2|Bolt|0,16400'], ''],
    [['Bolt|2|0.164'], ''],
    [['2|Bolt|$0.164'], ''],
    [['Bolt|2|unit|0.164|0.33'], 'unit'],
  ])('are read from %j', (lines, unit) => {
    expect(read('lines', lines).values).toEqual([{ description: 'Bolt', quantity: '2', unit, estUnitPrice: '0.164' }]);
  });

  test('need a header where their order leaves doubt', () => {
    expect(read('lines', ['1|Bolt|2|0.164']).problem.message).toContain('header row');
  });

  test('are at most 100', () => {
    expect(read('lines', Array(100).fill('Bolt|1|2')).values).toHaveLength(100);
    expect(read('lines', Array(101).fill('Bolt|1|2'))).toMatchObject({
      values: [],
      problem: { row: 101, message: 'A request can have at most 100 lines' },
    });
  });
});

test('a guarded cell never begins like a formula, and the guard comes off again', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."'=+-@＝＋－＠\t\r\n\0a1 ") });
  fc.assert(
    fc.property(texts, (text) => {
      expect(guardFormula(text)).toMatch(/^($|['a1 ])/);
      expect(unguardFormula(guardFormula(text))).toBe(text);
    }),
    { seed: 16 },
  );
});
