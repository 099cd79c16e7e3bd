import {
  fileItem,
  holds,
  toTimestamp,
  type FileItem,
  type OfferDraftInput,
  type Person,
  type SupplierProposal,
  type TimelineEntry,
  type WaitingSupplier,
} from '@countersign/core';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import type { RequestWithActor } from '../../purchases/services';
import { selectFiles, toStoredFile } from '../../purchases/store/file-records';
import { BEFORE_APPROVAL, findListed, selectProposals, waitingGroups, withDetails } from './proposal-store';

/** Leaves out any that is not the person's own, or has been deleted or attached since. */
async function privateFiles(db: Database, owner: Person, ids: string[] = []): Promise<FileItem[]> {
  if (ids.length === 0) return [];
  const rows = await selectFiles(db).where('files.id', 'in', ids).orderBy('files.id').execute();
  return rows
    .map(toStoredFile)
    .filter(({ ownerId, requestId }) => ownerId === owner.id && requestId === null)
    .map((file) => fileItem(file, owner));
}

/** A buyer's own proposals on a request, and for an administrator all that wait. */
export async function proposalsSeenBy(
  db: Database,
  { seq, purchase, actor }: RequestWithActor,
  timeline: readonly TimelineEntry[],
): Promise<SupplierProposal[]> {
  const mayHaveAny =
    BEFORE_APPROVAL.some((status) => status === purchase.status) &&
    timeline.some(({ kind }) => kind === 'supplier_proposed');
  if (!mayHaveAny) return [];
  const rows = await selectProposals(db)
    .select(['status', 'supplierId', 'comment', 'draft'])
    .where('requestSeq', '=', seq)
    .execute();

  const proposals: SupplierProposal[] = [];
  for (const { id, status, details, comment, supplierId, proposedById, proposedByName, draft } of rows.map(
    withDetails,
  )) {
    const own = proposedById === actor.id ? (JSON.parse(draft) as OfferDraftInput) : undefined;
    if (!own && !(status === 'waiting' && holds(actor, 'admin'))) continue;
    const [supplier = null] = await loadSuppliers(db, supplierId ? [supplierId] : []);
    proposals.push({
      id,
      status,
      details,
      proposedBy: { id: proposedById, name: proposedByName },
      supplier,
      comment,
      offer: own ? (own.offer ?? {}) : null,
      files: await privateFiles(db, actor, own?.fileIds),
    });
  }
  return proposals;
}

export async function waitingSuppliers(db: Database): Promise<WaitingSupplier[]> {
  const waiting: WaitingSupplier[] = [];
  for (const { details, proposals } of await waitingGroups(db)) {
    waiting.push({
      id: proposals[0].id,
      details,
      proposedAt: toTimestamp(proposals[0].proposedAt),
      proposals: proposals.map(({ id, proposedById, proposedByName, requestId, number }) => ({
        id,
        proposedBy: { id: proposedById, name: proposedByName },
        request: { id: requestId, number },
      })),
      listed: (await findListed(db, details)) ?? null,
    });
  }
  return waiting;
}
