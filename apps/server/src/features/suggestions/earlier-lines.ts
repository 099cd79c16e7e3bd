import { agreedUnitPrice, isApproved, linesToSuggest, toTimestamp, type LineSuggestion } from '@countersign/core';
import { sql, type InferResult } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { newestSeqs, type ListQuery } from '../../purchases/listing/list-query';
import { planListQuery } from '../../purchases/listing/plan-list-query';

/** Suggestions come from this many of the newest requests that a search for the same words would list. */
const REQUESTS_READ = 40;

const linesOf = prepared((query, list: Given<ListQuery>) =>
  query
    .selectFrom('requests')
    .innerJoin('requestLines', 'requestSeq', 'seq')
    .select(['seq', 'requestLines.id', 'status', 'description', 'unit'])
    .where('seq', 'in', newestSeqs(list))
    .where('status', 'not in', ['draft', 'rejected', 'cancelled'])
    .orderBy('seq', 'desc')
    .orderBy('position'),
);

/** Core's `appliedChange`. */
const LAST_CHANGE = sql<string>`(select id from "orderChanges" as applied
  where applied."requestSeq" = seq and applied."appliedOn" is not null order by applied.position desc limit 1)`;

const selectTerms = (query: Database['query']) =>
  query
    .selectFrom('requests')
    .innerJoin('requestLines as line', 'line.requestSeq', 'seq')
    .leftJoin('offers', (join) =>
      join.onRef('offers.requestSeq', '=', 'seq').onRef('offers.id', '=', 'selectedOfferId'),
    )
    .leftJoin('offerLines as offered', (join) =>
      join
        .onRef('offered.requestSeq', '=', 'seq')
        .onRef('offerId', '=', 'offers.id')
        .onRef('offered.lineId', '=', 'line.id'),
    )
    .leftJoin('orderChanges as change', (join) =>
      join.onRef('change.requestSeq', '=', 'seq').on('change.id', '=', LAST_CHANGE),
    )
    .leftJoin('orderChangeLines as changed', (join) =>
      join
        .onRef('changed.requestSeq', '=', 'seq')
        .onRef('changeId', '=', 'change.id')
        .onRef('changed.lineId', '=', 'line.id'),
    )
    .leftJoin('suppliers', (join) =>
      join
        .on('suppliers.id', '=', ({ fn }) => fn.coalesce('selectedSupplierId', 'suggestedSupplierId'))
        .on('active', '=', 1),
    )
    .select(['description', 'unit', 'link', 'estUnitPrice', 'requests.currency', 'categoryId'])
    .select(['requests.status', 'requests.createdAt', 'offers.currency as orderCurrency'])
    .select(['suppliers.id as supplierId', 'suppliers.name as supplierName'])
    .select(({ fn }) => [
      fn.coalesce('changed.unitPrice', 'offered.unitPrice').as('unitPrice'),
      fn.coalesce('changed.quantity', 'line.quantity').as('quantity'),
      sql<number>`coalesce(change.amount - coalesce(change."recoverableTax", 0),
        offers.amount - coalesce(offers."recoverableTax", 0), 0)`.as('net'),
      sql<number>`(select count(*) from "requestLines" where "requestSeq" = seq)`.as('lineCount'),
    ]);

const termsOf = prepared((query, seq: Given<number>, lineId: Given<string>) =>
  selectTerms(query).where('seq', '=', seq).where('line.id', '=', lineId),
);

function toSuggestion(row: InferResult<ReturnType<typeof selectTerms>>[number]): LineSuggestion {
  const { description, unit, link, categoryId, supplierId, supplierName, orderCurrency } = row;
  const agreed =
    orderCurrency && isApproved(row)
      ? agreedUnitPrice({ ...row, isOnlyLine: row.lineCount === 1, total: { minor: row.net, currency: orderCurrency } })
      : undefined;
  return {
    description,
    unit,
    link,
    unitPrice: agreed ?? { amount: row.estUnitPrice, currency: row.currency },
    agreed: agreed !== undefined,
    supplier: supplierId && supplierName ? { id: supplierId, name: supplierName } : null,
    categoryId,
    requestedAt: toTimestamp(row.createdAt),
  };
}

/** Lines of the requests that the caller may see, whose descriptions hold the typed words. */
export async function suggestLines(db: Database, caller: Caller, q: string): Promise<LineSuggestion[]> {
  const list = await planListQuery(db, caller, { q, limit: REQUESTS_READ });
  if (!list.search) return [];
  const lines = linesToSuggest(await linesOf(db, list), q);
  const terms = await Promise.all(lines.map(({ seq, id }) => termsOf(db, seq, id)));
  return terms.flat().map(toSuggestion);
}
