import { expect, test } from 'vitest';
import { mailsAfter } from '../../../../../test/support/daily-mails';
import { invoicing } from '../../../../../test/support/incoming-invoices';
import { findingsIn } from '../../../../../test/support/rebuilding';
import { clientFor } from '../../../../../test/support/signing-in';
import { importing } from '../../../../../test/support/spreadsheets';
import { ids, outcome, startStory } from '../../../../../test/support/stories';
import { confirmedAccounts } from '../../company/bank-accounts';

const [OLD, NEW, OURS] = ['DE89370400440532013000', 'BE68539007547034', 'NL91ABNA0417164300'];
const account = (iban) => ({ iban, holder: 'Birch Supplies Ltd' });
const toConfirm = async (...people) => Promise.all(people.map(async (each) => (await each.home()).accountsToConfirm));

test('nobody redirects a payment alone or unseen, and verify notices an edited row', async () => {
  const story = await startStory();
  const { admin, finance, approver, head, supplier, mail, services, day, url } = story;
  const payable = async () => (await confirmedAccounts(services.db, [supplier.id])).get(supplier.id)?.iban;
  const first = await finance.bankAccounts.enter(supplier.id, account(OLD));
  expect(await toConfirm(admin, finance, approver)).toEqual([1, 0, 0]);
  expect((await approver.bankAccounts.list()).items).toEqual([]);
  expect(await outcome(finance.bankAccounts.confirm(first))).toBe('403 own_entry');
  await admin.bankAccounts.confirm(first);
  expect(await payable()).toBe(OLD);

  await admin.suppliers.update(supplier.id, { email: 'thief@example.test' });
  await admin.suppliers.update(supplier.id, { email: 'other-thief@example.test' });
  await admin.delegations.create({
    fromUserId: approver.id,
    toUserId: head.id,
    startsOn: day(),
    endsOn: day(),
    lendsAuthority: true,
  });
  const key = clientFor(url, (await admin.integrations.createKey({ name: 'Ledger' })).key);
  const second = await admin.bankAccounts.enter(supplier.id, account(NEW));
  const tries = await Promise.all([admin, head, key].map((each) => outcome(each.bankAccounts.confirm(second))));
  expect([tries, await payable()]).toEqual([['403 own_entry', '403 not_allowed', '403 not_allowed'], undefined]);
  for (const address of ['sales@birch.test', finance.email, approver.email])
    await mail.waitFor(address, ({ text }) => text.includes('BE…7034'));
  expect(JSON.stringify(mail.all)).not.toMatch(/5390 ?0754|3704 ?0044/);

  const line = 'Bank accounts to confirm | Birch Supplies | Entered by Ada Admin on 10 March 2031';
  expect(await mailsAfter(story, 1)).toEqual({ Aron: [line], Fay: [line] });
  await approver.bankAccounts.refuse(second, { comment: 'Birch knows nothing of it' });
  await mail.waitFor(finance.email, ({ text }) => text.includes('Birch knows nothing of it'));
  expect((await admin.company.audit({ subject: 'bank_account', q: 'refused' })).items).toMatchObject([
    { actor: { id: approver.id } },
  ]);
  expect([await payable(), await findingsIn(services)]).toEqual([undefined, []]);

  const { db } = services;
  await db.write(async () => {
    await db.query.updateTable('supplierAccounts').set({ status: 'confirmed' }).where('id', '=', second.id).execute();
    await db.query.deleteFrom('supplierAccounts').where('id', '=', first.id).execute();
    await db.query.updateTable('company').set({ iban: NEW }).execute();
  });
  expect(await findingsIn(services)).toEqual([
    expect.stringMatching(/BE…7034.*change of status/),
    expect.stringMatching(/change of IBAN/),
    expect.stringMatching(/DE…3000.*removal of this bank account/),
  ]);
});

test('account numbers are kept from buyers, approvers and API keys', async () => {
  const { admin, finance, approver, buyer, supplier, hire, url } = await startStory();
  const auditor = await hire('Audrey Auditor', ['auditor']);
  const key = clientFor(url, (await admin.integrations.createKey({ name: 'Ledger' })).key);
  await admin.company.update({ bankAccount: { iban: OURS, holder: 'Aldergate' } });
  await admin.bankAccounts.confirm(await finance.bankAccounts.enter(supplier.id, account(OLD)));

  const ofSupplier = `/suppliers/${supplier.id}`;
  const paths = ['/company', '/suppliers', ofSupplier, `${ofSupplier}/bank-account`, '/bank-accounts', '/audit'];
  async function seenBy(person) {
    const texts = [];
    for (const path of [...paths, '/exports/suppliers.csv', '/exports/bank-accounts.csv'])
      texts.push(await (await person.fetch('GET', path)).text());
    return [OURS, OLD].filter((iban) => texts.join().includes(iban)).length;
  }
  expect(await Promise.all([buyer, approver, key, finance, auditor].map(seenBy))).toEqual([0, 0, 0, 2, 2]);
  expect(await outcome(auditor.bankAccounts.enter(supplier.id, account(NEW)))).toBe('403 not_allowed');
});

