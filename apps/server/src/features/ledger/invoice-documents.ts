import { extname } from 'node:path/posix';
import { groupBy, type JournalEntry } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { folderNamer } from '../dossier/entry-names';

/** A file of an export's ZIP. `id` is that of a request's file or of an incoming invoice. */
export interface ExportedDocument {
  id: string;
  path: string;
}

export interface ExportedEntry extends JournalEntry {
  documents: ExportedDocument[];
}

/** Finds the files of some requests' invoices: the supplier's original, and whatever else was attached. */
export async function readInvoiceDocuments(db: Database, seqs: number[]) {
  const originals = await db.query
    .selectFrom('incomingEntries')
    .innerJoin('incomingInvoices', 'incomingInvoices.id', 'incomingId')
    .select(['invoiceId', 'id', 'name', 'sha256'])
    .where('requestSeq', 'in', seqs)
    .execute();
  const attached = await db.query
    .selectFrom('files')
    .select(['attachedTo as invoiceId', 'id', 'name', 'sha256'])
    .where('requestSeq', 'in', seqs)
    .where('hidden', '=', 0)
    .orderBy('id')
    .execute();
  const filesOf = groupBy([...originals, ...attached], ({ invoiceId }) => invoiceId);

  /** Each name starts with the entry's reference, so no two entries' files can share one. */
  return (invoiceId: string, { reference, document, supplier }: JournalEntry): ExportedDocument[] => {
    const freeName = folderNamer();
    const distinct = groupBy(filesOf.get(invoiceId) ?? [], ({ sha256 }) => sha256);
    return [...distinct.values()].map(([{ id, name }]) => ({
      id,
      path: `documents/${freeName(`${reference} ${document} ${supplier}${extensionOf(name)}`)}`,
    }));
  };
}

/** Every file gets an extension, or else a dot in the supplier's name would seem to start one. */
const extensionOf = (name: string) => /^\.\w{1,8}$/.exec(extname(name))?.[0] ?? '.bin';
