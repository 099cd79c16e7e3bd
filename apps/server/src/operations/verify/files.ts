import { createHash } from 'node:crypto';
import { FILE_TABLES, type Row } from '../../platform/database/tables';
import { countRows, inBatches } from '../../platform/database/tables/batches';
import { t } from '../../platform/english';
import { reasonOf } from '../../platform/failure-reason';
import { readingAhead, type Content } from '../../platform/reading-ahead';
import type { VerifyContext } from './verify-context';

type StoredFile = Pick<Row<'files'>, 'id' | 'sha256' | 'storagePath'>;

const isIntact = (content: Content, sha256: string) =>
  Buffer.isBuffer(content) && createHash('sha256').update(content).digest('hex') === sha256;

function describeFault(content: Content, file: { name: string; path: string }): string {
  if (Buffer.isBuffer(content)) return t('verify.file.changed', file);
  if (content.code === 'ENOENT') return t('verify.file.missing', file);
  return t('verify.file.unreadable', { ...file, reason: reasonOf(content) });
}

async function reportFile({ db, fileStore, report }: VerifyContext, { id, storagePath }: StoredFile, content: Content) {
  const path = fileStore.locate(storagePath);
  // Content is deleted after its record, so a file that someone has just deleted is no longer found here.
  const record = await db.query
    .selectFrom('files')
    .leftJoin('requests', 'requests.seq', 'files.requestSeq')
    .select(['requests.number', 'files.name'])
    .where('files.id', '=', id)
    .executeTakeFirst();
  if (record)
    report(record.number ?? t('verify.place.privateFiles'), describeFault(content, { name: record.name, path }));
  const incoming = await db.query.selectFrom('incomingInvoices').select('name').where('id', '=', id).executeTakeFirst();
  if (incoming) report(t('verify.place.incomingInvoices'), describeFault(content, { ...incoming, path }));
}

export async function verifyFiles(context: VerifyContext): Promise<number> {
  const { db, fileStore, progress } = context;
  let [done, total] = [0, 0];
  for (const table of FILE_TABLES) total += await countRows(db, table);

  async function* storedFiles() {
    for (const table of FILE_TABLES)
      for await (const files of inBatches<StoredFile>(db, table, ['id'], { only: ['sha256', 'storagePath'] })) {
        yield* files;
        progress(t('verify.progress.files'), (done += files.length) / total);
      }
  }

  for await (const [file, content] of readingAhead(storedFiles(), ({ storagePath }) => fileStore.locate(storagePath))) {
    if (!isIntact(content, file.sha256)) await reportFile(context, file, content);
  }
  return done;
}
