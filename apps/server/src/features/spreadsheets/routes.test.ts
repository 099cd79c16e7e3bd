import { IMPORT_KINDS, isCodingKind, ROLES, SHEET_FORMATS } from '@countersign/core';
import { LANGUAGES } from '@countersign/messages';
import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { speaking } from '../../../../../test/support/languages';
import { startCompany } from '../../../../../test/support/server';
import { clientFor } from '../../../../../test/support/signing-in';
import { importing, sheetForm } from '../../../../../test/support/spreadsheets';

const download = async (person, path) => Buffer.from(await (await person.fetch('GET', path)).arrayBuffer());
const linesOf = (bytes) => new TextDecoder().decode(bytes).trimEnd().split('\r\n');

test('lists are for administrators, coding lists for finance too, and lines for requesters', async () => {
  const { url, hire, requester, buyer, approver, finance } = await startCompany();
  const [admin, head] = await Promise.all([hire('Otto Other', ['admin']), hire('Pia Pre', ['pre_approver'])]);
  const stranger = clientFor(url);

  for (const kind of IMPORT_KINDS) {
    const calls = SHEET_FORMATS.flatMap((format) => [
      ['GET', `/imports/${kind}/template.${format}`],
      ['POST', `/imports/${kind}/problems.${format}`, sheetForm('Name')],
      ...(kind === 'lines' ? [] : [['GET', `/exports/${kind}.${format}`]]),
    ]);
    for (const call of [['POST', `/imports/${kind}`, sheetForm('Name')], ...calls]) {
      const replies = await Promise.all(
        [admin, requester, head, buyer, approver, finance, stranger].map((person) => person.fetch(...call)),
      );
      await Promise.all(replies.map((reply) => reply.arrayBuffer()));
      expect(
        replies.map(({ status }) => status),
        call[1],
      ).toEqual([
        ...(kind === 'lines' ? [403, 200] : [200, 403]),
        403,
        403,
        403,
        kind === 'bank-accounts' || isCodingKind(kind) ? 200 : 403,
        401,
      ]);
    }
  }
});

test('an export keeps text as text, and imports again unchanged, whatever its language and its importer’s', async () => {
  const company = await startCompany();
  const { admin, buyer, requester, finance, supplier } = company;
  const awkward = ['=1+1', "'=quoted", '＠wide', '-5.00', 'Ölçü "1"; <b>&, 😀', 'a_x0041_b', '007'];
  for (const name of awkward) await admin.suppliers.create({ name, category: '-', active: name !== '007' });
  const address = { street: 'Hof 2, Birkenweg 4', postcode: '01067', town: 'Dresden', country: 'DE' };
  await admin.suppliers.update(supplier.id, { address, paymentDays: 0 });
  await admin.users.create({
    name: 'Una',
    email: 'una@b.test',
    phone: '+49 30 123456',
    roles: ROLES.filter((role) => role !== 'auditor'),
    approvalLimit: null,
  });
  await admin.users.create({
    name: 'Kai',
    email: 'kai@b.test',
    roles: ['auditor'],
    approvalLimit: '1.234',
    currency: 'KWD',
  });
  await admin.costCentres.create({ code: '0070', name: 'Lab', budget: '999999999999.99' });
  await admin.costCentres.create({ code: '80', name: 'Yard', ownerId: buyer.id });
  const { id: categoryId } = await admin.categories.create({ name: '=Software' });
  const rule = { name: 'IT', reviewerIds: [buyer.id, admin.id] };
  for (const terms of [{}, { above: '1000' }, { categoryId, costCentre: '0070' }])
    await admin.reviewRules.create({ ...rule, ...terms });
  await admin.bankAccounts.confirm(
    await finance.bankAccounts.enter(supplier.id, { iban: 'BE68539007547034', holder: '=Birch' }),
  );
  await admin.exchangeRates.set('CZK', { rate: '24.378' });

  expect(linesOf(await download(admin, '/exports/suppliers.csv?q=1%2B1'))[1]).toBe(`"'=1+1",,"'-",,"Yes",,,,,`);
  const rowsOf = async (path) => (await readXlsx(await download(admin, path))).sheets[0].rows;
  expect((await rowsOf('/exports/suppliers.xlsx?q=1%2B1'))[1]).toEqual([
    '=1+1',
    null,
    '-',
    null,
    'Yes',
    ...Array(5).fill(null),
  ]);
  expect((await rowsOf('/exports/cost-centres.xlsx'))[1]).toEqual(['0070', 'Lab', null, 999999999999.99, 'Yes', null]);

  await admin.suppliers.update(supplier.id, { language: 'fr', creditorNumber: '70001' });
  const { id: ledgerAccountId } = await finance.ledgerAccounts.create({ code: '0650', name: 'Office; equipment' });
  await admin.categories.update(categoryId, { ledgerAccountId });
  await finance.taxCodes.create({ code: 'R', name: 'Reduced', rate: '5.5', reverseCharge: true, taxAccount: '1401' });
  const sizes = { users: 8, suppliers: 8, 'cost-centres': 2, 'review-rules': 3, 'creditor-numbers': 8 };
  const english = {};
  for (const [index, language] of LANGUAGES.entries())
    for (const kind of IMPORT_KINDS)
      for (const format of SHEET_FORMATS) {
        const person = kind === 'lines' ? requester : admin;
        const [exporter, importer] = [language, LANGUAGES.at(index - 1)].map((each) => speaking(company, person, each));
        const reimport = async (path) => importer.spreadsheets.preview(kind, sheetForm(await download(exporter, path)));
        const name = `${kind}.${format} in ${language}`;

        const { headers, columns } = (await reimport(`/imports/${kind}/template.${format}`)).preview;
        const fields = headers.map((header) => Object.keys(columns).find((field) => columns[field] === header));
        expect(fields, name).toEqual((english[`${kind} template`] ??= fields.filter(Boolean)));
        if (kind === 'lines') continue;

        const { rows, ...result } = await reimport(`/exports/${kind}.${format}`);
        expect(result, name).toMatchObject({
          created: 0,
          updated: 0,
          unchanged: sizes[kind] ?? 1,
          problems: [],
          notes: [],
        });
        // A column that was not recognised would change nothing either.
        expect(rows, name).toEqual((english[kind] ??= rows));
      }
  expect(english.suppliers).toContainEqual(expect.objectContaining({ language: 'fr', creditorNumber: '70001' }));

  const german = speaking(company, admin, 'de');
  await admin.suppliers.update(supplier.id, { language: 'es' });
  const list = await download(german, '/exports/suppliers.csv');
  await importing(admin, 'suppliers', String(list).replace('Español', 'englisch'));
  expect(await admin.suppliers.get(supplier.id)).toMatchObject({ language: 'en' });
  expect(
    await importing(admin, 'cost-centres', await download(german, '/exports/cost-centres.csv?year=2033')),
  ).toMatchObject({
    unchanged: 2,
    notes: [{ code: 'other_year' }],
  });
});

