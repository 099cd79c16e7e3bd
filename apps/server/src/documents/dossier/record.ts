import type { Instant, RequestDetail } from '@countersign/core';
import type { Link } from '../../audit/chain';
import type { Database } from '../../platform/database/database';
import { detailOf, openForChange } from '../../requests/changing';
import type { Caller } from '../../sign-in/caller';

/** A request as one person may see it, which is all that their dossier is made from. */
export interface DossierRecord {
  request: RequestDetail;
  head: Pick<Link, 'position' | 'seal'>;
  company: { name: string; address: string; timeZone: string; currency: string };
  viewer: string;
  madeAt: Instant;
}

/** Writers are kept off meanwhile, so that the seal covers exactly what is shown. */
export function readRecord(db: Database, caller: Caller, requestId: string): Promise<DossierRecord> {
  const { name, address, timeZone, currency, now } = caller.company;
  return db.write(async () => {
    const request = await openForChange(db, caller, requestId);
    const head = await db.query
      .selectFrom('timeline')
      .select(['position', 'seal'])
      .where('requestSeq', '=', request.seq)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    const company = { name, address, timeZone, currency };
    return { request: await detailOf(db, request), head, company, viewer: caller.person.name, madeAt: now };
  });
}
