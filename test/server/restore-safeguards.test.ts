import { join } from 'node:path';
import { requestNumber } from '@countersign/core';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../apps/server/src/operations/backup/back-up';
import { restore } from '../../apps/server/src/operations/backup/restore';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { webhookNetwork } from '../../apps/server/src/platform/webhook-network';
import { findUnclaimed } from '../../apps/server/src/features/webhooks/queue';
import { withStoredData } from '../../apps/server/src/platform/installation/stored-data';
import { REACTIONS } from '../../apps/server/src/wiring/reactions';
import { ownIdPrefix } from '../../apps/server/src/features/bank-files/own-ids';
import { banking } from '../support/bank-files';
import { journalOf, monthEnd } from '../support/ledger';
import { eventually } from '../support/mailbox';
import { linkMailedTo, visit } from '../support/quoting';
import { newDatabaseUrl, startInstallation } from '../support/server';
import { clientFor, receiveHandOff, withSession } from '../support/signing-in';
import { everyRow, faultsIn, newPlace, startCompanyIn } from '../support/stored-company';
import { outcome, told } from '../support/stories';
import { openReceiver } from '../support/webhook-receiver';

const progress = () => undefined;

/** Backs the place up, restores that elsewhere with the command, and serves the result. */
async function restoreElsewhere({ settings, folder }) {
  const archive = join(folder, 'backup.tar.gz');
  await withStoredData(settings, (data) => backUp(settings, data, archive, progress));
  const place = await newPlace(await newDatabaseUrl());
  const { stdout, stderr } = await place.run(['restore', archive]);
  expect(stderr).toBe('');
  const { db, fileStore, secretKey } = await openInstallation(place.settings, pino({ level: 'error' }));
  const server = await startInstallation({ db, fileStore, secretKey, webhookNetwork: webhookNetwork(['127.0.0.1']) });
  return { ...server, place, stdout };
}

test('a restore revives no session, link, key or webhook', async () => {
  const [source, receiver] = [await newPlace(), await openReceiver()];
  onTestFinished(receiver.close);
  const old = await startCompanyIn(source);
  old.services.webhookNetwork = webhookNetwork(['127.0.0.1']);
  const cedar = await old.admin.suppliers.create({ name: 'Cedar', email: 'bids@cedar.test' });
  const invitation = { supplierIds: [cedar.id], replyBy: old.day(3) };
  const request = await old.buyer.requests.inviteSuppliers(await old.offered(), invitation);
  const oldLink = await linkMailedTo(old, cedar);
  const key = await old.admin.integrations.createKey({ name: 'Ledger' });
  const webhook = await old.admin.integrations.createWebhook({ url: receiver.url });
  const handOff = await receiveHandOff(old, old.approver.email);

  const restored = await restoreElsewhere(source);
  const { url, stdout } = restored;
  for (const words of ['buyers of 1 request', '1 API key and 1 webhook are paused', 'people who have left'])
    expect(stdout).toContain(words);
  expect(await outcome(clientFor(url, old.approver.token).me())).toBe('401 not_signed_in');
  expect(await outcome(clientFor(url).sessions.open(handOff))).toMatch(/^401/);
  expect((await everyRow(restored.services.db)).signInAttempts).toEqual([]);
  expect((await visit(oldLink.replace(old.url, url))).status).toBe(404);

  const [admin, requester, buyer, approver] = await Promise.all(
    [old.admin, old.requester, old.buyer, old.approver].map((person) => withSession(restored, person)),
  );
  const current = await buyer.requests.get(request.id);
  expect(current.quotes.invitations).toMatchObject([{ status: 'revoked', awaited: false }]);
  expect(current.timeline.at(-1)).toMatchObject({ subject: 'Cedar', comment: expect.stringContaining('restored') });
  expect(await told(buyer, request)).toContain('Suppliers’ links ended in a restore');
  expect([(await old.approver.home()).waitingTotal, (await approver.home()).waitingTotal]).toEqual([0, 1]);
  await buyer.requests.inviteSuppliers(current, invitation);
  expect((await visit(await linkMailedTo(restored, cedar))).status).toBe(200);

  const ledger = clientFor(url, key.key);
  await expect(ledger.requests.list()).rejects.toMatchObject({
    status: 401,
    message: expect.stringContaining('paused'),
  });
  await admin.integrations.resumeKey(key.id);
  expect(await outcome(ledger.requests.list())).toBe('ok');

  const { number } = await requester.requests.submit(old.draft());
  expect([await findUnclaimed(restored.services), receiver.messages]).toEqual([[], []]);
  expect((await admin.integrations.listWebhooks()).items).toMatchObject([{ paused: true, undelivered: 1 }]);
  await admin.integrations.resumeWebhook(webhook.id);
  await eventually('the message that waited', () => receiver.messages[0]?.data.number === number);
  expect(await faultsIn(restored.place)).toEqual([]);
});

