import { join } from 'node:path';
import type { Log } from '../log';
import { Database } from './database';

export interface Location {
  databaseUrl: string | undefined;
  dataDir: string;
}

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'countersign.sqlite');

/** Only the driver in use is loaded. */
export async function connect({ databaseUrl, dataDir }: Location, log: Log): Promise<Database> {
  return new Database(
    databaseUrl
      ? (await import('./dialects/postgres')).postgresDialect(databaseUrl, log)
      : (await import('./dialects/sqlite')).sqliteDialect(sqliteFileIn(dataDir)),
  );
}
