import { checkImporter, type Instant, type Person } from '@countersign/core';
import type { Mail } from '../../platform/mail/mail-types';
import type { Reader } from '../../platform/messages';
import { pack, type Packed } from '../../platform/packed-lists';
import type { JobContext, WriteServices } from '../../purchases/services';
import { administer } from '../administration/administer';
import { checkRows, type RowResults, type SheetImport } from './import-rows';

export interface SaveJob extends SheetImport, Reader, Pick<WriteServices, 'secretKey' | 'publicUrl'> {
  actor: Person | null;
  at: Instant;
  skipProblems?: boolean;
  /** A function cannot cross threads, so only the command, which needs no other thread, follows the progress. */
  onBatch?: () => void;
}

type PackedRowResults = { [Part in keyof RowResults]: Packed<RowResults[Part][number]> };

/** Thrown to roll back the rows that were saved before the first problem. */
class NothingSaved extends Error {
  constructor(readonly results: RowResults) {
    super('The file has problems');
  }
}

function packed({ rows, outcomes, rejected, notes }: RowResults): PackedRowResults {
  return { rows: pack(rows), outcomes: pack(outcomes), rejected: pack(rejected), notes: pack(notes) };
}

/** Saves a whole sheet or nothing of it, and leaves the mail that this causes to the caller. */
export async function saveSheet({ db, reactions }: JobContext, job: SaveJob) {
  const { actor, language, at, skipProblems, onBatch, secretKey, publicUrl } = job;
  const mails: Mail[] = [];
  const services: WriteServices = {
    db,
    reactions,
    secretKey,
    publicUrl,
    now: () => at,
    mailer: { send: (mail) => mails.push(mail) },
  };
  try {
    const saved = await administer(
      services,
      actor && { person: actor, language },
      async (administration) => {
        const { editor, results, batches } = checkRows(administration, job);
        const stopped = () => results.rejected.length > 0 && !skipProblems;
        for await (const edits of batches) {
          if (edits.length > 0 && !stopped()) await editor.save(administration, edits);
          onBatch?.();
        }
        if (stopped()) throw new NothingSaved(results);
        return results;
      },
      (person) => checkImporter(person, job.kind),
    );
    return { saved: true, results: packed(saved), mails: pack(mails) };
  } catch (failure) {
    if (failure instanceof NothingSaved) return { saved: false, results: packed(failure.results), mails: pack(mails) };
    throw failure;
  }
}
