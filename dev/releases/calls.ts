import { createHash } from 'node:crypto';
import type { RequestDetail } from '@countersign/core';

/** A call as plain data, so that a later release can be asked exactly the same. */
export interface Call {
  /** Whose token it bears. A supplier has none, and posts a form. */
  by?: string;
  method?: 'POST' | 'PUT';
  path: string;
  body?: object;
  form?: Record<string, string>;
}

export interface Step extends Call {
  requestId: string;
}

/** Buttons are a release's to change, and no part of the record. */
const withoutButtons = (name: string, value: unknown) => (name === 'actions' ? undefined : value);

export function callerOf(url: string, tokens: Record<string, string>) {
  async function send({ by, method, path, body, form }: Call): Promise<Response> {
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(by && { authorization: `Bearer ${String(tokens[by])}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: form ? new URLSearchParams(form) : JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${path} answered ${reply.status}: ${await reply.text()}`);
    return reply;
  }

  /** A file is given as its type and hash. */
  async function read(call: Call): Promise<unknown> {
    const reply = await send(call);
    const type = String(reply.headers.get('content-type'));
    if (type.startsWith('application/json')) return JSON.parse(await reply.text(), withoutButtons);
    const content = Buffer.from(await reply.arrayBuffer());
    return { type, sha256: createHash('sha256').update(content).digest('hex') };
  }

  /** Gives where the step left its request. */
  async function take(step: Step) {
    await (await send(step)).arrayBuffer();
    const request = (await read({ by: 'admin', path: `/requests/${step.requestId}` })) as RequestDetail;
    const { stage, status, timeline } = request;
    return { stage, status, entries: timeline.length, last: timeline.at(-1)?.kind };
  }
  return { read, take };
}
