import { requestSearchText, withSearchTags, type Stage, type Status } from '@countersign/core';
import type { Kysely } from 'kysely';
import { groupBy } from '../../collections';
import { batchesOf } from '../tables/batches';
import type { Migration } from './tools';

interface Stored {
  requests: {
    seq: number;
    number: string;
    title: string;
    requesterId: string;
    selectedSupplierId: string | null;
    status: Status;
    stage: Stage;
  };
  users: { id: string; name: string };
  suppliers: { id: string; name: string };
  requestLines: { requestSeq: number; description: string };
  invoices: { requestSeq: number; number: string };
  files: { requestSeq: number; search: string };
  requestSearchTexts: { seq: number; text: string };
}

function bySeq(rows: { requestSeq: number; text: string }[]) {
  const groups = groupBy(rows, ({ requestSeq }) => requestSeq);
  return (seq: number) => groups.get(seq)?.map(({ text }) => text) ?? [];
}

async function textsOf(db: Kysely<Stored>, seqs: number[]) {
  const partsIn = (table: 'requestLines' | 'invoices' | 'files') =>
    db.selectFrom(table).select('requestSeq').where('requestSeq', 'in', seqs);
  const lines = bySeq(await partsIn('requestLines').select('description as text').execute());
  const invoices = bySeq(await partsIn('invoices').select('number as text').execute());
  const files = bySeq(await partsIn('files').select('search as text').execute());
  const requests = await db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requesterId')
    .leftJoin('suppliers', 'suppliers.id', 'selectedSupplierId')
    .select(['seq', 'status', 'stage'])
    .select(['number', 'title', 'users.name as requesterName', 'suppliers.name as supplierName'])
    .where('seq', 'in', seqs)
    .orderBy('seq')
    .execute();
  return {
    texts: requests.map(({ seq, status, stage, ...request }) => ({
      seq,
      status,
      stage,
      text: requestSearchText({ ...request, lineDescriptions: lines(seq), invoiceNumbers: invoices(seq) }),
    })),
    fileNames: seqs.map((seq) => ({ seq, text: files(seq).join(' ') })).filter(({ text }) => text),
  };
}

export const search: Migration = async ({ searchTools, convert }) => {
  await searchTools.drop('requestSearch');
  await searchTools.createTexts('requestSearchTexts');
  await searchTools.createIndex('requestSearchIndex');
  await searchTools.createIndex('requestSearchFileIndex');
  await convert<Stored>(async (db) => {
    for await (const requests of batchesOf(db, 'requests', ['seq'])) {
      const seqs = requests.map(({ seq }) => seq);
      const { texts, fileNames } = await textsOf(db, seqs);
      await db
        .insertInto('requestSearchTexts')
        .values(texts.map(({ seq, text }) => ({ seq, text })))
        .execute();
      await searchTools.addToIndex(
        'requestSearchIndex',
        texts.map((request) => ({ seq: request.seq, text: withSearchTags(request.text, request) })),
      );
      await searchTools.addToIndex('requestSearchFileIndex', fileNames);
    }
  });
};
