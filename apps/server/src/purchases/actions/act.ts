import {
  isDecision,
  perform,
  requestNumber,
  submit,
  yearOf,
  type ActionName,
  type Command,
  type RequestDetail,
  type RequestInput,
  type SelectionInput,
  type VersionedDecision,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { lookUpCostCentre } from '../../company/cost-centres';
import { claimKey, type Once } from '../../company/idempotency';
import { loadSuppliers } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { accepted } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { OpenRequest, Services } from '../services';
import { claimFiles } from '../store/file-records';
import { loadVisible } from '../store/load-purchase';
import { insertPurchase } from '../store/save-purchase';
import { react } from './react';
import { commitChange, detailOf, openForChange, writeAs } from './transactions';

/** The fields that mean the same in any action's body. */
export interface ActionBody extends VersionedDecision, Pick<SelectionInput, 'seenOfferWarnings'> {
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
  /** Runs in the same transaction, unless the call repeats an earlier one. */
  followUp?: (changed: OpenRequest) => Promise<void>;
}

/** Every action on an existing request goes through here. */
export function act<Name extends ActionName>(
  services: Services,
  signedIn: Caller,
  action: Action<Name>,
): Promise<RequestDetail> {
  const { db } = services;
  const { version, seenWarnings, supplierId, supplierIds = supplierId ? [supplierId] : [], fileIds } = action.body;
  return writeAs(services, signedIn, async (caller) => {
    const loaded = await openForChange(db, caller, action.requestId);
    if (await claimKey(db, caller, action, action.requestId)) return detailOf(services, loaded);

    const suppliers = [...loaded.data.suppliers, ...(await loadSuppliers(db, supplierIds))];
    const request = { ...loaded, data: { ...loaded.data, suppliers } };
    const intent = await action.intent(request);
    const decision = isDecision(intent.name) ? await services.decisionContext(db, request) : undefined;
    const command = {
      ...intent,
      version,
      seenWarnings,
      warnings: decision?.warnings,
      seenOfferWarnings: action.body.seenOfferWarnings,
      offerWarnings: intent.itemId ? decision?.ifSelected?.get(intent.itemId)?.warnings : undefined,
      attachments: await claimFiles(db, caller.person, fileIds),
    };
    const changed = await commitChange(services, request, perform(request, command));
    await action.followUp?.(changed);
    return detailOf(services, changed);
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
  signedIn: Caller,
  input: RequestInput,
  key?: string,
): Promise<RequestDetail> {
  const { db } = services;
  return writeAs(services, signedIn, async (caller) => {
    const { person, company } = caller;
    const id = newId();
    const earlierId = await claimKey(db, caller, { key, operation: 'submit' }, id);
    if (earlierId) return detailOf(services, await loadVisible(db, caller, earlierId));

    const data = { ...company, requester: person, suppliers: [], storedTasks: [], newId };
    const content = { ...input, costCentres: await lookUpCostCentre(db, input.costCentre) };
    const attachments = await claimFiles(db, person, input.fileIds);
    const number = await nextNumber(db, yearOf(company.today));
    const { purchase, event } = accepted(submit(data, { id, number, content, attachments }));

    const seq = await insertPurchase(db, purchase);
    await react(services, { seq, data, purchase, event, before: [] });
    return detailOf(services, { seq, data, purchase, actor: person });
  });
}
