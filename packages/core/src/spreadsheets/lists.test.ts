import { describe, expect, test } from 'vitest';
import { read } from '../../../../test/support/sheet-reading';
import { UNCALCULATED } from './sheet';

function centres(rows, options) {
  const reading = read('cost-centres', rows, options);
  return { ...reading, budgets: reading.values.map(({ budget }) => budget) };
}
const column = (cells, options) =>
  centres(['Code|Name|Budget', ...cells.map((cell, n) => [`C${n}`, 'Lab', cell])], options);

describe('a budget', () => {
  test.each([
    ['EUR', ['€5', '5 eur'], ['¥5,000,000', '£5', '5 kr', 'US$5', '5 zł']],
    ['USD', ['$5', 'US$ 5'], ['C$5', 'R$5', '€5']],
    ['CAD', ['$5', 'C$5', 'CA$5'], ['US$5']],
    ['SEK', ['5 kr', '5 kr.'], ['5 Kč']],
    ['CHF', ['Fr. 5', 'CHF 5'], ['5 Ft']],
    ['JPY', ['¥5', '￥5'], ['CN¥5']],
  ])('in %s may be written %j, but not %j', (currency, own, others) => {
    expect(column([...own, ...others], { company: { currency } })).toMatchObject({
      budgets: own.map(() => '5'),
      problems: others.map(() => [
        expect.any(Number),
        'Budget',
        expect.stringContaining(`Give this amount in ${currency}`),
      ]),
    });
  });

  test('is in thousands where its currency has no third decimal', () => {
    expect(column(['€50,000', '€1,234']).budgets).toEqual(['50000', '1234']);
    expect(column(['12.500', '1.234']).budgets).toEqual(['12500', '1234']);
    expect(column(['50,000'], { company: { currency: 'KWD' } })).toMatchObject({
      budgets: [],
      choices: { decimalMark: null },
    });
  });

  test('is rounded if it was calculated, and never cleared by a formula without a result', () => {
    expect(column([100_000 / 3, '33333.33333', UNCALCULATED])).toMatchObject({
      budgets: ['33333.33', '33333.33'],
      problems: [[4, 'Budget', expect.stringContaining('no saved result')]],
    });
  });

  test.each([[['Code|Name|Budget (in thousands)']], [['Code|Name|Budget (€’000)']], [['Code|Name|Budget', '||TEUR']]])(
    'under %j is not taken at face value',
    (top) => {
      expect(centres([...top, '1|Lab|50']).problem.message).toContain('not in single units');
    },
  );

  test('that adds up the others is a total only if the row is no cost centre like them', () => {
    const rows = ['Code|Name|Budget', '1|Lab|100', '2|Yard|200'];
    for (const total of ['|All sites|300', 'ALL|Company total|300'])
      expect(centres([...rows, total])).toMatchObject({ budgets: ['100', '200'], problems: [] });
    expect(centres([...rows, '3|Office|300'])).toMatchObject({
      budgets: ['100', '200', '300'],
      notes: [expect.stringContaining('If it is a total')],
    });
  });
});

