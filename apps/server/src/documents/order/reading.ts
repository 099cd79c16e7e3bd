import { purchaseOrder, type PurchaseOrder } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { accepted } from '../../platform/http/refused';
import type { Loaded } from '../../requests/loading';
import { readTimeline } from '../../requests/timeline';
import { loadSuppliers } from '../../suppliers/suppliers';

export async function readOrder(db: Database, { seq, purchase, facts }: Loaded): Promise<PurchaseOrder> {
  const suppliers = await loadSuppliers(
    db,
    facts.suppliers.map(({ id }) => id),
  );
  return accepted(purchaseOrder(purchase, { ...facts, suppliers }, await readTimeline(db, seq))).order;
}
