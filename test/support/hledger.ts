import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { sums } from './ledger';

/** As in docs/ledger.md. */
const RULES = `skip 1
fields date, code, description, account1, account2, amount, currency
`;

/** Has hledger read every export, and gives what is owed on the accounts that match, by account and currency. */
export async function owedInHledger(person, accounts) {
  const folder = await mkdtemp(join(tmpdir(), 'countersign-journal-'));
  try {
    await writeFile(join(folder, 'journal.rules'), RULES);
    const files = [];
    for (const { id, number } of (await person.ledger.exports()).items) {
      const file = `journal-${number}.csv`;
      await writeFile(join(folder, file), (await person.fetch('GET', `/ledger-exports/${id}/journal.csv`)).body);
      files.push('--file', file);
    }
    const report = ['balance', accounts, '--invert', '--no-total', '--layout=bare', '--output-format=csv'];
    const options = { cwd: folder, env: { ...process.env, LC_ALL: 'C.UTF-8' } };
    const csv = execFileSync('hledger', [...files, '--rules-file', 'journal.rules', ...report], options);
    const balances = parse(csv, { columns: true });
    return sums(balances.map(({ account, commodity, balance }) => [`${account} ${commodity}`, balance]));
  } finally {
    await rm(folder, { recursive: true });
  }
}
