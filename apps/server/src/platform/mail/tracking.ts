import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, type Instant } from '@countersign/core';
import type { Message } from '@countersign/messages';
import { sql } from 'kysely';
import { t } from '../english';
import type { Http } from '../http/server';
import { msg } from '../messages';
import type { Mailer, MailFailure } from './mail-types';

/** Mail whose process has shown no sign of life for this long was lost with that process. */
export const MAIL_LOST_AFTER = 5 * MINUTE;

/** Picks rows whose heartbeat, `mailingAt`, has stopped. One that lies in the future was left by a wrong clock. */
export const hasLapsed = (now: Instant) =>
  sql<boolean>`("mailingAt" is not null and "mailingAt" not between ${now - MAIL_LOST_AFTER} and ${now + MAIL_LOST_AFTER})`;

/** A failure that the server itself finds, and not the mail queue. */
export const mailFailure = (state: MailFailure['state'], wording: Message): MailFailure => ({
  state,
  wording,
  get reason() {
    return t(wording);
  },
});

export const LOST_MAIL = mailFailure('unconfirmed', msg('mailFailure.lost'));

export interface TrackedMail {
  /** Sends it, and records the outcome on the thing that it is about. */
  send: () => Promise<unknown>;
  /** Records that this process is still at it, so that a long queue is not taken for a crash. */
  heartbeat?: () => Promise<unknown>;
}

export type MailTracker = (mail: TrackedMail) => void;

/** Runs mail whose outcome matters in the background. Closing waits until every outcome is recorded. */
export function mailTracker(app: Http, mailer: Mailer | undefined): MailTracker {
  const underWay = new Set<Promise<unknown>>();
  const logFailure = (err: unknown) => app.log.error({ err }, 'What became of a mail could not be recorded');
  app.addHook('onClose', async () => {
    // Only closing the mailer ends a wait for a silent mail server, and an order may reach it late, once its PDF is drawn.
    while (underWay.size > 0) {
      await mailer?.close();
      await Promise.race([Promise.all(underWay), sleep(100)]);
    }
  });

  function run(work: Promise<unknown>): Promise<unknown> {
    const running = work.catch(logFailure).finally(() => underWay.delete(running));
    underWay.add(running);
    return running;
  }

  return ({ send, heartbeat }) => {
    const timer = heartbeat && setInterval(() => void run(heartbeat()), MINUTE).unref();
    void run(send().finally(() => clearInterval(timer)));
  };
}
