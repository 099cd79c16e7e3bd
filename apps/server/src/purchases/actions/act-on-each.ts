import type { BatchItem, BatchRefusal } from '@countersign/core';
import { inTurns } from '../../platform/event-loop-turns';
import { Refused } from '../../platform/http/refused';
import type { Translator } from '../../platform/messages';

/**
 * Takes a step on each request in turn, so that one refusal holds up none of the others. Each gets an idempotency key of
 * its own, so a repeated batch takes only the steps that the first did not.
 */
export async function actOnEach<Item extends BatchItem, Result>(
  t: Translator,
  items: readonly Item[],
  key: string | undefined,
  step: (item: Item, key: string | undefined) => Promise<Result>,
): Promise<{ done: Result[]; refused: BatchRefusal[] }> {
  const done: Result[] = [];
  const refused: BatchRefusal[] = [];
  for await (const item of inTurns(items)) {
    try {
      done.push(await step(item, key && `${key} ${item.requestId}`));
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      refused.push({ requestId: item.requestId, code: error.refusal.code, detail: t(error.refusal.message) });
    }
  }
  return { done, refused };
}
