import { DAY } from '@countersign/core';
import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';
import { withSession } from '../../../../../test/support/signing-in';
import { importing } from '../../../../../test/support/spreadsheets';

test('a removed rate is audited, waiting work follows, and approved purchases keep theirs', async () => {
  const { admin, approver, approved, selected } = await startCompany();
  const inDollars = { offer: { amount: '1000', currency: 'USD' } };
  await admin.exchangeRates.set('USD', { rate: '1.25' });
  await approved(inDollars);
  const { id } = await selected(inDollars);
  const spend = await admin.reports.spend();

  await admin.exchangeRates.remove('usd');
  expect((await admin.exchangeRates.list()).items).toEqual([]);
  expect((await admin.company.audit()).items[0]).toMatchObject({
    actor: { id: admin.id },
    subjectId: 'USD',
    before: { rate: '1.25' },
    after: { rate: null },
  });
  expect((await approver.requests.list({ waiting: true })).items).toEqual([]);
  expect((await admin.notifications.list()).items).toMatchObject([{ requestId: id }]);
  expect(await admin.reports.attention()).toMatchObject({
    stuck: [{ id, reason: expect.stringContaining('rate for USD') }],
    missingRates: [{ currency: 'USD', requests: 1 }],
  });
  expect(await admin.reports.spend()).toEqual(spend);

  await expect(admin.exchangeRates.remove('USD')).rejects.toMatchObject({ status: 404 });
  await expect(admin.exchangeRates.remove('EUR')).rejects.toMatchObject({ status: 422, code: 'invalid' });
});

test('an import renews the date of a rate that it leaves unchanged, and its dry run does not', async () => {
  const company = await startCompany();
  await importing(company.admin, 'exchange-rates', 'Currency,Rate\nDKK,7.46\nGBP,0.8\nUSD,1.1');
  company.clock.advance(32 * DAY);
  const admin = await withSession(company, company.admin);
  const oldRates = async () => (await admin.reports.attention()).oldRates.map(({ currency }) => currency);
  const [file, log] = [`Date,DKK,USD\n${company.day(0)},7.4600,1.10`, await admin.company.audit()];

  await importing(admin, 'exchange-rates', file, { dryRun: true });
  expect(await oldRates()).toEqual(['DKK', 'GBP', 'USD']);
  expect(await importing(admin, 'exchange-rates', file)).toMatchObject({ saved: true, updated: 0, unchanged: 2 });
  expect(await oldRates()).toEqual(['GBP']);
  expect((await admin.exchangeRates.list()).items.map(({ rate }) => rate)).toEqual(['7.46', '0.8', '1.1']);
  expect(await admin.company.audit()).toEqual(log);
});
