import type { Message } from '@countersign/messages';
import type MimeNode from 'nodemailer/lib/mime-node';
import { mailMsg, type FailedTry } from './failures';
import type {
  CloseOptions,
  DeliveryOptions,
  Mail,
  Mailer,
  MailFailureReport,
  MailOutcome,
  MailWatcher,
} from './mail-types';
import { pauseAfter, type Pace } from './pace';
import { Connection, type MailServer } from './smtp-connection';

const MINUTE = 60_000;
/** Microsoft 365 allows no more. The first is kept for sign-in codes. */
const CONNECTIONS = 3;
/** The largest import can write to 50,000 people at two addresses each. */
const MOST_WAITING = 120_000;
const TICK_MS = 250;
/** Other processes may need the connection. */
const IDLE_MS = 5000;
/** RFC 5321, 4.5.3.2.6. Before the message we wait less than it advises, since trying again is then harmless. */
const AFTER_MESSAGE_MS = 10 * MINUTE;
const BEFORE_MESSAGE_MS = MINUTE;
/** A code waits this long on its first try, and up to three times as long on later ones. */
const CODE_BEFORE_MESSAGE_MS = 10_000;
/** Applies only while another code needs the connection. */
const CODE_AFTER_MESSAGE_MS = 15_000;
const HUNG_MS = 30_000;
/** The life of a sign-in code. */
const RETRY_FOR_MS = 10 * MINUTE;
/** With their pauses, these take ten minutes at least. */
const MOST_TRIES = 25;
/** A per-minute limit lets mail through again within this time, our longest pause included. */
const THROTTLED_MS = 95_000;
/** When this many addresses in a row are refused, the fault is not theirs. */
const MOST_REFUSED_IN_A_ROW = 5;
const CLOSING_TIMEOUT_MS = 10_000;
const CLOSING_PAUSE_MS = 1000;

const LANES = ['codes', 'urgent', 'ordinary'] as const;

interface Entry {
  mail: Mail;
  lane: (typeof LANES)[number];
  once?: boolean;
  queuedAt: number;
  /** A code or a test mail is of no use after this. */
  deadline: number;
  tries: number;
  failedAt: number;
  lastReason?: Message;
  settle?: (outcome: MailOutcome<Message>) => void;
}

interface Slot {
  connection: Connection;
  entry?: Entry;
  hung?: boolean;
}

interface QueueParts {
  server: MailServer;
  pace: Pace;
  compose: (mail: Mail) => MimeNode;
  report: MailFailureReport<Message>;
}

const now = () => performance.now();
const isOverdue = ({ deadline }: Entry) => now() >= deadline;
const silence = (ms: number) => mailMsg('mailFailure.silent', { seconds: Math.round(ms / 1000) });