describe('a budget’s year', () => {
  test.each([
    [['Code|Name|Budget 2026|Budget 2027|Budget 2028', '1|Lab|1|5|9'], 2027, { budget2026: '1', budget2028: '9' }],
    [['Code|Name|Budget|Budget FY27', '1|Lab|1|5'], 2027],
    [['||2026|2027', 'Code|Name|Budget|Budget', '1|Lab|1|5'], 2027, { budget2026: '1' }],
    [['Code|Name|Budget|Budget', '||2026|2027', '1|Lab|1|5'], 2027, { budget2026: '1' }],
    [['Code|Name|Budget (as of 2026-12-30)', '1|Lab|5'], 2027],
    [['Budgets, printed 30 December 2026', 'Code|Name|Budget', '1|Lab|5'], 2027],
    [['Code|Name|Budget 2028', '1|Lab|5'], 2028],
    [["Code|Name|Budget '28", '1|Lab|5'], 2028],
    [['Code|Name|Budget ’26|Budget ’27', '1|Lab|1|5'], 2027, { budget2026: '1' }],
    [['Code|Name|FY28 budget', '1|Lab|5'], 2028],
    [['Code|Name|FY’28 budget', '1|Lab|5'], 2028],
    [['Code|Name|fy_28_budget', '1|Lab|5'], 2028],
    [[['Code', 'Name', 2026, 2027, 2028], '1|Lab|1|5|9'], 2027, { budget2026: '1', budget2028: '9' }],
    [['Code|Name|FY28 (EUR)', '1|Lab|5'], 2028],
    [['Code|Name|2027|Budget 2028', '1|Lab|1|5'], 2028],
    [['||Actual|Budget', 'Code|Name|2027|2028', '1|Lab|1|5'], 2028],
    [['Code|Name|budget_2026|budget_2028', '1|Lab|1|5'], 2028, { budget2026: '1' }],
    [['Budget plan 2028', 'Code|Name|Budget', '1|Lab|5'], 2028],
    [['Code|Name|Year|Budget', '1|Lab|2026|5'], 2026],
  ])('in %j is %i', (rows, budgetYear, further = {}) => {
    const years = [String(budgetYear), ...Object.keys(further).map((name) => name.slice(-4))].sort();
    const ending = budgetYear === 2027 ? '' : '. Those for 2027 stay as they are';
    const note = expect.stringMatching(`^These budgets are for ${years.join('(,| and|, and) ')}${ending}$`);
    const reading = centres(rows);
    expect(reading).toMatchObject({ budgetYear, notes: years.join() === '2027' ? [] : [note] });
    expect(reading.values).toEqual([{ code: '1', name: 'Lab', budget: '5', ...further }]);
  });

  test('a further year’s column is checked like the first, and can be left out or matched', () => {
    const top = 'Code|Name|Budget 2027|Budget 2028';
    expect(centres([top, '1|Lab|5|-1', '2|Yard|5|£9', '3|Shop|5|50,000'])).toMatchObject({
      values: [{ budget2028: '50000' }],
      problems: [2, 3].map((row) => [row, 'Budget 2028', expect.any(String)]),
    });
    expect(centres([`${top} (in thousands)`, '1|Lab|5|9']).problem.message).toContain('not in single units');

    const given = (options) => centres([top, '1|Lab|5|9'], options);
    const lab = { code: '1', name: 'Lab' };
    expect(given({ columns: { budget2028: null } }).values).toEqual([{ ...lab, budget: '5' }]);
    expect(given({ budgetYear: 2028 }).values).toEqual([{ ...lab, budget: '9' }]);
    expect(given({ columns: { budget: 'Budget 2027', budget2029: 'Budget 2028' } }).values).toEqual([
      { ...lab, budget: '5', budget2029: '9' },
    ]);
    expect(given({ columns: { budget: null, budget2028: 'Budget 2028' } }).values).toEqual([
      { ...lab, budget2028: '9' },
    ]);
    expect(given({ columns: { budget: 'Budget 2028', budget2028: 'Budget 2027' } }).problem.message).toContain(
      'Two columns',
    );
  });

  test.each(['Budget 28', 'Approved budget', 'Plan 2028', '2027 (actual)'])(
    'is not guessed from “%s”, and the preview names the column',
    (header) => {
      expect(centres([`Code|Name|${header}`, '1|Lab|5'])).toMatchObject({
        budgets: [undefined],
        notes: [`No budgets are imported. If “${header}” has them, match that column to Budget`],
      });
    },
  );

  test('is not looked for once the person has left the budgets out', () => {
    expect(centres(['Code|Name|2027', '1|Lab|5'], { columns: { budget: null } })).toMatchObject({
      budgets: [undefined],
      notes: [],
    });
  });

  test('follows the column that the person matches, and is the same in every row', () => {
    expect(
      centres(['Code|Name|Budget 2026|Budget 2027', '1|Lab|1|5'], { columns: { budget: 'Budget 2026' } }),
    ).toMatchObject({ budgets: ['1'], budgetYear: 2026 });
    expect(centres(['Code|Name|Year|Budget', '1|Lab|2026|1', '1|Lab|2027|5'])).toMatchObject({
      budgets: ['5'],
      problems: [[2, 'Year', expect.stringContaining('for 2026, not 2027')]],
    });
  });

  test('is asked for where a financial year could be named after either end', () => {
    const company = { financialYearStartMonth: 4 };
    const under = (header, options) => centres([`Code|Name|${header}`, '1|Lab|5'], { company, ...options });
    expect(under('Budget 2026').budgetYear).toBe(2026);
    expect(under('Budget 2027/28').budgetYear).toBe(2027);
    expect(under('Budget 2027').problem).toMatchObject({
      message: expect.stringContaining('2026–2027 or 2027–2028'),
      choice: 'budgetYear',
    });
    expect(under('Budget 2027', { budgetYear: 2026 })).toMatchObject({ budgets: ['5'], budgetYear: 2026 });

    const beside = (headers, options) => centres([`Code|Name|${headers}`, '1|Lab|5|9'], { company, ...options });
    expect(beside('FY27|FY28', { budgetYear: 2026 }).values).toMatchObject([{ budget: '5', budget2027: '9' }]);
    expect(beside('FY27|FY28', { budgetYear: 2027 }).values).toMatchObject([{ budget: '5', budget2028: '9' }]);
    expect(beside('Budget|Budget 2028').notes).toEqual([expect.stringContaining('so it is left out')]);
  });
});

