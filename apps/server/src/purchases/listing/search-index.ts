import {
  findSelectedOffer,
  fold,
  groupBy,
  isStopped,
  requestSearchText,
  withSearchTags,
  type Purchase,
  type RuleData,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { TrigramIndex } from '../../platform/database/dialects/dialect';
import { trigramRow } from '../../platform/database/dialects/trigram-text';
import { prepared, type Given } from '../../platform/database/prepared';
import type { SearchText } from '../../platform/database/tables/search';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import type { Reaction } from '../services';

// Keeps up to date what `search.ts` reads: each request's search text, a trigram index of those texts, a second for
// only the rejected and cancelled requests, and a third of the names of each request's files.

export const SEARCH_INDEXES = {
  requests: 'requestSearchIndex',
  stopped: 'requestSearchStoppedIndex',
  fileNames: 'requestSearchFileIndex',
};

function writerOf(index: string) {
  const write = prepared((_, put: Given<TrigramIndex['put']>, rows: Given<SearchText[]>) => put(index, rows));
  return async (db: Database, texts: SearchText[]) => {
    if (texts.length > 0) await write(db, db.dialect.trigramIndex.put, texts.map(trigramRow));
  };
}

const indexTexts = writerOf(SEARCH_INDEXES.requests);
const indexStoppedTexts = writerOf(SEARCH_INDEXES.stopped);
const indexFileNames = writerOf(SEARCH_INDEXES.fileNames);

const storedText = prepared((query, seq: Given<number>) =>
  query.selectFrom('requestSearchTexts').select('text').where('seq', '=', seq),
);

const storeTexts = prepared((query, texts: Given<SearchText[]>) =>
  query
    .insertInto('requestSearchTexts')
    .values(texts)
    .onConflict((conflict) => conflict.column('seq').doUpdateSet((eb) => ({ text: eb.ref('excluded.text') }))),
);

type RequestText = SearchText & Pick<Purchase, 'status' | 'stage'>;

async function saveTexts(db: Database, texts: RequestText[]): Promise<void> {
  await storeTexts(
    db,
    texts.map(({ seq, text }) => ({ seq, text })),
  );
  await indexTexts(db, texts);
}

const indexStopped = (db: Database, texts: RequestText[]) =>
  indexStoppedTexts(
    db,
    texts.filter(isStopped).map((request) => ({ seq: request.seq, text: withSearchTags(request.text, request) })),
  );

export function searchTextOf(purchase: Purchase, data: RuleData): string {
  const supplierId = findSelectedOffer(purchase)?.supplierId;
  return requestSearchText({
    number: purchase.number,
    title: purchase.title,
    requesterName: data.requester.name,
    supplierName: data.suppliers.find(({ id }) => id === supplierId)?.name,
    lineDescriptions: purchase.lines.map(({ description }) => description),
    invoiceNumbers: purchase.invoices.map(({ number }) => number),
  });
}

/** Most changes leave the text as it is, and then nothing is written. */
export const indexForSearch: Reaction = async ({ db }, { seq, purchase, data, event }) => {
  const request = { seq, text: searchTextOf(purchase, data), status: purchase.status, stage: purchase.stage };
  const [stored] = await storedText(db, seq);
  if (stored?.text !== request.text) await saveTexts(db, [request]);
  await indexStopped(db, [request]);
  if (event?.files) await indexFileNames(db, [{ seq, text: purchase.files.map(({ name }) => fold(name)).join(' ') }]);
};

const headersOf = prepared((query, seqs: Given<number[]>) =>
  query
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requesterId')
    .leftJoin('suppliers', 'suppliers.id', 'selectedSupplierId')
    .select(['seq', 'status', 'stage'])
    .select(['number', 'title', 'users.name as requesterName', 'suppliers.name as supplierName'])
    .where('seq', 'in', seqs)
    .orderBy('seq'),
);
const linesOf = prepared((query, seqs: Given<number[]>) =>
  query.selectFrom('requestLines').select(['requestSeq', 'description']).where('requestSeq', 'in', seqs),
);
const invoicesOf = prepared((query, seqs: Given<number[]>) =>
  query.selectFrom('invoices').select(['requestSeq', 'number']).where('requestSeq', 'in', seqs),
);
const filesOf = prepared((query, seqs: Given<number[]>) =>
  query.selectFrom('files').select(['requestSeq', 'search']).where('requestSeq', 'in', seqs).orderBy('requestSeq'),
);

const bySeq = <Part extends { requestSeq: number | null }>(parts: Part[]) =>
  groupBy(parts, ({ requestSeq }) => Number(requestSeq));

async function rebuildTexts(db: Database, seqs: number[]): Promise<void> {
  const lines = bySeq(await linesOf(db, seqs));
  const invoices = bySeq(await invoicesOf(db, seqs));
  const texts = (await headersOf(db, seqs)).map(({ seq, status, stage, ...header }) => ({
    seq,
    status,
    stage,
    text: requestSearchText({
      ...header,
      lineDescriptions: lines.get(seq)?.map(({ description }) => description),
      invoiceNumbers: invoices.get(seq)?.map(({ number }) => number),
    }),
  }));
  await saveTexts(db, texts);
  await indexStopped(db, texts);
}

/** Indexes requests anew from their stored records. A few hundred at once are much quicker than one by one. */
export async function indexRequest(db: Database, ...seqs: number[]): Promise<void> {
  await rebuildTexts(db, seqs);
  const fileNames = Array.from(bySeq(await filesOf(db, seqs)), ([seq, files]) => ({
    seq,
    text: files.map(({ search }) => search).join(' '),
  }));
  await indexFileNames(db, fileNames);
}

interface NameEdit {
  before: { name: string } | null;
  after: { id: string; name: string };
}

/** Call it after saving people or suppliers, so that their requests are found by their new names. */
export async function indexNewNames(
  db: Database,
  column: 'requesterId' | 'selectedSupplierId',
  edits: readonly NameEdit[],
): Promise<void> {
  const ids = edits.flatMap(({ before, after }) => (before && fold(before.name) !== fold(after.name) ? after.id : []));
  if (ids.length === 0) return;
  const requests = await db.query
    .selectFrom('requests')
    .select('seq')
    .where(column, 'in', ids)
    .orderBy('seq')
    .execute();
  for await (const seqs of inTurns(batchesOf(requests.map(({ seq }) => seq)))) await rebuildTexts(db, seqs);
}
