import { rateWindowStart, taxKeyOf } from '@countersign/core';
import type { Kysely } from 'kysely';
import { batchesOf } from '../tables/batches';
import type { Migration } from './tools';

interface Stored {
  suppliers: { id: string; taxNumber: string; taxKey: string | null };
  exchangeRates: { currency: string; updatedAt: number };
  formerRates: { currency: string; rate: string; replacedAt: number };
  audit: { position: number; text: string };
}

interface RateEntry {
  at: string;
  subjectId: string;
  before: { rate: string } | null;
}

async function rekeyTaxNumbers(db: Kysely<Stored>): Promise<void> {
  for await (const suppliers of batchesOf(db, 'suppliers', ['id'])) {
    for (const supplier of suppliers) {
      const taxKey = taxKeyOf(supplier.taxNumber);
      if (taxKey !== supplier.taxKey)
        await db.updateTable('suppliers').set({ taxKey }).where('id', '=', supplier.id).execute();
    }
  }
}

/** Until now, only the audit log knew the rates that were replaced. */
async function recallFormerRates(db: Kysely<Stored>): Promise<void> {
  const current = await db.selectFrom('exchangeRates').select(['currency', 'updatedAt']).execute();
  const windowStarts = new Map(current.map(({ currency, updatedAt }) => [currency, rateWindowStart(updatedAt)]));
  const recent = new Map<string, Stored['formerRates']>();
  for await (const links of batchesOf(db, 'audit', ['position'])) {
    for (const { text } of links) {
      if (!text.includes('"subject":"exchange_rate"')) continue;
      const { at, subjectId: currency, before } = JSON.parse(text) as RateEntry;
      const replacedAt = Date.parse(at);
      if (before && replacedAt > (windowStarts.get(currency) ?? Infinity))
        recent.set(`${currency} ${before.rate}`, { currency, rate: before.rate, replacedAt });
    }
  }
  for (const row of recent.values()) await db.insertInto('formerRates').values(row).execute();
}

export const controls: Migration = async ({ createTable, rebuildTable, convert }) => {
  // Stored suppliers may turn out to share a tax number, so `taxKey` is no longer unique.
  await rebuildTable('suppliers', {
    columns: {
      id: 'text',
      name: 'text',
      active: 'bit',
      sortKey: 'text',
      search: 'text',
      version: 'number',
      taxNumber: 'text',
      taxKey: 'text?',
      category: 'text',
      categorySortKey: 'text',
      email: 'text?',
      scoreTenths: 'number',
      evaluationCount: 'number',
      qualityPoints: 'number',
      timelinessPoints: 'number',
      pricePoints: 'number',
      communicationPoints: 'number',
    },
    key: ['id'],
    indexes: [
      'sortKey, id, active, search',
      'categorySortKey, sortKey, id, active, search, category',
      'taxKey, active',
    ],
  });
  await convert(rekeyTaxNumbers);

  await createTable('formerRates', {
    columns: { currency: 'text', rate: 'text', replacedAt: 'number' },
    key: ['currency', 'rate'],
  });
  await convert(recallFormerRates);
};
