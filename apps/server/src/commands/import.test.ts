import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openCommandFolder, SETUP_ARGUMENTS } from '../../../../test/support/command';
import { FOUNDING } from '../../../../test/support/company';
import { ublInvoice } from '../../../../test/support/e-invoices';
import { SAMPLES } from '../../../../test/support/sample-files';
import { newDatabaseUrl } from '../../../../test/support/server';
import { signIn } from '../../../../test/support/signing-in';
import { importing } from '../../../../test/support/spreadsheets';

test('the command imports beside a running server, and answers as the route does', async () => {
  const installation = await openCommandFolder({ DATABASE_URL: await newDatabaseUrl() });
  onTestFinished(installation.close);
  const { run, folder, mail } = installation;
  async function importUsers(content, ...flags) {
    await writeFile(join(folder, 'staff.csv'), content);
    return run(['import', 'users', 'staff.csv', ...flags]);
  }
  const failure = (words) => ({ exitCode: 1, stdout: '', stderr: expect.stringContaining(words) });
  const staff = 'Name;E-mail;Desk\nKim;kim@aldergate.test;4\nLee;nobody;5';

  expect(await importUsers(staff)).toEqual(failure('Create the company first'));
  await run(SETUP_ARGUMENTS);
  await installation.serve();
  const admin = await signIn(installation, FOUNDING.adminEmail);

  expect(await run(['import', 'users', 'missing.csv'])).toEqual(failure('missing.csv cannot be used'));
  expect(await importUsers(SAMPLES.png)).toEqual(failure('This file is not a spreadsheet'));
  expect(await importUsers(staff)).toEqual({
    exitCode: 1,
    stderr: '',
    stdout:
      'Columns left out: Desk.\nRow 3, E-mail: This is not an e-mail address.\n1 new, 0 updated, 0 unchanged, 1 problem.\nNothing was saved.\n',
  });

  const corrected = staff.replace('nobody', 'lee@aldergate.test');
  const dry = await importUsers(corrected, '--dry-run', '--json');
  expect(dry.exitCode).toBe(0);
  expect(await importing(admin, 'users', corrected)).toEqual({ ...JSON.parse(dry.stdout), saved: true, created: 2 });

  const promotion = await importUsers('Name,Email,May\nKim,kim@aldergate.test,Buyer', '--columns', '{"roles":"May"}');
  expect(promotion).toMatchObject({ exitCode: 0, stdout: '0 new, 1 updated, 0 unchanged, 0 problems.\nSaved.\n' });
  expect((await admin.company.audit()).items[0]).toMatchObject({ actor: null, after: { roles: ['buyer'] } });
  expect((await mail.waitFor('kim@aldergate.test')).subject).toBe('Kim’s access was changed');

  const polish = Buffer.from('Name;E-mail;Roles;Limit\nMa\xb3gorzata;m@aldergate.test;Buyer;1,234', 'latin1');
  expect(await importUsers(polish, '--decimal-mark', 'x')).toEqual(failure('--decimal-mark: Give the decimal mark'));
  expect((await importUsers(polish)).stdout).toMatch(
    /Choose with --encoding: .*'windows-1250'.*\nChoose with --decimal-mark/,
  );
  const chosen = await importUsers(polish, '--encoding', 'windows-1250', '--decimal-mark', '.', '--dry-run', '--json');
  expect(JSON.parse(chosen.stdout).rows).toMatchObject([{ name: 'Małgorzata', approvalLimit: '1234' }]);

  await mkdir(join(folder, 'inbox'));
  await writeFile(join(folder, 'inbox/bill.xml'), ublInvoice());
  expect(await run(['import', 'invoices', 'inbox', 'staff.csv', 'inbox/bill.xml'])).toMatchObject({
    exitCode: 1,
    stdout: expect.stringMatching(
      /^bill.xml: It names no order.*staff.csv: This file is not.*1 new, 1 here already, 1 unreadable/s,
    ),
  });
  expect((await admin.incomingInvoices.list()).items).toMatchObject([{ file: { name: 'bill.xml' }, addedBy: null }]);

  await writeFile(join(folder, 'rates.csv'), 'Currency,Rate\nUSD,1.1\nGBP,0.8');
  expect(await run(['import', 'exchange-rates', 'rates.csv'])).toMatchObject({ exitCode: 0 });
  const { text } = await mail.waitFor(admin.email, ({ subject }) => subject === '2 spending controls were changed');
  expect(text).toMatch(/1\.1 USD.*0\.8 GBP.*Changed on the server/s);
});
