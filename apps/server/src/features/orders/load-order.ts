import { purchaseOrder, type PurchaseOrder } from '@countersign/core';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { accepted } from '../../platform/http/refused';
import type { LoadedRequest } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';

export async function readOrder(db: Database, { seq, purchase, data }: LoadedRequest): Promise<PurchaseOrder> {
  const suppliers = await loadSuppliers(
    db,
    data.suppliers.map(({ id }) => id),
  );
  return accepted(purchaseOrder(purchase, { ...data, suppliers }, await readTimeline(db, seq))).order;
}
