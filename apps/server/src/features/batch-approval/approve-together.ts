import {
  checkIsApproverOrReviewer,
  checkRoutine,
  isFinalApproval,
  refuse,
  soleOffer,
  waitingChange,
  type ApprovalsInput,
  type ApprovalsResult,
  type BatchApproval,
  type BudgetClaim,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { enforce, Refused } from '../../platform/http/refused';
import { translatorFor } from '../../platform/messages';
import { actOnEach } from '../../purchases/actions/act-on-each';
import { act, type Intent } from '../../purchases/actions/run-action';
import type { RequestWithActor, Services } from '../../purchases/services';

function intentOf(name: BatchApproval, version: number, { purchase, data }: RequestWithActor): Intent<BatchApproval> {
  const offer = soleOffer(purchase, data);
  if (name === 'select_offer' && offer) return { name, input: {}, itemId: offer.id, thenApprove: {} };
  if (name !== 'select_offer' && !waitingChange(purchase)) return { name, input: {} };
  throw new Refused(refuse(version === purchase.version ? 'not_routine' : 'stale_version'));
}

export async function approveTogether(
  services: Services,
  caller: Caller,
  { requests }: ApprovalsInput,
  batchKey: string | undefined,
): Promise<ApprovalsResult> {
  const t = translatorFor(caller);
  enforce(checkIsApproverOrReviewer(caller.person, caller.company));

  // A budget counts a request only from its final approval on. Until then, this batch keeps count of it here.
  const claims: BudgetClaim[] = [];
  const { done, refused } = await actOnEach(t, requests, batchKey, async ({ requestId, version, action }, key) => {
    const { costCentre, budget, status } = await act(services, caller, {
      requestId,
      key,
      operation: `${requestId}/approvals/${version}/${action}`,
      body: { version },
      intent: (request) => intentOf(action, version, request),
      checkDecision: ({ purchase }, decision) => checkRoutine({ ...decision, costCentre: purchase.costCentre }, claims),
    });
    claims.push({ costCentre, budget });
    return { requestId, awaitsSecondSignature: isFinalApproval(action) && status === 'pending' };
  });
  return { approved: done, refused };
}
