import {
  addDays,
  amountToCover,
  conditionsOf,
  ruleMatcher,
  type RulePreview,
  type RulePreviewQuery,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { batchesOf } from '../../platform/event-loop-turns';
import { readLinked } from '../../purchases/store/linked-requests';
import { rowCount, seenFigures, within, type Asked } from './report-query';

const DAYS = 365;

/** A request counts if its estimate or its total matches, together with its linked requests and at today's rates. */
export async function rulePreview(db: Database, asked: Asked<RulePreviewQuery>): Promise<RulePreview> {
  const { company, query } = asked;
  const period = { from: addDays(company.today, 1 - DAYS), to: company.today };
  const rule = conditionsOf(query, company.currency);
  const submitted = seenFigures(db, asked).where(within('submittedOn', period));
  const { requests } = await submitted.select(rowCount.as('requests')).executeTakeFirstOrThrow();

  let candidates = submitted
    .select(['id', 'groupId', 'costCentre', 'categoryId'])
    .select(['estimatedTotal', 'requests.currency', 'total', 'totalCurrency']);
  if (rule.categoryId) candidates = candidates.where('categoryId', '=', rule.categoryId);
  if (rule.costCentreKey) candidates = candidates.where('costCentreKey', '=', rule.costCentreKey);

  let caught = 0;
  for (const rows of batchesOf(await candidates.execute())) {
    const linkedTo = await readLinked(db, rows);
    caught += rows.filter((row) =>
      [
        { minor: row.estimatedTotal, currency: row.currency },
        { minor: row.total, currency: row.totalCurrency },
      ].some((own) => ruleMatcher(row, amountToCover(own, { linked: linkedTo(row) }, company), company)(rule)),
    ).length;
  }
  return { ...period, requests, caught };
}
