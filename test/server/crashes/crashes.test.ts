// `npm run crashes` runs this with more kills and restarts.
import fc from 'fast-check';
import { expect, inject, onTestFinished, test } from 'vitest';
import { ibanOf, OWN_ACCOUNT, textsOf } from '../../support/bank-files';
import { startCluster } from '../../support/postgres-cluster';
import { serveCompany } from '../../support/served';
import { ids } from '../../support/stories';
import { hashOf, startTraffic } from './traffic';

const KILLS = Number(process.env.KILLS ?? 2);
const RESTARTS = Number(process.env.RESTARTS ?? 2);
const LONG = { timeout: 300_000 + (KILLS + RESTARTS) * 20_000 };

const writesBetween = (numRuns) => fc.sample(fc.noBias(fc.integer({ min: 1, max: 30 })), { seed: 9, numRuns });

async function expectOneBankFileEach(admin, told) {
  const files = [];
  for (let cursor; cursor !== null;) {
    const page = await admin.bankFiles.list({ limit: 100, cursor });
    files.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(ids(files).sort()).toEqual(ids([...told.bankFiles.values()]).sort());
  expect(files).toMatchObject(told.purchases.map(() => ({ status: 'confirmed' })));
  for (const { id, xml } of told.bankFiles.values()) {
    expect(Buffer.from(await admin.bankFiles.xml(id)).toString()).toBe(xml);
    expect([textsOf(xml, 'InstdAmt'), textsOf(xml, 'IBAN')]).toEqual([['400.00'], [OWN_ACCOUNT.iban, ibanOf(1)]]);
  }
}

async function expectNothingLost({ admin, run }, { told, retried, finish }, what) {
  await finish();
  const rows = [];
  for (let cursor; cursor !== null;) {
    const page = await admin.requests.list({ limit: 100, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(ids(rows).sort()).toEqual(ids(told.purchases).sort());
  const numbers = rows.map(({ number }) => Number(number.split('-')[2]));
  expect(numbers.sort((a, b) => a - b)).toEqual(rows.map((_, index) => index + 1));

  const files = [];
  for (const { id, number, version, timeline } of told.purchases) {
    const request = await admin.requests.get(id);
    expect(request).toMatchObject({ number, version, status: 'closed', finance: { paid: '1000.00' } });
    expect(request.timeline.slice(0, timeline.length)).toMatchObject(timeline.map(({ kind, at }) => ({ kind, at })));
    expect(request.finance.payments.map(({ amount }) => amount)).toEqual(['300.00', '300.00', '400.00']);
    files.push(...request.files);
  }
  expect(ids(files)).toEqual(expect.arrayContaining(ids(told.files)));
  for (const { id, name } of files) {
    const content = await (await admin.fetch('GET', `/files/${id}`)).arrayBuffer();
    expect(`${hashOf(Buffer.from(content))}.pdf`).toBe(name);
  }
  await expectOneBankFileEach(admin, told);
  expect(await run(['verify'])).toMatchObject({ exitCode: 0 });

  if (process.env.KILLS)
    console.log(
      `${what}: ${told.writes} writes and ${told.files.length} uploads on ${rows.length} purchases were acknowledged.`,
      `${retried.writes} writes and ${retried.uploads} uploads were sent again, of which ${retried.alreadySaved} and`,
      `${files.length - told.files.length} had been saved already. Nothing was lost or paid twice, and verify passes.`,
    );
}

test('a server that is killed amid writes and uploads loses nothing, and pays nothing twice', LONG, async () => {
  const company = await serveCompany();
  const traffic = await startTraffic(company);

  let { server } = company;
  for (const writes of writesBetween(KILLS)) {
    await traffic.afterWrites(writes);
    expect(await server.stop('SIGKILL')).toMatchObject({ exitCode: null, stderr: '' });
    server = await company.serve();
  }

  await expectNothingLost(company, traffic, `${KILLS} kills on ${inject('postgresUrl') ? 'PostgreSQL' : 'SQLite'}`);
});

test.runIf(inject('postgresUrl'))('a server outlasts restarts and crashes of PostgreSQL under load', LONG, async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.close);
  const company = await serveCompany({ DATABASE_URL: `${cluster.url}/postgres` });
  const health = async () => (await fetch(`${company.url}/health`)).status;
  const traffic = await startTraffic(company);

  for (const [round, writes] of writesBetween(RESTARTS).entries()) {
    await traffic.afterWrites(writes);
    await cluster.stop(round % 2 ? 'SIGINT' : 'SIGQUIT');
    expect(await health()).toBe(503);
    await cluster.start();
    await expect.poll(health).toBe(200);
  }

  await expectNothingLost(company, traffic, `${RESTARTS} restarts of PostgreSQL`);
  expect(await company.server.stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });
});
