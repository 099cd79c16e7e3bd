import { DAY } from '@countersign/core';
import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';
import { withSession } from '../../../../../test/support/signing-in';
import { importing } from '../../../../../test/support/spreadsheets';

const APPROVE = { outcome: 'approved' };
const refusedAt = (path) => ({ status: 403, code: 'own_authority', errors: [{ path }] });
const setDollar = (person, rate) => person.exchangeRates.set('USD', { rate });
const ratesOf = async (person) =>
  (await person.exchangeRates.list()).items.map(({ currency, rate }) => `${currency} ${rate}`);

/** Ada only administers. Max also approves, up to €1,000. A euro buys 1.1 dollars. */
async function startWithMax() {
  const company = await startCompany();
  const max = await company.hire('Max Manager', ['admin', 'final_approver'], { approvalLimit: '1000' });
  await setDollar(company.admin, '1.1');
  const { mailer } = company.services;
  const [mails, send] = [[], mailer.send];
  mailer.send = (mail) => (mails.push(mail), send(mail));
  const told = () =>
    mails
      .splice(0)
      .filter(({ subject }) => subject.includes('spending control'))
      .map(({ to, paragraphs }) => [to.name, ...paragraphs]);
  return { ...company, max, told };
}

test('an administrator with a €1,000 limit cannot set the dollar to 1000 and approve $900,000', async () => {
  const { admin, max, finance, selected, told, mail } = await startWithMax();
  const request = await selected({ offer: { amount: '900000', currency: 'USD' } });

  await expect(setDollar(max, '1000')).rejects.toMatchObject(refusedAt('rate'));
  await expect(max.requests.decide(request, APPROVE)).rejects.toMatchObject({ code: 'above_limit' });
  await expect(max.exchangeRates.set('GBP', { rate: '0.8' })).rejects.toMatchObject(refusedAt('rate'));
  await max.exchangeRates.remove('USD');
  await expect(setDollar(max, '1000')).rejects.toMatchObject(refusedAt('rate'));
  expect([await ratesOf(admin), told()]).toEqual([[], []]);

  const { text } = await mail.waitFor(finance.email, ({ subject }) => subject === 'A spending control was changed');
  expect(text).toMatch(/now 1 EUR = 1\.1 USD; there was none.*Ada Admin/s);
});

test('small moves add up for 31 days, and count afresh from a large move that was allowed', async () => {
  const company = await startWithMax();
  const { admin, max, clock, told } = company;
  const move = async (person, rate) => setDollar(await withSession(company, person), rate);

  clock.advance(60 * DAY);
  for (const rate of ['1.15', '1.1', '1.21']) await move(max, rate);
  clock.advance(30 * DAY);
  for (const rate of ['1.22', '1.08']) await expect(move(max, rate)).rejects.toMatchObject(refusedAt('rate'));
  clock.advance(DAY);
  await move(max, '1.33');
  expect(told()).toEqual([]);

  await move(admin, '2');
  const notice = 'Exchange rate for USD: now 1 EUR = 2 USD; was 1.33.';
  expect(told()).toEqual([
    ['Fay Finance', notice],
    ['Max Manager', notice],
  ]);
  await move(max, '2.1');
  for (const rate of ['2.21', '1.33']) await expect(move(max, rate)).rejects.toMatchObject(refusedAt('rate'));
});

test('the tolerance and the second signature can be tightened by any administrator, and loosened by one with no part', async () => {
  const { admin, max, told } = await startWithMax();
  await max.company.update({ invoiceTolerancePercent: '2', secondApprovalAbove: '500' });
  for (const [path, value] of [
    ['invoiceTolerancePercent', '2.01'],
    ['secondApprovalAbove', '500.01'],
    ['secondApprovalAbove', null],
  ])
    await expect(max.company.update({ name: 'Renamed', [path]: value })).rejects.toMatchObject(refusedAt(path));
  const unchanged = { name: 'Aldergate Works', invoiceTolerancePercent: '2', secondApprovalAbove: '500.00' };
  expect(await max.company.get()).toMatchObject(unchanged);
  await max.company.update({ ...unchanged, paymentTerms: '30 days net' });
  expect(told()).toEqual([]);

  await admin.company.update({ invoiceTolerancePercent: '10', secondApprovalAbove: null });
  const notices = ['Second signature: now never; was above €500.00.', 'Invoice tolerance: now 10%; was 2%.'];
  expect(told()).toEqual([
    ['Fay Finance', ...notices],
    ['Max Manager', ...notices],
  ]);
});

test('an import and its dry run obey the same rule, and send one mail each', async () => {
  const { admin, max, told } = await startWithMax();
  await admin.exchangeRates.set('CHF', { rate: '1' });
  await importing(max, 'exchange-rates', 'Currency,Rate\nUSD,1.2');
  told();
  const file = 'Currency,Rate\nUSD,1.3\nGBP,0.8\nCHF,1.05';

  const dry = await importing(max, 'exchange-rates', file, { dryRun: true });
  expect(dry.problems.map(({ row, column, message }) => [row, column, message])).toEqual([
    [2, 'Rate', 'You are a final approver, so ask Ada Admin to move USD by more than 10% within 31 days (from 1.1)'],
    [3, 'Rate', 'You are a final approver, so ask Ada Admin to enter the first rate for GBP'],
  ]);
  expect(await importing(max, 'exchange-rates', file)).toEqual(dry);
  expect(await importing(max, 'exchange-rates', file, { skipProblems: true })).toEqual({ ...dry, saved: true });
  await importing(admin, 'exchange-rates', file, { dryRun: true });
  await importing(admin, 'exchange-rates', `${file}\nJPY,none`);
  expect([await ratesOf(admin), told()]).toEqual([['CHF 1.05', 'USD 1.2'], []]);

  await importing(admin, 'exchange-rates', file);
  const notices = [
    'Exchange rate for USD: now 1 EUR = 1.3 USD; was 1.2, and 1.1 within the last 31 days.',
    'Exchange rate for GBP: now 1 EUR = 0.8 GBP; there was none.',
  ];
  expect(told()).toEqual([
    ['Fay Finance', ...notices],
    ['Max Manager', ...notices],
  ]);
});

test('a role that is dropped to loosen a control cannot be taken back, and lent authority counts as a role', async () => {
  const { admin, max, approver, day } = await startWithMax();
  await importing(max, 'users', `Name,Email,Roles\n${max.name},${max.email},Administrator`);
  await setDollar(max, '1000');
  await expect(max.users.update(max.id, { roles: ['admin', 'final_approver'] })).rejects.toMatchObject({
    code: 'own_authority',
  });

  const absence = { fromUserId: approver.id, toUserId: max.id, startsOn: day(3), endsOn: day(9) };
  await admin.delegations.create({ ...absence, lendsAuthority: true });
  await expect(setDollar(max, '2000')).rejects.toMatchObject(refusedAt('rate'));
});

test('with the other administrator deactivated a control can be loosened, and finance hears of both steps', async () => {
  const { admin, max, told } = await startWithMax();
  await max.users.update(admin.id, { active: false });
  expect(told()).toEqual([
    ['Fay Finance', expect.stringMatching(/^Max Manager can now change .* without asking Ada Admin/)],
  ]);
  await max.company.update({ invoiceTolerancePercent: '8' });
  expect(told()).toEqual([['Fay Finance', 'Invoice tolerance: now 8%; was 5%.']]);
});
