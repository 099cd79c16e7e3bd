import { formatAmount } from '../money/format';
import { speaksFor } from '../people/deputies';
import { holds, type Person } from '../people/person';
import type { Handover, Notice } from '../purchase/notices';
import type { Purchase } from '../purchase/purchase';
import { scopeOf } from '../purchase/visibility';
import { SIGNINGS, type TimelineKind } from '../purchase/vocabulary';
import type { TimelineEntry } from '../schemas/timeline';
import { findExcess } from './payable';

const ANSWERS: Partial<Record<TimelineKind, string>> = {
  released_early: 'The payment was released early',
  release_declined: 'The early release was declined',
  loss_accepted: 'The loss was accepted',
  loss_declined: 'The loss was not accepted',
};

const SIGNATURES: TimelineKind[] = Object.values(SIGNINGS).flatMap(({ first, last }) => [first, last]);

/** The goods may be there already, with nobody having recorded them. */
export function toReceivers({ purchase, event, after }: Handover): Notice[] {
  const excess = event?.kind === 'invoice_recorded' && findExcess(purchase, 'early');
  if (!excess) return [];
  const body = `${excess.reason}\n${purchase.number} · ${purchase.title}`;
  return after
    .flatMap(({ task, people }) => (task.action === 'record_delivery' ? people : []))
    .map((person) => ({
      person,
      kind: 'action_needed',
      topic: 'delivery',
      title: 'An invoice is waiting for the goods',
      body,
    }));
}

function tell(people: readonly Person[], title: string, purchase: Purchase, event: TimelineEntry): Notice[] {
  const said = `${event.actor.name}: “${event.comment?.replace(/\s+/g, ' ') ?? ''}”`;
  const body = `${event.amount ? `${formatAmount(event.amount)} · ` : ''}${said}\n${purchase.number} · ${purchase.title}`;
  return people.map((person) => ({ person, kind: 'decided', topic: 'finance', title, body }));
}

/** An approver's answer need not give finance a new task, so they are told of it. */
export function toFinance({ purchase, facts, event }: Handover): Notice[] {
  const answer = event && ANSWERS[event.kind];
  if (!answer) return [];
  const people = facts.officers.filter((officer) => holds(officer, 'finance'));
  return tell(people, answer, purchase, event);
}

/** A voided payment can be paid again, so those who signed hear of it. If they voided it, the other final approvers do. */
export function toApprovers({ purchase, facts, event }: Handover, timeline: readonly TimelineEntry[]): Notice[] {
  if (event?.kind !== 'payment_voided') return [];
  const signerIds = timeline
    .filter(({ kind }) => SIGNATURES.includes(kind))
    .flatMap(({ actor, onBehalfOf }) => speaksFor({ ...actor, onBehalfOf }));
  const others = facts.officers.filter(({ id }) => id !== event.actor.id);
  const signers = others.filter(
    (officer) => signerIds.includes(officer.id) && scopeOf(officer, facts).reaches.includes('approved'),
  );
  const people = signers.length > 0 ? signers : others.filter((officer) => holds(officer, 'final_approver'));
  return tell(people, 'A payment was voided', purchase, event);
}