/** Holds mails in memory, and decides which goes next, how long to wait for an answer and when to give up. */
export function mailQueue({ server, pace, compose, report }: QueueParts): Mailer<Message> {
  const slots = Array.from({ length: CONNECTIONS }, (): Slot => ({ connection: new Connection(server) }));
  const waiting: Record<Entry['lane'], Entry[]> = { codes: [], urgent: [], ordinary: [] };
  /** Mails that wait out a pause of their own, while others pass them. */
  const postponed = new Set<Entry>();
  const refusedInARow = new Set<string>();
  let lastSentAt = -Infinity;
  let failingSince: number | undefined;
  let closing: (CloseOptions & { waitingSince: number }) | undefined;
  const whenEmpty: (() => void)[] = [];
  let watcher: MailWatcher<Message> | undefined;
  let timer: NodeJS.Timeout | undefined;

  const underWay = () => slots.filter(({ entry }) => entry).length;
  const unsettled = () => LANES.reduce((sum, lane) => sum + waiting[lane].length, postponed.size + underWay());
  const longestPause = () => (closing ? CLOSING_PAUSE_MS : Infinity);

  function enqueue(mail: Mail, { urgent, once, withinMs }: DeliveryOptions = {}, settle?: Entry['settle']) {
    const lane = mail.code || withinMs ? 'codes' : urgent ? 'urgent' : 'ordinary';
    if (lane === 'ordinary' && unsettled() >= MOST_WAITING) {
      const reason = mailMsg('mailFailure.queueFull');
      report(reason);
      return settle?.({ state: 'failed', reason });
    }
    const deadline = lane === 'codes' ? now() + (withinMs ?? RETRY_FOR_MS) : Infinity;
    waiting[lane].push({ mail, lane, once, queuedAt: now(), deadline, tries: 0, failedAt: 0, settle });
    dispatch();
  }

  function nextFor(slot: Slot): Entry | undefined {
    if (waiting.codes.length > 0 || slot === slots[0]) return waiting.codes.shift();
    if (!pace.hasRoom(underWay()) || pace.isPaused(longestPause())) return undefined;
    return waiting.urgent.shift() ?? waiting.ordinary.shift();
  }

  function dispatch(): void {
    for (const slot of slots) {
      const entry = slot.entry ? undefined : nextFor(slot);
      if (entry) void attempt(slot, entry);
    }
    timer ??= setInterval(tick, TICK_MS);
    if (unsettled() > 0) return;

    pace.resume();
    if (!closing && slots.some(({ connection }) => connection.silentMs < IDLE_MS)) return;
    for (const { connection } of slots) connection.quit();
    clearInterval(timer);
    timer = closing = undefined;
    for (const resolve of whenEmpty.splice(0)) resolve();
  }

  async function attempt(slot: Slot, entry: Entry): Promise<void> {
    slot.entry = entry;
    entry.tries++;
    const failure = await slot.connection.send(() => compose(entry.mail));
    slot.entry = slot.hung = undefined;
    if (failure) onFailed(entry, failure);
    else onSent(entry);
    dispatch();
  }

  function onSent(entry: Entry): void {
    lastSentAt = now();
    failingSince = undefined;
    refusedInARow.clear();
    pace.noteSent();
    if (!slots.some(({ hung }) => hung)) watcher?.(null);
    entry.settle?.({ state: 'sent' });
  }

  function onFailed(entry: Entry, { deferred = false, badAddress, ...failure }: FailedTry): void {
    const { reason } = failure;
    report(reason);
    if (failure.onlyThisMail && !badAddress)
      failure.onlyThisMail = refusedInARow.add(entry.mail.to.email).size < MOST_REFUSED_IN_A_ROW;
    entry.failedAt = now();
    entry.lastReason = reason;

    if (failure.temporary && !entry.once && entry.tries < MOST_TRIES) postponed.add(entry);
    else entry.settle?.(failure);
    if (failure.onlyThisMail) return;

    pace.slowDown(deferred, longestPause());
    const throttled = deferred && entry.lane !== 'codes' && now() - lastSentAt < THROTTLED_MS;
    if (!throttled) watcher?.(reason);
    // Time in the queue counts against a mail only while the mail server takes nothing at all.
    failingSince ??= now();
    if (now() - failingSince >= RETRY_FOR_MS) giveUp(reason, ({ queuedAt }) => now() - queuedAt >= RETRY_FOR_MS);
  }

  function giveUp(reason: Message, isDue: (entry: Entry) => boolean, lanes: readonly Entry['lane'][] = LANES): void {
    const due = [...postponed, ...lanes.flatMap((lane) => waiting[lane])].filter(isDue);
    const dropped = new Set(due);
    for (const lane of lanes) waiting[lane] = waiting[lane].filter((entry) => !dropped.has(entry));
    for (const entry of due) {
      postponed.delete(entry);
      entry.settle?.({ state: 'failed', reason: entry.lastReason ?? reason });
    }
  }

  function timeoutFor({ lane, tries }: Entry, { messageSent }: Connection): number {
    if (lane !== 'codes') return messageSent ? AFTER_MESSAGE_MS : BEFORE_MESSAGE_MS;
    if (!messageSent) return CODE_BEFORE_MESSAGE_MS * Math.min(tries, 3);
    return waiting.codes.length > 0 ? CODE_AFTER_MESSAGE_MS : AFTER_MESSAGE_MS;
  }

  function checkOn(slot: Slot): void {
    const { connection, entry } = slot;
    const { silentMs } = connection;
    if (!entry) {
      if (silentMs >= IDLE_MS) connection.quit();
    } else if (silentMs >= timeoutFor(entry, connection) || isOverdue(entry)) {
      connection.abandon(silence(silentMs));
    } else if (silentMs >= HUNG_MS) {
      if (!slot.hung) report(silence(silentMs));
      slot.hung = true;
      watcher?.(silence(silentMs));
    }
  }

  function checkClosing(): void {
    if (!closing) return;
    if (closing.waitForLimit && !pace.hasRoom(0)) closing.waitingSince = now();
    if (now() - Math.max(closing.waitingSince, lastSentAt) < CLOSING_TIMEOUT_MS) return;

    report(mailMsg('mailFailure.leftUnsent', { unsent: unsettled() }));
    giveUp(mailMsg('mailFailure.stoppedBeforeSending'), () => true);
    for (const { connection, entry } of slots) {
      if (entry) entry.once = true;
      connection.abandon(mailMsg('mailFailure.stoppedBeforeAnswer'));
    }
  }

  function tick(): void {
    slots.forEach(checkOn);
    giveUp(mailMsg('mailFailure.busy'), isOverdue, ['codes']);
    checkClosing();
    for (const entry of postponed) {
      if (now() - entry.failedAt < Math.min(pauseAfter(entry.tries), longestPause())) continue;
      postponed.delete(entry);
      waiting[entry.lane].push(entry);
    }
    dispatch();
  }

  return {
    send: (mail) => enqueue(mail),
    deliver: (mail, options) => new Promise((settle) => enqueue(mail, options, settle)),
    watch: (listener) => (watcher = listener),
    close: (options) =>
      new Promise((resolve) => {
        closing ??= { ...options, waitingSince: now() };
        whenEmpty.push(resolve);
        dispatch();
      }),
  };
}
