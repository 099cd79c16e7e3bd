import {
  fold,
  groupBySupplier,
  isSameSupplier,
  taxKeyOf,
  type OfferDraftInput,
  type ProposedSupplier,
  type Supplier,
} from '@countersign/core';
import { toSupplier } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import type { Services } from '../../purchases/services';

/** A request with any other status will never take another offer. */
export const BEFORE_APPROVAL = ['pending', 'draft'] as const;

export const toStoredDraft = ({ offer, fileIds }: OfferDraftInput) => JSON.stringify({ offer, fileIds });

export const withDetails = <Stored extends { details: string }>(row: Stored) => ({
  ...row,
  details: JSON.parse(row.details) as ProposedSupplier,
});

export const selectProposals = (db: Database) =>
  db.query
    .selectFrom('supplierProposals as proposals')
    .crossJoin('users')
    .whereRef('users.id', '=', 'proposedById')
    .select(['proposals.id', 'proposedById', 'users.name as proposedByName', 'proposedAt', 'details'])
    .orderBy('proposals.id');

/** The proposals that wait for an administrator, in one group for each supplier, oldest first. */
export async function waitingGroups(db: Database) {
  const rows = await selectProposals(db)
    .crossJoin('requests')
    .whereRef('requests.seq', '=', 'requestSeq')
    .select(['requests.id as requestId', 'requests.number'])
    .where('proposals.status', '=', 'waiting')
    .where('requests.status', 'in', BEFORE_APPROVAL)
    .execute();
  return groupBySupplier(rows.map(withDetails));
}

export type ProposalGroup = Awaited<ReturnType<typeof waitingGroups>>[number];

/** The supplier that these details are of, if it is listed. An active one comes first. */
export async function findListed(db: Database, details: ProposedSupplier): Promise<Supplier | undefined> {
  const rows = await db.query
    .selectFrom('suppliers')
    .selectAll()
    .where((eb) => eb('sortKey', '=', fold(details.name)).or('taxKey', '=', taxKeyOf(details.taxNumber)))
    .execute();
  const same = rows.map(toSupplier).filter((supplier) => isSameSupplier(supplier, details));
  return same.find(({ active }) => active) ?? same[0];
}

/** Removes the drafts of offers that can no longer be added. */
export async function sweepProposals({ db }: Services): Promise<void> {
  await db.write(() =>
    db.query
      .deleteFrom('supplierProposals')
      .where(
        (eb) => eb.selectFrom('requests').select('requests.status').whereRef('seq', '=', 'requestSeq'),
        'not in',
        BEFORE_APPROVAL,
      )
      .execute(),
  );
}
