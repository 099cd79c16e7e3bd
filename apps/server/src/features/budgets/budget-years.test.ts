import { DAY } from '@countersign/core';
import { expect, test } from 'vitest';
import { readDocument } from '../../../../../test/support/documents';
import { withCompany } from '../../../../../test/support/installation';
import { findingsIn, rebuild } from '../../../../../test/support/rebuilding';
import { runningBudget } from '../../../../../test/support/running-budget';
import { startInstallation } from '../../../../../test/support/server';
import { importing } from '../../../../../test/support/spreadsheets';

async function startInDecember() {
  const installation = await startInstallation();
  installation.clock.set('2027-12-28T10:00:00Z');
  const company = await withCompany(installation);
  const centre = await company.admin.costCentres.create({
    code: 'WS',
    name: 'Workshop',
    department: 'Workshop',
    budget: '5000',
  });
  return { ...company, centre };
}

test('pending purchases follow next year’s budget at once, and approved ones stay where they are', async () => {
  const { admin, requester, head, approver, services, clock, centre, approved, selected } = await startInDecember();
  const inFebruary = (amount) => ({
    request: { title: `Tools for ${amount}`, neededBy: '2028-02-10' },
    offer: { amount },
  });
  const setNextYear = (budget) => admin.costCentres.update(centre.id, { year: 2028, budget });
  async function used(year) {
    const { committed, pending } = await runningBudget(services, 'WS', year);
    const { total, from, to } = await admin.reports.budgets({ year });
    expect(total).toMatchObject({ committed, pending });
    expect(await admin.reports.requests({ dated: 'budget', from, to })).toMatchObject({ committed });
    return `${Number(committed)} committed, ${Number(pending)} pending`;
  }
  const bothYears = async () => [await used(2027), await used(2028)];

  const early = await approved(inFebruary('100'));
  const [second, third] = [await selected(inFebruary('700')), await selected(inFebruary('400'))];
  expect(await bothYears()).toEqual(['100 committed, 1100 pending', '0 committed, 0 pending']);

  await setNextYear('1000');
  expect(await bothYears()).toEqual(['100 committed, 0 pending', '0 committed, 1100 pending']);
  expect((await head.home()).budget).toMatchObject({ year: 2027, pending: '0.00' });

  await approver.requests.decide(second, { outcome: 'approved' });
  expect(await approver.requests.get(third.id)).toMatchObject({
    budget: { year: 2028, left: '300.00', leftAfter: '-100.00' },
    warnings: [{ code: 'over_budget', message: expect.stringContaining('2028') }],
  });
  expect(await requester.requests.get(second.id)).toMatchObject({ laterBudgetYear: '2028', budget: null });
  expect(await approver.requests.get(early.id)).toMatchObject({ laterBudgetYear: null, budget: { year: 2027 } });
  expect((await admin.reports.requests()).items.map(({ budgetYear }) => budgetYear)).toEqual(['2028', '2028', '2027']);
  expect((await readDocument(approver, second, 'dossier')).text).toContain('Budget for 2028');

  await setNextYear(null);
  expect(await rebuild(services)).toMatchObject({ repaired: 0 });
  expect(await bothYears()).toEqual(['100 committed, 400 pending', '700 committed, 0 pending']);

  clock.advance(5 * DAY);
  expect(await bothYears()).toEqual(['100 committed, 0 pending', '700 committed, 400 pending']);

  await admin.company.update({ financialYearStartMonth: 2 });
  expect(await bothYears()).toEqual(['100 committed, 400 pending', '700 committed, 0 pending']);
  expect(await findingsIn(services)).toEqual([]);

  await services.db.write(() => services.db.query.updateTable('requests').set({ countsWhenNeeded: 0 }).execute());
  await rebuild(services);
  expect(await findingsIn(services)).toEqual([
    expect.stringMatching(`${second.number}: it counts against another year`),
  ]);
});

test('budgets are imported for several years at once, copied without replacing any, and exported with their year', async () => {
  const { admin, centre } = await startInDecember();
  const budgets = async (year) =>
    (await admin.costCentres.list({ year })).items.map(({ budget }) => budget && Number(budget));
  const plan = 'Code,Name,Budget 2027,Budget 2028\nLAB,Lab,300,\nWS,Workshop,5000,6000';

  expect(await importing(admin, 'cost-centres', plan)).toMatchObject({ created: 1, updated: 1 });
  expect(await importing(admin, 'cost-centres', plan)).toMatchObject({ unchanged: 2 });
  expect((await admin.company.audit({ subjectId: centre.id })).items).toMatchObject([
    { subjectName: 'WS Workshop (budget for 2028)', before: { budget: null }, after: { budget: '6000.00' } },
    { subjectName: 'WS Workshop', before: null },
  ]);

  await admin.costCentres.create({ code: 'OLD', name: 'Closed', budget: '50', active: false });
  const [lab] = (await admin.costCentres.list({ year: 2028 })).items;
  const copy = () => admin.costCentres.copyBudgets({ fromYear: 2027, toYear: 2028 });
  expect([await copy(), await copy()]).toEqual([{ copied: 1 }, { copied: 0 }]);
  await expect(admin.costCentres.update(lab.id, lab)).rejects.toMatchObject({ status: 409 });

  const exported = await (await admin.fetch('GET', '/exports/cost-centres.csv?year=2028')).text();
  expect(await importing(admin, 'cost-centres', exported)).toMatchObject({ unchanged: 3 });
  expect(await budgets(2027)).toEqual([300, 50, 5000]);
  expect(await budgets(2028)).toEqual([300, null, 6000]);
});
