import { dayIn } from '../../calendar';
import { refuse, type Verdict } from '../../refusal';
import { itemOf, type Entry } from '../purchase';
import type { Guard, Situation } from '../situation';
import type { ItemKind } from '../vocabulary';
import { requireComment, type EntryDays } from './checks';

const MOST_PER_REQUEST: Record<ItemKind, number> = {
  offers: 200,
  invitations: 100,
  deliveries: 500,
  invoices: 500,
  payments: 1000,
};

export function newEntry({ actor, facts }: Situation): Entry {
  return { id: facts.newId(), recordedBy: actor.id, recordedAt: facts.now, voidedAt: null };
}

export function entryDays({ purchase, facts }: Situation): EntryDays {
  return { submittedOn: dayIn(facts.timeZone, purchase.createdAt), today: facts.today };
}

export const hasRoomFor =
  (kind: ItemKind): Guard =>
  ({ purchase }) => {
    if (purchase[kind].length < MOST_PER_REQUEST[kind]) return undefined;
    return refuse('too_many_entries', { message: `A request can have at most ${MOST_PER_REQUEST[kind]} ${kind}` });
  };

export const stillStands =
  (kind: Exclude<ItemKind, 'offers' | 'invitations'>): Guard =>
  ({ purchase, itemId }) =>
    itemOf<Entry>(purchase[kind], itemId).voidedAt === null ? undefined : refuse('already_voided');

export function checkVoidReason(comment: string | null | undefined): Verdict {
  return requireComment(comment, 'Say why this entry is wrong');
}
