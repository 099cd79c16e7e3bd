import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import limit from 'p-limit';
import { countRows, inBatches } from '../platform/database/batches';
import type { Row } from '../platform/database/tables';
import { reasonOf } from '../platform/operator-error';
import type { Inquiry } from './inquiry';

const READ_AT_ONCE = 8;

async function faultOf(path: string, sha256: string): Promise<string | undefined> {
  const hash = createHash('sha256');
  try {
    for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  } catch (failure) {
    return (failure as NodeJS.ErrnoException).code === 'ENOENT' ? 'is missing' : `cannot be read: ${reasonOf(failure)}`;
  }
  return hash.digest('hex') === sha256 ? undefined : 'was changed';
}

async function verifyFile({ db, fileStore, report }: Inquiry, { id, name, sha256, storagePath }: Row<'files'>) {
  const path = fileStore.locate(storagePath);
  const fault = await faultOf(path, sha256);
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
  const inTurn = limit(READ_AT_ONCE);
  let done = 0;
  for await (const files of inBatches<Row<'files'>>(db, 'files', ['id'])) {
    await Promise.all(files.map((file) => inTurn(verifyFile, inquiry, file)));
    progress('Checking files', (done += files.length) / total);
  }
  return done;
}
