import { ADMINISTRATION_CHAIN, requestChain, sealOf, type Link } from '../../company/seal-chain';
import type { Database } from '../../platform/database/database';
import type { AnyRow } from '../../platform/database/tables/batches';
import { rowsIn } from './records';

/** Seals chains again under another key, as their rows pass in order. Other tables' rows pass unchanged. */
export function resealer(db: Database, key: string) {
  let last: { chain: string; link: Link } | undefined;

  function reseal(row: AnyRow, chain: string): AnyRow {
    const text = String(row.text);
    const seal = sealOf(key, chain, last?.chain === chain ? last.link : undefined, text);
    last = { chain, link: { position: Number(row.position), text, seal } };
    return { ...row, seal };
  }

  async function resealTimelines(rows: AnyRow[]): Promise<AnyRow[]> {
    const seqs = [...new Set(rows.map(({ requestSeq }) => Number(requestSeq)))];
    const requests = await db.query.selectFrom('requests').select(['seq', 'id']).where('seq', 'in', seqs).execute();
    const ids = new Map(requests.map(({ seq, id }) => [seq, id]));
    return rows.map((row) => reseal(row, requestChain(String(ids.get(Number(row.requestSeq))))));
  }

  return async (table: string, names: string[], batch: Buffer): Promise<Buffer> => {
    if (table !== 'audit' && table !== 'timeline') return batch;
    const rows = rowsIn(batch, names);
    const sealed =
      table === 'audit' ? rows.map((row) => reseal(row, ADMINISTRATION_CHAIN)) : await resealTimelines(rows);
    return Buffer.from(JSON.stringify(sealed.map((row) => names.map((name) => row[name]))));
  };
}
