import { fellThrough, RENEWAL_ANSWERS, reopenRenewal } from '@countersign/core';
import { commitChange, loadById } from '../../purchases/actions/transactions';
import type { Reaction } from '../../purchases/services';
import { routeToOwner } from '../../purchases/store/routings';
import { claimReminders } from './remind';

/** The owner is about to be told of an answer, so they must see the request. If it is undone, that news is their reminder. */
export const noteRenewalAnswer: Reaction = async ({ db }, saved) => {
  if (!RENEWAL_ANSWERS.some((kind) => kind === saved.event?.kind)) return;
  await routeToOwner(db, saved);
  await db.query.deleteFrom('renewalReminders').where('requestSeq', '=', saved.seq).execute();
  await claimReminders(db, saved);
};

/** When a renewal falls through, the request that it was to renew needs an answer again. */
export const reopenRenewed: Reaction = async (services, { purchase, event }) => {
  if (!event || !purchase.renewalOfId || !fellThrough(purchase)) return;
  const renewed = await loadById(services, purchase.renewalOfId);
  if (renewed.purchase.renewalId === purchase.id)
    await commitChange(services, renewed, reopenRenewal(renewed, purchase));
};
