import { pino } from 'pino';
import { workerData } from 'piscina';
import { REPORT_JOBS } from '../features/reports/jobs';
import { readSpreadsheet, saveSpreadsheet } from '../features/spreadsheets/jobs';
import { connect, type Location } from '../platform/database/connect';
import type { Job } from '../platform/workers/jobs';
import type { JobContext } from '../purchases/services';
import { REACTIONS } from './reactions';

const JOBS: Job<JobContext, never, unknown>[] = [...Object.values(REPORT_JOBS), readSpreadsheet, saveSpreadsheet];

const context = { db: await connect(workerData as Location, pino({ level: 'warn' })), reactions: REACTIONS };

export default function runJob({ name, input }: { name: string; input: never }) {
  const job = JOBS.find((each) => each.name === name);
  if (!job) throw new Error(`The worker has no job named ${name}`);
  return job.run(context, input);
}
