// Approving several requests together. Each is judged as if it were approved alone, after those before it.
import { expect } from 'vitest';
import { outcome } from '../../support/stories';
import { onceSelected } from './approval-moves';
import { checkOpening } from './checks';
import { present } from './choosing';
import { isAwaited, MAY } from './oracle';
import { checkPromises } from './promises';
import { noteRouting, recordApproval } from './recording';
import { isOpen } from './requests';

function soleOffer(company, { stage, offers, invitations }) {
  const valid = offers.filter((offer) => isOpen(offer) && offer.validUntil >= company.today);
  const isAlone = stage === 'offer' && valid.length === 1 && !invitations.some((each) => isAwaited(company, each));
  return isAlone ? valid[0] : undefined;
}

function isAllowed(action, scene) {
  if (action !== 'select_offer') return MAY[action](scene);
  return scene.item && MAY.select_offer(scene) && MAY.final_approve(onceSelected(scene));
}

/** The approval that each pending request is ready for, whether or not this person may give it. */
const batchOf = (company, person) =>
  company.requests
    .filter(({ status }) => status === 'pending')
    .map((request) => {
      const scene = { company, person, request };
      const ofStage = { pre_approval: 'pre_approve', offer: 'select_offer', final_approval: 'final_approve' };
      const action = MAY.approve_review(scene) ? 'approve_review' : ofStage[request.stage];
      return { action, scene: action === 'select_offer' ? { ...scene, item: soleOffer(company, request) } : scene };
    });

export async function approveTogether(company, dice) {
  const { person, batch } = dice.weighted(
    present(company).map((each) => {
      const items = batchOf(company, each);
      return {
        person: each,
        batch: items,
        weight: 1 + 15 * items.filter(({ action, scene }) => isAllowed(action, scene)).length,
      };
    }),
  );
  if (batch.length === 0) return [];
  company.history.push(
    `${person.name} approves ${batch.map(({ action, scene }) => `${scene.request.number} (${action})`).join(', ')}`,
  );
  const requests = batch.map(({ action, scene: { request } }) => ({
    requestId: request.id,
    version: request.version,
    action,
  }));
  const reply = person.api.approvals.give({ requests });
  // Someone who could approve no request at all is refused as a whole.
  if ((await outcome(reply)) === '403 not_allowed' && !batch.some(({ action, scene }) => isAllowed(action, scene)))
    return [];
  const { refused } = await reply;

  const reached = [];
  for (const { action, scene } of batch) {
    const { id, number } = scene.request;
    const ending = refused.find(({ requestId }) => requestId === id)?.code ?? 'ok';
    // The record knows no warnings, and any one of them keeps a request out.
    if (isAllowed(action, scene)) expect(ending, number).toMatch(/^(ok|not_routine)$/);
    else expect(ending, number).not.toBe('ok');
    reached.push(`${ending === 'ok' ? action : ending} in a batch`);
    if (ending !== 'ok') continue;

    const detail = await company.admin.requests.get(id);
    await recordApproval(action, scene, detail, dice);
    if (action === 'select_offer') await recordApproval('final_approve', scene, detail, dice);
    noteRouting(company);
    checkPromises(scene, detail);
  }
  for (const { scene } of batch) await checkOpening(scene);
  return reached;
}
