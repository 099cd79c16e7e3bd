import { sql } from 'kysely';
import pg from 'pg';
import { pino } from 'pino';
import { expect, inject, onTestFinished, test } from 'vitest';
import { newDatabaseUrl } from '../../../../../../test/support/server';
import { announce, onAnnouncement } from '../../../company/announcements';
import { connect } from '../connect';

test.runIf(inject('postgresUrl'))(
  'while PostgreSQL is away calls fail, and afterwards listeners catch up',
  async () => {
    const databaseUrl = await newDatabaseUrl();
    const name = new URL(databaseUrl).pathname.slice(1);
    const db = await connect({ databaseUrl }, pino({ level: 'error' }));
    const owner = new pg.Client(`${inject('postgresUrl')}/postgres`);
    await owner.connect();
    onTestFinished(() => Promise.all([db.close(), owner.end()]));
    const heard = [];
    onAnnouncement(db, (announcement) => heard.push(announcement));
    await expect.poll(db.dialect.isInUse).toBe(true);
    const ask = () => sql`select 1`.execute(db.query);
    await Promise.all([ask(), ask(), ask()]);

    const interrupted = db.write(async () => {
      await owner.query(`alter database ${name} allow_connections false`);
      await owner.query('select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1', [name]);
      await ask();
    });
    await expect(interrupted).rejects.toThrow();
    await expect(ask()).rejects.toThrow();

    await owner.query(`alter database ${name} allow_connections true`);
    await expect.poll(() => heard).toEqual([{ type: 'everything' }]);
    await Promise.all(Array.from({ length: 20 }, () => db.write(ask)));
    announce(db, { type: 'request', requestId: '1' });
    await expect.poll(() => heard.slice(1)).toEqual([{ type: 'request', requestId: '1' }]);
  },
);
