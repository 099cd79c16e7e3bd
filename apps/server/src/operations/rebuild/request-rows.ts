import { openTasks, type TimelineEntry } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import { balanceRowsOf, openInvoiceRowsOf } from '../../features/figures/balances';
import { figuresOf } from '../../features/figures/request-figures';
import { stageStaysOf } from '../../features/figures/stage-times';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { msg } from '../../platform/messages';
import { indexRequest, searchTextOf } from '../../purchases/listing/search-index';
import type { LoadedRequest } from '../../purchases/services';
import { replaceDerivedRows, type DerivedTable } from '../../purchases/store/derived-rows';
import { readPurchases } from '../../purchases/store/load-many';
import { readPartsOfMany } from '../../purchases/store/read-parts';
import { summaryColumns } from '../../purchases/store/save-purchase';
import { toTaskRows } from '../../purchases/tasks/task-store';
import { withWaitingSince } from '../../purchases/tasks/waiting-since';
import type { DayAt } from './company-history';
import { sameRows, type Discrepancy } from './discrepancy';

/** Reads the records of a batch of requests, and the rows that were derived from them. */
export async function readWithDerivedRows(db: Database, requests: Row<'requests'>[], company: CompanySnapshot) {
  const seqs = requests.map(({ seq }) => seq);
  const timeline = await readPartsOfMany(db, 'timeline', seqs);
  const waitingSince = await readPartsOfMany(db, 'waitingSince', seqs);
  const figures = await readPartsOfMany(db, 'figures', seqs);
  const stageStays = await readPartsOfMany(db, 'stageStays', seqs);
  const balanceSpells = await readPartsOfMany(db, 'balanceSpells', seqs);
  const openInvoices = await readPartsOfMany(db, 'openInvoices', seqs);
  const texts = await db.query.selectFrom('requestSearchTexts').selectAll().where('seq', 'in', seqs).execute();
  const searchTexts = new Map(texts.map(({ seq, text }) => [seq, text]));
  return (await readPurchases(db, requests, company)).map(({ rows, load }) => {
    const { seq } = rows.request;
    const derived: DerivedRows = {
      figures: figures(seq),
      stageStays: stageStays(seq),
      balanceSpells: balanceSpells(seq),
      openInvoices: openInvoices(seq),
      tasks: rows.tasks,
    };
    return {
      rows,
      load,
      timeline: timeline(seq),
      waitingSince: waitingSince(seq),
      derived,
      searchText: searchTexts.get(seq),
    };
  });
}

type DerivedRows = { [Table in DerivedTable]: Row<Table>[] };

export type StoredRequest = Awaited<ReturnType<typeof readWithDerivedRows>>[number];

/** A stored request as the rules read it. */
interface ParsedRequest extends StoredRequest, LoadedRequest {
  entries: TimelineEntry[];
}

/** It throws if the records are too damaged to read. */
export const parseRequest = (stored: StoredRequest): ParsedRequest => ({
  ...stored,
  ...stored.load(),
  entries: stored.timeline.map(({ text }) => JSON.parse(text) as TimelineEntry),
});

export function summaryDiscrepancies(db: Database, { seq, purchase, rows }: ParsedRequest): Discrepancy[] {
  const expected = summaryColumns(purchase);
  if (sameRows([expected], [rows.request])) return [];
  async function repair() {
    await db.query.updateTable('requests').set(expected).where('seq', '=', seq).execute();
  }
  return [{ place: purchase.number, fault: msg('verify.derived.summary'), repair }];
}

const faultIn = (table: DerivedTable) => msg(`verify.derived.${table}`);

/** Works a request's derived rows out with the functions that every write uses, and compares them with those stored. */
export function requestDiscrepancies(db: Database, request: ParsedRequest, dayAt: DayAt): Discrepancy[] {
  const { seq, purchase, data, entries, waitingSince, derived, searchText } = request;
  function compare<Table extends DerivedTable>(table: Table, expected: Row<Table>[]): Discrepancy[] {
    if (sameRows<Row<Table>>(derived[table], expected)) return [];
    const fault = faultIn(table);
    return [{ place: purchase.number, fault, repair: () => replaceDerivedRows(db, table, seq, expected) }];
  }
  function compareSearchText(): Discrepancy[] {
    if (searchText === searchTextOf(purchase, data)) return [];
    return [{ place: purchase.number, fault: msg('verify.derived.searchText'), repair: () => indexRequest(db, seq) }];
  }
  const tasks = openTasks(purchase, data).map((task) => withWaitingSince(task, purchase, waitingSince));
  return [
    ...summaryDiscrepancies(db, request),
    ...compare('figures', [figuresOf(request)]),
    ...compare('stageStays', stageStaysOf(request, entries, dayAt)),
    ...compare('balanceSpells', balanceRowsOf(request)),
    ...compare('openInvoices', openInvoiceRowsOf(request)),
    ...compare('tasks', toTaskRows(seq, tasks)),
    ...compareSearchText(),
  ];
}
