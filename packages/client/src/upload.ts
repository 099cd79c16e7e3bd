import { ApiError } from './api-error';
import { TIMEOUT_MS, type Idempotent, type Transport } from './transport';

export interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** A large file may take minutes, so a transfer times out only when it stops making progress. */
export async function withStallTimeout<Result>(
  { onProgress, signal }: UploadOptions,
  transfer: (options: Required<UploadOptions>) => Promise<Result>,
): Promise<Result> {
  const stop = new AbortController();
  const abort = () => stop.abort();
  let watchdog = setTimeout(abort, TIMEOUT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await transfer({
      signal: stop.signal,
      onProgress(share) {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, TIMEOUT_MS);
        onProgress?.(share);
      },
    });
  } catch (failure) {
    throw stop.signal.aborted && !signal?.aborted ? ApiError.timeout() : failure;
  } finally {
    clearTimeout(watchdog);
    signal?.removeEventListener('abort', abort);
  }
}

export function upload<Reply>(
  { call }: Transport,
  path: string,
  form: FormData,
  options: UploadOptions & Idempotent = {},
) {
  return withStallTimeout(options, ({ signal, onProgress }) =>
    call<Reply>('POST', path, {
      data: form,
      key: options.key,
      fingerprint: options.fingerprint,
      timeout: 0,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    }),
  );
}
