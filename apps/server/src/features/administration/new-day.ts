import { MINUTE } from '@countersign/core';
import { currentSnapshot } from '../../company/snapshot';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { administer } from './administer';

/** Offers expire at midnight, which can change whom a request waits for, so tasks are reassigned once a day. */
export async function beginNewDay(services: Services): Promise<void> {
  const routed = await services.db.query.selectFrom('routedDay').select('day').executeTakeFirst();
  if (routed && routed.day !== (await currentSnapshot(services)).today)
    await administer(services, null, () => Promise.resolve());
}

export function watchCalendar(app: Http, services: Services): void {
  repeatWhileServing(app, MINUTE, () => beginNewDay(services));
}
