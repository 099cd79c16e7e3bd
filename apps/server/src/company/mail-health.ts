import { AsyncResource } from 'node:async_hooks';
import { MINUTE, toTimestamp, type MailHealth } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { Platform } from '../platform/installation/platform';
import { translatorFor, type Reader } from '../platform/messages';
import { mailFailureWording, readStoredReason, toStoredReason } from '../platform/stored-messages';
import type { Caller } from './caller';

/** Shorter than a client waits for its answer. */
const TEST_TIMEOUT_MS = 13_500;

const notConfigured = (reader: Reader): MailHealth => ({
  state: 'not_configured',
  problem: translatorFor(reader)('testMail.noMailServer'),
  at: null,
});

/** Whether mail last worked or is failing, and why. `problem` is null while nothing needs attention. */
export async function mailHealth({ db, mailer }: Pick<Platform, 'db' | 'mailer'>, reader: Reader): Promise<MailHealth> {
  if (!mailer) return notConfigured(reader);
  const last = await db.query.selectFrom('mailHealth').selectAll().executeTakeFirst();
  if (!last) return { state: 'untried', problem: null, at: null };
  const problem = readStoredReason(last.problem, translatorFor(reader));
  return { state: problem === null ? 'working' : 'failing', problem, at: toTimestamp(last.at) };
}

async function record({ db, now }: Platform, problem: Message | null): Promise<void> {
  const row = { id: 1, problem: problem && toStoredReason(problem), at: now() } as const;
  await db.write(() =>
    db.query
      .insertInto('mailHealth')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute(),
  );
}

/** Notes at once when mail starts or stops working, and otherwise once a minute, so that mail adds next to no writes. */
export function watchMail(platform: Platform): { stop: () => Promise<void> } {
  const { mailer, now, log } = platform;
  let last: { works: boolean; at: number } | undefined;
  let recorded = Promise.resolve();

  // Bound, so that it never runs as part of the transaction that caused the mail.
  const onHealthChange = AsyncResource.bind((reason: string | null, wording?: Message) => {
    const works = reason === null;
    if (last?.works === works && Math.abs(now() - last.at) < MINUTE) return;
    last = { works, at: now() };
    recorded = recorded
      .then(() => record(platform, works ? null : mailFailureWording({ reason, wording })))
      .catch((err: unknown) => log.warn({ err }, 'The state of mail could not be noted'));
  });
  mailer?.watch?.(onHealthChange);

  return {
    stop() {
      mailer?.watch?.(() => undefined);
      return recorded;
    },
  };
}

export async function sendTestMail(platform: Platform, caller: Caller): Promise<MailHealth> {
  if (!platform.mailer) return notConfigured(caller);
  const { person, company } = caller;
  const t = translatorFor(person, company);
  const mail = {
    to: { name: person.name, email: person.email },
    locale: t.locale,
    subject: t('testMail.subject'),
    sender: company.name,
    heading: t('testMail.heading'),
    paragraphs: [t('testMail.fromConsole.text')],
    footnote: t('testMail.fromConsole.footnote'),
  };
  const outcome = await platform.mailer.deliver(mail, { once: true, withinMs: TEST_TIMEOUT_MS });
  // The caller hears that their own address was refused, but mail as a whole is not failing.
  if (outcome.state !== 'sent' && outcome.onlyThisMail)
    return { ...(await mailHealth(platform, caller)), problem: translatorFor(caller)(mailFailureWording(outcome)) };
  await record(platform, outcome.state === 'sent' ? null : mailFailureWording(outcome));
  return mailHealth(platform, caller);
}
