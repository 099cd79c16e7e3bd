import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { createSampleCompany } from '../../dev/sample/create';
import { sums, unpaidOn } from '../support/ledger';
import { findHledger } from '../support/programs';
import { startInstallation } from '../support/server';
import { withSession } from '../support/signing-in';
import { newPlace } from '../support/stored-company';

/** As in docs/ledger.md. */
const RULES = `skip 1
fields date, code, description, account1, account2, amount, currency
`;

test.skipIf(!findHledger())(
  'hledger reads the sample company’s year, and agrees with “Invoiced, not paid”',
  async () => {
    const { settings, folder } = await newPlace();
    const open = () => openInstallation(settings, pino({ level: 'error' }));
    await createSampleCompany(await open());
    const { db, fileStore, secretKey } = await open();
    const installation = await startInstallation({ db, fileStore, secretKey });
    const accountant = db.query.selectFrom('users').selectAll().where('roles', 'like', '%finance%');
    const finance = await withSession(installation, await accountant.executeTakeFirst());
    const { today } = (await finance.me()).company;
    await finance.ledger.export({ through: today });

    const rules = join(folder, 'journal.rules');
    await writeFile(rules, RULES);
    const files = [];
    for (const { id, number } of (await finance.ledger.exports()).items) {
      const file = join(folder, `journal-${number}.csv`);
      await writeFile(file, (await finance.fetch('GET', `/ledger-exports/${id}/journal.csv`)).body);
      files.push('--file', file);
    }
    const report = ['balance', '^7[0-9]{4}$', '--invert', '--no-total', '--layout=bare', '--output-format=csv'];
    const env = { ...process.env, LC_ALL: 'C.UTF-8' };
    const balances = parse(execFileSync('hledger', [...files, '--rules-file', rules, ...report], { env }), {
      columns: true,
    });

    const { items: suppliers } = await finance.suppliers.list({ limit: 100 });
    const accountOf = (supplier) => suppliers.find(({ name }) => name === supplier).creditorNumber;
    const unpaid = await unpaidOn(finance, today, (row) => `${accountOf(row.Supplier)} ${row.Currency}`);
    expect(Object.keys(unpaid).length).toBeGreaterThan(2);
    expect(sums(balances.map(({ account, commodity, balance }) => [`${account} ${commodity}`, balance]))).toEqual(
      unpaid,
    );
  },
);
