import { ApiError } from '@countersign/client';
import { useRef } from 'react';
import { isUnanswered, randomText } from '../services/api';

const same = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

const holds = (item: object, input: object) => same(item, { ...item, ...input });

/** A record that cannot be updated is removed and added anew. */
type Correction<Item, Input> =
  { update: (added: Item, input: Input) => Promise<Item> } | { remove: (id: string) => Promise<unknown> };

/**
 * Creates a record once, however often the save is retried. If the answer to a save was lost and the person edits the
 * form before retrying, `correction` applies those edits to the record that the first save created.
 */
export function useCreateOnce<Item extends { id: string }, Input extends object>(
  create: (input: Input, key: string) => Promise<Item>,
  correction: Correction<Item, Input>,
) {
  const tries = useRef<{ key: string; unanswered: Input[] }>(undefined);

  async function send(input: Input): Promise<Item | undefined> {
    const { key, unanswered } = (tries.current ??= { key: randomText(), unanswered: [] });
    try {
      const added = await create(input, key);
      const outdated = unanswered.some((sent) => !same(sent, input)) && !holds(added, input);
      if (!outdated) return added;
      if ('update' in correction) return await correction.update(added, input);
      await correction.remove(added.id);
      return undefined;
    } catch (failure) {
      const removedSince = unanswered.length > 0 && failure instanceof ApiError && failure.status === 404;
      if (removedSince) return undefined;
      if (isUnanswered(failure)) unanswered.push(input);
      throw failure;
    }
  }

  return async function add(input: Input): Promise<Item> {
    const added = await send(input);
    tries.current = undefined;
    return added ?? add(input);
  };
}
