import { createHash } from 'node:crypto';
import { groupBy } from '@countersign/core';
import type { Row } from '../../platform/database/tables';

/** Extends a closing's digest with the next batch of its requests. Both lists are in the order of their keys. */
export function digestAfter(digest: string, requests: Row<'closedRequests'>[], balances: Row<'closedBalances'>[]) {
  const balancesOf = groupBy(balances, ({ requestSeq }) => requestSeq);
  return requests.reduce((before, { requestSeq, supplierId, supplierName, currency, rate, description }) => {
    const periods = balancesOf.get(requestSeq)?.map((row) => [row.since, row.until, row.uninvoiced, row.unpaid]);
    const text = JSON.stringify([before, requestSeq, supplierId, supplierName, currency, rate, description, periods]);
    return createHash('sha256').update(text).digest('base64url');
  }, digest);
}
