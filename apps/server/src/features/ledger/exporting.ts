import {
  isInvoice,
  itemOf,
  journalEntry,
  reversalOf,
  sumBy,
  type Day,
  type JournalCompany,
  type MoneyEntry,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey, type Once } from '../../company/idempotency';
import { currentSnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { batchesOf } from '../../platform/event-loop-turns';
import { newId } from '../../platform/ids';
import { translatorFor } from '../../platform/messages';
import type { WriteServices } from '../../purchases/services';
import { readPartsOfMany } from '../../purchases/store/read-parts';
import { readFixedAccounts } from './fixed-accounts';
import { readInvoiceDocuments, type ExportedEntry } from './invoice-documents';
import { mayLack, nextRequests, notePosted, postEntries, type PostedRequest } from './post-entries';

/** Gives its id, or that of the export which the same key began before. */
export async function beginExport(db: Database, caller: Caller, through: Day, once: Once): Promise<string> {
  const id = newId();
  const earlier = await claimKey(db, caller, once, id);
  if (earlier) return earlier;
  const made = { madeById: caller.person.id, madeAt: caller.company.now };
  await db.query
    .insertInto('ledgerExports')
    .values({ id, number: null, through, ...made, reachedSeq: 0, entries: 0, documents: 0 })
    .execute();
  return id;
}

interface Sources {
  company: JournalCompany;
  documentsOf: Awaited<ReturnType<typeof readInvoiceDocuments>>;
}

/** Makes journal entries of a request's postings up to a day, leaving out those that were exported before. */
function newEntries(request: PostedRequest, earlier: Row<'journalEntries'>[], through: Day, sources: Sources) {
  const { company, documentsOf } = sources;
  const { posted, invoices, payments } = request;
  const supplier = { name: request.supplierName, creditorNumber: request.creditorNumber };
  const exported = new Map(earlier.map(({ position, content }) => [position, JSON.parse(content) as ExportedEntry]));
  const purchase = { ...request, supplier, readableAccount: [...exported.values()][0]?.readableAccount };

  function worded(entry: MoneyEntry, coding: number, position: number): ExportedEntry {
    const content = journalEntry(entry, { coding, position }, purchase, company);
    return { ...content, documents: isInvoice(entry) ? documentsOf(entry.id, content) : [] };
  }
  function reversed(entryId: string, position: number): ExportedEntry {
    const original = exported.get(posted.slice(0, position).findLastIndex((each) => each.entryId === entryId));
    if (!original) throw new Error(`${request.number} has a reversal of an entry that was never exported`);
    return { ...reversalOf(original, position, company.t), documents: [] };
  }

  return posted.flatMap(({ entryId, coding, reversal, postedOn }, position) => {
    if (exported.has(position) || postedOn > through) return [];
    const entry = reversal
      ? reversed(entryId, position)
      : worded(itemOf<MoneyEntry>([...invoices, ...payments], entryId), coding, position);
    exported.set(position, entry);
    return { requestSeq: request.seq, position, postedOn, entry };
  });
}

async function writeJournal(
  db: Database,
  company: JournalCompany,
  { id: exportId, through }: Row<'ledgerExports'>,
  requests: PostedRequest[],
): Promise<ExportedEntry[]> {
  if (requests.length === 0) return [];
  const seqs = requests.map(({ seq }) => seq);
  const earlierOf = await readPartsOfMany(db, 'journalEntries', seqs);
  const sources = { company, documentsOf: await readInvoiceDocuments(db, seqs) };
  const added = requests.flatMap((request) => newEntries(request, earlierOf(request.seq), through, sources));
  for (const some of batchesOf(added)) {
    const rows = some.map(({ entry, ...place }) => ({ ...place, exportId, content: JSON.stringify(entry) }));
    await db.query.insertInto('journalEntries').values(rows).execute();
  }
  return added.map(({ entry }) => entry);
}

async function nextExportNumber(db: Database): Promise<number> {
  const highest = db.query.selectFrom('ledgerExports').select((eb) => eb.fn.max('number').as('number'));
  return ((await highest.executeTakeFirstOrThrow()).number ?? 0) + 1;
}

/** Exports the next batch of requests. Whatever happens to one of them afterwards is left for the next export. */
export async function continueExport(services: WriteServices, made: Row<'ledgerExports'>): Promise<void> {
  const { db } = services;
  const { id, through } = made;
  const snapshot = await currentSnapshot(services);
  const company = { ...snapshot, fixedAccounts: await readFixedAccounts(db), t: translatorFor(snapshot) };
  const { requests, reachedSeq } = await nextRequests(db, made.reachedSeq ?? 0, mayLack('exports'));

  const posted = await postEntries(db, requests, through, snapshot.closedThrough);
  const added = await writeJournal(db, company, made, posted);
  await notePosted(
    db,
    posted.map((request) => ({ ...request, exported: request.posted.every(({ postedOn }) => postedOn <= through) })),
  );

  const entries = made.entries + added.length;
  const documents = made.documents + sumBy(added, (entry) => entry.documents.length);
  const number = reachedSeq === null && entries > 0 ? await nextExportNumber(db) : null;
  await db.query
    .updateTable('ledgerExports')
    .set({ reachedSeq, entries, documents, number })
    .where('id', '=', id)
    .execute();
}
