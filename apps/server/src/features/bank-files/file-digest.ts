import { createHash } from 'node:crypto';
import type { Row } from '../../platform/database/tables';

/** Each request's timeline seals this, so that `verify` notices a file or an account in it that was changed afterwards. */
export function fileDigest({ xml }: Row<'bankFiles'>, transfers: readonly Row<'bankTransfers'>[]): string {
  const payees = transfers.map(({ endToEndId, supplierId, holder, iban, bic, amount, currency, reference }) => [
    [endToEndId, supplierId, holder, iban],
    [bic, amount, currency, reference],
  ]);
  return createHash('sha256')
    .update(JSON.stringify([xml, payees]))
    .digest('hex');
}
