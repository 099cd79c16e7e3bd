import { Worker } from 'node:worker_threads';
import { verbatim, type Message } from '@countersign/messages';
import { msg } from '../messages';
import { MAIL_THREAD } from '../paths';
import type { CloseOptions, Mailer, MailFailureReport, MailOutcome, MailWatcher, SmtpSettings } from './mail-types';
import type { FromMailThread, ToMailThread } from './mail-thread';
import { translatedMailer } from './translated-mailer';

function threadedQueue(settings: SmtpSettings, report: MailFailureReport<Message>): Mailer<Message> {
  const awaited = new Map<number, (outcome: MailOutcome<Message>) => void>();
  let thread: Worker | undefined;
  let watcher: MailWatcher<Message> | undefined;
  let posts = 0;
  let closing: Promise<void> | undefined;
  let onClosed: (() => void) | undefined;

  function receive(message: FromMailThread): void {
    switch (message.type) {
      case 'failure':
        return report(message.reason);
      case 'health':
        return watcher?.(message.problem);
      case 'closed':
        return onClosed?.();
      case 'outcome':
        awaited.get(message.id)?.(message.outcome);
        awaited.delete(message.id);
    }
  }

  function onCrash(failure: Error): void {
    report(verbatim(failure.message));
    thread = undefined;
    for (const settle of awaited.values()) settle({ state: 'unconfirmed', reason: msg('mailFailure.interrupted') });
    awaited.clear();
    onClosed?.();
  }

  function post(message: ToMailThread): void {
    posts++;
    thread ??= new Worker(MAIL_THREAD, { workerData: settings, resourceLimits: { maxYoungGenerationSizeMb: 3 } })
      .on('message', receive)
      .on('error', onCrash);
    thread.postMessage(message);
  }

  /** The outcome of one mail can cause another, so the thread ends only once none has come in meanwhile. */
  async function finish(options?: CloseOptions): Promise<void> {
    for (let covered = -1; thread && covered !== posts;) {
      post({ type: 'close', options });
      covered = posts;
      await new Promise<void>((resolve) => (onClosed = resolve));
    }
    const finished = thread;
    thread = undefined;
    await finished?.terminate();
  }

  return {
    send: (mail) => post({ type: 'send', mail }),
    deliver: (mail, options) =>
      new Promise((settle) => {
        awaited.set(posts, settle);
        post({ type: 'deliver', id: posts, mail, options });
      }),
    watch: (listener) => (watcher = listener),
    close: (options) => (closing ??= finish(options).finally(() => (closing = undefined))),
  };
}

/** Sends from another thread. On the main one, mail would slow calls down, and many calls would hold mail up. */
export const threadedMailer = (settings: SmtpSettings, report: MailFailureReport) =>
  translatedMailer(threadedQueue, settings, report);
