import {
  DailyDigest,
  holds,
  isAway,
  isReminderTime,
  type Day,
  type Person,
  type ReminderSection,
} from '@countersign/core';
import { loadPerson, toPerson } from '../../company/people';
import { COMPANY_LOCK, companyName, currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import type { Mail } from '../../platform/mail/mail-types';
import type { MailTracker } from '../../platform/mail/tracking';
import type { Services, WriteServices } from '../../purchases/services';
import { unconfirmedAccounts } from '../bank-accounts/reminder';
import { unconfirmedFiles } from '../bank-files/reminder';
import { unrecordedInvoices } from '../incoming-invoices/reminder';
import { lastNotificationSeq } from '../notifications/mail-choice';
import { dueRenewals } from '../renewals/list';
import { waitingSuppliers } from '../suppliers/proposal-views';
import { dailyMail } from './daily-mail';
import { allOpenWork } from './open-work';
import { markMailed, unmailedNotifications, withUnmailed } from './unmailed-notifications';

interface Round {
  company: CompanySnapshot;
  digest: DailyDigest;
  forFinance: ReminderSection[];
  filesFor: (person: Person) => ReminderSection[];
  accountsFor: (person: Person) => ReminderSection[];
  /** The last notification that today's mails cover. */
  lastSeq: number;
}

interface MailDraft {
  userId: string;
  mail: Mail;
  coversNotifications: boolean;
}

async function isDue(db: Database, { timeZone, now, today }: CompanySnapshot): Promise<boolean> {
  const done = await db.query.selectFrom('remindedDays').select('day').where('day', '=', today).executeTakeFirst();
  return !done && isReminderTime(timeZone, now);
}

async function prepareRound(db: Database, company: CompanySnapshot): Promise<Round> {
  // The lock waits out writes that are under way, so no notification can turn up later with a lower number.
  const lastSeq = await db.write(() => db.lock(COMPANY_LOCK).then(() => lastNotificationSeq(db)));
  const escalateTo = company.escalateToId ? await loadPerson(db, company.escalateToId) : undefined;
  const digest = new DailyDigest(company, escalateTo, await waitingSuppliers(db));
  for (const renewal of await dueRenewals(db, company)) digest.addRenewal(renewal);
  for await (const work of allOpenWork(db)) digest.add(work);
  const [filesFor, forFinance] = [await unconfirmedFiles(db, company), await unrecordedInvoices(db, company)];
  return { company, digest, forFinance, filesFor, accountsFor: await unconfirmedAccounts(db, company), lastSeq };
}

async function draftMails(
  { db, publicUrl }: WriteServices,
  { company, digest, forFinance, filesFor, accountsFor, lastSeq }: Round,
  userIds: string[],
) {
  const users = await db.query.selectFrom('users').selectAll().where('id', 'in', userIds).execute();
  const notified = await withUnmailed(db, userIds, lastSeq);

  const drafts: MailDraft[] = [];
  const withOnlyOutdated: string[] = [];
  for await (const user of inTurns(users.filter(({ active }) => active))) {
    const reader = { person: toPerson(user), company, language: user.language ?? company.language };
    // What happens during an absence is kept for the first mail after it.
    const coversNotifications = notified.has(user.id) && !isAway(reader.person, company);
    const notifications = coversNotifications ? await unmailedNotifications(db, reader, lastSeq) : [];
    const sections = digest.sectionsFor(reader.person, notifications);
    sections.push(...accountsFor(reader.person), ...filesFor(reader.person));
    if (holds(reader.person, 'finance') && !isAway(reader.person, company)) sections.push(...forFinance);
    if (sections.length > 0)
      drafts.push({ userId: user.id, mail: dailyMail(reader, sections, publicUrl), coversNotifications });
    else if (coversNotifications) withOnlyOutdated.push(user.id);
  }
  await markMailed(db, withOnlyOutdated, lastSeq);
  return drafts;
}

/** The process that sets a person's row to today sends their mail. A later day, from a wrong clock, is replaced too. */
function claim(db: Database, today: Day, drafts: MailDraft[]): Promise<MailDraft[]> {
  return db.write(async () => {
    await db.lock('daily mails');
    const rows = await db.query
      .insertInto('dailyMails')
      .values(drafts.map(({ userId }) => ({ userId, day: today })))
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet({ day: today }).where('dailyMails.day', '<>', today),
      )
      .returning('userId')
      .execute();
    return drafts.filter((draft) => rows.some(({ userId }) => userId === draft.userId));
  });
}

/** Notifications count as mailed only once the mail server has taken their mail. Otherwise the next mail has them. */
async function sendWithNotifications(
  { db, mailer }: Services,
  { userId, mail }: MailDraft,
  lastSeq: number,
): Promise<void> {
  const outcome = await mailer?.deliver(mail);
  if (outcome?.state === 'sent') await markMailed(db, [userId], lastSeq);
}

export async function markReminded(db: Database, day: Day): Promise<void> {
  await db.write(() =>
    db.query
      .insertInto('remindedDays')
      .values({ day })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

/** Sends the day's mails once it is time. A round that was cut short is taken up again by the next call. */
export async function sendReminders(services: Services, track: MailTracker, stopping?: AbortSignal): Promise<void> {
  const { db, mailer } = services;
  if (!mailer || (await companyName(db)) === undefined) return;
  const company = await currentSnapshot(services);
  if (!(await isDue(db, company))) return;

  const round = await prepareRound(db, company);
  const people = await db.query.selectFrom('users').select('id').execute();
  for await (const userIds of inTurns(batchesOf(people.map(({ id }) => id)))) {
    const drafts = await draftMails(services, round, userIds);
    if (stopping?.aborted) return;
    if (drafts.length === 0) continue;
    for (const draft of await claim(db, company.today, drafts)) {
      if (draft.coversNotifications) track({ send: () => sendWithNotifications(services, draft, round.lastSeq) });
      else mailer.send(draft.mail);
    }
  }
  await markReminded(db, company.today);
}
