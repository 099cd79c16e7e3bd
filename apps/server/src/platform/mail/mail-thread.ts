import { parentPort, workerData } from 'node:worker_threads';
import type { Message } from '@countersign/messages';
import type { CloseOptions, DeliveryOptions, Mail, MailOutcome, SmtpSettings } from './mail-types';
import { smtpQueue } from './smtp-queue';

export type ToMailThread =
  | { type: 'send'; mail: Mail }
  | { type: 'deliver'; id: number; mail: Mail; options?: DeliveryOptions }
  | { type: 'close'; options?: CloseOptions };

export type FromMailThread =
  | { type: 'failure'; reason: Message }
  | { type: 'health'; problem: Message | null }
  | { type: 'outcome'; id: number; outcome: MailOutcome<Message> }
  | { type: 'closed' };

const tell = (message: FromMailThread) => parentPort?.postMessage(message);

const mailer = smtpQueue(workerData as SmtpSettings, (reason) => tell({ type: 'failure', reason }));
mailer.watch?.((problem) => tell({ type: 'health', problem }));

async function handle(message: ToMailThread): Promise<void> {
  switch (message.type) {
    case 'send':
      return mailer.send(message.mail);
    case 'deliver':
      return tell({ type: 'outcome', id: message.id, outcome: await mailer.deliver(message.mail, message.options) });
    case 'close':
      await mailer.close(message.options);
      return tell({ type: 'closed' });
  }
}

parentPort?.on('message', (message: ToMailThread) => void handle(message));
