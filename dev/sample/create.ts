import { readFile } from 'node:fs/promises';
import type { Api } from '@countersign/client';
import { DAY, dayIn, type Instant, type Role } from '@countersign/core';
import { markWelcomed } from '../../apps/server/src/features/people/welcome-mail';
import { markReminded } from '../../apps/server/src/features/reminders/send-reminders';
import { remindOfRenewals } from '../../apps/server/src/features/renewals/remind';
import { createCompany } from '../../apps/server/src/features/setup/create-company';
import { found } from '../../apps/server/src/platform/http/refused';
import type { Mailer } from '../../apps/server/src/platform/mail/mail-types';
import type { Services } from '../../apps/server/src/purchases/services';
import { buildApp } from '../../apps/server/src/wiring/app';
import { actAs } from '../act-as';
import { resetUnreadCounts } from '../reset-unread-counts';
import { changeOneAccount, enterBankAccounts } from './bank-accounts';
import { sendToBank } from './bank-files';
import { seededChance } from './chance';
import { enterCodingLists } from './coding';
import { CATEGORIES, COMPANY, COST_CENTRES, NEARLY_SPENT, PLANNED_AHEAD, POLICY, SUPPLIERS } from './company';
import { addIncomingInvoices } from './incoming-invoices';
import { letOneEnd } from './contracts';
import { exportEarlierMonths } from './ledger';
import { ADMINISTRATOR, PEOPLE } from './people';
import type { World } from './plot';
import { proposeSupplier } from './proposal';
import { enterCostCentresAndRules } from './reviews';
import { enterRates, playYear } from './year';

const NO_MAIL: Mailer = {
  send: () => undefined,
  deliver: () => Promise.resolve({ state: 'sent' }),
  close: () => Promise.resolve(),
};

/** The financial year began nine or more months ago, so that budgets and reports have something to show on any day. */
async function setBudgets({ company, costCentres, reports }: Api, now: Instant): Promise<void> {
  const nextQuarter = (Math.floor(new Date(now + DAY).getUTCMonth() / 3) + 1) % 4;
  await company.update({ financialYearStartMonth: nextQuarter * 3 + 1 });
  const { year, items } = await reports.budgets({});
  const tight = items.find(({ code }) => code === NEARLY_SPENT);
  const justEnough = Math.ceil((Number(tight?.spent) + Number(tight?.committed)) / 1000 + 1) * 1000;
  for (const { id, code } of (await costCentres.list()).items) {
    const planned = COST_CENTRES.find((costCentre) => costCentre.code === code)?.budget;
    await costCentres.update(id, { budget: code === NEARLY_SPENT ? justEnough : planned });
    if (code === PLANNED_AHEAD) await costCentres.update(id, { year: year + 1, budget: '70000' });
  }
}

/** Fills an empty installation through its own routes, with the clock set back a year, and then closes it. */
export async function createSampleCompany(installation: Services): Promise<void> {
  const end = installation.now();
  const clock = { now: end - 365 * DAY };
  const services = { ...installation, mailer: NO_MAIL, now: () => Math.floor(clock.now) };
  const { db } = services;
  const app = buildApp(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const sessions = new Map<string, Promise<Api>>();
  function as(userId: string): Promise<Api> {
    const thisWeek = `${userId} ${Math.floor(clock.now / (7 * DAY))}`;
    const session = sessions.get(thisWeek) ?? actAs(services, url, userId);
    sessions.set(thisWeek, session);
    return session;
  }

  const founder = await createCompany(services, {
    ...COMPANY,
    adminName: ADMINISTRATOR.name,
    adminEmail: ADMINISTRATOR.email,
  });
  if (!founder) throw new Error('The sample company needs an empty installation');

  const admin = await as(founder.id);
  const people = [await admin.users.update(founder.id, ADMINISTRATOR)];
  for (const person of PEOPLE.filter((each) => each !== ADMINISTRATOR)) people.push(await admin.users.create(person));
  await db.write(() =>
    markWelcomed(
      services,
      people.map(({ id }) => id),
    ),
  );
  await admin.company.update({ ...POLICY, logo: await readFile(new URL('logo.png', import.meta.url), 'base64') });
  const categories = [];
  for (const name of CATEGORIES) categories.push(await admin.categories.create({ name }));
  const suppliers = [];
  for (const supplier of SUPPLIERS) suppliers.push({ ...supplier, ...(await admin.suppliers.create(supplier)) });

  const byLimit = people.toSorted((a, b) => Number(a.approvalLimit ?? 1e12) - Number(b.approvalLimit ?? 1e12));
  const holders = (role: Role) => byLimit.filter(({ roles }) => roles.includes(role)).map(({ id }) => id);
  const ids = new Map([...people, ...suppliers, ...categories].map(({ name, id }) => [name, id]));
  const world: World = {
    chance: seededChance(20_270_107),
    today: () => dayIn(COMPANY.timeZone, clock.now),
    as,
    idOf: (name) => found(ids.get(name)),
    administratorId: founder.id,
    buyerIds: holders('buyer'),
    financeIds: holders('finance'),
    approverIds: holders('final_approver'),
    suppliers,
  };
  await enterCostCentresAndRules(world);
  await enterBankAccounts(world);
  await enterCodingLists(world);
  await playYear(world, people, clock, end);

  clock.now = end;
  await enterRates(world);
  await setBudgets(await as(founder.id), end);
  await addIncomingInvoices(world);
  await exportEarlierMonths(world);
  await sendToBank(world);
  await letOneEnd(world);
  await remindOfRenewals(services);
  await proposeSupplier(world);
  await changeOneAccount(world);
  await db.write(async () => {
    await db.query
      .updateTable('notifications')
      .set({ read: 1, forDailyMail: 0 })
      .where('createdAt', '<', end - 3 * DAY)
      .execute();
    await resetUnreadCounts(db);
    await db.query.deleteFrom('sessions').execute();
  });
  // Otherwise everyone's daily mail would push the tour off the terminal.
  await markReminded(db, world.today());
  await app.close();
}
