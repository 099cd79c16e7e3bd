import { setMaxListeners } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import limit from 'p-limit';
import retry from 'p-retry';
import { LOGO_IMAGE } from '../../paths';
import { isLoopback } from '../loopback';
import { letterHtml, letterText, LOGO_CID } from './layout';
import type { Letter, Mailer, MailFailureReport, MailOutcome, SmtpSettings } from './mailer';

const CONNECTIONS = 4;
const MOST_WAITING = 20_000;
const CLOSING_GRACE_MS = 5000;
/** Shorter than a client waits for its answer. */
const IMPATIENT = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 10_000, dnsTimeout: 3000 };
/** About ten minutes in all, the life of a sign-in code. */
const RETRIES = { retries: 8, minTimeout: 1000, factor: 2.4, unref: true };

/** Clear text is allowed only on this machine, or when the URL ends in `?requireTLS=false`. */
function requiresTls(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const stated = searchParams.get('requireTLS');
  return stated === null ? !isLoopback(hostname) : stated !== 'false';
}

function isPermanent(failure: Error): boolean {
  return 'responseCode' in failure && Number(failure.responseCode) >= 500;
}

export function smtpMailer({ url, from }: SmtpSettings, report: MailFailureReport): Mailer {
  const logo = { cid: LOGO_CID, filename: 'countersign.png', content: readFileSync(LOGO_IMAGE) };
  const sender = from.includes('<') ? from : { name: 'Countersign', address: from };
  const server = { url, requireTLS: requiresTls(url) };
  let hear: ((outcome: MailOutcome) => void) | undefined;

  const layOut = (letter: Letter) => ({
    from: sender,
    to: { name: letter.to.name, address: letter.to.email },
    subject: letter.subject,
    text: letterText(letter),
    html: letterHtml(letter),
    replyTo: letter.replyTo && { name: letter.replyTo.name, address: letter.replyTo.email },
    attachments: letter.attachment
      ? [logo, { ...letter.attachment, content: Buffer.from(letter.attachment.content) }]
      : [logo],
    headers: { 'Auto-Submitted': 'auto-generated' },
  });

  function openLane() {
    const transport = createTransport({ ...server, pool: true, maxConnections: CONNECTIONS });
    // A letter is small until it is laid out, so that happens only when a connection is free.
    const inTurn = limit(CONNECTIONS);
    const post = (letter: Letter) => inTurn(() => transport.sendMail(layOut(letter))).then(() => hear?.(null));
    return { post, close: () => transport.close() };
  }

  const [codes, others] = [openLane(), openLane()];
  const waiting = new Set<Promise<unknown>>();
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);

  return {
    send(letter) {
      if (waiting.size >= MOST_WAITING && !letter.code) return report('Too many mails are waiting');
      const delivery: Promise<unknown> = Promise.allSettled([
        retry(() => (letter.code ? codes : others).post(letter), {
          ...RETRIES,
          signal: closing.signal,
          shouldRetry(failure) {
            if (closing.signal.aborted) return false;
            report(failure.message);
            hear?.(failure.message);
            return !isPermanent(failure);
          },
        }),
      ]).then(() => waiting.delete(delivery));
      waiting.add(delivery);
    },
    async sendNow(letter) {
      const outcome = await createTransport({ ...server, ...IMPATIENT })
        .sendMail(layOut(letter))
        .then(
          () => null,
          (failure: unknown) => (failure instanceof Error ? failure.message : String(failure)),
        );
      hear?.(outcome);
      return outcome;
    },
    watch: (listener) => (hear = listener),
    async close() {
      await Promise.race([Promise.all(waiting), sleep(CLOSING_GRACE_MS, undefined, { signal: closing.signal })]);
      if (waiting.size > 0) report(`The server stopped with ${waiting.size} still waiting`);
      closing.abort();
      codes.close();
      others.close();
    },
  };
}
