import { Readable } from 'node:stream';
import type { LedgerExport } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Translator } from '../../platform/messages';
import type { ZipEntry } from '../../platform/zip-stream';
import type { Services } from '../../purchases/services';
import { toCsv, toXlsx } from '../documents/send-table';
import { checkedFile } from '../dossier/archive';
import { journalTable } from './journal-table';
import { entriesIn } from './read-exports';

const STORED = ['id', 'storagePath', 'sha256'] as const;

async function findDocument({ query }: Database, id: string) {
  const attached = query.selectFrom('files').select(STORED).where('id', '=', id).where('hidden', '=', 0);
  const original = query.selectFrom('incomingInvoices').select(STORED).where('id', '=', id);
  return (await attached.executeTakeFirst()) ?? original.executeTakeFirst();
}

/** The journal in both formats, the files that its rows name, and last a note on any that is missing or altered. */
export async function* exportArchive(services: Services, t: Translator, made: LedgerExport): AsyncGenerator<ZipEntry> {
  const { db } = services;
  const modifiedAt = new Date(made.madeAt);
  yield { path: 'journal.csv', content: await toCsv(t, journalTable(db, made)), modifiedAt };
  yield { path: 'journal.xlsx', content: await toXlsx(t, journalTable(db, made)), modifiedAt };

  const problems: string[] = [];
  for await (const { documents } of entriesIn(db, made.id)) {
    for (const { id, path } of documents) {
      const file = await findDocument(db, id);
      const problem = file ? yield* checkedFile(services, { ...file, uploadedAt: +modifiedAt }, path) : 'missing';
      if (problem) problems.push(`${t(`ledgerArchive.${problem}`, { path })}\r\n`);
    }
  }
  const path = `${t('dossierArchive.problemsName')}.txt`;
  if (problems.length > 0) yield { path, content: Readable.from(problems, { objectMode: false }), modifiedAt };
}
