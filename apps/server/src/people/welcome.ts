import { MOST_WELCOMES, refuse, ROLE_NAMES, type Person, type WelcomeInput, type Welcomed } from '@countersign/core';
import { mailHealth } from '../company/mail-health';
import type { Database } from '../platform/database/database';
import { enforce } from '../platform/http/refused';
import type { Letter } from '../platform/mail/mailer';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import { toPerson } from './users';

const activePeople = (db: Database) => db.query.selectFrom('users').where('active', '=', 1);

const newPeople = (db: Database) =>
  activePeople(db).where((eb) =>
    eb.and([
      eb.not(eb.exists(eb.selectFrom('welcomes').select('userId').whereRef('userId', '=', 'users.id'))),
      eb.not(eb.exists(eb.selectFrom('sessions').select('userId').whereRef('userId', '=', 'users.id'))),
      eb.not(eb.exists(eb.selectFrom('requests').select('seq').whereRef('requesterId', '=', 'users.id'))),
    ]),
  );

export async function countNewPeople(db: Database): Promise<number> {
  const { count } = await newPeople(db)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function markWelcomed({ db, now }: Services, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const sentAt = now();
  await db.query
    .insertInto('welcomes')
    .values(userIds.map((userId) => ({ userId, sentAt })))
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ sentAt }))
    .execute();
}

const welcomeLetter = (
  { name, email, roles }: Person,
  { person: host, company }: Caller,
  publicUrl: string,
): Letter => ({
  to: { name, email },
  subject: `Welcome to purchasing at ${company.name}`,
  sender: company.name,
  heading: `Welcome, ${name}`,
  paragraphs: [
    `${company.name} uses Countersign to request and approve purchases, and you now have an account.`,
    `Your ${roles.length === 1 ? 'role' : 'roles'}: ${roles.map((role) => ROLE_NAMES[role]).join(', ')}.`,
    `Sign in with ${email}. There is no new password to remember.`,
  ],
  link: { label: 'Open Countersign', url: `${publicUrl}/app/` },
  footnote: `Sent by ${host.name} (${host.email}), who can answer your questions.`,
});

export function sendWelcomes(services: Services, caller: Caller, { to }: WelcomeInput): Promise<Welcomed> {
  const { db, mailer, publicUrl } = services;
  return db.write(async () => {
    await db.lock('welcomes');
    // Everyone new is welcomed only once, so that chance is not spent while mail is failing.
    const { problem } = await mailHealth(services);
    if (problem && (!mailer || to === 'new'))
      enforce(
        refuse('invalid', {
          message: mailer ? `Mail is failing. Send a test mail from Settings first (${problem})` : problem,
        }),
      );
    if (to.length === 0) return { sent: 0 };

    const chosen = to === 'new' ? newPeople(db) : activePeople(db).where('id', 'in', to);
    const people = (await chosen.selectAll().limit(MOST_WELCOMES).execute()).map(toPerson);
    await markWelcomed(
      services,
      people.map(({ id }) => id),
    );
    db.afterCommit(() => people.forEach((person) => mailer?.send(welcomeLetter(person, caller, publicUrl))));
    return { sent: people.length };
  });
}
