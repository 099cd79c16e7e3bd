import { MINUTE } from '@countersign/core';
import type { Http } from '../platform/http/server';
import { repeatWhileServing } from '../platform/jobs';
import type { Services } from '../services';
import { administer } from './administration';
import { currentStanding } from './standing';

/** Offers lapse overnight, which can hand a request to other people with nobody having touched it. */
export async function beginNewDay(services: Services): Promise<void> {
  const routed = await services.db.query.selectFrom('routedDay').select('day').executeTakeFirst();
  if (routed && routed.day !== (await currentStanding(services)).today)
    await administer(services, null, () => Promise.resolve());
}

export function watchCalendar(app: Http, services: Services): void {
  repeatWhileServing(app, MINUTE, () => beginNewDay(services));
}
