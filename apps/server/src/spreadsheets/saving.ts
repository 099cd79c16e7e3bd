import type { Instant, Person } from '@countersign/core';
import { administer } from '../company/administration';
import type { Database } from '../platform/database/database';
import type { Letter } from '../platform/mail/mailer';
import { pack, type Packed } from '../platform/packing';
import type { Recording } from '../services';
import { enterRows, type SheetImport, type Tally } from './entering';

export interface SaveOrder extends SheetImport, Pick<Recording, 'secretKey' | 'publicUrl'> {
  actor: Person | null;
  at: Instant;
  skipProblems?: boolean;
  /** A function cannot cross threads, so only the command, which needs no other thread, follows the progress. */
  onBatch?: () => void;
}

type PackedTally = { [Part in keyof Tally]: Packed<Tally[Part][number]> };

/** Leaves the transaction, which undoes the rows that were saved before the first problem showed. */
class NothingSaved extends Error {
  constructor(readonly tally: Tally) {
    super('The file has problems');
  }
}

function packed({ rows, outcomes, rejected, notes }: Tally): PackedTally {
  return { rows: pack(rows), outcomes: pack(outcomes), rejected: pack(rejected), notes: pack(notes) };
}

/** Saves a whole sheet or nothing of it, and leaves the mail that this causes to the caller. */
export async function saveSheet(db: Database, order: SaveOrder) {
  const { actor, at, skipProblems, onBatch, secretKey, publicUrl } = order;
  const letters: Letter[] = [];
  const services: Recording = {
    db,
    secretKey,
    publicUrl,
    now: () => at,
    mailer: { send: (letter) => letters.push(letter) },
  };
  try {
    const saved = await administer(services, actor && { person: actor }, async (administration) => {
      const { register, tally, batches } = enterRows(administration, order);
      const stopped = () => tally.rejected.length > 0 && !skipProblems;
      for await (const edits of batches) {
        if (edits.length > 0 && !stopped()) await register.save(administration, edits);
        onBatch?.();
      }
      if (stopped()) throw new NothingSaved(tally);
      return tally;
    });
    return { saved: true, tally: packed(saved), letters: pack(letters) };
  } catch (failure) {
    if (failure instanceof NothingSaved) return { saved: false, tally: packed(failure.tally), letters: pack(letters) };
    throw failure;
  }
}
