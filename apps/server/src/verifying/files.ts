import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { countRows, inBatches } from '../platform/database/batches';
import type { Row } from '../platform/database/tables';
import { reasonOf } from '../platform/operator-error';
import type { Inquiry } from './inquiry';

function faultOf(path: string, sha256: string): string | undefined {
  try {
    return createHash('sha256').update(readFileSync(path)).digest('hex') === sha256 ? undefined : 'was changed';
  } catch (failure) {
    return (failure as NodeJS.ErrnoException).code === 'ENOENT' ? 'is missing' : `cannot be read: ${reasonOf(failure)}`;
  }
}

async function verifyFile({ db, fileStore, report }: Inquiry, { id, name, sha256, storagePath }: Row<'files'>) {
  const path = fileStore.locate(storagePath);
  const fault = faultOf(path, sha256);
  if (!fault) return;
  // Content is deleted after its record, so a file that someone has just deleted is no longer found here.
  const record = await db.query
    .selectFrom('files')
    .leftJoin('requests', 'requests.seq', 'files.requestSeq')
    .select('requests.number')
    .where('files.id', '=', id)
    .executeTakeFirst();
  if (record) report(record.number ?? 'Private files', `the file “${name}” at ${path} ${fault}`);
}

export async function verifyFiles(inquiry: Inquiry): Promise<number> {
  const { db, progress } = inquiry;
  const total = await countRows(db, 'files');
  let done = 0;
  for await (const files of inBatches<Row<'files'>>(db, 'files', ['id'])) {
    for (const file of files) await verifyFile(inquiry, file);
    progress('Checking files', (done += files.length) / total);
  }
  return done;
}
