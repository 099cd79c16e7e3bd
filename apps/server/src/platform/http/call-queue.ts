/** Fewer than PostgreSQL's connections, so that one person never holds them all. */
export const MOST_AT_WORK = 8;

/** A call that takes longer is waiting for something, and need not keep its person's other calls back. */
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
  private readonly atWork = new Map<Start, NodeJS.Timeout>();
  private turnBeganAt: number | undefined;

  constructor(private readonly onIdle: () => void) {}

  get isIdle(): boolean {
    return this.turnBeganAt === undefined && this.waiting.size + this.atWork.size === 0;
  }

  add(start: Start): void {
    this.waiting.add(start);
    this.startNext();
  }

  /** Gives up the place of a call that has started. */
  release(start: Start): void {
    clearTimeout(this.atWork.get(start));
    if (this.atWork.delete(start) && this.waiting.size > 0) setImmediate(this.startNext);
    if (this.isIdle) this.onIdle();
  }

  private readonly startNext = (): void => {
    const [start] = this.waiting;
    if (!start || this.atWork.size === MOST_AT_WORK) return;
    const now = performance.now();
    if (this.turnBeganAt === undefined) setImmediate(this.endTurn, now);
    if (now - (this.turnBeganAt ??= now) > TURN_MS) return;

    this.waiting.delete(start);
    this.atWork.set(start, setTimeout(() => this.release(start), PLACE_HELD_MS).unref());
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
    // Each by itself, so that one call's work is done, and timed, before the next starts.
    const places = Math.min(this.waiting.size, MOST_AT_WORK - this.atWork.size);
    for (let place = 0; place < places; place++) setImmediate(this.startNext);
    if (this.isIdle) this.onIdle();
  };
}
