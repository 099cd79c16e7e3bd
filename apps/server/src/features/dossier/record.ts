import { filesSeenBy, type Instant, type RequestDetail } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Link } from '../../company/seal-chain';
import type { Reader } from '../../platform/messages';
import { detailOf, openForReading } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';

/** A request as one person may see it, which is all that their dossier is made from. */
export interface DossierRecord extends Reader {
  request: RequestDetail;
  head: Pick<Link, 'position' | 'seal'>;
  company: { name: string; address: string; timeZone: string; currency: string };
  viewer: string;
  madeAt: Instant;
}

/** Gives the record and the files that it lists. The request is locked meanwhile, so that the seal covers exactly what is shown. */
export function readRecord(services: Services, caller: Caller, requestId: string) {
  const { db } = services;
  const { name, address, timeZone, currency, now } = caller.company;
  return db.write(async () => {
    const request = await openForReading(db, caller, requestId);
    const head = await db.query
      .selectFrom('timeline')
      .select(['position', 'seal'])
      .where('requestSeq', '=', request.seq)
      .orderBy('position', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    const company = { name, address, timeZone, currency };
    const detail = await detailOf(services, request);
    const record: DossierRecord = {
      request: detail,
      head,
      company,
      viewer: caller.person.name,
      madeAt: now,
      language: caller.language,
    };
    return { record, files: filesSeenBy(caller.person, request.purchase) };
  });
}
