import { describe, expect, test } from 'vitest';
import { read } from '../../../../test/support/sheet-reading';
import { toDecimal } from '../money/money';
import { estimatedTotal } from '../requests/estimate';

function lines(rows, options) {
  const reading = read('lines', rows, { currency: 'EUR', ...options });
  return { ...reading, total: toDecimal(estimatedTotal(reading.values, 'EUR')) };
}

const ORDER = ['Item|Qty|Price', 'Desk|1|300', 'Chair|1|100', 'Lamp|1|20'];

describe('a total', () => {
  test.each(['Order total|3|420', 'Yhteensä|3|420', 'To pay|1|420', 'Together||420', '||420', '|3|420.00'])(
    'such as %s is left out and named',
    (total) => {
      for (const rows of [ORDER, ORDER.slice(1)])
        expect(lines([...rows, total])).toMatchObject({
          total: '420.00',
          problems: [],
          notes: [expect.stringMatching(`^Row ${rows.length + 1} .*looks like a total, so it is left out`)],
        });
    },
  );

  test('can be kept, since a real line can look the same', () => {
    expect(lines([...ORDER, 'Cabinet|1|420'], { keepRows: [5] })).toMatchObject({
      total: '840.00',
      notes: ['Row 5 (“Cabinet”) looks like a total, but is kept'],
    });
  });

  test.each([
    [['Desk|2|300', 'Zu zahlen|2|600'], '1800.00'],
    [['Desk|2|300', 'Zu zahlen|1|600'], '1200.00'],
    [['Desk|1|300', 'Zu zahlen|1|300'], '600.00'],
    [['Desk|2|300', 'Zu zahlen|1|600', 'Versand|1|10'], '1210.00'],
  ])('of a single line may be a second line, so it is kept and named in %j', (rows, total) => {
    expect(lines([ORDER[0], ...rows])).toMatchObject({
      total,
      notes: [
        'Row 3 (“Zu zahlen”) may be the total of the line above. It is added as a line, so remove it if it is a total',
      ],
    });
  });

  test.each([
    [['Desk|2|300', 'Cabinet|3|600']],
    [['Cyan|1|50', 'Magenta|1|50', 'Yellow|1|50']],
    [['Desk|2|300', 'Cabinet|1|600', 'Total||1200']],
  ])('of a single line is not suspected in %j', (rows) => {
    expect(lines([ORDER[0], ...rows])).toMatchObject({ problems: [], notes: [] });
  });

  test('is known by its name, whatever the remarks beside it say', () => {
    const rows = ['Item|Qty|Price|Brand', 'Oil|2|10|Total', 'Total||20|checked by Kim'];
    expect(lines(rows)).toMatchObject({ total: '20.00', problems: [], notes: [] });
  });

  test('of each section is left out too', () => {
    const rows = [...ORDER, 'Office|3|420', 'Vice|2|40', 'Saw|1|15', 'Workshop||95', 'Everything|6|515'];
    expect(lines(rows)).toMatchObject({ total: '515.00', problems: [], notes: { length: 3 } });
  });

  test.each([
    [['Total station|1|9000'], '9420.00'],
    [['Cabinet|2|420'], '1260.00'],
    [['Cabinet|1|420', 'Bin|1|5'], '845.00'],
  ])('is not seen in %j', (rows, total) => {
    expect(lines([...ORDER, ...rows])).toMatchObject({ total, notes: [] });
  });

  test.each([
    [['Everything|3|420', ...ORDER.slice(1)], '420.00'],
    [['Desk|2|300', 'Chair|4|100', 'Alles|6|400'], '1000.00'],
    [['Desk|2|300', 'Amount due|2|600'], '600.00'],
    [['Desk|2|300', 'Netto|1|600', 'MwSt|1|114', 'Zu zahlen|1|714'], '714.00'],
    [[...ORDER.slice(1), 'Net|1|420', 'VAT|1|79.80', 'To pay|1|499.80'], '499.80'],
  ])('is found in %j', (rows, total) => {
    const reading = lines([ORDER[0], ...rows]);
    expect(reading).toMatchObject({ total, problems: [] });
    expect(reading.notes[0]).toContain('looks like a total, so it is left out');
  });

  test.each([
    [['Mouse|1|20', 'Keyboard|1|30', 'Headset|1|50', 'Total||100'], '100.00'],
    [['Mouse|1|20', 'Keyboard|1|30', 'Headset|2|50', 'Dock|1|170', 'Total||320'], '320.00'],
    [['Headset|2|50', 'Mouse|1|20', 'Keyboard|1|30', 'Total||150'], '150.00'],
  ])('shows that a line which it counts is real, in %j', (rows, total) => {
    expect(lines([ORDER[0], ...rows])).toMatchObject({ total, notes: [] });
  });

  test('that differs from ours shows the difference, below the lines or above them', () => {
    const difference = 'says €499.80, but quantity × unit price comes to €420.00, which is €79.80 less';
    expect(lines([...ORDER, 'Total incl. VAT||499.80']).notes).toEqual([`Row 5 (“Total incl. VAT”) ${difference}`]);
    expect(lines(['Order total:|499.80', ...ORDER]).notes).toEqual([`Row 1 (“Order total:”) ${difference}`]);
    expect(lines([...ORDER, 'Total||420']).notes).toEqual([]);
  });
});

