import type { ImportResult, ListKind } from '@countersign/core';

/** An unchanged rate is still worth importing, because it then no longer counts as old. */
const renewsUnchanged = (kind: ListKind) => kind === 'exchange-rates';

export const isDatedToday = (kind: ListKind, { rows }: ImportResult) =>
  renewsUnchanged(kind) && rows.every(({ date }) => !date);

export function rowsToSave(kind: ListKind, { created, updated, unchanged }: ImportResult): number {
  return created + updated + (renewsUnchanged(kind) ? unchanged : 0);
}
