/** Fewer than PostgreSQL's connections, so that one person never holds them all. */
export const MOST_AT_WORK = 8;

/** A call that takes longer is waiting for something, so it no longer counts towards that limit. */
export const PLACE_HELD_MS = 2000;

const TURN_MS = 5;
const LONG_TURN_MS = 20;
const LONGEST_PAUSE_MS = 50;

/** Begins a call's work. */
export type Start = () => void;

/**
 * One person's calls, which start in order. Node would work through all that have arrived before it looked for anyone
 * else's. Here they start only during the first milliseconds of each turn of the event loop, and the rest wait.
 */
export class CallQueue {
  private readonly waiting = new Set<Start>();
  private readonly interrupted: Start[] = [];
  private readonly running = new Map<Start, NodeJS.Timeout>();
  private turnBeganAt: number | undefined;

  constructor(private readonly onIdle: () => void) {}

  get isIdle(): boolean {
    return this.turnBeganAt === undefined && this.interrupted.length + this.waiting.size + this.running.size === 0;
  }

  add(start: Start): void {
    this.waiting.add(start);
    this.startNext();
  }

  /** Goes on with a call that has started. If this turn is already long, it goes first in the person's next one. */
  proceed(rest: Start): void {
    if (performance.now() - (this.turnBeganAt ?? Infinity) > LONG_TURN_MS) this.interrupted.push(rest);
    else rest();
  }

  /** Stops counting a call as running, so that another can start. */
  release(start: Start): void {
    clearTimeout(this.running.get(start));
    if (this.running.delete(start) && this.waiting.size > 0) setImmediate(this.startNext);
    if (this.isIdle) this.onIdle();
  }

  /** Begins a turn unless one is under way, and gives how long it has lasted. */
  private takeTurn(): number {
    const now = performance.now();
    if (this.turnBeganAt === undefined) setImmediate(this.endTurn, now);
    return now - (this.turnBeganAt ??= now);
  }

  private readonly startNext = (): void => {
    const [start] = this.waiting;
    if (!start || this.running.size === MOST_AT_WORK) return;
    if (this.takeTurn() > TURN_MS) return;

    this.waiting.delete(start);
    this.running.set(start, setTimeout(() => this.release(start), PLACE_HELD_MS).unref());
    start();
  };

  /**
   * After a long turn, calls that others sent meanwhile go first. If more of this person's are waiting, there is a pause,
   * since a colleague's call may need several turns: one to connect, and one for each query.
   */
  private readonly endTurn = (beganAt: number): void => {
    const spent = performance.now() - beganAt;
    if (spent <= LONG_TURN_MS) this.resume();
    else if (this.waiting.size === 0) setImmediate(this.resume);
    else setTimeout(this.resume, Math.min(spent / 2, LONGEST_PAUSE_MS));
  };

  private readonly resume = (): void => {
    this.turnBeganAt = undefined;
    for (const rest of this.interrupted.splice(0)) {
      this.takeTurn();
      rest();
    }
    // One `setImmediate` for each call, so that its work is done, and timed, before the next starts.
    const places = Math.min(this.waiting.size, MOST_AT_WORK - this.running.size);
    for (let place = 0; place < places; place++) setImmediate(this.startNext);
    if (this.isIdle) this.onIdle();
  };
}
