import { PassThrough } from 'node:stream';
import { isInScope, scopeOf, type LiveEvent, type Person } from '@countersign/core';
import { currentStanding } from '../company/standing';
import { toPerson } from '../people/users';
import type { Http } from '../platform/http/server';
import { repeatWhileServing } from '../platform/jobs';
import { loadAudience } from '../requests/routings';
import type { Services } from '../services';
import { findSession } from '../sign-in/sessions';
import { onAnnouncement, type Announcement } from './announcements';

const HEARTBEAT_MS = 20_000;

interface Listener {
  person: Person;
  token: string;
  stream: PassThrough;
}

/** A client that does not keep up is dropped. It catches up when it connects again. */
function write({ stream }: Listener, text: string): void {
  if (stream.writable && !stream.write(`${text}\n\n`)) stream.destroy();
}

const tell = (listener: Listener, event: LiveEvent) => write(listener, `data: ${JSON.stringify(event)}`);

export function eventStreamRoute(app: Http, services: Services): void {
  const { db, log } = services;
  const listeners = new Set<Listener>();
  const listenersOf = (userId: string) => [...listeners].filter(({ person }) => person.id === userId);

  /** Ends the streams whose session is over, and takes up changed roles for the rest. */
  async function recheck(some: Iterable<Listener>): Promise<void> {
    for (const listener of some) {
      const session = await findSession(services, listener.token);
      if (session) listener.person = toPerson(session);
      else listener.stream.end();
    }
  }

  async function relay(announcement: Announcement): Promise<void> {
    switch (announcement.type) {
      case 'sessions':
        return recheck(listenersOf(announcement.userId));
      case 'notifications':
        return listenersOf(announcement.userId).forEach((listener) => tell(listener, { type: 'notifications' }));
      case 'everything':
        await recheck(listeners);
        return listeners.forEach((listener) => tell(listener, announcement));
      case 'request': {
        const audience = await loadAudience(db, announcement.requestId);
        const company = await currentStanding(services);
        for (const listener of listeners)
          if (isInScope(scopeOf(listener.person, company), audience)) tell(listener, announcement);
      }
    }
  }

  onAnnouncement(db, (announcement) => {
    if (listeners.size > 0) relay(announcement).catch((err: unknown) => log.warn({ err }, 'A live update was lost'));
  });
  repeatWhileServing(app, HEARTBEAT_MS, async () => {
    await recheck(listeners);
    for (const listener of listeners) write(listener, ': still here');
  });
  app.addHook('preClose', (done) => {
    for (const { stream } of listeners) stream.end();
    done();
  });

  app.get('/events', { exposeHeadRoute: false }, ({ caller: { person, token } }, reply) => {
    const listener = { person, token, stream: new PassThrough() };
    listeners.add(listener);
    listener.stream.on('close', () => listeners.delete(listener));
    tell(listener, { type: 'everything' });
    return reply
      .type('text/event-stream')
      .headers({ 'x-accel-buffering': 'no', connection: 'close' })
      .send(listener.stream);
  });
}