describe('the unit price', () => {
  test.each([
    [['Item|Qty|Each|Price', 'Desk|2|300|600', 'Lamp|1|20|20']],
    [['No|Item|Price|Qty|Rate', '1|Desk|600|2|300', '2|Lamp|20|1|20']],
    [['Item|Qty|Unit|Price', 'Desk|2|300|600', 'Lamp|1|20|20']],
    [['Item|Qty|Stk.|Summe', 'Desk|2|300|600', 'Lamp|1|20|20']],
    [['Item|Qty|Price|Amount', 'Desk|2|300|600', 'Lamp|1|20|20']],
    [['Desk|2|600|300', 'Lamp|1|20|20']],
  ])('is the column that multiplies out in %j', (rows) => {
    expect(lines(rows)).toMatchObject({ total: '620.00', problems: [], notes: [] });
  });

  test('is never the row’s number, and the person has the last word', () => {
    expect(lines(['No|Item|Qty|Price', '1|Bolt|5|5']).total).toBe('25.00');
    expect(lines(['Item|Qty|Each|Price', 'Desk|2|300|600'], { columns: { estUnitPrice: 'Price' } }).total).toBe(
      '1200.00',
    );
  });

  test('has no discount taken off, and the difference is shown', () => {
    expect(lines(['Item|Qty|Each|Discount|Price', 'Desk|2|300|10%|540', 'Lamp|1|20|0|20'])).toMatchObject({
      total: '620.00',
      notes: [
        '“Discount” (€60.00 in row 2) is not taken off the unit prices',
        'In row 2, “Price” says €540.00, but quantity × unit price comes to €600.00, which is €60.00 more',
      ],
    });
    expect(lines(['Item|Qty|Price|Rabatt', 'Desk|2|300|10']).notes).toEqual([
      '“Rabatt” (10 in row 2) is not taken off the unit prices',
    ]);
  });

  test('may have its discount taken off already', () => {
    const row = 'Desk|2|300|10|270|540';
    expect(lines(['Item|Qty|List price|Discount %|Net price|Total', row])).toMatchObject({
      total: '540.00',
      notes: [],
    });
    expect(lines(['Item|Qty|Price|Discount %|Net price|Total', row]).notes).toEqual([
      expect.stringContaining('“Discount %” (€60.00'),
      expect.stringContaining('“Total” says €540.00'),
    ]);
  });

  test('is rounded if it was calculated', () => {
    for (const price of [199 / 1.19, '167.226890756303', '167,2268908'])
      expect(lines(['Item|Qty|Price', ['Desk', 1, price]]).values).toMatchObject([{ estUnitPrice: '167.226891' }]);
  });

  test.each([
    [['Item|Qty|Price', 'Desk|1|100 USD'], 'USD'],
    [['Item|Qty|Price', 'Desk|1|$100'], '$'],
    [['Item|Qty|Price ($)', 'Desk|1|100'], '$'],
    [['Item|Qty|price_usd', 'Desk|1|100'], 'USD'],
    [['Item|Qty|Price|Currency', 'Desk|1|100|USD'], 'USD'],
    [['Item|Qty|Price|Curr.', 'Desk|1|100|USD'], 'USD'],
    [['Item|Qty|Price', '|pcs|USD', 'Desk|1|100'], 'USD'],
  ])('in %j must be in the request’s currency', (rows, mark) => {
    expect(lines(rows).problems).toEqual([[rows.length, expect.any(String), `Give this amount in EUR, not ${mark}`]]);
    expect(lines(rows, { currency: 'USD' })).toMatchObject({ total: '100.00', problems: [], notes: [] });
    expect(lines(rows, { currency: undefined })).toMatchObject({
      problems: [],
      notes: [expect.stringContaining(`amounts in ${mark},`)],
    });
  });
});

test.each([
  ['Bolt|1,000|234.50', '234500.00'],
  ['Bolt|1.000|234,50', '234500.00'],
  ['Bolt|1.000|234.50', '234.50'],
  ['Lathe|1|€50,000', '50000.00'],
])('%s is settled by the rest of the file', (row, total) => {
  expect(lines(['Item|Qty|Price', row])).toEqual(expect.objectContaining({ total, choices: {} }));
});

test('a price that may well have three decimals is left to the person', () => {
  const rows = ['Item|Qty|Price', 'Diesel|100|1,659 €'];
  expect(lines(rows)).toMatchObject({ values: [], choices: { decimalMark: null } });
  expect(lines(rows, { decimalMark: ',' })).toMatchObject({ total: '165.90', choices: { decimalMark: ',' } });
  expect(lines(rows, { decimalMark: '.' }).total).toBe('165900.00');
});

test.each(['|pcs|EUR', '(text)|(pcs)|(€)', '[-]|[1]|[EUR/pc]', '||€', '|ft|per ft'])(
  'the units row %s is no line',
  (units) => {
    expect(lines([ORDER[0], units, ...ORDER.slice(1)])).toMatchObject({ total: '420.00', problems: [] });
  },
);

test('a faulty first line is no units row', () => {
  expect(lines([ORDER[0], 'Masks|many|ask', ...ORDER.slice(1)]).problems).toHaveLength(2);
  expect(read('users', ['Name|Email|Limit', '||Unlimited', 'Kim|k@b.test|5']).problems).toHaveLength(2);
});
