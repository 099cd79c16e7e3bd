import { invalid, MAX_FILE_BYTES, refuse } from '@countersign/core';
import type { Message } from '@countersign/messages';
import { enforce, Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { NamedFile } from '../../platform/named-file';
import type { Job, Workers } from '../../platform/workers/jobs';
import { OverLimit } from '../../platform/workers/limits';
import { READING_LIMITS } from '../invoice-reading/jobs';
import { MEGABYTE, problemOf } from '../invoice-reading/unreadable';
import type { ReadStatements } from './read-statements';

interface ReadResult {
  outcome: ReadStatements | { problem: Message };
  megabytesInUse: number;
}

export const readStatementFile: Job<unknown, NamedFile, ReadResult> = {
  name: 'readStatementFile',
  stoppable: true,
  limits: READING_LIMITS,
  usedMuchMemory: ({ megabytesInUse }) => megabytesInUse > READING_LIMITS.megabytes / 2,
  async run(_, { name, bytes }) {
    const { readStatements } = await import('./read-statements');
    const outcome = await readStatements({ name, bytes: Buffer.from(bytes) }).catch(problemOf);
    return { outcome, megabytesInUse: process.memoryUsage.rss() / MEGABYTE };
  },
};

/** The file is only ever in memory, since it shows salaries and everything else on the account. */
export async function readUpload(workers: Workers<unknown>, file: NamedFile): Promise<ReadStatements> {
  if (file.bytes.length > MAX_FILE_BYTES) enforce(refuse('file_too_large', { path: 'file' }));
  const { outcome } = await workers.run(readStatementFile, file).catch((failure: unknown) => {
    throw failure instanceof OverLimit ? new Refused(invalid('file', msg('statementFile.tooMuch'))) : failure;
  });
  if ('problem' in outcome) throw new Refused(invalid('file', outcome.problem));
  return outcome;
}
