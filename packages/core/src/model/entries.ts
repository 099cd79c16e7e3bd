import { msg } from '@countersign/messages';
import { dayIn } from '../calendar';
import { refuse, type CheckResult } from '../refusal';
import type { ActionContext, Guard } from './action-context';
import { requireComment, type EntryDays } from './input-checks';
import { itemOf, type Entry } from './purchase';
import type { ItemKind } from './vocabulary';

export const MOST_PER_REQUEST: Record<ItemKind, number> = {
  offers: 200,
  invitations: 100,
  deliveries: 500,
  returns: 500,
  invoices: 500,
  payments: 1000,
};

/** Past a limit, this many more entries can be made to put wrong ones right. */
const ROOM_FOR_CORRECTIONS = 100;

export function newEntry({ actor, data }: ActionContext): Entry {
  return { id: data.newId(), recordedBy: actor.id, recordedAt: data.now, voidedAt: null };
}

export function entryDays({ purchase, data }: ActionContext): EntryDays {
  return { submittedOn: dayIn(data.timeZone, purchase.createdAt), today: data.today };
}

export const hasRoomFor =
  (kind: ItemKind): Guard =>
  ({ purchase }) => {
    if (purchase[kind].length < MOST_PER_REQUEST[kind]) return undefined;
    const message = msg(`entry.limitReached.${kind}`, { max: MOST_PER_REQUEST[kind] });
    return refuse('too_many_entries', { message });
  };

type Correctable = Exclude<ItemKind, 'offers' | 'invitations' | 'returns'>;

/**
 * Limits corrections too. Otherwise the entries that are exempt from the limit could be voided and entered without end.
 */
export const hasRoomToCorrect =
  (kind: Correctable): Guard =>
  ({ purchase }) => {
    if (purchase[kind].length < MOST_PER_REQUEST[kind] + ROOM_FOR_CORRECTIONS) return undefined;
    const message = msg(`entry.noRoomToCorrect.${kind}`);
    return refuse('too_many_entries', { message });
  };

export const isNotVoided =
  (kind: Correctable | 'returns'): Guard =>
  ({ purchase, itemId }) =>
    itemOf<Entry>(purchase[kind], itemId).voidedAt === null ? undefined : refuse('already_voided');

export function checkVoidReason(comment: string | null | undefined): CheckResult {
  return requireComment(comment, msg('entry.sayWhyWrong'));
}
