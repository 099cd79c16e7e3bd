import { isInScope, scopeOf, seesGoodsOf, type Person, type Scope } from '@countersign/core';
import { onAnnouncement, type Announcement } from '../../company/announcements';
import { toPerson } from '../../company/people';
import { currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { repeatWhileServing } from '../../platform/http/repeat-while-serving';
import type { Http } from '../../platform/http/server';
import { Outage } from '../../platform/outages';
import type { Services } from '../../purchases/services';
import { loadAudience } from '../../purchases/store/routings';
import { isLive } from '../sign-in/sessions';
import { lineOf, OpenStreams, type Listener } from './open-streams';

const HEARTBEAT_MS = 20_000;

const scopes = new WeakMap<Person, Pick<CompanySnapshot, 'revision' | 'today'> & { scope: Scope }>();

/** Every write asks this for every stream, so the answer is kept while the company and the day stay the same. */
function currentScope(person: Person, company: CompanySnapshot): Scope {
  const { revision, today } = company;
  const known = scopes.get(person);
  if (known?.revision === revision && known.today === today) return known.scope;
  const scope = scopeOf(person, company);
  scopes.set(person, { revision, today, scope });
  return scope;
}

/** Ends the streams whose session is over, and takes up changed roles for the rest. */
async function recheck({ db, now }: Services, listeners: Iterable<Listener>): Promise<void> {
  for await (const batch of inTurns(batchesOf([...listeners]))) {
    const ids = batch.map(({ sessionId }) => sessionId);
    const rows = await db.query
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('users')
      .select(['sessions.id as sessionId', 'inBrowser', 'createdAt', 'lastActiveAt'])
      .where('sessions.id', 'in', ids)
      .execute();
    const sessions = new Map(rows.map((row) => [row.sessionId, row]));
    for (const listener of batch) {
      const session = sessions.get(listener.sessionId);
      if (session) listener.person = toPerson(session);
      if (!session || !isLive(session, listener.person, now())) listener.stream.end();
    }
  }
}

export function eventStreamRoute(app: Http, services: Services): void {
  const { db, log } = services;
  const streams = new OpenStreams();
  const { listeners } = streams;
  let closing = false;

  async function relay(announcement: Announcement): Promise<void> {
    switch (announcement.type) {
      case 'sessions':
        return recheck(services, streams.of(announcement.userId));
      case 'notifications':
        return streams.send(streams.of(announcement.userId), lineOf({ type: 'notifications' }));
      case 'language':
        return streams.send(streams.of(announcement.userId), lineOf({ type: 'everything' }));
      case 'everything':
        await recheck(services, listeners);
        return streams.send(listeners, lineOf(announcement));
      case 'request': {
        const audience = await loadAudience(db, announcement.requestId);
        const company = await currentSnapshot(services);
        const viewers = [...listeners].filter(
          ({ person }) => isInScope(currentScope(person, company), audience) || seesGoodsOf(person, audience),
        );
        return streams.send(viewers, lineOf(announcement));
      }
    }
  }

  onAnnouncement(db, (announcement) => {
    if (listeners.size > 0) relay(announcement).catch((err: unknown) => log.warn({ err }, 'A live update was lost'));
  });
  repeatWhileServing(app, HEARTBEAT_MS, async () => {
    await recheck(services, listeners);
    streams.send(listeners, ': still here\n\n');
  });
  app.addHook('preClose', (done) => {
    closing = true;
    for (const { stream } of listeners) stream.end();
    done();
  });

  app.get(
    '/events',
    { exposeHeadRoute: false, config: { staysOpen: true } },
    ({ caller: { person, sessionId } }, reply) => {
      if (closing) throw new Outage('stopping');
      return reply
        .type('text/event-stream')
        .headers({ 'x-accel-buffering': 'no', connection: 'close' })
        .send(streams.open(person, sessionId));
    },
  );
}
