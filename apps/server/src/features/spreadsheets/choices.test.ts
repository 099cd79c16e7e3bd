import { writeXlsx } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { zip } from '../../../../../test/support/sample-files';
import { startCompany } from '../../../../../test/support/server';
import { importing, textCells, workbook } from '../../../../../test/support/spreadsheets';

const book = async (sheets) =>
  Buffer.from(await writeXlsx({ sheets: Object.entries(sheets).map(([name, rows]) => ({ name, rows })) }));

test('text in another code page is saved only once its encoding is named', async () => {
  const { admin } = await startCompany();
  for (const [encoding, name] of [
    ['windows-1250', 'Małgorzata Wąs'],
    ['windows-1250', 'Jiří Dvořák'],
    ['windows-1251', 'Иван Петров'],
    ['windows-1254', 'Ayşe Yılmaz'],
    ['windows-1252', 'Þór Guðmunds'],
  ]) {
    const file = iconv.encode(`Name\n${name}`, encoding);
    expect(await importing(admin, 'suppliers', file, { skipProblems: true })).toMatchObject({
      saved: false,
      problems: [{ row: 2, choice: 'encoding' }],
    });
    expect(await importing(admin, 'suppliers', file, { encoding })).toMatchObject({ saved: true, rows: [{ name }] });
  }
  expect(await importing(admin, 'suppliers', 'Name\nŁódź', { encoding: 'windows-1251' })).toMatchObject({
    rows: [{ name: 'Łódź' }],
  });
  await expect(importing(admin, 'suppliers', 'Name\nAsh', { encoding: 'runes' })).rejects.toMatchObject({
    status: 422,
  });
});

test('a list is found on a later sheet or in a ZIP, and the person chooses among several', async () => {
  const { admin } = await startCompany();
  const sheets = { DeputySchedule: [['Our suppliers']], Blank: [], Timber: [['Name'], ['Ash']] };
  expect(await importing(admin, 'suppliers', await book(sheets))).toMatchObject({
    saved: true,
    rows: [{ name: 'Ash' }],
    notes: [{ message: 'Of 2 sheets, only “Timber” is read' }],
  });

  const several = await book({ ...sheets, Metal: [['Name'], ['Tin']] });
  const asked = (words) => ({ saved: false, problems: [{ choice: 'sheet', message: expect.stringContaining(words) }] });
  expect(await importing(admin, 'suppliers', several)).toMatchObject(asked('Choose one of “Timber”, “Metal”'));
  expect(await importing(admin, 'suppliers', several, { sheet: 'Glass' })).toMatchObject(asked('no sheet “Glass”'));
  expect(await importing(admin, 'suppliers', several, { sheet: 'metal' })).toMatchObject({ rows: [{ name: 'Tin' }] });

  const bank = zip({ 'rates.csv': 'Date, USD, GBP, \n13 March 2020, 1.25, 0.8, \n', '__MACOSX/._rates.csv': '\0' });
  expect(await importing(admin, 'exchange-rates', bank)).toMatchObject({ saved: true, created: 2 });
});

