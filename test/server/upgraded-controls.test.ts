import { DAY } from '@countersign/core';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { audit } from '../../apps/server/src/company/audit-log';
import { listedColumns } from '../../apps/server/src/features/administration/list-records';
import { NO_SCORES } from '../../apps/server/src/features/suppliers/scores';
import { verifyAuditLog } from '../../apps/server/src/operations/verify/audit-log';
import { newId } from '../../apps/server/src/platform/ids';
import { readStoredKey } from '../../apps/server/src/platform/secrets';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { FIRST_MIGRATIONS, restored } from '../support/first-release';
import { startInstallation } from '../support/server';
import { withSession } from '../support/signing-in';
import { importing } from '../support/spreadsheets';

/** The kept installation of release 0.1.0, with ways to store more as that release did. */
async function beforeUpgrade() {
  const { db, settings } = await restored(FIRST_MIGRATIONS);
  const dollar = await db.query.selectFrom('exchangeRates').selectAll().executeTakeFirstOrThrow();
  let [now, rate] = [dollar.updatedAt + 400 * DAY, dollar.rate];
  const recording = { db, now: () => now, secretKey: await readStoredKey(settings.dataDir) };
  const store = (change, entry) =>
    db.write(() =>
      change()
        .execute()
        .then(() => audit(recording, null, entry)),
    );

  async function addSupplier(name, taxNumber) {
    const supplier = { id: newId(), name, taxNumber, category: '', email: null, active: true, version: 1 };
    const keys = {
      ...listedColumns(supplier, [name, taxNumber]),
      taxKey: taxNumber.toLowerCase(),
      categorySortKey: '',
    };
    const entry = { subject: 'supplier', subjectId: supplier.id, subjectName: name, before: null, after: supplier };
    await store(() => db.query.insertInto('suppliers').values({ ...supplier, ...NO_SCORES, ...keys }), entry);
    return supplier;
  }

  async function setDollar(next) {
    const entry = {
      subject: 'exchange_rate',
      subjectId: 'USD',
      subjectName: 'USD',
      before: { rate },
      after: { rate: next },
    };
    await store(() => db.query.updateTable('exchangeRates').set({ rate: next, updatedAt: now }), entry);
    rate = next;
  }

  async function upgrade() {
    const { db: upgraded, fileStore, secretKey } = await openInstallation(settings, pino({ level: 'error' }));
    const installation = await startInstallation({ db: upgraded, fileStore, secretKey, now: () => now });
    const users = upgraded.query.selectFrom('users').selectAll();
    const admin = await withSession(installation, await users.where('roles', 'like', '%admin%').executeTakeFirst());
    return { ...installation, admin };
  }

  return { addSupplier, setDollar, upgrade, wait: (days) => (now += days * DAY) };
}

test('rates that were in force before the upgrade count towards a move of 10%', async () => {
  const { setDollar, upgrade, wait } = await beforeUpgrade();
  for (const rate of ['2', '1.1', '1.15', '1.1', '1.2']) {
    await setDollar(rate);
    wait(10);
  }
  const company = await upgrade();
  const person = { name: 'Max', email: 'max@halden.example', roles: ['admin', 'finance'] };
  const max = await withSession(company, await company.admin.users.create(person));

  await expect(max.exchangeRates.set('USD', { rate: '1.22' })).rejects.toMatchObject({
    code: 'own_authority',
    message: expect.stringContaining('(from 1.1)'),
  });
  expect(await max.exchangeRates.set('USD', { rate: '1.21' })).toMatchObject({ rate: '1.21' });
});

test('suppliers that turn out to share a tax number survive, stay editable and need attention until one is left', async () => {
  const { addSupplier, upgrade } = await beforeUpgrade();
  const [acme, twin] = [await addSupplier('Acme', 'BE0123.456.749'), await addSupplier('Acme NV', 'BE0123456749')];
  const [elm, otherElm] = [await addSupplier('Elm', 'Exempt'), await addSupplier('Elm', 'TBC')];
  const { admin, services } = await upgrade();
  const { suppliers, reports } = admin;

  const stored = services.db.query.selectFrom('suppliers').where('id', 'in', [acme.id, twin.id, elm.id]);
  const keys = await stored.select('taxKey').orderBy('sortKey').execute();
  expect(keys.map(({ taxKey }) => taxKey)).toEqual(['be0123456749', 'be0123456749', null]);
  expect(await reports.attention()).toMatchObject({
    twinSuppliers: [{ suppliers: [acme, twin] }],
    twinSupplierCount: 1,
  });
  const exported = await (await admin.fetch('GET', '/exports/suppliers.csv')).text();
  expect(await importing(admin, 'suppliers', exported)).toMatchObject({ created: 0, updated: 0, problems: [] });

  for (const { id } of [acme, twin, elm, otherElm]) await suppliers.update(id, { category: 'Timber' });
  await suppliers.update(elm.id, { taxNumber: 'DE7' });
  const file = 'Name,VAT,Category\nAcme,BE0123456749,Tools\nAcme Group,BE0123456749,Paint';
  expect((await importing(admin, 'suppliers', file, { skipProblems: true })).problems).toMatchObject([
    { row: 3, column: 'VAT', message: expect.stringContaining('both have this tax number') },
  ]);
  expect((await suppliers.list({ q: 'acme' })).items).toMatchObject([
    { name: 'Acme', taxNumber: 'BE0123.456.749', category: 'Tools' },
    { name: 'Acme NV', category: 'Timber' },
  ]);

  await suppliers.update(twin.id, { active: false });
  expect(await reports.attention()).toMatchObject({ twinSuppliers: [], twinSupplierCount: 0 });
  await suppliers.update(twin.id, { active: true, taxNumber: 'BE0999999999' });
  expect((await reports.attention()).twinSuppliers).toEqual([]);
  await expect(suppliers.update(twin.id, { taxNumber: twin.taxNumber })).rejects.toMatchObject({
    code: 'already_exists',
  });

  const faults = [];
  await verifyAuditLog({ ...services, report: (...fault) => faults.push(fault) });
  expect(faults).toEqual([]);
});
