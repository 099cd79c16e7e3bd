import {
  approveAfter,
  expectedDelivery,
  isDecision,
  perform,
  type ActionName,
  type Attachments,
  type CheckResult,
  type Command,
  type CommentInput,
  type DecisionContext,
  type ExpectedDelivery,
  type RequestDetail,
  type SelectionInput,
  type VersionedDecision,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey, type Once } from '../../company/idempotency';
import { loadSuppliers } from '../../company/suppliers';
import { accepted, enforce } from '../../platform/http/refused';
import { translatorFor } from '../../platform/messages';
import type { RequestWithActor, Services } from '../services';
import { claimFiles } from '../store/file-records';
import type { GoodsInRequest } from '../store/load-purchase';
import { lockIfLinked } from './linking';
import { commitChange, detailOf, openForChange, openForGoodsIn, writeAs } from './transactions';

/** The fields that mean the same in any action's body. */
export interface ActionBody extends VersionedDecision, Pick<SelectionInput, 'seenOfferWarnings'> {
  supplierId?: string;
  suggestedSupplierId?: string | null;
  supplierIds?: string[];
  fileIds?: string[];
}

/** Which of core's actions a body asks for, with whatever has to be looked up for it. */
export interface Intent<Name extends ActionName> extends Pick<Command<Name>, 'name' | 'itemId' | 'input'> {
  /** The final approval follows with this input. If it is refused, the first step is not taken either. */
  thenApprove?: CommentInput;
  /** Files that the server has stored for this action. They are attached like those that the body names. */
  newFiles?: Attachments;
}

export interface Action<Name extends ActionName> extends Once {
  requestId: string;
  body: ActionBody;
  /** It starts linked requests. */
  startsRequests?: boolean;
  intent: (request: RequestWithActor) => Intent<Name> | Promise<Intent<Name>>;
  /** For a decision: a further check of its budget and warnings. */
  checkDecision?: (request: RequestWithActor, decision: DecisionContext) => CheckResult;
  /** Runs in the same transaction, unless the call repeats an earlier one. */
  followUp?: (changed: RequestWithActor) => Promise<void>;
}

/** Which requests the caller reaches, and what they are shown of one. */
interface Access<Answer> {
  open: typeof openForGoodsIn;
  viewOf: (services: Services, request: GoodsInRequest) => Answer | Promise<Answer>;
}

/** Every action on an existing request goes through here. */
function runAction<Name extends ActionName, Answer>(
  services: Services,
  signedIn: Caller,
  action: Action<Name>,
  { open, viewOf }: Access<Answer>,
): Promise<Answer> {
  const { db } = services;
  const { version, seenWarnings, supplierId, suggestedSupplierId, fileIds } = action.body;
  const supplierIds = [action.body.supplierIds ?? supplierId ?? suggestedSupplierId ?? []].flat();
  async function work(caller: Caller) {
    const loaded = await open(db, caller, action.requestId);
    if (await claimKey(db, caller, action, action.requestId)) return viewOf(services, loaded);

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
      attachments: [...(await claimFiles(db, caller.person, fileIds)), ...(intent.newFiles ?? [])],
    };
    const first = accepted(perform(request, command));
    if (decision) enforce(action.checkDecision?.(request, decision));
    const changed = intent.thenApprove
      ? await commitChange(services, request, approveAfter(request, first, command, intent.thenApprove), first)
      : await commitChange(services, request, first);
    await action.followUp?.(changed);
    return viewOf(services, changed);
  }
  return db.write(async () => {
    await lockIfLinked(db, action.requestId, action.startsRequests);
    return writeAs(services, signedIn, work);
  });
}

export function act<Name extends ActionName>(services: Services, signedIn: Caller, action: Action<Name>) {
  return runAction(services, signedIn, action, { open: openForChange, viewOf: detailOf });
}

const GOODS_IN: Access<RequestDetail | ExpectedDelivery> = {
  open: openForGoodsIn,
  viewOf: (services, request) =>
    request.goodsOnly ? expectedDelivery({ ...request, t: translatorFor(request) }) : detailOf(services, request),
};

/** Like `act`, but a receiver may take it on a request that they do not see, and then gets its expected delivery. */
export function actOnGoods<Name extends ActionName>(services: Services, signedIn: Caller, action: Action<Name>) {
  return runAction(services, signedIn, action, GOODS_IN);
}