describe('a rate', () => {
  const rates = (rows, options) => read('exchange-rates', rows, options);

  test('is for one unit of the company’s currency', () => {
    expect(rates(['currency|units|rate|base', 'JPY|100|0.6159|EUR', 'USD|1|1.17|EUR', 'GBP|1|0.75|USD'])).toMatchObject(
      {
        values: [{ currency: 'USD' }],
        problems: [
          [2, 'units', 'This rate is for 100 units. Give how much JPY 1 EUR buys'],
          [4, 'base', 'This rate is against USD. Give it against EUR'],
        ],
      },
    );
    expect(rates(['Currency|Rate (per 100)', 'JPY|0.6159']).problem.message).toContain('not in single units');
  });

  test.each([
    '2020-03-13',
    '2020-03-13T16:00:00Z',
    '13 March 2020',
    '13-Mar-20',
    'March 13, 2020',
    '13.03.2020',
    '13. März 2020',
    '13 de marzo de 2020',
    '3/13/2020',
    '13/03/20',
    '20200313',
    '43903',
  ])('has the date %s of its file', (date) => {
    for (const rows of [
      ['Currency|Rate|Date', `USD|1.11|${date}`],
      ['Date|USD|GBP', `${date}|1.11|0.89`],
    ])
      expect(rates(rows)).toMatchObject({
        values: expect.arrayContaining([{ currency: 'USD', rate: '1.11', date: '2020-03-13' }]),
        notes: [expect.stringContaining('Rates of 13 March 2020')],
      });
  });

  test('takes its date from a title, and the newest of several counts', () => {
    expect(rates(['Rates as of 1 March 2027', 'Currency|Rate', 'USD|1.1']).values).toMatchObject([
      { date: '2027-03-01' },
    ]);
    expect(rates(['Date|Currency|Rate', '2027-03-01|USD|1.1', '2027-03-02|USD|1.2']).values).toMatchObject([
      { rate: '1.2' },
    ]);
  });

  test.each([
    [(date) => ['Currency|Rate|Date', `USD|1.1|${date}`]],
    [(date) => [`Rates as of ${date}`, 'Currency|Rate', 'USD|1.1']],
    [(date) => ['Date|USD|EUR', `${date}|1.1|1`]],
  ])('may be dated tomorrow, for another time zone, but no later (%#)', (dated) => {
    for (const tomorrow of ['2027-03-11', '11/03/2027'])
      expect(rates(dated(tomorrow))).toMatchObject({ values: [{ date: '2027-03-11' }], problems: [] });
    const { values, problems } = rates(dated('2027-03-12'));
    expect(values).toEqual([]);
    expect(problems[0]).toContain('This rate is dated 12 March 2027, which is in the future');
  });

  test('of the future does not take the place of today’s', () => {
    expect(rates(['Date|Currency|Rate', '2027-03-10|USD|1.1', '2072-03-09|USD|1.2'])).toMatchObject({
      values: [{ rate: '1.1' }],
      problems: [[3, 'Date', expect.stringContaining('in the future')]],
    });
  });

  test('asks for the order of day and month only if both have passed', () => {
    expect(rates(['Currency|Rate|Date', 'USD|1.1|09/03/2027']).values).toMatchObject([{ date: '2027-03-09' }]);
    for (const rows of [
      ['Currency|Rate|Date', 'USD|1.1|01/02/2027'],
      ['Date|USD|GBP', '01/02/2027|1.1|0.8', '02/01/2027|1.2|0.9'],
    ]) {
      expect(rates(rows)).toMatchObject({ values: [], choices: { dateOrder: null } });
      expect(rates(rows, { dateOrder: 'day-first' }).values[0]).toEqual({
        currency: 'USD',
        rate: '1.1',
        date: '2027-02-01',
      });
    }
  });
});

test('a limit that shows its currency keeps it', () => {
  expect(read('users', ['Name|Email|Limit', 'Kim|k@b.test|€5,000']).values).toMatchObject([
    { approvalLimit: '5000', currency: 'EUR' },
  ]);
});

test('a person is never taken for the sum of the others', () => {
  const rows = ['Name|Email|Limit', 'Kim|k@b.test|100', 'Lee|l@b.test|200', 'Suma Rao|suma@b.test|300', 'Ann||600'];
  expect(read('users', rows)).toMatchObject({
    values: { length: 3 },
    problems: [[5, 'Email', expect.any(String)]],
    notes: [],
  });
});

test('Western text is read without a question', () => {
  const names = [
    'Müller & Söhne',
    'Frères Lumière',
    'São João Soluções',
    'Søren Ærø',
    'Pääkaupunki',
    'Forlì',
    'Peña Nº 1',
    'Sand 2 m³, £5',
  ];
  expect(read('suppliers', ['Name', ...names], { sheet: { encoding: 'windows-1252' } })).toMatchObject({
    values: names.map((name) => ({ name })),
    notes: [expect.stringContaining('If “Müller & Söhne” looks wrong')],
    choices: { encoding: 'windows-1252' },
  });
});

test.each(['Wiœniewski', 'Œwiderski', 'KoŸlak', 'Kovács Gyõzõ', 'ßí Ëè'])(
  '%s is not taken for Western text',
  (name) => {
    expect(read('suppliers', ['Name', name], { sheet: { encoding: 'windows-1252' } })).toMatchObject({
      values: [],
      problem: { choice: 'encoding' },
    });
  },
);

test.each(['Receiver', 'Goods-in', 'goods receiver', 'Receiving'])('%s is the role Receiver', (role) => {
  expect(read('users', ['Name|Email|Roles', `Wim|wim@b.test|Requester and ${role}`]).values).toMatchObject([
    { roles: ['requester', 'receiver'] },
  ]);
});
