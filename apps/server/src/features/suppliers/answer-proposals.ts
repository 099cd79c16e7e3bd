import {
  answerProposal,
  assign,
  isSameSupplier,
  proposalAnswerNotifications,
  type ProposalAnswer,
  type Supplier,
} from '@countersign/core';
import { loadPerson } from '../../company/people';
import { react } from '../../purchases/actions/run-reactions';
import { loadById } from '../../purchases/actions/transactions';
import { updatePurchase } from '../../purchases/store/save-purchase';
import type { Administration } from '../administration/administer';
import { sendNotifications } from '../notifications/notify';
import { waitingGroups, type ProposalGroup } from './proposal-store';

/** Answers those of the proposals that still wait, notes that on their requests, and tells their buyers. */
export async function answerGroup(
  { services, actor }: Administration,
  { proposals }: ProposalGroup,
  answer: ProposalAnswer,
): Promise<void> {
  const { db } = services;
  const { supplier, comment } = answer;
  for (const { id, requestId, proposedById, details } of proposals) {
    const answering = db.query
      .updateTable('supplierProposals')
      .set(supplier ? { status: 'accepted', supplierId: supplier.id } : { status: 'declined', comment })
      .where('id', '=', id)
      .where('status', '=', 'waiting');
    if (!(await answering.returning('id').executeTakeFirst())) continue;

    const request = await loadById(services, requestId);
    const { seq, data } = request;
    const change = answerProposal(request, actor, details, answer);
    await updatePurchase(db, seq, request.purchase, change);
    // The stored tasks are from before the supplier was saved. Activating one can give the request new work.
    await react(services, { ...change, seq, data, before: assign(data.storedTasks, data) });
    await sendNotifications(
      services,
      request,
      proposalAnswerNotifications(change, await loadPerson(db, proposedById), details),
    );
  }
}

/** A proposed supplier that is added by hand, imported or activated answers its proposals too. */
export async function answerProposalsOf(administration: Administration, saved: readonly Supplier[]): Promise<void> {
  for (const group of await waitingGroups(administration.services.db)) {
    const supplier = saved.find((each) => each.active && isSameSupplier(each, group.details));
    if (supplier) await answerGroup(administration, group, { supplier });
  }
}
