import { Worker } from 'node:worker_threads';
import { MEMORY_WATCH_THREAD } from '../paths';

export interface JobLimits {
  seconds: number;
  /** Of the whole child process. A thread's limits would leave buffers out. */
  megabytes: number;
}

export class OverLimit extends Error {
  constructor(readonly limit: 'time' | 'memory') {
    super(`The job went over its limit on ${limit}`);
  }
}

/** The server's side: it stops a job that takes too long, and says which limit ended one. */
export async function withinLimits<Result>(
  limits: JobLimits | undefined,
  signal: AbortSignal | undefined,
  work: (stop: AbortSignal | undefined) => Promise<Result>,
): Promise<Result> {
  if (!limits) return work(signal);
  const late = new AbortController();
  const timer = setTimeout(() => late.abort(), limits.seconds * 1000);
  try {
    return await work(signal ? AbortSignal.any([signal, late.signal]) : late.signal);
  } catch (failure) {
    if (late.signal.aborted) throw new OverLimit('time');
    // Tinypool has no code for this.
    throw failure instanceof Error && /exited unexpectedly/.test(failure.message) ? new OverLimit('memory') : failure;
  } finally {
    clearTimeout(timer);
  }
}

let memoryWatch: Worker | undefined;
const memoryLimit = new Int32Array(new SharedArrayBuffer(4));

/** The child process's side. The job may never yield, so another thread watches and ends the process. */
export async function withinMemory<Result>({ megabytes }: JobLimits, work: () => Promise<Result>): Promise<Result> {
  memoryWatch ??= new Worker(MEMORY_WATCH_THREAD, { workerData: memoryLimit });
  memoryWatch.unref();
  Atomics.store(memoryLimit, 0, megabytes);
  try {
    return await work();
  } finally {
    Atomics.store(memoryLimit, 0, 0);
  }
}