test('an import confirms nothing and undoes no confirmation, and its accounts are confirmed together', async () => {
  const { admin, finance, supplier, mail } = await startStory();
  await admin.suppliers.create({ name: 'Cedar', taxNumber: 'DE 123' });
  await admin.bankAccounts.confirm(await finance.bankAccounts.enter(supplier.id, { ...account(OLD), bic: 'COBADEFF' }));
  const file = `Vendor;VAT no;IBAN;SWIFT;Kontoinhaber\nBIRCH supplies;;de89 3704 0044 0532 0130 00;;\nCedar GmbH;DE123;${NEW};;`;
  const faulty = await importing(finance, 'bank-accounts', `${file}\nCedar;;${OLD};;\nElm;;${NEW};;\nCedar;;DE00;;`);
  expect([faulty.saved, faulty.problems.map(({ row, field }) => `${row} ${field}`)]).toEqual([
    false,
    ['4 name', '5 name', '6 iban'],
  ]);
  expect(await importing(finance, 'bank-accounts', file)).toMatchObject({ created: 1, updated: 0, unchanged: 1 });
  expect(await importing(admin, 'bank-accounts', file)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await (await finance.fetch('GET', '/exports/bank-accounts.csv')).text()).not.toContain(NEW);
  await mail.waitFor(admin.email, ({ text }) => text.includes('Cedar: BE…7034'));

  expect(await importing(finance, 'bank-accounts', `Name,IBAN\nBirch Supplies,${OURS}`)).toMatchObject({ updated: 1 });
  const {
    items: [birch],
    nextCursor: cursor,
  } = await admin.bankAccounts.list({ mine: true, limit: 1 });
  const seen = [birch, ...(await admin.bankAccounts.list({ mine: true, cursor })).items];
  expect(seen).toMatchObject([
    { iban: OURS, bic: null },
    { holder: 'Cedar', warnings: [] },
  ]);
  await finance.bankAccounts.enter(supplier.id, { iban: OURS, holder: 'Someone else' });
  expect(await admin.bankAccounts.confirmMany(ids(seen))).toMatchObject({
    confirmed: [seen[1].id],
    refused: [{ accountId: birch.id, code: 'stale_version' }],
  });
  expect(ids((await finance.bankAccounts.list({ q: '5390 07' })).items)).toEqual([seen[1].id]);
});

test('an account that nobody could confirm is brought to the administrator', async () => {
  const story = await startStory();
  const { admin, finance, approver, supplier } = story;
  for (const { id } of [finance, approver]) await admin.users.update(id, { active: false });
  expect((await admin.bankAccounts.enter(supplier.id, account(OLD))).stuck).toContain('give a second person');
  expect(await admin.bankAccounts.summary()).toEqual({ inUse: true, waiting: 1, mine: 0, stuck: 1 });
  expect((await mailsAfter(story, 1)).Ada).toEqual([expect.stringContaining('Nobody can confirm this account')]);
});

test('an invoice is matched by the confirmed IBAN, and one with another is not ready to record', async () => {
  const story = await startStory();
  const { admin, finance, supplier, delivered } = story;
  const { add } = invoicing(story);
  const waiting = await finance.bankAccounts.enter(supplier.id, account(OLD));
  const unnamed = await add(await delivered(), { iban: OLD, seller: { name: 'BS Trading' } });
  expect(unnamed).toMatchObject({ supplier: null, findings: [{ code: 'other_supplier' }] });

  await admin.bankAccounts.confirm(waiting);
  expect(await finance.incomingInvoices.get(unnamed.id)).toMatchObject({ supplier: { id: supplier.id }, findings: [] });
  const forged = await add(await delivered(), { iban: NEW });
  expect(forged).toMatchObject({ findings: [{ code: 'other_bank_account' }], accountToEnter: { iban: NEW } });
  expect(ids((await finance.incomingInvoices.overview()).ready)).toEqual([unnamed.id]);
});
