import {
  CommentInput,
  ExpectedDelivery,
  RequestDetail,
  Versioned,
  VersionedDecision,
  type ActionInputs,
  type ActionName,
} from '@countersign/core';
import * as z from 'zod';
import { FingerprintedHeaders, onceOf } from '../../company/idempotency';
import { pathId } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import type { RequestWithActor, Services } from '../services';
import { act, actOnGoods, type Action, type ActionBody, type Intent } from './run-action';

const params = z.object({ id: pathId, itemId: pathId });

const GoodsInAnswer = z
  .union([RequestDetail, ExpectedDelivery])
  .describe('A receiver who may not see the request gets its expected delivery.');

/** The fields that an action's body has beside its own. */
export const version = Versioned.shape;
export const versionAndWarnings = VersionedDecision.shape;

export const CommentBody = CommentInput.extend(version);

export const onRequest =
  <Name extends ActionName>(name: Name) =>
  (input: ActionInputs[Name]) => ({ name, input });

/** For an action on the offer, invitation, delivery, invoice or payment that the path names as `:itemId`. */
export const onItem =
  <Name extends ActionName>(name: Name) =>
  (input: ActionInputs[Name], itemId: string) => ({ name, input, itemId });

interface RouteOptions<Body> extends Pick<Action<ActionName>, 'startsRequests'> {
  openToReceivers?: boolean;
  /** Runs in the same transaction, unless the call repeats an earlier one. */
  followUp?: (changed: RequestWithActor, body: Body) => Promise<void>;
}

/** Gives a function that adds one action's route under `/requests/:id`. */
export function actionRouter(app: Http, services: Services) {
  return function route<Body extends ActionBody, Name extends ActionName>(
    method: 'POST' | 'PUT' | 'PATCH',
    path: string,
    schema: z.ZodType<Body>,
    intent: (input: Body, itemId: string, request: RequestWithActor) => Intent<Name> | Promise<Intent<Name>>,
    options?: RouteOptions<NoInfer<Body>>,
  ) {
    const response = { 200: options?.openToReceivers ? GoodsInAnswer : RequestDetail };
    const run: typeof actOnGoods = options?.openToReceivers ? actOnGoods : act;
    app.route({
      method,
      url: `/requests/:id${path}`,
      schema: { params, headers: FingerprintedHeaders, body: schema, response },
      handler(call) {
        const { id, itemId } = call.params;
        const body = call.body as Body;
        return run(services, call.caller, {
          requestId: id,
          ...onceOf(call.headers, id + path.replace(':itemId', itemId)),
          body,
          intent: (request) => intent(body, itemId, request),
          startsRequests: options?.startsRequests,
          followUp: async (changed) => options?.followUp?.(changed, body),
        });
      },
    });
  };
}
