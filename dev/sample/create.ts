import type { Api } from '@countersign/client';
import { DAY, dayIn, type Instant, type Role } from '@countersign/core';
import { buildApp } from '../../apps/server/src/app';
import { foundCompany } from '../../apps/server/src/company/founding';
import { markWelcomed } from '../../apps/server/src/people/welcome';
import type { Services } from '../../apps/server/src/services';
import { actAs } from '../act-as';
import { seededChance } from './chance';
import { ADDRESS, COMPANY, COST_CENTRES, RATES, SUPPLIERS } from './company';
import { ADMINISTRATOR, PEOPLE } from './people';
import type { World } from './story';
import { playYear } from './year';

/** The financial year began nine or more months ago, so that budgets and reports have something to show on any day. */
async function setBudgets({ company, costCentres }: Api, now: Instant): Promise<void> {
  const nextQuarter = (Math.floor(new Date(now + DAY).getUTCMonth() / 3) + 1) % 4;
  await company.update({ financialYearStartMonth: nextQuarter * 3 + 1 });
  for (const { id, code } of (await costCentres.list()).items) {
    await costCentres.update(id, { budget: COST_CENTRES.find((costCentre) => costCentre.code === code)?.budget });
  }
}

/** Fills an empty installation through its own routes, with the clock set back a year, and then closes it. */
export async function createSampleCompany(installation: Services): Promise<void> {
  const end = installation.now();
  const clock = { now: end - 365 * DAY };
  const services = { ...installation, mailer: undefined, now: () => clock.now };
  const { db } = services;
  const app = buildApp(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const as = (userId: string) => actAs(services, url, userId);

  const founder = await foundCompany(services, {
    ...COMPANY,
    adminName: ADMINISTRATOR.name,
    adminEmail: ADMINISTRATOR.email,
  });
  if (!founder) throw new Error('The sample company needs an empty installation');
  const enterRates = async () => {
    for (const [currency, rate] of Object.entries(RATES))
      await (await as(founder.id)).exchangeRates.set(currency, { rate });
  };

  const admin = await as(founder.id);
  const people = [await admin.users.update(founder.id, ADMINISTRATOR)];
  for (const person of PEOPLE.filter((each) => each !== ADMINISTRATOR)) people.push(await admin.users.create(person));
  await db.write(() =>
    markWelcomed(
      services,
      people.map(({ id }) => id),
    ),
  );
  await admin.company.update({ address: ADDRESS });
  for (const costCentre of COST_CENTRES) await admin.costCentres.create(costCentre);
  const suppliers = [];
  for (const supplier of SUPPLIERS) suppliers.push({ ...supplier, ...(await admin.suppliers.create(supplier)) });
  await enterRates();

  const byLimit = people.toSorted((a, b) => Number(a.approvalLimit ?? 1e12) - Number(b.approvalLimit ?? 1e12));
  const holders = (role: Role) => byLimit.filter(({ roles }) => roles.includes(role)).map(({ id }) => id);
  const world: World = {
    chance: seededChance(20_270_107),
    today: () => dayIn(COMPANY.timeZone, clock.now),
    as,
    buyerIds: holders('buyer'),
    financeIds: holders('finance'),
    approverIds: holders('final_approver'),
    suppliers,
  };
  await playYear(world, people, clock, end);

  clock.now = end;
  await enterRates();
  await setBudgets(await as(founder.id), end);
  await db.write(async () => {
    await db.query
      .updateTable('notifications')
      .set({ read: 1 })
      .where('createdAt', '<', end - 3 * DAY)
      .execute();
    await db.query.deleteFrom('sessions').execute();
  });
  await app.close();
}
