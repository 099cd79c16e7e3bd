import { msg } from '@countersign/messages';
import { refuse } from '../refusal';
import type { Guard } from './action-context';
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

export const hasRoomFor =
  (kind: ItemKind): Guard =>
  ({ purchase }) => {
    if (purchase[kind].length < MOST_PER_REQUEST[kind]) return undefined;
    const message = msg(`entry.limitReached.${kind}`, { max: MOST_PER_REQUEST[kind] });
    return refuse('too_many_entries', { message });
  };

export type Correctable = Exclude<ItemKind, 'offers' | 'invitations' | 'returns'>;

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
