import { assign, openTasks, revokeInvitationsAfterRestore } from '@countersign/core';
import type { Standing } from '../company/standing';
import { sendNotices } from '../notifications/notify';
import { loadPurchase } from '../requests/loading';
import { react } from '../requests/reactions';
import { updatePurchase } from '../requests/saving';
import type { Recording } from '../services';

/** For a restore. Gives the number of requests whose suppliers could still have answered. */
export async function endAllLinks(services: Recording, company: Standing): Promise<number> {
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
    const revoked = revokeInvitationsAfterRestore(request);
    if (!revoked) continue;
    const { seq, facts } = request;
    const { purchase, event, notices } = revoked;
    await updatePurchase(db, seq, request.purchase, { purchase, event });
    await react(services, { seq, facts, purchase, event, before: assign(openTasks(request.purchase, facts), facts) });
    await sendNotices(services, request, notices);
    changed++;
  }
  return changed;
}
