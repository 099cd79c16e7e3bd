import { setImmediate as otherCalls } from 'node:timers/promises';

export const ITEMS_PER_TURN = 200;

export function* batchesOf<Item>(items: Iterable<Item>): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < ITEMS_PER_TURN) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Lets the server answer other calls between one piece of long work and the next. */
export async function* inTurns<Piece>(pieces: Iterable<Piece> | AsyncIterable<Piece>): AsyncGenerator<Piece> {
  let begun = false;
  for await (const piece of pieces) {
    if (begun) await otherCalls();
    begun = true;
    yield piece;
  }
}
