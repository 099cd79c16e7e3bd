import { MAX_WELCOMES, refuse, toTimestamp, type Person, type Welcomed, type WelcomeInput } from '@countersign/core';
import { verbatim } from '@countersign/messages';
import limit from 'p-limit';
import type { Caller } from '../../company/caller';
import { mailHealth } from '../../company/mail-health';
import { toPerson } from '../../company/people';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Mail, Mailer, MailOutcome } from '../../platform/mail/mail-types';
import { hasLapsed, LOST_MAIL, mailTracker, type TrackedMail } from '../../platform/mail/tracking';
import { msg, translatorFor, type Reader } from '../../platform/messages';
import { mailFailureWording, readStoredReason, toStoredReason } from '../../platform/stored-messages';
import type { Services } from '../../purchases/services';

const FAILURES_NAMED = 5;

const activePeople = (db: Database) => db.query.selectFrom('users').where('active', '=', 1);

/** Nobody counts as welcomed until the mail server has taken the mail, but one that is on its way is not sent twice. */
const newPeople = ({ db, now }: Services) =>
  activePeople(db)
    .leftJoin('welcomes', 'welcomes.userId', 'users.id')
    .where('sentAt', 'is', null)
    .where((eb) =>
      eb.and([
        eb.or([eb('mailingAt', 'is', null), hasLapsed(now())]),
        eb.not(
          eb.exists(eb.selectFrom('sessions').select('sessions.userId').whereRef('sessions.userId', '=', 'users.id')),
        ),
        eb.not(eb.exists(eb.selectFrom('requests').select('seq').whereRef('requesterId', '=', 'users.id'))),
      ]),
    );

export async function countWelcomes(services: Services) {
  const { db, now } = services;
  const outstanding = await newPeople(services)
    .select(({ fn }) => [
      fn.countAll<number>().as('notWelcomed'),
      fn.count<number>('welcomes.userId').as('welcomesFailed'),
    ])
    .executeTakeFirstOrThrow();
  const underWay = await db.query
    .selectFrom('welcomes')
    .select(({ fn }) => fn.count<number>('mailingAt').as('welcomesUnderWay'))
    .where((eb) => eb.not(hasLapsed(now())))
    .executeTakeFirstOrThrow();
  const failed = await newPeople(services)
    .where('welcomes.userId', 'is not', null)
    .select('email')
    .orderBy('email')
    .limit(FAILURES_NAMED)
    .execute();
  return { ...outstanding, ...underWay, failedAddresses: failed.map(({ email }) => email) };
}

export async function welcomeOf({ db, now }: Services, userId: string, reader: Reader) {
  const t = translatorFor(reader);
  const welcome = await db.query
    .selectFrom('welcomes')
    .select(['sentAt', 'problem', hasLapsed(now()).as('lost')])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    welcomedAt: welcome?.sentAt ? toTimestamp(welcome.sentAt) : null,
    welcomeProblem: welcome?.lost ? t(mailFailureWording(LOST_MAIL)) : readStoredReason(welcome?.problem ?? null, t),
  };
}

async function saveWelcomes(db: Database, userIds: string[], change: Partial<Row<'welcomes'>>): Promise<void> {
  await db.query
    .insertInto('welcomes')
    .values(userIds.map((userId) => ({ ...change, userId })))
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(change))
    .execute();
}

export const markWelcomed = ({ db, now }: Services, userIds: string[]) =>
  saveWelcomes(db, userIds, { sentAt: now(), mailingAt: null, problem: null });

const writeWelcomes = <Result>(db: Database, work: () => Promise<Result>) =>
  db.write(() => db.lock('welcomes').then(work));

function recordOutcome(services: Services, userId: string, outcome: MailOutcome): Promise<void> {
  return writeWelcomes(services.db, () =>
    outcome.state === 'sent'
      ? markWelcomed(services, [userId])
      : saveWelcomes(services.db, [userId], { mailingAt: null, problem: toStoredReason(mailFailureWording(outcome)) }),
  );
}

function welcomeMail(person: Person, { person: sender, company }: Caller, publicUrl: string): Mail {
  const { name, email, roles } = person;
  const t = translatorFor(person, company);
  return {
    to: { name, email },
    locale: t.locale,
    subject: t('welcomeMail.subject', { company: company.name }),
    sender: company.name,
    heading: t('welcomeMail.heading', { name }),
    paragraphs: [
      t('welcomeMail.introduction', { company: company.name }),
      t('welcomeMail.roles', { count: roles.length, roles: roles.map((role) => msg(`role.${role}`)) }),
      t('welcomeMail.signIn', { email }),
    ],
    link: { label: t('welcomeMail.open'), url: `${publicUrl}/app/` },
    footnote: t('welcomeMail.sentBy', { name: sender.name, email: sender.email }),
  };
}

function welcomeMails(services: Services, mailer: Mailer, caller: Caller, people: Person[]): TrackedMail {
  const { db, now, publicUrl } = services;
  const unsent = new Set(people.map(({ id }) => id));
  // A dead mail server fails all of them at once, and their writes must not crowd out everyone else's.
  const inTurn = limit(1);
  async function welcome(person: Person) {
    const outcome = await mailer.deliver(welcomeMail(person, caller, publicUrl));
    unsent.delete(person.id);
    await inTurn(() => recordOutcome(services, person.id, outcome));
  }
  return {
    send: () => Promise.all(people.map(welcome)),
    heartbeat: () =>
      writeWelcomes(db, async () => {
        if (unsent.size > 0) await saveWelcomes(db, [...unsent], { mailingAt: now() });
      }),
  };
}

export function welcomeSender(
  app: Http,
  services: Services,
): (caller: Caller, input: WelcomeInput) => Promise<Welcomed> {
  const { db, mailer, now } = services;
  const track = mailTracker(app, mailer);
  return (caller, { to }) =>
    writeWelcomes(db, async () => {
      const { problem } = await mailHealth(services, caller);
      if (problem && (!mailer || to === 'new'))
        enforce(
          refuse('invalid', {
            message: mailer ? msg('welcomeMail.mailFailing', { problem }) : verbatim(problem),
          }),
        );
      if (!mailer || to.length === 0) return { sent: 0 };

      const rows =
        to === 'new'
          ? await newPeople(services).selectAll('users').limit(MAX_WELCOMES).execute()
          : await activePeople(db).where('id', 'in', to).selectAll().execute();
      if (rows.length === 0) return { sent: 0 };
      await saveWelcomes(
        db,
        rows.map(({ id }) => id),
        { mailingAt: now(), problem: null },
      );
      db.afterCommit(() => track(welcomeMails(services, mailer, caller, rows.map(toPerson))));
      return { sent: rows.length };
    });
}
