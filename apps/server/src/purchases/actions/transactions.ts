import {
  assign,
  openTasks,
  reachOf,
  refuse,
  refuseAuditor,
  requestDetail,
  seesGoodsOf,
  withoutAuditorRole,
  type Change,
  type Refusal,
  type RequestDetail,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { loadPerson } from '../../company/people';
import { COMPANY_LOCK, currentSnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { accepted, Refused } from '../../platform/http/refused';
import { translatorFor } from '../../platform/messages';
import type { LoadedRequest, RequestWithActor, Services, WriteServices } from '../services';
import { loadForGoodsIn, loadPurchase, loadVisible, type GoodsInRequest } from '../store/load-purchase';
import { updatePurchase } from '../store/save-purchase';
import { lockIfLinked, saveCreated, updateLinked, withNewLinks } from './linking';
import { react } from './run-reactions';

export async function detailOf({ db, decisionContext }: Services, request: RequestWithActor): Promise<RequestDetail> {
  return requestDetail({ ...request, t: translatorFor(request) }, await decisionContext(db, request));
}

/** Opens a transaction and reads the caller's roles and limit again. No administrator can change them until it ends. */
export function writeAs<Result>(
  services: Services,
  signedIn: Caller,
  work: (caller: Caller) => Promise<Result>,
): Promise<Result> {
  const { db } = services;
  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    const company = await currentSnapshot(services);
    const person =
      company.roleHolders.find(({ id }) => id === signedIn.person.id) ?? (await loadPerson(db, signedIn.person.id));
    if (!person.active) throw new Refused(refuse('not_signed_in'));
    return work({ person, company, language: signedIn.language });
  });
}

const lockRequest = (db: Database, requestId: string) => db.lock(`request ${requestId}`);

/** Opens a transaction for a change that no signed-in person makes, and keeps other writers off the request. */
export function writeOn<Result>(db: Database, requestId: string, work: () => Promise<Result>): Promise<Result> {
  return db.write(async () => {
    await lockIfLinked(db, requestId);
    await db.lock(COMPANY_LOCK, 'shared');
    await lockRequest(db, requestId);
    return work();
  });
}

/** Inside `writeOn`: loads the request, whoever may see it. */
export async function loadById(services: WriteServices, requestId: string): Promise<LoadedRequest> {
  const { db } = services;
  const row = await db.query.selectFrom('requests').selectAll().where('id', '=', requestId).executeTakeFirstOrThrow();
  return loadPurchase(db, row, await currentSnapshot(services));
}

export const changeUnattended = (
  services: Services,
  requestId: string,
  work: (request: LoadedRequest) => Promise<void>,
) => writeOn(services.db, requestId, async () => work(await loadById(services, requestId)));

/** Inside a transaction: loads a request that the caller sees, and keeps other writers off it. */
export async function openForReading(db: Database, caller: Caller, requestId: string): Promise<RequestWithActor> {
  await lockRequest(db, requestId);
  return loadVisible(db, caller, requestId);
}

/** Like `openForReading`, but refuses someone who sees the request only as an auditor. */
export async function openForChange(db: Database, caller: Caller, requestId: string): Promise<RequestWithActor> {
  const request = await openForReading(db, caller, requestId);
  if (request.readOnly) throw new Refused(refuseAuditor());
  return request;
}

/** Like `openForChange`, but a receiver reaches anyone's approved request. */
export async function openForGoodsIn(db: Database, caller: Caller, requestId: string): Promise<GoodsInRequest> {
  await lockRequest(db, requestId);
  const request = await loadForGoodsIn(db, caller, requestId);
  if (request.readOnly && !seesGoodsOf(withoutAuditorRole(caller.person), { reach: reachOf(request.purchase) }))
    throw new Refused(refuseAuditor());
  return request;
}

/**
 * Saves the changed purchase and runs the reactions, or throws core's refusal. `interim` is a step that was taken just
 * before. It is recorded too, but people are told only how things stand after both.
 */
export async function commitChange<Open extends LoadedRequest>(
  services: WriteServices,
  request: Open,
  outcome: Change | Refusal,
  interim?: Change,
): Promise<Open> {
  const { purchase, event, created } = withNewLinks(accepted(outcome));
  const { seq, data } = request;
  const before = assign(openTasks(request.purchase, data), data);
  if (interim) {
    await updatePurchase(services.db, seq, request.purchase, interim);
    await react(services, { seq, data, purchase: interim.purchase, event: interim.event, before, isInterim: true });
  }
  await updatePurchase(services.db, seq, (interim ?? request).purchase, { purchase, event });
  await react(services, { seq, data, purchase, event, before });
  await saveCreated(services, request, created);
  await updateLinked(services, request, purchase);
  return { ...request, purchase };
}
