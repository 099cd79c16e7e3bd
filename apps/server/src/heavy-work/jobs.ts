import { DOCUMENT_JOBS } from '../documents/jobs';
import type { Database } from '../platform/database/database';
import type { Asker } from '../platform/fair-queue';
import { REPORT_JOBS } from '../reports/jobs';
import { SPREADSHEET_JOBS } from '../spreadsheets/jobs';

const JOBS = { ...REPORT_JOBS, ...SPREADSHEET_JOBS, ...DOCUMENT_JOBS };

export type JobName = keyof typeof JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[1];
type JobResult<Name extends JobName> = Promise<Awaited<ReturnType<(typeof JOBS)[Name]>>>;

interface JobOptions {
  /** It needs much memory, so it gets a thread that ends with it. */
  large?: boolean;
  /** Missing for the server's own work. Routes name it through `forCall`. */
  asker?: Asker;
}

/**
 * Runs work that would hold up other calls. A job's input and result are plain data, since they may
 * cross threads. That goes for a refusal too: return it, do not throw it.
 */
export interface HeavyWork {
  run<Name extends JobName>(name: Name, input: JobInput<Name>, options?: JobOptions): JobResult<Name>;
  close(): Promise<void>;
}

export function inThisThread(db: Database): HeavyWork {
  const jobs: { [Name in JobName]: (db: Database, input: JobInput<Name>) => JobResult<Name> } = JOBS;
  return { run: (name, input) => jobs[name](db, input), close: () => Promise.resolve() };
}
