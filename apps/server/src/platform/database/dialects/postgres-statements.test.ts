import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { expect, inject, test } from 'vitest';
import { withPreparedStatements } from './postgres-statements';

test.runIf(inject('postgresUrl'))('a connection that breaks as it opens gives its place in the pool back', async () => {
  const pool = new pg.Pool({ connectionString: `${inject('postgresUrl')}/postgres`, max: 1 });
  pool.once('connect', (client) => client.on('error', () => undefined).connection.stream.destroy());
  const db = new Kysely({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });

  await expect(sql`select 1`.execute(db)).rejects.toThrow();
  expect(pool.totalCount).toBe(0);
  expect((await sql`show plan_cache_mode`.execute(db)).rows).not.toEqual([{ plan_cache_mode: 'auto' }]);
  await db.destroy();
});
