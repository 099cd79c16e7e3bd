import {
  isDecision,
  perform,
  requestNumber,
  submit,
  yearOf,
  type ActionName,
  type Command,
  type Informed,
  type RequestDetail,
  type RequestInput,
  type SelectionInput,
} from '@countersign/core';
import { lookUpCostCentre } from '../company/cost-centres';
import { claimFiles } from '../files/records';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import { only } from '../platform/database/rows';
import { accepted } from '../platform/http/refused';
import { newId } from '../platform/ids';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import { loadSuppliers } from '../suppliers/suppliers';
import { brief } from './briefing';
import { commitChange, detailOf, openForChange, writeAs } from './changing';
import { claimKey, type Once } from './idempotency';
import { loadVisible, type OpenRequest } from './loading';
import { react } from './reactions';
import { insertPurchase } from './saving';

/** The fields that mean the same in any action's body. */
export interface ActionBody extends Informed, Pick<SelectionInput, 'seenOfferWarnings'> {
  supplierId?: string;
  supplierIds?: string[];
  fileIds?: string[];
}

/** Which of core's actions a body asks for, with whatever has to be looked up for it. */
export type Intent<Name extends ActionName> = Pick<Command<Name>, 'name' | 'itemId' | 'input'>;

interface Action<Name extends ActionName> extends Once {
  requestId: string;
  body: ActionBody;
  intent: (request: OpenRequest) => Intent<Name> | Promise<Intent<Name>>;
  /** Runs in the same transaction, and not for a repeat. */
  followUp?: (changed: OpenRequest) => Promise<void>;
}

/** Every action on an existing request goes through here. */
export function act<Name extends ActionName>(
  services: Services,
  asked: Caller,
  action: Action<Name>,
): Promise<RequestDetail> {
  const { db } = services;
  const { version, seenWarnings, supplierId, supplierIds = supplierId ? [supplierId] : [], fileIds } = action.body;
  return writeAs(services, asked, async (caller) => {
    const loaded = await openForChange(db, caller, action.requestId);
    if (await claimKey(db, caller, action, action.requestId)) return detailOf(db, loaded);

    const suppliers = [...loaded.facts.suppliers, ...(await loadSuppliers(db, supplierIds))];
    const request = { ...loaded, facts: { ...loaded.facts, suppliers } };
    const intent = await action.intent(request);
    const briefing = isDecision(intent.name) ? await brief(db, request) : undefined;
    const command = {
      ...intent,
      version,
      seenWarnings,
      warnings: briefing?.warnings,
      seenOfferWarnings: action.body.seenOfferWarnings,
      offerWarnings: intent.itemId ? briefing?.ifSelected?.get(intent.itemId)?.warnings : undefined,
      attachments: await claimFiles(db, caller.person, fileIds),
    };
    const changed = await commitChange(services, request, perform(request, command));
    await action.followUp?.(changed);
    return detailOf(db, changed);
  });
}

/** The counter moves inside the request's own transaction, so a refusal leaves no gap. */
const countRequest = prepared((query, year: Given<number>) =>
  query
    .insertInto('requestCounters')
    .values({ year, last: 1 })
    .onConflict((conflict) =>
      conflict.column('year').doUpdateSet((eb) => ({ last: eb('requestCounters.last', '+', 1) })),
    )
    .returning('last'),
);

const nextNumber = async (db: Database, year: number) => requestNumber(year, only(await countRequest(db, year)).last);

export function submitRequest(
  services: Services,
  asked: Caller,
  input: RequestInput,
  key?: string,
): Promise<RequestDetail> {
  const { db } = services;
  return writeAs(services, asked, async (caller) => {
    const { person, company } = caller;
    const id = newId();
    const earlierId = await claimKey(db, caller, { key, operation: 'submit' }, id);
    if (earlierId) return detailOf(db, await loadVisible(db, caller, earlierId));

    const facts = { ...company, requester: person, suppliers: [], storedTasks: [], newId };
    const content = { ...input, costCentres: await lookUpCostCentre(db, input.costCentre) };
    const attachments = await claimFiles(db, person, input.fileIds);
    const number = await nextNumber(db, yearOf(company.today));
    const { purchase, event } = accepted(submit(facts, { id, number, content, attachments }));

    const seq = await insertPurchase(db, purchase);
    await react(services, { seq, facts, purchase, event, before: [] });
    return detailOf(db, { seq, facts, purchase, actor: person });
  });
}
