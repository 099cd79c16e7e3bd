import { assign, openTasks, revokeInvitationsAfterRestore } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import { t } from '../../platform/english';
import { react } from '../../purchases/actions/run-reactions';
import type { WriteServices } from '../../purchases/services';
import { loadPurchase } from '../../purchases/store/load-purchase';
import { updatePurchase } from '../../purchases/store/save-purchase';
import { sendNotifications } from '../notifications/notify';

/** For a restore. Gives the number of requests whose suppliers could still have answered. */
export async function endAllLinks(services: WriteServices, company: CompanySnapshot): Promise<number> {
  const { db } = services;
  await db.query.deleteFrom('quoteLinks').execute();
  const invited = db.query
    .selectFrom('invitations')
    .select('requestSeq')
    .where('closed', '=', 0)
    .where('replyBy', '>=', company.today);

  let changed = 0;
  for (const row of await db.query.selectFrom('requests').selectAll().where('seq', 'in', invited).execute()) {
    const request = await loadPurchase(db, row, company);
    const revoked = revokeInvitationsAfterRestore(request, t);
    if (!revoked) continue;
    const { seq, data } = request;
    const { purchase, event, notifications } = revoked;
    await updatePurchase(db, seq, request.purchase, { purchase, event });
    await react(services, { seq, data, purchase, event, before: assign(openTasks(request.purchase, data), data) });
    await sendNotifications(services, request, notifications);
    changed++;
  }
  return changed;
}