test('a restore skips numbers and says so, and verify accepts no other gap', async () => {
  const source = await newPlace();
  const old = await startCompanyIn(source);
  await old.submitted();
  const restored = await restoreElsewhere(source);
  const [admin, requester] = [await withSession(restored, old.admin), await withSession(restored, old.requester)];

  const [, year, serial] = (await requester.requests.submit(old.draft())).number.split('-').map(Number);
  expect(serial).toBeGreaterThan(1001);
  const skippedNumbers = `${requestNumber(year, 2)} to ${requestNumber(year, serial - 1)}`;
  const notice = (await admin.company.restoreNotice()).restore;
  expect(notice).toMatchObject({ skippedNumbers });
  expect(restored.stdout).toContain(skippedNumbers);
  expect(restored.stdout).toContain(`after ${notice.takenAt.slice(0, 10)}`);
  await admin.company.dismissRestoreNotice();
  expect(await admin.company.restoreNotice()).toEqual({ restore: null });
  expect(await faultsIn(restored.place)).toEqual([]);

  const { db } = restored.services;
  await db.write(() =>
    db.query
      .updateTable('requestCounters')
      .set({ last: serial + 1 })
      .execute(),
  );
  const gap = requestNumber(year, serial + 1);
  expect(await faultsIn(restored.place)).toEqual([[gap, 'this request is missing']]);
  const position = (await everyRow(db)).audit.length + 1;
  const text = JSON.stringify({ subject: 'company', after: { skippedNumbers: `${gap} to ${gap}` } });
  await db.write(() => db.query.insertInto('audit').values({ position, text, seal: 'none' }).execute());
  expect(await faultsIn(restored.place)).toContainEqual([gap, 'this request is missing']);
});

test('a restore keeps exports and closed months, and says that later ones are not known', async () => {
  const source = await newPlace();
  const old = await startCompanyIn(source);
  const through = old.day(-1);
  await old.invoice(await old.delivered(), '1000', { issuedOn: through });
  const made = await old.finance.ledger.export({ through });
  await old.finance.ledger.close({ through });
  const books = async (person) => [await journalOf(person, made), await monthEnd(person, through)];
  const restored = await restoreElsewhere(source);
  const finance = await withSession(restored, old.finance);

  expect(await books(finance)).toEqual(await books(old.finance));
  expect((await finance.ledger.exports()).restoredBackupOf).toBe(
    (await finance.company.restoreNotice()).restore.takenAt,
  );
  await finance.ledger.dismissRestoreNotice();
  expect(await finance.ledger.exports()).toMatchObject({ items: [made], restoredBackupOf: null });
  expect(await faultsIn(restored.place)).toEqual([]);
});

test('a backup of the first release gets the same safeguards', async () => {
  const place = await newPlace(await newDatabaseUrl());
  await restore(place.settings, join(import.meta.dirname, '../releases/0.1.0/backup.tar.gz'), {
    progress,
    reactions: REACTIONS,
  });
  const { sessions, quoteLinks, restoreNotice } = await everyRow(await place.connect());
  expect([sessions, quoteLinks, restoreNotice.length, await faultsIn(place)]).toEqual([[], [], 1, []]);
});

test('after a restore, no bank file is made until finance has checked the bank', async () => {
  const source = await newPlace();
  const old = await startCompanyIn(source);
  const bank = banking(old);
  const [open, later] = [await bank.send(await bank.payable()), await bank.payable()];

  const restored = await restoreElsewhere(source);
  const lost = await bank.send(later);
  const { bankFiles } = await withSession(restored, old.finance);
  expect(await outcome(bankFiles.make(bank.inputFor(later)))).toBe('422 bank_not_checked');
  // It may have been downloaded since the backup.
  expect(await outcome(bankFiles.cancel(open.id, {}))).toBe('422 comment_required comment');
  expect(lost.transfers[0].endToEndId).toMatch(await ownIdPrefix(restored.services.db));

  expect(await bankFiles.markChecked()).toMatchObject({ uncheckedSince: null });
  expect((await bankFiles.make(bank.inputFor(later))).messageId).not.toBe(lost.messageId);
});
