import {
  assign,
  openTasks,
  refuse,
  requestDetail,
  type Change,
  type Refusal,
  type RequestDetail,
} from '@countersign/core';
import { COMPANY_LOCK, currentStanding } from '../company/standing';
import { loadPerson } from '../people/users';
import type { Database } from '../platform/database/database';
import { accepted, Refused } from '../platform/http/refused';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import { brief } from './briefing';
import { loadPurchase, loadVisible, type Loaded, type OpenRequest } from './loading';
import { react } from './reactions';
import { updatePurchase } from './saving';

export async function detailOf(db: Database, request: OpenRequest): Promise<RequestDetail> {
  return requestDetail(request, await brief(db, request));
}

/** Opens a transaction in which the caller's roles and limit are current and stay so. */
export function writeAs<Result>(
  services: Services,
  asked: Caller,
  work: (caller: Caller) => Promise<Result>,
): Promise<Result> {
  const { db } = services;
  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    const company = await currentStanding(services);
    const person = company.officers.find(({ id }) => id === asked.person.id) ?? (await loadPerson(db, asked.person.id));
    if (!person.active) throw new Refused(refuse('not_signed_in'));
    return work({ person, company });
  });
}

const lockRequest = (db: Database, requestId: string) => db.lock(`request ${requestId}`);

/** Opens a transaction for a change that no signed-in person makes, and keeps other writers off the request. */
export function writeOn<Result>(db: Database, requestId: string, work: () => Promise<Result>): Promise<Result> {
  return db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    await lockRequest(db, requestId);
    return work();
  });
}

/** Inside `writeOn`: loads the request, whoever may see it. */
export async function loadById(services: Services, requestId: string): Promise<Loaded> {
  const { db } = services;
  const row = await db.query.selectFrom('requests').selectAll().where('id', '=', requestId).executeTakeFirstOrThrow();
  return loadPurchase(db, row, await currentStanding(services));
}

export const changeUnattended = (services: Services, requestId: string, work: (request: Loaded) => Promise<void>) =>
  writeOn(services.db, requestId, async () => work(await loadById(services, requestId)));

/** Inside `writeAs`: loads a request that the caller sees, and keeps other writers off it. */
export async function openForChange(db: Database, caller: Caller, requestId: string): Promise<OpenRequest> {
  await lockRequest(db, requestId);
  return loadVisible(db, caller, requestId);
}

/** Saves what core made of a request, with all that follows from it, or throws core's refusal. */
export async function commitChange<Open extends Loaded>(
  services: Services,
  request: Open,
  outcome: Change | Refusal,
): Promise<Open> {
  const { purchase, event } = accepted(outcome);
  const { seq, facts } = request;
  await updatePurchase(services.db, seq, request.purchase, { purchase, event });
  await react(services, { seq, facts, purchase, event, before: assign(openTasks(request.purchase, facts), facts) });
  return { ...request, purchase };
}
