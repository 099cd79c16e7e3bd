import { refuse } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { FastifyRequest } from 'fastify';
import { enforce } from './refused';

/** What a form's other fields and its framing may add to its file. */
const FORM_OVERHEAD_BYTES = 1024 * 1024;

const declaredBytes = ({ headers }: FastifyRequest) =>
  headers['content-length'] === undefined ? undefined : Number(headers['content-length']);

/** The size that a form's file has at least, known before any of it is read. */
export const leastFileBytes = (request: FastifyRequest) =>
  Math.max(1, (declaredBytes(request) ?? 0) - FORM_OVERHEAD_BYTES);

/** The size that a call's body has at most, if no more than `largest` is read. */
export const mostBytes = (request: FastifyRequest, largest: number) =>
  Math.min(declaredBytes(request) ?? largest, largest);

/** Limits how much each person may be sending at once. A body that does not state its length counts as the `largest`. */
export function limitBytesAtOnce(most: number, message: Message) {
  const underWay = new Map<string, number>();
  const of = (personId: string) => underWay.get(personId) ?? 0;

  return async <Result>(request: FastifyRequest, largest: number, receive: () => Promise<Result>): Promise<Result> => {
    const { personId } = request.call;
    const bytes = mostBytes(request, largest);
    if (of(personId) + bytes > most) enforce(refuse('too_many_calls', { message }));
    underWay.set(personId, of(personId) + bytes);
    request.call.stepAside();
    try {
      return await receive();
    } finally {
      if (of(personId) > bytes) underWay.set(personId, of(personId) - bytes);
      else underWay.delete(personId);
    }
  };
}
