import { requestNumber, type NumberRange } from '@countersign/core';
import { t } from '../../platform/english';
import type { VerifyContext } from './verify-context';

/** Only a restore skips numbers, so any other gap is a request that was deleted whole. */
export async function reportGaps(
  { db, report }: VerifyContext,
  numbers: ReadonlySet<string>,
  skipped: readonly NumberRange[],
): Promise<void> {
  for (const { year, last } of await db.query.selectFrom('requestCounters').selectAll().orderBy('year').execute()) {
    const isSkipped = (serial: number) =>
      skipped.some((range) => range.year === year && range.first <= serial && serial <= range.last);
    const isMissing = (serial: number) =>
      serial <= last && !isSkipped(serial) && !numbers.has(requestNumber(year, serial));
    for (let serial = 1; serial <= last; serial++) {
      if (!isMissing(serial)) continue;
      const first = serial;
      while (isMissing(serial + 1)) serial++;
      const range = { first: requestNumber(year, first), last: requestNumber(year, serial) };
      if (serial === first) report(range.first, t('verify.request.missing'));
      else report(t('verify.place.numbers', range), t('verify.request.severalMissing'));
    }
  }
}
