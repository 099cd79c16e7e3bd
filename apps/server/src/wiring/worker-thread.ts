import { pino } from 'pino';
import { Tinypool } from 'tinypool';
import { findMatches } from '../features/bank-statements/find-matches';
import { findWithoutTaxCode } from '../features/ledger/without-tax-code';
import { REPORT_JOBS } from '../features/reports/jobs';
import { readSpreadsheet, saveSpreadsheet } from '../features/spreadsheets/jobs';
import { connect, type Location } from '../platform/database/connect';
import { jobRunner } from '../platform/workers/jobs';
import type { JobContext } from '../purchases/services';
import { REACTIONS } from './reactions';

const db = await connect(Tinypool.workerData as Location, pino({ level: 'warn' }));

export default jobRunner<JobContext>(
  [...Object.values(REPORT_JOBS), findMatches, findWithoutTaxCode, readSpreadsheet, saveSpreadsheet],
  {
    db,
    reactions: REACTIONS,
  },
);
