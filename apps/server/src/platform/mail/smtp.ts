import { setMaxListeners } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import limit from 'p-limit';
import { LOGO_IMAGE } from '../../paths';
import { isLoopback } from '../loopback';
import { reasonOf } from '../operator-error';
import { letterHtml, letterText, LOGO_CID } from './layout';
import type { Letter, Mailer, MailFailureReport, MailOutcome, SmtpSettings } from './mailer';

const CONNECTIONS = 4;
/** The largest import can write to 50,000 people at two addresses each. */
const MOST_WAITING = 120_000;
const CLOSING_PATIENCE_MS = 10_000;
/** Shorter than a client waits for its answer. */
const IMPATIENT = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 10_000, dnsTimeout: 3000 };
/** About ten minutes in all, the life of a sign-in code. */
const RETRY_SECONDS = [1, 2, 5, 10, 20, 40, 60, 120, 150, 180];
const CLOSING_RETRY_MS = 1000;

/** Clear text is allowed only on this machine, or when the URL ends in `?requireTLS=false`. */
function requiresTls(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const stated = searchParams.get('requireTLS');
  return stated === null ? !isLoopback(hostname) : stated !== 'false';
}

function isPermanent(failure: unknown): boolean {
  return failure instanceof Error && 'responseCode' in failure && Number(failure.responseCode) >= 500;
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
  let patience: NodeJS.Timeout | undefined;
  let closed = false;

  /** Closing cuts a long pause short, so that the letter gets its chance before the process ends. */
  const pause = (seconds: number) =>
    closing.signal.aborted
      ? sleep(CLOSING_RETRY_MS, undefined, { ref: false })
      : sleep(seconds * 1000, undefined, { ref: false, signal: closing.signal }).catch(() => undefined);

  /** True unless it is worth another try. */
  async function tryOnce(letter: Letter): Promise<boolean> {
    try {
      await (letter.code ? codes : others).post(letter);
      patience?.refresh();
      return true;
    } catch (failure) {
      if (closed) return true;
      report(reasonOf(failure));
      hear?.(reasonOf(failure));
      return isPermanent(failure);
    }
  }

  async function deliver(letter: Letter): Promise<void> {
    for (const seconds of RETRY_SECONDS) {
      if (closed || (await tryOnce(letter))) return;
      await pause(seconds);
    }
    await tryOnce(letter);
  }

  return {
    send(letter) {
      if (waiting.size >= MOST_WAITING && !letter.code) return report('Too many mails are waiting');
      const delivery: Promise<unknown> = deliver(letter).then(() => waiting.delete(delivery));
      waiting.add(delivery);
    },
    async sendNow(letter) {
      const outcome = await createTransport({ ...server, ...IMPATIENT })
        .sendMail(layOut(letter))
        .then(() => null, reasonOf);
      hear?.(outcome);
      return outcome;
    },
    watch: (listener) => (hear = listener),
    async close() {
      closing.abort();
      const stalled = new Promise((giveUp) => (patience = setTimeout(giveUp, CLOSING_PATIENCE_MS)));
      await Promise.race([Promise.all(waiting), stalled]);
      clearTimeout(patience);
      closed = true;
      if (waiting.size > 0) report(`The mail server takes no more, which leaves ${waiting.size} unsent`);
      codes.close();
      others.close();
    },
  };
}
