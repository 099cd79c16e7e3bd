import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import type { Letter, MailOutcome, SmtpSettings } from './mailer';
import { smtpMailer } from './smtp';

/** A letter with `answerTo` is tried once, at once. */
export type ToMailThread = { letter: Letter; answerTo?: MessagePort } | 'close';
export type FromMailThread = { failure: string } | { outcome: MailOutcome };

const tell = (message: FromMailThread) => parentPort?.postMessage(message);

const mailer = smtpMailer(workerData as SmtpSettings, (failure) => tell({ failure }));
mailer.watch?.((outcome) => tell({ outcome }));

parentPort?.on('message', (message: ToMailThread) => {
  if (message === 'close') return void mailer.close().finally(() => process.exit());
  const { letter, answerTo } = message;
  if (answerTo) void mailer.sendNow(letter).then((outcome) => answerTo.postMessage(outcome));
  else mailer.send(letter);
});
