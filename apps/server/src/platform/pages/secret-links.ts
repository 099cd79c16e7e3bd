import { HOUR, type Instant } from '@countersign/core';
import type { onRequestHookHandler } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { newId } from '../ids';

const MOST_POSTS_AN_HOUR = 10;

/** The column of each table that says what its posts are counted for. */
const COUNTED_FOR = { quotePosts: 'invitationId', orderPosts: 'requestId' } as const;

/** For pages whose address holds a supplier's token, which must not leak. */
export const keepAddressSecret: onRequestHookHandler = (_, reply, done) => {
  void reply.headers({ 'referrer-policy': 'no-referrer', 'x-robots-tag': 'noindex' });
  done();
};

/** Counts a post, in a transaction of its own so that one which is then refused counts too. */
export function admitPost(db: Database, posts: keyof typeof COUNTED_FOR, id: string, at: Instant): Promise<boolean> {
  const [table, column] = [sql.table(posts), sql.ref(COUNTED_FOR[posts])];
  return db.write(async () => {
    await db.lock(`posts to ${id}`);
    await sql`delete from ${table} where ${column} = ${id} and at <= ${at - HOUR}`.execute(db.query);
    const { rows } = await sql`select id from ${table} where ${column} = ${id}`.execute(db.query);
    if (rows.length >= MOST_POSTS_AN_HOUR) return false;
    await sql`insert into ${table} (${column}, id, at) values (${id}, ${newId()}, ${at})`.execute(db.query);
    return true;
  });
}
