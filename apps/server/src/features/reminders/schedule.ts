import { MINUTE } from '@countersign/core';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import { mailTracker } from '../../platform/mail/tracking';
import type { Services } from '../../purchases/services';
import { remindOfRenewals } from '../renewals/remind';
import { sendReminders } from './send-reminders';

export function watchReminders(app: Http, services: Services): void {
  // A server that is stopping must claim no more mails, because it might not get to send them.
  const stopping = new AbortController();
  app.addHook('preClose', (done) => {
    stopping.abort();
    done();
  });
  const track = mailTracker(app, services.mailer);
  // Renewals go first, so that the daily mail knows of those that have just had a mail of their own.
  repeatWhileServing(app, MINUTE, async () => {
    try {
      await remindOfRenewals(services);
    } finally {
      await sendReminders(services, track, stopping.signal);
    }
  });
}
