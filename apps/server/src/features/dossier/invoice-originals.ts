import type { Database } from '../../platform/database/database';
import type { ArchivedFile } from './archive';

/** The invoices as they came, unless they are among these files. A request gets only a readable copy, and only if it has room. */
export async function invoiceOriginals(db: Database, seq: number, files: readonly ArchivedFile[]) {
  const originals = await db.query
    .selectFrom('incomingEntries')
    .innerJoin('incomingInvoices', 'incomingInvoices.id', 'incomingId')
    .select(['id', 'name', 'sizeBytes', 'sha256', 'storagePath', 'addedAt', 'addedBy'])
    .where('requestSeq', '=', seq)
    .distinct()
    .orderBy('id')
    .execute();
  return originals
    .filter(({ sha256 }) => !files.some((file) => file.sha256 === sha256))
    .map(({ addedAt, addedBy, ...file }): ArchivedFile => ({
      ...file,
      uploadedAt: addedAt,
      ownerName: addedBy ?? '',
      hidden: false,
    }));
}