test('a workbook’s lines are those that it shows, in the currency that it shows', async () => {
  const { requester } = await startCompany();
  const line = (name, price, flags = '') => `<row ${flags}>${textCells(name)}<c><v>1</v></c>${price}</row>`;
  const file = workbook(
    [
      `<row>${textCells('Item', 'Qty', 'Price')}</row>`,
      line('Gloves', '<c s="1"><v>100</v></c>'),
      line('Lathe', '<c><v>9000</v></c>', 'hidden="1"'),
      line('Knife', '<c s="2"><v>5000</v></c>'),
      ...['', '<v/>', '<v>0</v>'].map((result) => line('Saw', `<c><f>199/1.19</f>${result}</c>`)),
    ].join(''),
    {
      'xl/workbook.xml': '<workbook><sheets><sheet r:id="worksheet1"/></sheets><calcPr fullCalcOnLoad="1"/></workbook>',
      'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="#,##0.00\\ [$€-407]"/>
        <numFmt numFmtId="165" formatCode="[$¥-411]#,##0"/></numFmts>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`,
    },
  );
  expect(await importing(requester, 'lines', file, { currency: 'EUR' })).toMatchObject({
    rows: [{ description: 'Gloves', estUnitPrice: '100' }],
    notes: [{ code: 'hidden_rows', message: '1 hidden row is left out' }],
    problems: [
      { row: 4, message: 'Give this amount in EUR, not ¥' },
      ...[5, 6, 7].map((row) => ({ row, message: expect.stringContaining('no saved result') })),
    ],
  });
  await expect(importing(requester, 'lines', file, { currency: 'EURO' })).rejects.toMatchObject({ status: 422 });
});

test('next year’s budgets leave this year’s alone', async () => {
  const { admin, day, services } = await startCompany();
  const year = Number(day(0).slice(0, 4));
  await importing(admin, 'cost-centres', 'Code,Name,Budget\nLAB,Lab,500');
  const plan = `Code,Name,Budget ${year + 1}\nLAB,Lab,700`;

  expect(await importing(admin, 'cost-centres', plan)).toMatchObject({
    saved: true,
    updated: 1,
    notes: [{ code: 'other_year' }],
  });
  expect(await importing(admin, 'cost-centres', plan)).toMatchObject({ unchanged: 1 });
  expect((await admin.costCentres.list({ q: 'lab' })).items).toMatchObject([{ budget: '500.00' }]);
  expect(await services.db.query.selectFrom('budgets').select(['year', 'amount']).orderBy('year').execute()).toEqual([
    { year, amount: 50_000 },
    { year: year + 1, amount: 70_000 },
  ]);
  expect((await admin.company.audit()).items[0].subjectName).toBe(`LAB Lab (budget for ${year + 1})`);
});

test('a rate is as old as its file says, but its moves count from when they were saved', async () => {
  const { admin, hire, day } = await startCompany();
  const max = await hire('Max Both', ['admin', 'finance']);
  const quote = (person, rate, date) => importing(person, 'exchange-rates', `Currency,Rate,Date\nUSD,${rate},${date}`);
  const dated = async () => (await admin.exchangeRates.list()).items[0].updatedAt.slice(0, 10);

  await quote(admin, '1.00', '2020-01-15');
  expect(await dated()).toBe('2020-01-15');
  expect(await quote(max, '1.08', '2020-03-15')).toMatchObject({ saved: true });
  expect(await quote(max, '1.16', '2020-06-15')).toMatchObject({
    saved: false,
    problems: [{ message: expect.stringContaining('within 31 days') }],
  });

  await quote(admin, '1.08', day(-2));
  await quote(admin, '1.08', '2020-03-15');
  expect(await dated()).toBe(day(-2));
  expect((await quote(admin, '1.07', day(-5))).notes).toMatchObject([{ code: 'replaces_newer_rates' }]);
  await quote(admin, '1.07', day(30));
  expect((await dated()) <= day(1)).toBe(true);
});

test('a staff list takes away the importer’s own Administrator role only once they confirm it', async () => {
  const { admin, hire } = await startCompany();
  await hire('Otto Other', ['admin']);
  const own = (cells) => `Name,Email,Roles,Active\n${admin.name},${admin.email},${cells}`;

  for (const [cells, column] of [
    ['Requester,', 'Roles'],
    [',No', 'Active'],
  ])
    expect(await importing(admin, 'users', own(cells))).toMatchObject({
      saved: false,
      problems: [{ column, choice: 'stepDown' }],
    });
  expect(await importing(admin, 'users', own('Requester,'), { stepDown: true })).toMatchObject({
    saved: true,
    notes: [{ code: 'step_down', row: 2 }],
  });
  expect((await admin.me()).roles).toEqual(['requester']);
});