test('an export follows its list’s filters and order through every page', async () => {
  const { admin } = await startCompany();
  const names = Array.from({ length: 2100 }, (_, n) => `Works ${1000 + n}`);
  await importing(admin, 'suppliers', ['Name,Active', 'Works closed,no', ...names].join('\n'));

  const reply = await admin.fetch('GET', '/exports/suppliers.csv?q=works&active=true&order=desc');
  expect(reply.headers.get('content-disposition')).toMatch(/^attachment; filename="?suppliers-[\d-]+\.csv/);
  expect(linesOf(await reply.arrayBuffer()).slice(1)).toEqual(
    names.toReversed().map((name) => `"${name}",,,,"Yes",,,,,`),
  );
  expect(linesOf(await download(admin, '/exports/users.csv?role=buyer'))).toHaveLength(2);
  expect((await admin.fetch('GET', '/exports/users.csv?role=welder')).status).toBe(422);
});

test('a filled-in template and the corrected problem rows can be imported', async () => {
  const { admin } = await startCompany();
  const file = `${await download(admin, '/imports/suppliers/template.csv')}Ash,,,,Yes\r\nElm,007,,,Maybe\r\n`;
  expect(await importing(admin, 'suppliers', file, { skipProblems: true })).toMatchObject({ created: 1 });

  const lines = linesOf(await admin.spreadsheets.problemRows('suppliers', 'csv', sheetForm(file)));
  expect(lines.slice(1)).toEqual(['"3","Active: Use Yes or No","Elm","007",,,"Maybe",,,,,']);
  expect(await importing(admin, 'suppliers', lines.join('\n').replace('Maybe', 'No'))).toMatchObject({
    saved: true,
    rows: [{ name: 'Elm', taxNumber: '007', active: false }],
  });
});

test('the audit log exports as filtered, a row for each changed field', async () => {
  const { admin, buyer, approver } = await startCompany();
  await admin.users.update(buyer.id, { department: '=Stores', active: false });
  const rows = linesOf(await download(admin, '/audit.csv?q=stores')).slice(1);
  expect(rows.map((row) => row.split(',').slice(1).join())).toEqual([
    `"${admin.name}","user","${buyer.name}","department","Workshop","'=Stores"`,
    `"${admin.name}","user","${buyer.name}","active","true","false"`,
  ]);

  await admin.users.update(approver.id, { approvalLimit: null });
  const [, newest] = linesOf(await download(admin, '/audit.csv?q=unlimited'));
  expect(newest).toContain('"approvalLimit","5000.00","Unlimited"');
});
