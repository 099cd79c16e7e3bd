import { parentPort, workerData } from 'node:worker_threads';
import type { Letter, SmtpSettings } from './mailer';
import { smtpMailer } from './smtp';

const mailer = smtpMailer(workerData as SmtpSettings, (reason) => parentPort?.postMessage(reason));

parentPort?.on('message', (message: Letter | 'close') => {
  if (message === 'close') void mailer.close().finally(() => process.exit());
  else mailer.send(message);
});
