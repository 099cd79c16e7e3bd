/** A minute plus a second, since the mail server's minute does not start exactly when ours does. */
const WINDOW_MS = 61_000;
const SHARE_FOR_CODES = 0.2;
const PAUSE_SECONDS = [1, 2, 5, 10, 20];
const LONGEST_PAUSE_SECONDS = 30;
/** A refusal after fewer mails than this is not taken for a limit. */
const LOWEST_LIMIT = 5;
/** The refusals may have had another cause, so a limit that was only inferred does not last. */
const INFERRED_LIMIT_MS = 10 * 60_000;

export const pauseAfter = (failures: number) => (PAUSE_SECONDS[failures - 1] ?? LONGEST_PAUSE_SECONDS) * 1000;

/** How fast mail other than sign-in codes may leave. */
export class Pace {
  private readonly sentAt: number[] = [];
  private failures = 0;
  private failedAt = -Infinity;
  private inferred = { limit: Infinity, until: 0 };

  constructor(private readonly mailsPerMinute = Infinity) {}

  isPaused(longestMs = Infinity): boolean {
    return this.failures > 0 && performance.now() - this.failedAt < Math.min(pauseAfter(this.failures), longestMs);
  }

  hasRoom(underWay: number): boolean {
    const inferred = performance.now() < this.inferred.until ? this.inferred.limit : Infinity;
    const share = Math.floor(Math.min(this.mailsPerMinute, inferred) * (1 - SHARE_FOR_CODES));
    return this.sentLastMinute() + underWay < Math.max(1, share);
  }

  noteSent(): void {
    this.sentAt.push(performance.now());
    this.resume();
  }

  resume(): void {
    this.failures = 0;
  }

  /** Pauses for longer each time. A 4xx that comes again after a pause shows how many mails a minute are allowed. */
  slowDown(deferred: boolean, longestMs?: number): void {
    if (this.isPaused(longestMs)) return;
    this.failures++;
    this.failedAt = performance.now();
    const limit = this.sentLastMinute();
    if (deferred && this.failures === 2 && limit >= LOWEST_LIMIT)
      this.inferred = { limit, until: this.failedAt + INFERRED_LIMIT_MS };
  }

  private sentLastMinute(): number {
    const start = performance.now() - WINDOW_MS;
    while ((this.sentAt[0] ?? Infinity) <= start) this.sentAt.shift();
    return this.sentAt.length;
  }
}
