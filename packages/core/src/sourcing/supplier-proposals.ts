import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, applyResult, THE_SERVER, type Change } from '../model/action-result';
import { requireComment } from '../model/input-checks';
import { NO_ADDRESS, type Supplier } from '../model/supplier';
import type { TimelineEntry } from '../model/timeline';
import { refuse, type CheckResult, type Refusal } from '../refusal';
import type { Named } from '../schemas/common';
import { taxKeyOf } from '../tax-number';
import { fold } from '../text-matching';
import type { ProposedSupplier, SupplierProposalInput } from './proposal-schemas';

const MOST_PROPOSALS = 20;

type Identity = Pick<Supplier, 'name' | 'taxNumber'>;

/** Tax numbers decide where both have one. Otherwise the names do. */
export function isSameSupplier(one: Identity, other: Identity): boolean {
  const [key, otherKey] = [taxKeyOf(one.taxNumber), taxKeyOf(other.taxNumber)];
  return key && otherKey ? key === otherKey : fold(one.name) === fold(other.name);
}

export function proposedSupplier(input: SupplierProposalInput): ProposedSupplier {
  const { name, taxNumber = '', email = null, address, paymentDays = null } = input;
  return { name, taxNumber, email, address: { ...NO_ADDRESS, ...address }, paymentDays };
}

/** The first proposal's details, with whatever it left out taken from a later one. */
const completed = (first: ProposedSupplier, later: ProposedSupplier): ProposedSupplier => ({
  name: first.name,
  taxNumber: (!taxKeyOf(first.taxNumber) && later.taxNumber) || first.taxNumber,
  email: first.email ?? later.email,
  address: Object.values(first.address).some(Boolean) ? first.address : later.address,
  paymentDays: first.paymentDays ?? later.paymentDays,
});

/** Takes proposals, oldest first, and puts those of one supplier together. */
export function groupBySupplier<Proposal extends { details: ProposedSupplier }>(proposals: readonly Proposal[]) {
  const groups: { details: ProposedSupplier; proposals: [Proposal, ...Proposal[]] }[] = [];
  for (const proposal of proposals) {
    const group = groups.find(({ details }) => isSameSupplier(details, proposal.details));
    if (group) {
      group.details = completed(group.details, proposal.details);
      group.proposals.push(proposal);
    } else groups.push({ details: proposal.details, proposals: [proposal] });
  }
  return groups;
}

interface Proposing {
  details: ProposedSupplier;
  /** The supplier with that tax number or name, if there is one. */
  listed: Supplier | undefined;
  timeline: readonly TimelineEntry[];
}

// None of a proposal's steps moves the request's version, so nobody's open form goes stale.

export function proposeSupplier(context: ActionContext, { details, listed, timeline }: Proposing): Change | Refusal {
  if (listed?.active) {
    const path = fold(listed.name) === fold(details.name) ? 'name' : 'taxNumber';
    return refuse('already_exists', { path, message: msg(`proposal.listed.${path}`, { name: listed.name }) });
  }
  if (timeline.filter(({ kind }) => kind === 'supplier_proposed').length >= MOST_PROPOSALS)
    return refuse('too_many_entries', { message: msg('proposal.tooMany', { max: MOST_PROPOSALS }) });
  return applyResult(context, actionResult({ kind: 'supplier_proposed', subject: details.name }, {}));
}

export function withdrawProposal(context: ActionContext, { name }: ProposedSupplier): Change {
  return applyResult(context, actionResult({ kind: 'proposal_withdrawn', subject: name }, {}));
}

/** The supplier to use, or why there is none. */
export type ProposalAnswer = { supplier: Named; comment?: undefined } | ({ supplier?: undefined } & CommentInput);

export function checkDeclineReason({ comment }: CommentInput): CheckResult {
  return requireComment(comment, msg('proposal.sayWhy'));
}

/** There is no administrator when the `import` command adds the supplier. */
export function answerProposal(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  administrator: Named | null,
  { name }: ProposedSupplier,
  { supplier, comment }: ProposalAnswer,
): Change {
  return applyResult(
    { purchase, data, actor: administrator ?? THE_SERVER },
    actionResult(
      supplier
        ? { kind: 'proposal_accepted', subject: supplier.name }
        : { kind: 'proposal_declined', subject: name, comment },
      {},
    ),
  );
}
