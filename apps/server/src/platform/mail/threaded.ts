import { Worker } from 'node:worker_threads';
import { MAIL_THREAD } from '../paths';
import type { CloseOptions, Mailer, MailFailureReport, MailOutcome, MailWatcher, SmtpSettings } from './mailer';
import type { FromMailThread, ToMailThread } from './thread';

/** On the main thread, mail would take time from calls and starve when they are many. */
export function threadedMailer(settings: SmtpSettings, report: MailFailureReport): Mailer {
  const awaited = new Map<number, (outcome: MailOutcome) => void>();
  let thread: Worker | undefined;
  let watcher: MailWatcher | undefined;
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
    report(failure.message);
    thread = undefined;
    for (const settle of awaited.values()) settle({ state: 'unconfirmed', reason: 'Sending was interrupted' });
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

  /** The outcome of one letter can cause another, so the thread ends only once none has come in meanwhile. */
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
