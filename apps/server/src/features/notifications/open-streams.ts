import { PassThrough } from 'node:stream';
import type { LiveEvent, Person } from '@countersign/core';

const MOST_UNREAD_BYTES = 256 * 1024;
/** The more streams there are, the longer their events are gathered, so that sending never crowds out calls. */
const GATHER_MS_PER_STREAM = 0.4;

export interface Listener {
  person: Person;
  sessionId: string;
  stream: PassThrough;
}

export const lineOf = (event: LiveEvent) => `data: ${JSON.stringify(event)}\n\n`;

/** The event streams that this process holds open. */
export class OpenStreams {
  readonly listeners = new Set<Listener>();
  private readonly unsent = new Map<Listener, string>();

  open(person: Person, sessionId: string): PassThrough {
    const listener = { person, sessionId, stream: new PassThrough() };
    this.listeners.add(listener);
    listener.stream.on('close', () => this.listeners.delete(listener)).write(lineOf({ type: 'everything' }));
    return listener.stream;
  }

  of(userId: string): Listener[] {
    return [...this.listeners].filter(({ person }) => person.id === userId);
  }

  send(listeners: Iterable<Listener>, text: string): void {
    for (const listener of listeners) {
      if (this.unsent.size === 0) setTimeout(() => this.flush(), this.listeners.size * GATHER_MS_PER_STREAM).unref();
      this.unsent.set(listener, (this.unsent.get(listener) ?? '') + text);
    }
  }

  /** A client that does not keep up is dropped. It catches up when it connects again. */
  private flush(): void {
    for (const [{ stream }, text] of this.unsent) {
      if (stream.writableLength > MOST_UNREAD_BYTES) stream.destroy();
      else if (stream.writable) stream.write(text);
    }
    this.unsent.clear();
  }
}
