import { MINUTE } from '@countersign/core';
import { recordLostCancellations } from '../../features/orders/cancellation-mail';
import { withdrawLostOrder } from '../../features/orders/mail-outcome';
import { recordLostInvitations } from '../../features/sourcing/mail-outcome';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import { hasLapsed } from '../../platform/mail/tracking';
import { changeUnattended } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';

/** A process that is killed while sending records no outcome, and nobody must go on waiting for the supplier. */
export async function findLostMail(services: Services): Promise<void> {
  const { db, now } = services;
  const lapsed = hasLapsed(now());
  const requests = await db.query.selectFrom('requests').select('id').where(lapsed).execute();
  for (const { id } of requests)
    await changeUnattended(services, id, async (request) => {
      const claimed = await db.query
        .updateTable('requests')
        .set({ mailingAt: null })
        .where('id', '=', id)
        .where(lapsed)
        .returning('id')
        .executeTakeFirst();
      if (!claimed) return;
      const current = await recordLostCancellations(services, request);
      if (current.purchase.order) await withdrawLostOrder(services, current);
      await recordLostInvitations(services, current);
    });
}

export function watchForLostMail(app: Http, services: Services): void {
  repeatWhileServing(app, MINUTE, () => findLostMail(services));
}
