import fc from 'fast-check';
import { expect, test } from 'vitest';
import { t } from '../../../test/support/english';
import { addDays, formatDay } from './calendar';
import { amountProblem, money, toDecimal } from './money/money';
import { readTypedNumber } from './money/typed-number';
import { monthsIn, reportPeriod } from './periods';
import { PeriodQuery } from './reports/query-schemas';
import * as field from './schemas/fields';
import { listBankRates } from './spreadsheets/bank-rates';
import { numbersIn } from './spreadsheets/number-cells';
import { sheetWords } from './spreadsheets/words';

const RUNS = { seed: 2027, numRuns: 2000 };
const DECIMAL = /^-?\d+(\.\d+)?$/;

const textOf = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 7 });
const numberLike = fc.oneof(
  textOf('0', '1', '99', '234', '.', ',', '-'),
  textOf(..."019.,-+eE '’−٫٬٣۴५０€$\0\ud800", '000', 'e99', 'USD', 'kr.', 'Infinity', 'NaN', '0x', '9'.repeat(40)),
  fc.string({ unit: 'binary' }),
);
const anyNumber = fc.oneof(numberLike, fc.double({ noNaN: true, noDefaultInfinity: true }));
const dayLike = fc.oneof(
  fc
    .tuple(
      fc.constantFrom('0000', '1999', '2000', '2027', '2028', '2100', '2199', '9999', '+275760'),
      fc.constantFrom('00', '01', '02', '04', '12', '13', '2'),
      fc.constantFrom('00', '01', '28', '29', '30', '31', '32', '01T00:00Z', '01\n'),
    )
    .map((parts) => parts.join('-')),
  textOf('7', '31', ' ', '-', '/', 'January', 'Smarch', '2027'),
);

test('any text is read as a plain decimal or as no number, typed, sent or in a cell', () => {
  const long = ['9'.repeat(100_000), '1,23'.repeat(25_000), `1${',000'.repeat(25_000)}x`, '.'.repeat(100_000)];
  fc.assert(
    fc.property(anyNumber, (input) => {
      const typed = ['.', ','].flatMap((separator) => readTypedNumber(String(input), separator) ?? []);
      const sent = field.decimal('Enter it').safeParse(input).data;
      for (const number of [...typed, ...numbersIn(input), ...(sent ? [sent] : [])]) expect(number).toMatch(DECIMAL);
      if (sent && !amountProblem(sent, 'EUR'))
        expect(Number(toDecimal(money(sent, 'EUR'))) === Number(sent)).toBe(true);
    }),
    { ...RUNS, examples: long.map((text) => [text]) },
  );
});

test('a date is refused unless it is a day of the calendar, which every sum on days can then take', () => {
  fc.assert(
    fc.property(dayLike, fc.constantFrom('from', 'to'), (text, end) => {
      const { data } = PeriodQuery.safeParse({ [end]: text });
      if (!data?.[end]) return;
      expect(addDays(addDays(text, 1), -1)).toBe(text);
      expect(formatDay(text)).toMatch(/^\d\d? \w+ 2\d{3}$/);
      const period = reportPeriod({ today: '2027-03-10', financialYearStartMonth: 4 }, data);
      expect(monthsIn(period)).toContain(text.slice(0, 7));
    }),
    RUNS,
  );
});

test('a bank’s table of any dates and numbers gives a list or one problem', () => {
  const days = fc.array(fc.tuple(dayLike, anyNumber, anyNumber), { maxLength: 3 });
  fc.assert(
    fc.property(days, fc.constantFrom('EUR', 'USD'), (table, own) => {
      const rows = [['Date', 'USD', 'GBP'], ...table].map((cells, index) => ({ row: index + 1, cells }));
      const result = listBankRates(rows, { company: { currency: own, today: '2027-03-10' } }, sheetWords(t));
      if (!Array.isArray(result)) return void expect(t(result.problem.message)).toMatch(/rates/);
      for (const { cells } of result) for (const rate of numbersIn(cells[1])) expect(rate).toMatch(DECIMAL);
    }),
    RUNS,
  );
});
