import type { Day, WithoutTaxCode } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { queryJobs } from '../../platform/workers/jobs';
import { toCodings } from '../../purchases/store/to-purchase';

const MOST_NAMED = 10;

/** An invoice that was recorded without rows has no code either. */
const lacksCode = (codings: string | null) =>
  toCodings(codings)
    .at(-1)
    ?.rows.some(({ taxCodeId, tax }) => taxCodeId === null && tax.minor !== 0) ?? true;

export const { findWithoutTaxCode } = queryJobs({
  /** The invoices and credit notes up to a day that no export has had, and that have recoverable tax without a code. */
  async findWithoutTaxCode(db: Database, { through }: { through: Day }): Promise<WithoutTaxCode> {
    const rows = await db.query
      .selectFrom('invoices')
      .crossJoin('requests')
      .whereRef('requests.seq', '=', 'invoices.requestSeq')
      .select(['requests.number', 'codings'])
      .where('invoices.recoverableTax', '<>', 0)
      .where('invoices.voidedAt', 'is', null)
      .where('invoices.paymentId', 'is', null)
      .where('invoices.issuedOn', '<=', through)
      .where((eb) => eb('codings', 'is', null).or('codings', 'like', '%"taxCodeId":null%'))
      .where((eb) =>
        eb.not(
          eb.exists(
            eb
              .selectFrom('postings')
              .crossJoin('journalEntries as exported')
              .select('postings.position')
              .whereRef('postings.requestSeq', '=', 'invoices.requestSeq')
              .whereRef('postings.entryId', '=', 'invoices.id')
              .whereRef('exported.requestSeq', '=', 'postings.requestSeq')
              .whereRef('exported.position', '=', 'postings.position'),
          ),
        ),
      )
      .orderBy('invoices.requestSeq')
      .execute();
    const numbers = rows.filter(({ codings }) => lacksCode(codings)).map(({ number }) => number);
    return { invoices: numbers.length, requests: [...new Set(numbers)].slice(0, MOST_NAMED) };
  },
});
