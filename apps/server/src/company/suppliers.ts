import { supplierScore, type Dispute, type Supplier, type SupplierHold } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import type { Row } from '../platform/database/tables';
import type { HoldColumns } from '../platform/database/tables/columns';
import { translatorFor, type Reader } from '../platform/messages';

export function toSupplier(row: Row<'suppliers'>): Supplier {
  const { id, name, taxNumber, category, email, street, postcode, town, country, paymentDays, evaluationCount } = row;
  return {
    id,
    name,
    taxNumber,
    category,
    email,
    address: { street, postcode, town, country },
    paymentDays,
    creditorNumber: row.creditorNumber,
    language: row.language,
    active: row.active === 1,
    avgScore: supplierScore(row.scoreTenths, evaluationCount),
    evaluationCount,
    version: row.version,
  };
}

export const toDispute = ({ holdReason, heldOn }: HoldColumns): Dispute | null =>
  holdReason === null || heldOn === null ? null : { reason: holdReason, heldOn };

export const holdColumns = (dispute: Dispute | null): HoldColumns => ({
  holdReason: dispute?.reason ?? null,
  heldOn: dispute?.heldOn ?? null,
});

const suppliersById = prepared((query, ids: Given<string[]>) =>
  query.selectFrom('suppliers').selectAll().where('id', 'in', ids),
);

export async function loadSuppliers(db: Database, ids: string[]): Promise<(Supplier & SupplierHold)[]> {
  const rows = ids.length > 0 ? await suppliersById(db, ids) : [];
  return rows.map((row) => ({ ...toSupplier(row), dispute: toDispute(row) }));
}

/** An order keeps its payment terms as text in its supplier's language, and the rules word nothing themselves. */
export function withPaymentTerms(supplier: Supplier & SupplierHold, company: Reader) {
  const { paymentDays: count } = supplier;
  if (count === null) return supplier;
  const t = translatorFor(supplier, company);
  return { ...supplier, paymentTerms: count === 0 ? t('orderPdf.dueOnReceipt') : t('orderPdf.paymentDays', { count }) };
}
