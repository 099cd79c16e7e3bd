import { SAME_SITE_HEADER } from '@countersign/core';
import { AxiosError, create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError } from './api-error';

export const TIMEOUT_MS = 15_000;

export interface Connection {
  serverUrl: () => string;
  /** Null when signed out, and in a browser, whose session is a cookie. */
  token: () => string | null;
  /** The language on screen, in which the server then answers. */
  language?: () => string;
  /** Called after each call, with no error on success. This is how a 401 or a lost server is noticed. */
  onOutcome?: (error?: ApiError) => void;
}

/** For transfers that the platform makes itself, such as a download to a file. */
export interface Endpoint {
  url: string;
  headers: Record<string, string>;
}

export interface Idempotent {
  /** Send the same key again with a retry, and the change is made only once. */
  key?: string;
  /** Change it when a retry's content changes. If an earlier try was saved, the answer is `idempotency_key_reused`. */
  fingerprint?: string;
}

/** A call that asked for a file gets its problem as bytes too. */
function problemIn(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer || body instanceof Uint8Array)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

function toApiError(failure: unknown): ApiError {
  if (!isAxiosError(failure)) throw failure;
  if (failure.response) return ApiError.fromReply(problemIn(failure.response.data));
  return failure.code === 'ETIMEDOUT' ? ApiError.timeout() : ApiError.unreachable();
}

export function createTransport({ serverUrl, token, language, onOutcome }: Connection) {
  const http = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

  function endpoint(path: string): Endpoint {
    const bearer = token();
    const headers = {
      [SAME_SITE_HEADER]: 'countersign',
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(language && { 'accept-language': language() }),
    };
    return { url: serverUrl() + path, headers };
  }

  async function call<Reply>(
    method: string,
    path: string,
    { key, fingerprint, ...config }: Omit<AxiosRequestConfig, 'headers'> & Idempotent = {},
  ): Promise<Reply> {
    const { url, headers } = endpoint(path);
    try {
      const reply = await http.request<Reply>({
        ...config,
        method,
        url,
        headers: { ...headers, 'idempotency-key': key, 'idempotency-fingerprint': fingerprint },
      });
      // A hotel's or guest network's own page answers in the server's place.
      if (String(reply.headers['content-type']).startsWith('text/html')) throw new AxiosError('Not the server');
      onOutcome?.();
      return reply.data;
    } catch (failure) {
      if (isCancel(failure)) throw failure;
      const error = toApiError(failure);
      onOutcome?.(error);
      throw error;
    }
  }

  return { endpoint, call };
}
export type Transport = ReturnType<typeof createTransport>;
