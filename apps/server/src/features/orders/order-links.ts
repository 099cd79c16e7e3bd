import { canAnswerOrder, HOUR, ownOrderAnswer, selectedOffer, supplierOf, type TimelineEntry } from '@countersign/core';
import { sql } from 'kysely';
import { currentSnapshot } from '../../company/snapshot';
import type { Row } from '../../platform/database/tables';
import type { Reader } from '../../platform/messages';
import { digest, newSecret } from '../../platform/secrets';
import type { LoadedRequest, WriteServices } from '../../purchases/services';
import { loadPurchase } from '../../purchases/store/load-purchase';
import { readTimeline } from '../../purchases/store/timeline';
import { readRevision, type OrderRevision } from './revisions';

/** What a working link leads to. */
export interface OrderLink extends LoadedRequest, Reader {
  token: string;
  stored: OrderRevision;
  ownAnswer: TimelineEntry | undefined;
}

export const orderPath = (token: string) => `/order/${token}`;

/** Gives the address of a new link. Links that went to another mail address end, since that one may have been wrong. */
export async function issueOrderLink(
  { db, publicUrl }: WriteServices,
  link: Omit<Row<'orderLinks'>, 'digest'>,
): Promise<string> {
  const token = newSecret();
  await db.query
    .deleteFrom('orderLinks')
    .where('requestSeq', '=', link.requestSeq)
    .where('mailedTo', '<>', link.mailedTo)
    .execute();
  await db.query
    .insertInto('orderLinks')
    .values({ ...link, digest: digest(token) })
    .execute();
  return publicUrl + orderPath(token);
}

/** Gives undefined both for a link that has ended and for one that never existed. */
export async function openOrderLink(services: WriteServices, token: string): Promise<OrderLink | undefined> {
  const { db } = services;
  const linked = await db.query
    .selectFrom('orderLinks')
    .innerJoin('requests', 'requests.seq', 'requestSeq')
    .selectAll('requests')
    .select('revision')
    .where('digest', '=', digest(token))
    .executeTakeFirst();
  if (!linked) return undefined;

  const { revision, ...row } = linked;
  const request = await loadPurchase(db, row, await currentSnapshot(services));
  const { seq, purchase, data } = request;
  if (!canAnswerOrder(purchase, revision)) return undefined;
  const supplier = supplierOf(selectedOffer(purchase), data);
  if (!supplier.active) return undefined;
  const language = supplier.language ?? data.language;

  const ownAnswer = ownOrderAnswer(purchase, revision, await readTimeline(db, seq));
  return { ...request, token, language, stored: await readRevision(db, seq, revision), ownAnswer };
}

/** A request never comes back to Delivery, so its links cannot work again. */
export async function sweepOrderLinks({ db, now }: WriteServices): Promise<void> {
  const stage = sql<string>`(select stage from requests where seq = "requestSeq")`;
  await db.write(() => db.query.deleteFrom('orderLinks').where(stage, '<>', 'delivery').execute());
  await db.write(() =>
    db.query
      .deleteFrom('orderPosts')
      .where('at', '<=', now() - HOUR)
      .execute(),
  );
}
