import {
  checkMayProposeSupplier,
  isSameSupplier,
  proposalNotifications,
  proposedSupplier,
  proposeSupplier,
  withdrawProposal,
  type OfferDraftInput,
  type RequestDetail,
  type SupplierProposalInput,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey, type Once } from '../../company/idempotency';
import { accepted, enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { commitChange, detailOf, openForChange, writeAs } from '../../purchases/actions/transactions';
import type { RequestWithActor, Services } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { sendNotifications } from '../notifications/notify';
import { findListed, toStoredDraft, waitingGroups, withDetails } from './proposal-store';

interface OwnProposal {
  requestId: string;
  proposalId: string;
}

const ownRow = ({ seq, actor }: RequestWithActor, id: string) => ({ id, requestSeq: seq, proposedById: actor.id });

/** Removes the actor's proposal with its draft, if it is still there. One that still waited is noted as withdrawn. */
export async function removeProposal(
  services: Services,
  request: RequestWithActor,
  id: string | undefined,
): Promise<void> {
  if (!id) return;
  const removed = await services.db.query
    .deleteFrom('supplierProposals')
    .where((eb) => eb.and(ownRow(request, id)))
    .returning(['status', 'details'])
    .executeTakeFirst();
  if (removed?.status === 'waiting')
    await commitChange(services, request, withdrawProposal(request, withDetails(removed).details));
}

export function sendProposal(
  services: Services,
  signedIn: Caller,
  { requestId, ...once }: Once & { requestId: string },
  input: SupplierProposalInput,
): Promise<RequestDetail> {
  const { db } = services;
  return writeAs(services, signedIn, async (caller) => {
    const request = await openForChange(db, caller, requestId);
    if (await claimKey(db, caller, once, requestId)) return detailOf(services, request);
    enforce(checkMayProposeSupplier(request));

    const details = proposedSupplier(input);
    const [listed, timeline] = [await findListed(db, details), await readTimeline(db, request.seq)];
    const change = accepted(proposeSupplier(request, { details, listed, timeline }));
    const alreadyWaits = (await waitingGroups(db)).some((group) => isSameSupplier(group.details, details));
    await removeProposal(services, request, input.replacesId);
    await db.query
      .insertInto('supplierProposals')
      .values({
        ...ownRow(request, newId()),
        proposedAt: caller.company.now,
        details: JSON.stringify(details),
        status: 'waiting',
        draft: toStoredDraft(input),
      })
      .execute();
    const proposed = await commitChange(services, request, change);
    if (!alreadyWaits) await sendNotifications(services, request, proposalNotifications(request, details));
    return detailOf(services, proposed);
  });
}

export function saveOfferDraft(
  services: Services,
  signedIn: Caller,
  { requestId, proposalId }: OwnProposal,
  draft: OfferDraftInput,
): Promise<RequestDetail> {
  const { db } = services;
  return writeAs(services, signedIn, async (caller) => {
    const request = await openForChange(db, caller, requestId);
    const saving = db.query
      .updateTable('supplierProposals')
      .set({ draft: toStoredDraft(draft) })
      .where((eb) => eb.and(ownRow(request, proposalId)));
    found(await saving.returning('id').executeTakeFirst());
    return detailOf(services, request);
  });
}

export function discardProposal(
  services: Services,
  signedIn: Caller,
  { requestId, proposalId }: OwnProposal,
): Promise<RequestDetail> {
  return writeAs(services, signedIn, async (caller) => {
    const { db } = services;
    const request = await openForChange(db, caller, requestId);
    const own = db.query
      .selectFrom('supplierProposals')
      .select('id')
      .where((eb) => eb.and(ownRow(request, proposalId)));
    await removeProposal(services, request, found(await own.executeTakeFirst()).id);
    return detailOf(services, request);
  });
}
