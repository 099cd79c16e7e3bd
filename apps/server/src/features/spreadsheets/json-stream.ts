import { Readable } from 'node:stream';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';

function* piecesOf(value: unknown): Generator<string> {
  if (Array.isArray(value) && value.length > 0) {
    let opening = '[';
    for (const batch of batchesOf(value)) {
      yield opening + JSON.stringify(batch).slice(1, -1);
      opening = ',';
    }
    yield ']';
  } else if (typeof value === 'object' && value !== null && Object.keys(value).length > 0) {
    let opening = '{';
    for (const [key, member] of Object.entries(value)) {
      yield `${opening}${JSON.stringify(key)}:`;
      yield* piecesOf(member);
      opening = ',';
    }
    yield '}';
  } else yield JSON.stringify(value ?? null);
}

/** Plain data with long lists as JSON, written a little at a time so that other calls are answered meanwhile. */
export function jsonStream(data: object): Readable {
  return Readable.from(inTurns(piecesOf(data)), { objectMode: false });
}
