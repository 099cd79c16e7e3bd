import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { ibanOf } from '../support/bank-files';
import { statements } from '../support/bank-statements';
import { debitOf, statementForm } from '../support/camt';
import { zip } from '../support/sample-files';
import { serveCompany } from '../support/served';

async function contentsOf(folder) {
  const files = (await readdir(folder, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile());
  const read = ({ parentPath, name }) =>
    readFile(join(parentPath, name)).then((bytes) => (name.endsWith('.gz') ? gunzipSync(bytes) : bytes));
  return (await Promise.all(files.map(read))).map((bytes) => bytes.toString('latin1')).join('\n');
}

test('nothing of a salary on a statement reaches the database, a file, the log, a mail or a backup', async () => {
  const TMPDIR = await mkdtemp(join(tmpdir(), 'countersign-temporary-'));
  onTestFinished(() => rm(TMPDIR, { recursive: true }));
  const company = await serveCompany({ TMPDIR });
  const { finance, admin, invoiced, server, mail, folder, run } = company;
  const { bank, xmlOf } = statements(company);
  await admin.company.update({ remittanceAdvice: true });
  const file = await bank.send(await bank.payable());
  const open = await invoiced();

  const salary = {
    amount: '4711.83',
    name: 'Erika Mustermann',
    iban: ibanOf(987654),
    text: 'Wages and bonus',
    id: 'PAYROLL-17',
  };
  const ours = file.transfers.map(debitOf);
  const xml = xmlOf([
    { amount: '5711.83', details: [salary, ...ours] },
    // It has an open invoice's amount and names its request, so it is suggested. Nobody accepts it.
    { ...salary, amount: '1000', text: `${salary.text} ${open.number}` },
    { ...salary, credit: true, returned: 'AC04' },
  ]);
  const upload = (content) =>
    finance.fetch('POST', '/bank-statements', statementForm(content), { 'idempotency-key': 'key' });
  expect(await (await upload(zip({ 'statement.xml': xml }))).json()).toMatchObject({
    paid: { invoices: 1 },
    suggestions: [{ name: salary.name }],
  });
  expect((await upload(xml.replace('</Nm>', ''))).status).toBe(422);
  await mail.waitFor('sales@birch.test', ({ subject }) => subject.startsWith('Remittance'));
  expect((await run(['backup', 'backup.tar.gz'])).exitCode).toBe(0);

  const kept = [await contentsOf(folder), await contentsOf(TMPDIR), JSON.stringify([server.output, mail.all])].join(
    '\n',
  );
  expect(kept).toContain(ours[0].id);
  expect([...Object.values(salary), '471183'].filter((secret) => kept.includes(secret))).toEqual([]);
});
