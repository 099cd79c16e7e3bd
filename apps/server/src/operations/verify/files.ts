import { createHash } from 'node:crypto';
import type { Row } from '../../platform/database/tables';
import { countRows, inBatches } from '../../platform/database/tables/batches';
import { reasonOf } from '../../platform/operator-error';
import { readingAhead, type Content } from '../../platform/reading-ahead';
import type { VerifyContext } from './verify-context';

type StoredFile = Pick<Row<'files'>, 'id' | 'sha256' | 'storagePath'>;

function faultOf(content: Content, sha256: string): string | undefined {
  if (!Buffer.isBuffer(content))
    return content.code === 'ENOENT' ? 'is missing' : `cannot be read: ${reasonOf(content)}`;
  return createHash('sha256').update(content).digest('hex') === sha256 ? undefined : 'was changed';
}

async function reportFile({ db, fileStore, report }: VerifyContext, { id, storagePath }: StoredFile, fault: string) {
  const path = fileStore.locate(storagePath);
  // Content is deleted after its record, so a file that someone has just deleted is no longer found here.
  const record = await db.query
    .selectFrom('files')
    .leftJoin('requests', 'requests.seq', 'files.requestSeq')
    .select(['requests.number', 'files.name'])
    .where('files.id', '=', id)
    .executeTakeFirst();
  if (record) report(record.number ?? 'Private files', `the file “${record.name}” at ${path} ${fault}`);
}

export async function verifyFiles(context: VerifyContext): Promise<number> {
  const { db, fileStore, progress } = context;
  const total = await countRows(db, 'files');
  let done = 0;

  async function* storedFiles() {
    for await (const files of inBatches<StoredFile>(db, 'files', ['id'], { only: ['sha256', 'storagePath'] })) {
      yield* files;
      progress('Checking files', (done += files.length) / total);
    }
  }

  for await (const [file, content] of readingAhead(storedFiles(), ({ storagePath }) => fileStore.locate(storagePath))) {
    const fault = faultOf(content, file.sha256);
    if (fault) await reportFile(context, file, fault);
  }
  return done;
}
