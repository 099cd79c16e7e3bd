import { isLive, itemOf, supplierOf, type Invitation, type Purchase, type Quote } from '@countersign/core';
import { currentSnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Reader } from '../../platform/messages';
import { digest, newSecret } from '../../platform/secrets';
import type { LoadedRequest, WriteServices } from '../../purchases/services';
import { loadPurchase } from '../../purchases/store/load-purchase';

/** What a working link leads to. */
export interface OpenLink extends LoadedRequest, Reader {
  token: string;
  invitation: Invitation;
  lastQuote: Quote | undefined;
}

export const quotePath = (token: string) => `/quote/${token}`;

/** Only its digest is stored, so a link cannot be sent again. Each mail gets a new one. */
export async function issueLink(
  { db, publicUrl }: WriteServices,
  requestId: string,
  { id, replyBy }: Invitation,
): Promise<{ token: string; url: string }> {
  const token = newSecret();
  await db.query
    .insertInto('quoteLinks')
    .values({ digest: digest(token), requestId, invitationId: id, mailedReplyBy: replyBy })
    .execute();
  return { token, url: publicUrl + quotePath(token) };
}

/** For a link whose mail never left, so that the supplier does not count as having been told its date. */
export async function discardLink(db: Database, token: string): Promise<void> {
  await db.query.deleteFrom('quoteLinks').where('digest', '=', digest(token)).execute();
}

/** Extending a reply date that has passed makes a new invitation, so the quote may belong to an earlier one. */
async function lastQuoteFor(db: Database, { invitations }: Purchase, { status, offerId }: Invitation) {
  if (status === 'invited' || offerId === null) return undefined;
  const ids = invitations.filter((each) => each.offerId === offerId).map(({ id }) => id);
  const sent = await db.query.selectFrom('sentQuotes').selectAll().where('invitationId', 'in', ids).execute();
  const last = sent.sort((a, b) => ids.indexOf(a.invitationId) - ids.indexOf(b.invitationId)).at(-1);
  return last && (JSON.parse(last.terms) as Quote);
}

/** Gives undefined both for a link that has ended and for one that never existed. */
export async function openLink(services: WriteServices, token: string): Promise<OpenLink | undefined> {
  const { db } = services;
  const linked = await db.query
    .selectFrom('quoteLinks')
    .innerJoin('requests', 'requests.id', 'requestId')
    .selectAll('requests')
    .select('invitationId')
    .where('digest', '=', digest(token))
    .executeTakeFirst();
  if (!linked) return undefined;

  const { invitationId, ...request } = linked;
  const loaded = await loadPurchase(db, request, await currentSnapshot(services));
  const invitation = itemOf(loaded.purchase.invitations, invitationId);
  if (!isLive(invitation, loaded.purchase, loaded.data)) return undefined;

  const language = supplierOf(invitation, loaded.data).language ?? loaded.data.language;
  return { ...loaded, token, language, invitation, lastQuote: await lastQuoteFor(db, loaded.purchase, invitation) };
}
