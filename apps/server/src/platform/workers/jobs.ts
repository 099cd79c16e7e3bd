import type { Database } from '../database/database';
import type { JobOwner } from '../fair-queue';
import { withinMemory, type JobLimits } from './limits';

/**
 * Work that would hold up other calls. Its input and result are plain data, since they may cross threads.
 * That goes for a refusal too: return it, do not throw it.
 */
export interface Job<Context, Input, Result> {
  /** A worker finds the job by this. */
  name: string;
  run: (context: Context, input: Input) => Promise<Result>;
  /** It runs in a child process instead of a thread, and has no database there. */
  inChildProcess?: boolean;
  /** Its worker is ended if the caller leaves. That is not safe for a job that uses the database. */
  stoppable?: boolean;
  /** For reading outsiders' files. It runs in a child process, and fails with `OverLimit` if it passes one. */
  limits?: JobLimits;
  /** If so, its worker is ended afterwards to give the memory back. */
  usedMuchMemory?: (result: Result) => boolean;
}

interface JobOptions {
  /** It needs much memory, so it gets a thread that ends with it. */
  large?: boolean;
  /** Buffers of the input that move to the job's thread without being copied. The caller can no longer read them. */
  transferList?: ArrayBuffer[];
  /** Missing for the server's own work. Routes name it through `forCall`. */
  owner?: JobOwner;
}

export interface Workers<Context> {
  run<Input, Result>(job: Job<Context, Input, Result>, input: NoInfer<Input>, options?: JobOptions): Promise<Result>;
  close(): Promise<void>;
}

export function inThisThread<Context>(context: Context): Workers<Context> {
  return { run: (job, input) => job.run(context, input), close: () => Promise.resolve() };
}

/** What a worker's entry file exports: it runs the job that each task names. */
export function jobRunner<Context>(jobs: Pick<Job<Context, never, unknown>, 'name' | 'run'>[], context: Context) {
  return ({ name, input, limits }: { name: string; input: never; limits?: JobLimits }) => {
    const job = jobs.find((each) => each.name === name);
    if (!job) throw new Error(`The worker has no job named ${name}`);
    return limits ? withinMemory(limits, () => job.run(context, input)) : job.run(context, input);
  };
}

type Query = (db: Database, input: never) => Promise<unknown>;

type QueryJobs<Queries extends Record<string, Query>> = {
  [Name in keyof Queries]: Job<{ db: Database }, Parameters<Queries[Name]>[1], Awaited<ReturnType<Queries[Name]>>>;
};

/** Makes a job of each function that needs only the database. */
export function queryJobs<Queries extends Record<string, Query>>(queries: Queries): QueryJobs<Queries> {
  const jobs = Object.entries(queries).map(([name, query]) => [
    name,
    { name, run: ({ db }: { db: Database }, input: never) => query(db, input) },
  ]);
  return Object.fromEntries(jobs) as QueryJobs<Queries>;
}
