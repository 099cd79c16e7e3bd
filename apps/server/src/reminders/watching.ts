import { MINUTE } from '@countersign/core';
import type { Http } from '../platform/http/server';
import { repeatWhileServing } from '../platform/jobs';
import { mailTracker } from '../platform/mail/tracking';
import type { Services } from '../services';
import { sendReminders } from './sending';

export function watchReminders(app: Http, services: Services): void {
  // Mail that is claimed while the server stops might never leave.
  const stopping = new AbortController();
  app.addHook('preClose', (done) => {
    stopping.abort();
    done();
  });
  const track = mailTracker(app, services.mailer);
  repeatWhileServing(app, MINUTE, () => sendReminders(services, track, stopping.signal));
}
